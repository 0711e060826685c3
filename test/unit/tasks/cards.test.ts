import { expect, it } from '@jest/globals';
import { groupBy } from 'es-toolkit';

import { atQuestion } from '../../support/Tablet';

/** `a`, `b` and `c` are the places of the board's three pairs. */
async function atBoard(itemCount = 1) {
  const tablet = await atQuestion({ taskType: 'cardPair', level: 2, itemCount }, { randomize: true });
  const { cards } = tablet.step;
  const [a, b, c] = Object.values(groupBy([...cards.keys()], (card) => cards[card]));
  const tapQuickly = (...places) => Promise.all(places.map((card) => tablet.runner.flip(card)));
  async function turn(...pairs) {
    for (const pair of pairs) {
      await tablet.toQuestion();
      await tapQuickly(...pair);
    }
  }
  const results = async () => (await tablet.responses()).map(({ result }) => result);
  return { tablet, a, b, c, tapQuickly, turn, results };
}

it('has no Present or Delay, and takes no score but Skip', async () => {
  const { tablet, a, turn, results } = await atBoard(2);
  expect(tablet.clock.now()).toBe(400);
  await turn(a);
  await tablet.score('correct', 'incorrect', 'skipped');
  expect(await results()).toEqual(['correct', 'skipped', 'skipped']);
  expect(tablet.step).toMatchObject({ item: 1, matched: [] });
});

it('counts a mismatch only if the first card’s partner had been seen, and reports the turns', async () => {
  const { tablet, a, b, c, turn, results } = await atBoard();
  await turn([a[0], b[0]], [a[0], b[0]], [c[0], b[1]]);
  expect(await results()).toEqual([]);
  await turn([a[1], c[0]], a, b, c);
  await tablet.toQuestion();
  expect(tablet.state.stage).toBe('finished');
  expect(await tablet.reported()).toMatchObject([{ Correct: '3', Incorrect: '1', Turns: '7' }]);
});

it('turns a mismatch back after 1.5 s, and ignores a third tap until then', async () => {
  const { tablet, a, b, c, tapQuickly } = await atBoard();
  await tapQuickly(a[0], b[0], a[1]);
  tablet.clock.advance(1499);
  await tapQuickly(c[0]);
  expect([tablet.step.open, tablet.state.showing]).toEqual([a[0], [b[0]]]);
  tablet.clock.advance(1);
  expect([tablet.step.open, tablet.state.showing]).toEqual([null, []]);
});

it('ignores a double tap, and a tap on a matched card', async () => {
  const { tablet, a, b, tapQuickly, results } = await atBoard();
  await tapQuickly(a[0], a[0], a[1], a[1], b[0], a[0], b[0]);
  expect(tablet.step).toMatchObject({ matched: a, open: b[0] });
  expect(await results()).toEqual(['correct']);
});

it.each([
  ['the background', (tablet) => tablet.runner.pause('background')],
  ['a force-quit', (tablet) => tablet.forceQuit()],
])('keeps its layout and its matched and seen cards through %s', async (_, interrupt) => {
  const { tablet, a, b, c, turn, results } = await atBoard();
  const { cards } = tablet.step;
  await turn(a, [b[0], c[0]]);
  await interrupt(tablet);
  expect(tablet.step).toMatchObject({ cards, matched: a, open: null });
  await turn([b[1], c[0]]);
  expect(await results()).toEqual(['correct', 'incorrect']);
});

it('finishes when paused on its last pair', async () => {
  const { tablet, a, b, c, turn } = await atBoard();
  await turn(a, b, c);
  await tablet.runner.pause('background');
  expect(tablet.state).toMatchObject({ stage: 'finished', paused: false });
});

it('times each turn on its own', async () => {
  const { tablet, a, b, turn } = await atBoard();
  tablet.clock.advance(2600);
  await turn(a);
  tablet.clock.advance(1000);
  await turn(b);
  expect(await tablet.responses()).toMatchObject([{ responseMs: 3000 }, { responseMs: 1000 }]);
});
