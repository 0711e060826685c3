import { expect, it } from '@jest/globals';
import { range } from 'es-toolkit';

import { DEFAULT_SETTINGS } from '../../../src/constants/defaults';
import { aClient, recordsOf, TODAY } from '../../support/clients';
import { play } from '../../support/simulatedClient';
import { atQuestion, Tablet } from '../../support/Tablet';
import { allRows } from './tables';

const NO_RECORDS = { facts: [], events: [] };

it.each(["O'Brien", 'Zoë', '李明', '𠮷 🙂', '<b>Al</b>', '"Bud" \\ Jr.\n', '007', '1e3', 'null', '["x"]'])(
  'stores %j as typed',
  async (text) => {
    const { clients } = (await Tablet.open()).storage;
    const client = aClient({ firstName: text, notes: text, birthYear: null });
    const records = { facts: [{ id: 'fact', question: text, answer: text, choices: [text] }], events: [] };
    await clients.save(client, records);
    expect([await clients.get(client.id), await clients.records(client.id)]).toEqual([client, records]);
  },
);

it('keeps 500 facts and 5,000 events in order, and an edit keeps the client’s sessions', async () => {
  const tablet = await atQuestion('personal');
  await tablet.score('correct');
  const many = (kind, count) =>
    range(count).map((index) => ({ ...recordsOf()[kind][0], id: `${kind}-${count - index}` }));
  const records = { facts: many('facts', 500), events: many('events', 5000) };
  await tablet.storage.clients.save(aClient({ firstName: 'Peggy' }), records);
  expect(await tablet.storage.clients.records('margaret')).toEqual(records);
  expect(await tablet.storage.clients.list()).toMatchObject([{ firstName: 'Peggy' }]);
  expect(await tablet.responses()).toHaveLength(1);
});

it('keeps the settings in one row', async () => {
  const { storage, database } = await Tablet.open();
  expect(await storage.settings.get()).toEqual(DEFAULT_SETTINGS);
  const changed = {
    ...DEFAULT_SETTINGS,
    randomize: false,
    textScale: 1.25,
    mail: { host: 'mail.example.com', port: 465 },
  };
  for (const settings of [changed, DEFAULT_SETTINGS]) {
    await storage.settings.save(settings);
    expect(await storage.settings.get()).toEqual(settings);
  }
  expect((await allRows(database)).settings).toHaveLength(1);
});

it.each([
  ['a client', ({ clients }) => clients.save(aClient({ firstName: 'Peggy' }), NO_RECORDS)],
  ['a deletion', ({ clients }) => clients.remove('margaret')],
  ['a note', ({ sessions }, sessionId) => sessions.saveNote(sessionId, 'Tired today')],
  ['Mark abandoned', ({ sessions }) => sessions.abandonUnfinished('margaret', TODAY)],
  ['the settings', ({ settings }) => settings.save(DEFAULT_SETTINGS)],
])('rolls back %s that cannot be committed, and takes it on the next try', async (_, write) => {
  const { storage, database, disk, sessionId } = await atQuestion('object');
  const before = await allRows(database);
  disk.full = true;
  await expect(write(storage, sessionId)).rejects.toThrow('disk is full');
  expect(await allRows(database)).toEqual(before);
  disk.full = false;
  await write(storage, sessionId);
  expect(await allRows(database)).not.toEqual(before);
});

it('keeps a write that fails halfway apart from the reads and writes around it', async () => {
  const { clients } = (await Tablet.open()).storage;
  const broken = { ...recordsOf(), events: [{ ...recordsOf().events[0], answer: null }] };
  expect(
    await Promise.allSettled([
      clients.save(aClient(), broken),
      clients.list(),
      clients.save(aClient({ id: 'sam' }), NO_RECORDS),
      clients.list(),
    ]),
  ).toMatchObject([
    { status: 'rejected' },
    { value: [] },
    { status: 'fulfilled' },
    { value: [{ id: 'sam' }] },
  ]);
  expect(await clients.records('margaret')).toEqual(NO_RECORDS);
});

it('leaves no row and no byte of a deleted client, and all of another', async () => {
  const tablet = await Tablet.open();
  const { storage, database } = tablet;
  await storage.clients.save(
    aClient({ id: 'sam', firstName: 'Samuel', lastName: '', notes: '' }),
    NO_RECORDS,
  );
  await tablet.start('object', {}, 'sam');
  await play(tablet);
  const before = await allRows(database);

  await storage.clients.save(aClient({ notes: 'Aphasia. '.repeat(550) }), recordsOf());
  await tablet.start(['personal', 'recent']);
  await play(tablet);
  await storage.sessions.saveNote(tablet.sessionId, 'Tearful');
  await tablet.start('personal');
  await tablet.score('correct');
  await tablet.runner.undo();
  await storage.clients.save(aClient({ firstName: 'Peggy' }), NO_RECORDS);
  const found = () =>
    ['Samuel', 'Margaret', 'Peggy', 'Okafor', 'Aphasia', 'Helena', 'Walter', 'Tearful'].filter((word) =>
      Buffer.from(database.bytes()).includes(word),
    );
  expect(found()).toEqual(expect.arrayContaining(['Peggy', 'Helena', 'Tearful']));

  await storage.clients.remove('margaret');
  expect(await allRows(database)).toEqual(before);
  expect(found()).toEqual(['Samuel']);
});
