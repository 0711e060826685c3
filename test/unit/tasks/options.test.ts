import { expect, it } from '@jest/globals';

import { DEFAULT_SETTINGS } from '../../../src/constants/defaults';
import { sessionMinutes, timeToReadMs } from '../../../src/tasks/estimates';
import { applicableOptions, defaultOptions, defaultSession } from '../../../src/tasks/options';
import { recordsOf, TODAY } from '../../support/clients';
import { play } from '../../support/simulatedClient';
import { inSession } from '../../support/Tablet';

const SOURCE = { records: recordsOf(), now: TODAY };
const options = (taskType, changes = {}) => ({ ...defaultOptions(taskType), ...changes });

it('opens setup on the defaults', () => {
  expect(defaultSession(DEFAULT_SETTINGS)).toEqual({
    presentationMs: 5000,
    delayMs: 3000,
    delayStyle: 'blank',
    responseLimitMs: null,
    noiseType: 'none',
    noiseVolume: 0.3,
    randomize: true,
    speechRate: 0.9,
    tasks: [],
  });
  expect(defaultOptions('words')).toMatchObject({
    level: 1,
    itemCount: 10,
    answerFormat: 'choices',
    order: 'any',
    delayedRecall: false,
  });
  expect(defaultOptions('cardPair').itemCount).toBe(1);
});

it.each([
  ['paragraph', { level: 5 }, true],
  ['personal', { level: 4 }, true],
  ['personal', { level: 5 }, false],
  ['recent', { level: 5 }, false],
  ['personal', { spacedFactId: 'margaret-fact-1' }, false],
  ['cardPair', {}, false],
])('%s %j keeps delayed recall: %s', (taskType, changes, kept) => {
  expect(applicableOptions(options(taskType, { ...changes, delayedRecall: true })).delayedRecall).toBe(kept);
});

it.each([
  { taskType: 'object', delayedRecall: true },
  { taskType: 'paragraph', level: 5, delayedRecall: true },
  { taskType: 'personal', spacedFactId: 'margaret-fact-1', itemCount: 10 },
])('estimates %j at one to two times what a quick client takes', async (task) => {
  const tablet = await inSession(task);
  await play(tablet);
  const ratio = (sessionMinutes(tablet.runner.settings, SOURCE) * 60_000) / tablet.clock.now();
  expect(ratio).toBeGreaterThan(1);
  expect(ratio).toBeLessThan(2);
});

it('asks for reading time only where a text is read in silence', () => {
  const needed = (...task) => timeToReadMs(options(...task), SOURCE);
  expect(needed('words')).toBeLessThanOrEqual(5000);
  expect(needed('sentences', { level: 5 })).toBeGreaterThan(10_000);
  expect(needed('sentences', { level: 5 }) % 500).toBe(0);
  expect([
    needed('sentences', { level: 5, modality: 'both' }),
    needed('object'),
    needed('cardPair'),
    needed('personal', { level: 5 }),
  ]).toEqual([0, 0, 0, 0]);
});
