import { readFileSync } from 'node:fs';
import path from 'node:path';

import { escapeRegExp } from 'es-toolkit';

import type { BundledTaskType, Stimulus, StimulusQuestion } from '../../../src/types/stimulus';

export const LIST_TASKS = ['object', 'words'] as const;
export const DETAIL_TASKS = ['scene', 'sentences', 'paragraph'] as const;
export const QUESTION_TASKS = [...LIST_TASKS, ...DETAIL_TASKS];
export const TASKS = [...QUESTION_TASKS, 'cardPair' as const];

export type BankQuestion = StimulusQuestion & Pick<Stimulus, 'id' | 'level'> & { answers: string[] };

export function stimuliOf(task: BundledTaskType): Stimulus[] {
  return JSON.parse(readFileSync(path.join(__dirname, `../../../assets/stimuli/${task}.json`), 'utf8'));
}

/** Every question of a task in bundled order, each with its stimulus's id and level. */
export function questionsOf(task: BundledTaskType): BankQuestion[] {
  return stimuliOf(task).flatMap(({ id, level, questions }) =>
    questions.map((question) => ({ ...question, id, level, answers: [question.answer].flat() })),
  );
}

/** The ids of the entries that break a rule, so that a failure names them. */
export function idsWhere<T extends { id: string }>(
  entries: T[],
  breaks: (entry: T, index: number) => boolean,
): string[] {
  return entries.filter(breaks).map(({ id }) => id);
}

export function duplicates(values: string[]): string[] {
  return values.filter((value, index) => values.indexOf(value) !== index);
}

/** Whether a text holds a phrase as whole words, in the singular or the plural. */
export function mentions(text: string, phrase: string): boolean {
  const singular = phrase.replace(/(?<=\w{3})s$/, '');
  return new RegExp(`\\b${escapeRegExp(singular)}(e?s)?\\b`, 'i').test(text);
}
