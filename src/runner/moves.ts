import type { Draft, Move } from '../types/log';
import type { Flip } from '../types/material';
import type { Response, Result } from '../types/session';
import { recalledCount } from './answers';
import { type History, itemKey, NO_HELP, type Position, questionKey } from './history';

/** How things stand at the moment of a move. */
export interface Moment {
  history: History;
  position: Position;
  draft: Draft;
  recallMs: number;
  unspoken: boolean;
  date: number;
  newId: () => string;
}

function respond(
  { history, position, draft, recallMs, unspoken, date, newId }: Moment,
  result: Result,
  answer: string[],
): Response {
  const { run, step } = position;
  const asked =
    step.kind === 'question'
      ? {
          question: step.question.prompt,
          answerFormat: step.answerFormat,
          modality: unspoken ? 'visual' : step.modality,
          delayMs: step.delayMs,
          recalled: recalledCount(step, draft, result),
        }
      : ({
          question: step.title,
          answerFormat: 'choices',
          modality: 'visual',
          delayMs: 0,
          recalled: null,
        } as const);
  return {
    id: newId(),
    taskRunId: run.id,
    itemRef: step.itemRef,
    result,
    answer,
    responseMs: Math.round(draft.tapMs ?? recallMs),
    answeredAt: date,
    interrupted: history.interruptedItems.includes(itemKey(position)),
    ...(history.help[questionKey(position)] ?? NO_HELP),
    ...asked,
  };
}

const move = ({ position: { run, step }, draft, recallMs }: Moment, responses: Response[]): Move => ({
  runId: run.id,
  item: step.item,
  responses,
  draft,
  recallMs,
});

/** Scores a question, or every pair left on a board. */
export function scoreMove(moment: Moment, result: Result): Move {
  const { step } = moment.position;
  const answers = step.kind === 'question' ? [step.question.answer] : step.pairsLeft.map((card) => [card]);
  return move(
    moment,
    answers.map((answer) => respond(moment, result, answer)),
  );
}

export const flipMove = (moment: Moment, card: number, { outcome, endsTurn }: Flip): Move => ({
  ...move(moment, outcome ? [respond(moment, outcome.result, [outcome.card])] : []),
  card,
  endsTurn,
});
