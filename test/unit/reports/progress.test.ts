import { beforeAll, expect, it } from '@jest/globals';

import { progressSeries } from '../../../src/reports/progress';
import { play } from '../../support/simulatedClient';
import { inSession } from '../../support/Tablet';

let results;

beforeAll(async () => {
  const tablet = await inSession(['object', 'personal']);
  await play(tablet);

  await tablet.start('object');
  await tablet.score('incorrect');
  await tablet.runner.pause();
  await tablet.runner.changeLevel(2);
  await play(tablet);

  // This one is abandoned by the next.
  await tablet.start('object');
  await tablet.score('incorrect');

  await tablet.start([
    { taskType: 'object', level: 3 },
    { taskType: 'personal', spacedFactId: 'margaret-fact-1' },
    'words',
  ]);
  await tablet.score(...Array(5).fill('skipped'), 'incorrect');
  await tablet.runner.end();

  // And this one is unfinished.
  await tablet.start('object');
  await tablet.score('correct');
  results = tablet.storage.results;
});

it('charts completed sessions only: pooled across levels, with a gap where nothing was scored', async () => {
  const point = (percent, ...levels) => ({ percent, levels });
  expect(progressSeries(await results.history('margaret', { limit: 10 }))).toMatchObject([
    { taskType: 'object', points: [point(100, 1), point(80, 1, 2), point(null, 3)] },
    { taskType: 'personal', points: [point(100, 1), point(null), point(0)] },
  ]);
});

it('pages through the history, newest first, abandoned sessions included', async () => {
  const all = await results.history('margaret', { limit: 10 });
  expect(all.map(({ status }) => status)).toEqual(['completed', 'abandoned', 'completed', 'completed']);
  expect(await results.history('margaret', { offset: 1, limit: 2 })).toEqual(all.slice(1, 3));
  expect(await results.history('margaret', { offset: 1, limit: 1, status: 'completed' })).toEqual([all[2]]);
  expect(await results.sessionCounts('margaret')).toEqual({ ended: 4, completed: 3 });
});

it('suggests levels from completed runs that have a level and a Response', async () => {
  const levels = async (taskType) =>
    (await results.latestRuns('margaret', taskType)).map(({ level }) => level);
  expect([await levels('object'), await levels('personal'), await levels('words')]).toEqual([
    [3, 2],
    [1],
    [],
  ]);
});
