import { sum } from 'es-toolkit';

import { isUnaided } from '../reports/accuracy';
import type { Move } from '../types/log';
import type { QuestionStep, Run } from '../types/material';
import { nextQuestion } from './questions';

const INTERVALS_MS = [0, 15, 30, 60, 120, 240].map((seconds) => seconds * 1000);
const MISSES_TO_STOP = 3;
const MS_PER_ASK = 10_000;

export const spacedEstimateMs = (asks: number): number =>
  sum(INTERVALS_MS.slice(0, asks).map((ms) => ms + MS_PER_ASK));

export function nextSpacedAsk(run: Run, moves: Move[]): QuestionStep | null {
  let rung = 0;
  let lastHeld = 0;
  let misses = 0;
  for (const { responses } of moves) {
    if (responses.every(isUnaided)) {
      lastHeld = rung;
      rung += 1;
      misses = 0;
    } else {
      rung = lastHeld;
      misses += 1;
    }
  }

  const delayMs = INTERVALS_MS[rung];
  if (delayMs === undefined || misses >= MISSES_TO_STOP) return null;
  const step = nextQuestion(run, moves, delayMs, 'open');
  const teaches = moves.length === 0 || misses > 0;
  return step && !teaches ? { ...step, study: null } : step;
}
