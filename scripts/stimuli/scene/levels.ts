import type { Level } from '../../../src/types/stimulus';

export type QuestionKind = 'what' | 'where';

export interface LevelRule {
  things: number;
  /** The orders of questions that the level's scenes take turns with. */
  patterns: QuestionKind[][];
  /** How close each wrong choice should come to the answer, from 0 (unrelated) to 2. */
  closeness: number[];
}

/** A room has too few places for two "where" questions that share no choice. */
const THREE_QUESTIONS: QuestionKind[][] = [
  ['what', 'where', 'what'],
  ['where', 'what', 'what'],
  ['what', 'what', 'where'],
];
const TWO_QUESTIONS: QuestionKind[][] = [
  ['what', 'where'],
  ['where', 'what'],
];

export const LEVEL_RULES: Record<Level, LevelRule> = {
  1: { things: 2, patterns: [['what'], ['where']], closeness: [0, 0] },
  2: { things: 3, patterns: TWO_QUESTIONS, closeness: [1, 0] },
  3: { things: 4, patterns: TWO_QUESTIONS, closeness: [1, 1, 0] },
  4: { things: 5, patterns: THREE_QUESTIONS, closeness: [1, 1, 1] },
  5: { things: 6, patterns: THREE_QUESTIONS, closeness: [2, 1, 1] },
};
