import { expect, it } from '@jest/globals';

import { newTaskValues, sessionValues, setupSchema } from '../../../src/components/Setup/setupSchema';
import { DEFAULT_SETTINGS } from '../../../src/constants/defaults';
import { defaultOptions, defaultSession } from '../../../src/tasks/options';
import { recordsOf, TODAY } from '../../support/clients';
import { outcome } from './outcome';

const SOURCE = { records: recordsOf(), now: TODAY };
const OPENING = defaultSession(DEFAULT_SETTINGS);
const task = (taskType, typed = {}) => ({ ...newTaskValues(taskType), ...typed });
const submit = (typed, source = SOURCE) =>
  outcome(setupSchema(source), { ...sessionValues(OPENING, source), tasks: [task('words')], ...typed });

it.each(['2.5', '2,5', ' 2.50 ', '2.5s', '2,5 sec', '2.5 Seconds', '02.5', '２．５', '2.5\u00a0s'])(
  'reads %j as 2.5 s',
  (typed) => {
    expect(submit({ presentationMs: typed, delayMs: typed })).toMatchObject({
      presentationMs: 2500,
      delayMs: 2500,
    });
  },
);

it.each([
  ['presentationMs', '1', 1000],
  ['presentationMs', '30.', 30_000],
  ['presentationMs', '30,', 30_000],
  ['delayMs', '0', 0],
  ['delayMs', '300', 300_000],
  ['noiseVolume', '.3', 0.3],
  ['noiseVolume', '0,07', 0.07],
  ['noiseVolume', '57 %', 0.57],
])('reads %s %j as %d', (field, typed, value) => {
  expect(submit({ [field]: typed })).toMatchObject({ [field]: value });
});

it.each(['', ' ', 'abc', '0', '0.5', '30.5', '-5', '1e1', '0x10', '1,000', '2 5', '2.5.1', '2 min', '1:30'])(
  'refuses %j as a presentation time, beside the field',
  (typed) => {
    expect(submit({ presentationMs: typed }).errors).toEqual({
      presentationMs: 'Enter a number from 1 to 30.',
    });
  },
);

it('names the cause at every field that is wrong', () => {
  const tasks = [
    task('words', { itemCount: '31', startItem: '61' }),
    task('object', { itemCount: '7.5' }),
    task('cardPair', { itemCount: '11' }),
  ];
  expect(submit({ tasks, randomize: false, presentationMs: '2.3', delayMs: '' }).errors).toEqual({
    'tasks.0.itemCount': 'Enter a number from 5 to 30.',
    'tasks.0.startItem': 'Enter a number from 1 to 60.',
    'tasks.1.itemCount': 'Enter a whole number.',
    'tasks.2.itemCount': 'Enter a number from 1 to 10.',
    presentationMs: 'Use steps of 0.5.',
    delayMs: 'Enter a number from 0 to 300.',
  });
});

it('is not held up by a field that is hidden', () => {
  expect(submit({ responseLimitMs: 'abc', tasks: [task('words', { startItem: '' })] })).toMatchObject({
    responseLimitMs: null,
    tasks: [{ startItem: 1 }],
  });
});

it('needs a task that has enough material', () => {
  const source = { ...SOURCE, records: { facts: recordsOf().facts.slice(1), events: [] } };
  expect(submit({ tasks: [task('personal')] }, source).errors).toEqual({
    tasks: 'Choose at least one task.',
  });
});

it('repeats a session as it was, less a spaced fact that is gone', () => {
  const tasks = [
    { ...defaultOptions('words'), level: 4, order: 'reverse', startItem: 12 },
    { ...defaultOptions('recent'), includeOlder: true },
    defaultOptions('personal'),
  ];
  const last = { ...OPENING, presentationMs: 1500, responseLimitMs: 15_000, randomize: false, tasks };
  const stored = { ...last, tasks: tasks.with(2, { ...tasks[2], spacedFactId: 'deleted' }) };
  expect(submit(sessionValues(stored, SOURCE))).toEqual(last);
});
