import { expect, it } from '@jest/globals';

import { formatAccuracy } from '../../../src/reports/accuracy';
import { atQuestion, inSession } from '../../support/Tablet';

it.each([
  [4, 1, 1, '80%'],
  [2, 1, 0, '67%'],
  [1, 7, 0, '13%'],
  [0, 3, 0, '0%'],
  [0, 0, 5, '—'],
])('%i correct, %i incorrect and %i skipped is %s', (correct, incorrect, skipped, shown) => {
  expect(formatAccuracy({ correct, incorrect, skipped })).toBe(shown);
});

it('leaves skips out of the average time, and has dashes for a task never reached', async () => {
  const tablet = await inSession(['sentences', 'words']);
  for (const [result, ms] of Object.entries({ correct: 600, incorrect: 3600, skipped: 60_000 })) {
    await tablet.toQuestion();
    tablet.clock.advance(ms);
    await tablet.score(result);
  }
  await tablet.runner.end();
  expect(await tablet.reported()).toMatchObject([
    { Accuracy: '50%', 'Average time': '2.5 s' },
    { Accuracy: '—', 'Average time': '—', Skipped: '0' },
  ]);
});

it('adds help, partial recall, order, delay and strategy only where they apply', async () => {
  const tablet = await atQuestion([
    {
      taskType: 'words',
      level: 3,
      answerFormat: 'open',
      order: 'reverse',
      strategy: 'group',
      delayedRecall: true,
    },
    'sentences',
  ]);
  tablet.runner.tick(tablet.step.question.answer[0]);
  await tablet.score('incorrect');
  for (const help of ['cue', 'repeat']) {
    await tablet.toQuestion();
    await tablet.runner[help]();
    await tablet.score('correct');
  }
  await tablet.score('correct', 'skipped', 'correct');

  expect((await tablet.reported())[0]).toMatchObject({
    Accuracy: '75%',
    'Without help': '1',
    Cued: '1',
    Repeats: '1',
    'List items recalled': '13 of 16',
    'Answer format': 'Open question',
    'Recall order': 'Reverse',
    'Delayed recall': '30 s',
    Strategy: 'Group it',
  });
  const { runs, totals } = await tablet.report();
  expect(runs[1].details.map(({ label }) => label)).toEqual(['Mode', 'Answer format']);
  expect(totals).toContainEqual({ label: 'Accuracy', value: '80%' });
});

it('says when a session was abandoned', async () => {
  const tablet = await atQuestion('words');
  await tablet.storage.sessions.abandonUnfinished('margaret', tablet.clock.date());
  expect((await tablet.report()).about).toContainEqual({ label: 'Status', value: 'Abandoned' });
});

it('says when partial recall leaves out a missed list that nobody marked', async () => {
  const tablet = await inSession(['words']);
  await tablet.score('correct', 'correct', 'incorrect', 'skipped', 'correct');
  expect((await tablet.reported())[0]['List items recalled']).toBe(
    '6 of 6, leaving out 1 missed list with no marks',
  );
});
