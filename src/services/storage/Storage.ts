import { noop } from 'es-toolkit';

import { ClientStore } from './ClientStore';
import { Database, type SqlConnection } from './Database';
import { migrate } from './migrations';
import { ResultStore } from './ResultStore';
import { SessionStore } from './SessionStore';
import { SettingsStore } from './SettingsStore';

export interface Storage {
  clients: ClientStore;
  sessions: SessionStore;
  results: ResultStore;
  settings: SettingsStore;
}

export async function openStorage(connection: SqlConnection): Promise<Storage> {
  // With secure_delete, a deleted client's text is overwritten in the file, not just unlinked.
  await connection.execAsync('PRAGMA foreign_keys = ON; PRAGMA secure_delete = ON;');
  await migrate(connection);
  const database = new Database(connection);
  const sessions = new SessionStore(database);
  // A full disk must not lock the clinician out: a force-quit session is offered whatever its status says.
  if ((await sessions.unfinished()).length > 0) await sessions.pauseInterrupted().catch(noop);
  return {
    clients: new ClientStore(database),
    sessions,
    results: new ResultStore(database),
    settings: new SettingsStore(database),
  };
}
