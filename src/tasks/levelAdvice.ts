import { countResults, isUnaided } from '../reports/accuracy';
import type { ScoredRun } from '../types/session';
import { type Level, LEVELS } from '../types/stimulus';

const MIN_SCORED = 10;
const UP_FROM = 0.8;
const DOWN_BELOW = 0.5;

export interface LevelAdvice {
  level: Level;
  lastLevel: Level;
  reason: 'up' | 'down' | 'stay';
}

/** The share answered without help, or null where the run is too short to judge by. */
function unaidedShare({ responses }: Pick<ScoredRun, 'responses'>): number | null {
  const { correct, incorrect } = countResults(responses);
  const scored = correct + incorrect;
  return scored >= MIN_SCORED ? responses.filter(isUnaided).length / scored : null;
}

/** Suggests a level from a task's latest runs, newest first. */
export function adviseLevel([last, before]: Pick<ScoredRun, 'level' | 'responses'>[]): LevelAdvice | null {
  if (!last) return null;
  const isStrong = [last, before].every(
    (run) => run?.level === last.level && (unaidedShare(run) ?? 0) >= UP_FROM,
  );
  const isWeak = (unaidedShare(last) ?? 1) < DOWN_BELOW;
  const level =
    LEVELS.find((candidate) => candidate === last.level + Number(isStrong) - Number(isWeak)) ?? last.level;
  return { level, lastLevel: last.level, reason: level === last.level ? 'stay' : isStrong ? 'up' : 'down' };
}
