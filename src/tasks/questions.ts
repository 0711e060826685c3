import { DELAYED_RECALL_MS } from '../constants/limits';
import type { Move } from '../types/log';
import type { QuestionStep, Run } from '../types/material';
import type { AnswerFormat, TaskOptions } from '../types/session';
import { cueLadder } from './cues';

/** A task's own delay, given the session's. */
const delayFor = ({ delayedRecall }: Pick<TaskOptions, 'delayedRecall'>, delayMs: number): number =>
  delayedRecall ? Math.max(delayMs, DELAYED_RECALL_MS) : delayMs;

/** Walks through each item's questions in turn, one move each. */
export function nextQuestion(
  { items, options }: Run,
  moves: Move[],
  delayMs: number,
  format: AnswerFormat = options.answerFormat,
): QuestionStep | null {
  const asks = items.flatMap((study, item) =>
    study.questions.map((asked, questionIndex) => ({ study, item, asked, questionIndex })),
  );
  const ask = asks[moves.length];
  if (!ask) return null;

  const { study, item, asked, questionIndex } = ask;
  const question = options.order === 'reverse' ? { ...asked, answer: [...asked.answer].reverse() } : asked;
  const answerFormat = question.choices.length > question.answer.length ? format : 'open';
  return {
    kind: 'question',
    item,
    itemRef: study.ref,
    study,
    delayMs: delayFor(options, delayMs),
    modality: options.modality,
    question,
    questionIndex,
    questionCount: study.questions.length,
    answerFormat,
    order: options.order,
    cues: cueLadder(question, answerFormat),
  };
}
