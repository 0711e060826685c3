import { expect, it } from '@jest/globals';
import { readFileSync } from 'node:fs';

import { play } from '../../support/simulatedClient';
import { openMemoryDatabase } from '../../support/sqlite';
import { Tablet } from '../../support/Tablet';
import { allRows } from './tables';

/** Written by version 1.0.0. It stands for the databases on people's tablets, so it is never made again. */
const FILE = readFileSync(require.resolve('../../fixtures/format-1.sqlite'));

it('holds every kind of row and log entry', async () => {
  const tables = await allRows(await openMemoryDatabase(FILE));
  expect(Object.values(tables).filter((rows) => rows.length > 0)).toHaveLength(8);
  expect(new Set(tables.sessionLog.map(({ entry }) => JSON.parse(entry).type))).toEqual(
    new Set(['start', 'begin', 'cue', 'repeat', 'move', 'undo', 'level', 'pause', 'resume', 'end']),
  );
});

it('opens with its settings, client and records', async () => {
  const { settings, clients } = (await Tablet.open(FILE)).storage;
  expect(await settings.get()).toMatchObject({
    clinicianName: 'Dana Reyes',
    randomize: false,
    textScale: 1.25,
    mail: { host: 'mail.example.com' },
  });
  expect(await clients.list()).toMatchObject([{ firstName: 'Margaret', birthYear: 1948 }]);
  expect(await clients.records('margaret')).toMatchObject({
    facts: [{ answer: 'Helena', choices: ['Ruth', 'Hazel', 'Joan'] }, {}, {}],
    events: [{ answer: 'Walter', eventDate: '2027-01-06' }, {}, {}],
  });
});

it('reports its past sessions', async () => {
  const tablet = await Tablet.open(FILE);
  const [abandoned, spaced, everyTask] = await tablet.storage.results.history('margaret', { limit: 10 });
  expect(abandoned).toMatchObject({ status: 'abandoned', runs: [{ taskType: 'words', incorrect: 1 }] });
  await tablet.reopen(spaced.id);
  expect(await tablet.reported()).toMatchObject([{ 'Longest interval held': '30 s' }]);
  await tablet.reopen(everyTask.id);
  expect((await tablet.reported()).map(({ Accuracy }) => Accuracy)).toEqual([
    ...Array(7).fill('75%'),
    '100%',
  ]);
  expect((await tablet.report()).note).toBe('Brighter today.');
});

it('resumes its paused session, with the help already given, and finishes it', async () => {
  const tablet = await Tablet.open(FILE);
  const [{ id, status }] = await tablet.storage.sessions.unfinished();
  expect(status).toBe('paused');
  await tablet.reopen(id);
  await play(tablet);
  expect((await tablet.session()).status).toBe('completed');
  expect(await tablet.reported()).toMatchObject([
    { name: 'Objects', level: 'Level 1', Correct: '1', Incorrect: '0' },
    {
      name: 'Objects',
      level: 'Level 2',
      Correct: '3',
      Incorrect: '1',
      Cued: '1',
      Repeats: '1',
      Interrupted: '1',
    },
    { name: 'Personal information', Correct: '5' },
    { name: 'Matching cards', Correct: '2' },
  ]);
});
