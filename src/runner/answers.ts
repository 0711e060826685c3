import { intersection, isEqual, xor } from 'es-toolkit';

import type { Draft } from '../types/log';
import type { Cue, QuestionStep } from '../types/material';
import type { CueKind, Result } from '../types/session';

export const EMPTY_DRAFT: Draft = { selection: [], ticks: [], tapMs: null };

const RUNG: Record<CueKind, number> = { hint: 1, letter: 2, choices: 3, answer: 4 };

/** The highest rung may itself be gone, where its fact was edited during a pause. */
export const cuesGiven = ({ cues }: QuestionStep, highest: CueKind | null): Cue[] =>
  cues.filter(({ kind }) => highest !== null && RUNG[kind] <= RUNG[highest]);

export const nextCue = (step: QuestionStep, highest: CueKind | null): Cue | undefined =>
  step.cues[cuesGiven(step, highest).length];

/** The choices on screen: the question's, those a cue brought or left, or none. */
export const offeredChoices = (step: QuestionStep, highest: CueKind | null): string[] =>
  cuesGiven(step, highest).find(({ choices }) => choices)?.choices ??
  (step.answerFormat === 'choices' ? step.question.choices : []);

/** A tap selects or deselects. On a full selection it replaces the latest pick. */
export function withChoice({ question }: QuestionStep, selection: string[], choice: string): string[] {
  return selection.includes(choice)
    ? xor(selection, [choice])
    : [...selection.slice(0, question.answer.length - 1), choice];
}

/** The selection's result against the key, or null while it is incomplete. */
export function judgeSelection(
  { question: { answer }, order }: QuestionStep,
  selection: string[],
): Result | null {
  if (selection.length < answer.length) return null;
  const isRight = order === 'any' ? xor(selection, answer).length === 0 : isEqual(selection, answer);
  return isRight ? 'correct' : 'incorrect';
}

/** How many of a list were recalled; null where it is no list, or nobody tapped or ticked. */
export function recalledCount(
  { question: { answer } }: QuestionStep,
  { selection, ticks }: Draft,
  result: Result,
): number | null {
  if (answer.length === 1 || result === 'skipped') return null;
  if (result === 'correct') return answer.length;
  const marked = ticks.length > 0 ? ticks : selection;
  return marked.length > 0 ? intersection(answer, marked).length : null;
}
