import { maxBy, minBy, partition, sumBy } from 'es-toolkit';

import type { Placed } from './arrange';
import type { Asked } from './questions';
import type { Room } from './rooms';

export interface Draft {
  room: Room;
  placed: Placed[];
  asked: Asked[];
}

const WEIGHTS = { misfit: 3, lengthBias: 1.5, repeatedThing: 0.4, repeatedQuestion: 4 };

/** How far always picking the longest or the shortest choice is from chance, for each kind of question. */
function lengthBias(drafts: Draft[]): number {
  const questions = drafts.flatMap(({ asked }) => asked.map(({ question }) => question));
  const kinds = partition(questions, ({ pictured }) => pictured === true);
  return sumBy(kinds, (ofKind) =>
    sumBy([maxBy, minBy], (pick) => {
      const surplus = sumBy(
        ofKind,
        ({ answer, choices }) =>
          Number(pick(choices, ({ length }) => length) === answer) - 1 / choices.length,
      );
      return surplus ** 2;
    }),
  );
}

/** What is wrong with adding `draft` to a level's earlier scenes. Lower is better. */
export function costOf(draft: Draft, earlier: Draft[]): number {
  const things = new Set(draft.placed.map(({ thing }) => thing));
  const wording = new Set(draft.asked.flatMap(({ question }) => [question.prompt, question.answer]));
  const repeatedThings = earlier.flatMap(({ placed }) => placed).filter(({ thing }) => things.has(thing));
  const repeatedQuestions = earlier
    .filter(({ room }) => room === draft.room)
    .flatMap(({ asked }) => asked)
    .filter(({ question }) => wording.has(question.prompt) || wording.has(question.answer));
  return (
    WEIGHTS.misfit * sumBy(draft.asked, ({ misfit }) => misfit) +
    WEIGHTS.lengthBias * lengthBias([...earlier, draft]) +
    WEIGHTS.repeatedThing * repeatedThings.length +
    WEIGHTS.repeatedQuestion * repeatedQuestions.length
  );
}
