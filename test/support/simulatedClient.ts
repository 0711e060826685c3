import { offeredChoices } from '../../src/runner/answers';

export const THINKING_MS = 2000;
const TAP_GUARD_MS = 400;

/** What the client knows. Lists come from what was presented, so that a wrong key cannot agree with itself. */
function remembered({ study, question, order }) {
  if (question.answer.length === 1) return question.answer;
  return order === 'reverse' ? study.display.items.toReversed() : study.display.items;
}

async function answer({ runner, clock, step }, result) {
  clock.advance(THINKING_MS - TAP_GUARD_MS);
  const choices = offeredChoices(step, null);
  if (result === 'skipped' || choices.length === 0) return runner.score(result);
  const right = remembered(step);
  const wrong = choices.find((choice) => !right.includes(choice));
  for (const choice of result === 'correct' ? right : right.with(-1, wrong)) runner.select(choice);
  return runner.scoreSelection();
}

/** One turn by someone who forgets no card, and knows none before turning it. */
async function takeTurn({ runner, step: { cards, matched } }, seen) {
  const hidden = [...cards.keys()].filter((card) => !matched.includes(card));
  const partnerOf = (card) =>
    hidden.find((other) => other !== card && seen.has(other) && cards[other] === cards[card]);
  const unseen = () => hidden.find((card) => !seen.has(card));
  const first = hidden.find((card) => seen.has(card) && partnerOf(card) !== undefined) ?? unseen();
  seen.add(first);
  const second = partnerOf(first) ?? unseen();
  seen.add(second);
  await runner.flip(first);
  await runner.flip(second);
}

/** Plays a session to its end, giving the nth question `resultOf(n)`. Returns the questions' steps. */
export async function play(tablet, resultOf = (_n) => 'correct') {
  const asked = [];
  const seenOnBoard = {};
  for (await tablet.toQuestion(); !tablet.isOver; await tablet.toQuestion()) {
    const { run, step } = tablet.state.position;
    if (step.kind === 'board') await takeTurn(tablet, (seenOnBoard[`${run.id}/${step.item}`] ??= new Set()));
    else await answer(tablet, resultOf(asked.push(step) - 1));
  }
  return asked;
}
