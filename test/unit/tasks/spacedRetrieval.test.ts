import { expect, it } from '@jest/globals';

import { play } from '../../support/simulatedClient';
import { inSession } from '../../support/Tablet';

const SPACED = { taskType: 'personal', spacedFactId: 'margaret-fact-2', itemCount: 30 };
const RESULTS = { '+': 'correct', '-': 'incorrect', s: 'skipped' };

/** The interval in seconds, after a T where the fact is taught first. */
const describeAsk = ({ study, delayMs }) => `${study ? 'T' : ''}${delayMs / 1000}`;

it.each([
  ['ends on success at 240 s', '++++++', 30, 'T0 15 30 60 120 240', '240 s'],
  ['returns to the last interval held', '+++-++++', 30, 'T0 15 30 60 T30 60 120 240', '240 s'],
  ['goes on after a miss at 240 s', '+++++-++', 30, 'T0 15 30 60 120 240 T120 240', '240 s'],
  ['ends on three misses in a row, a skip among them', '++-s-', 30, 'T0 15 30 T15 T15', '15 s'],
  ['forgets misses after a success', '--+--+---', 30, 'T0 T0 T0 15 T0 T0 15 T0 T0', '0 s'],
  ['may hold no interval at all', '---', 30, 'T0 T0 T0', '—'],
  ['ends at the item count', '+++++', 5, 'T0 15 30 60 120', '120 s'],
])('%s', async (_, answers, itemCount, schedule, held) => {
  const tablet = await inSession({ ...SPACED, itemCount }, { randomize: true });
  const asked = await play(tablet, (index) => RESULTS[answers[index] ?? '-']);
  expect(asked.map(describeAsk).join(' ')).toBe(schedule);
  expect(new Set(asked.map(({ question }) => question.prompt))).toEqual(new Set(['Your street?']));
  expect(await tablet.reported()).toMatchObject([
    { level: 'Spaced retrieval', 'Longest interval held': held },
  ]);
});

it.each(['cue', 'repeat'])('teaches again after a success with a %s', async (help) => {
  const tablet = await inSession(SPACED);
  await tablet.score('correct', 'correct', 'incorrect');
  await tablet.toQuestion();
  await tablet.runner[help]();
  await tablet.score('correct');
  expect(describeAsk(tablet.step)).toBe('T15');
});

it('follows Undo, and waits out the whole interval after a force-quit', async () => {
  const tablet = await inSession(SPACED);
  await tablet.score('correct', 'incorrect');
  await tablet.runner.undo();
  await tablet.score('correct');
  tablet.clock.advance(20_000);
  await tablet.forceQuit();
  await tablet.runner.resume();
  expect(tablet.waitFor('recall')).toBeCloseTo(30_500);
});
