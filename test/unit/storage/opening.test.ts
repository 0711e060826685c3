import { expect, it, jest } from '@jest/globals';

import { NewerDatabaseError } from '../../../src/services/storage/migrations';
import { openStorage } from '../../../src/services/storage/Storage';
import { openMemoryDatabase } from '../../support/sqlite';
import { atQuestion } from '../../support/Tablet';
import { UnreliableDisk } from '../../support/UnreliableDisk';
import { allRows } from './tables';

const LEAVES_THE_FILE_ALONE = /^(SELECT |PRAGMA (user_version$|foreign_keys|secure_delete))/;

it('refuses a database from a newer version, and leaves it untouched', async () => {
  const { database } = await atQuestion('object');
  await database.execAsync('PRAGMA user_version = 999');
  const before = database.bytes();
  await expect(openStorage(database)).rejects.toBeInstanceOf(NewerDatabaseError);
  expect(Buffer.compare(database.bytes(), before)).toBe(0);
});

it.each([
  ['is not a database', () => Buffer.from('Shopping: milk, eggs. '.repeat(500))],
  ['was cut short', (file) => file.slice(0, 10_000)],
  ['is garbage after its header', (file) => file.fill(0xab, 100)],
  ['is garbage after its schema', (file) => file.fill(0xab, 4096)],
])('refuses a file that %s, and never tries to write to it', async (_, damage) => {
  const file = damage((await atQuestion('object')).database.bytes());
  const database = await openMemoryDatabase(file);
  const sent = ['execAsync', 'prepareAsync', 'getAllAsync'].map((method) => jest.spyOn(database, method));
  await expect(openStorage(database)).rejects.toThrow(/not a database|malformed/);
  const statements = sent.flatMap(({ mock }) => mock.calls.flatMap(([sql]) => sql.match(/\w[^;]*/g)));
  expect(statements.filter((sql) => !LEAVES_THE_FILE_ALONE.test(sql))).toEqual([]);
});

it('leaves nothing of a migration that failed, and runs it at the next launch', async () => {
  const database = await openMemoryDatabase();
  const disk = new UnreliableDisk(database);
  disk.full = true;
  await expect(openStorage(disk.connection)).rejects.toThrow('disk is full');
  expect(await allRows(database)).toEqual({});
  expect(await (await openStorage(database)).clients.list()).toEqual([]);
});

it('opens on a full disk, and still offers the session that was force-quit', async () => {
  const { disk, sessionId } = await atQuestion('object');
  disk.full = true;
  const { sessions } = await openStorage(disk.connection);
  expect(await sessions.unfinished()).toMatchObject([{ id: sessionId }]);
});
