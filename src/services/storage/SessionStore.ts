import type { LogEntry, SessionChange } from '../../types/log';
import type { Session } from '../../types/session';
import type { Database, Stored, Transaction } from './Database';

type SessionRow = Stored<Session, 'settings'>;

const toSession = (row: SessionRow): Session => ({ ...row, settings: JSON.parse(row.settings) });

const ABANDON =
  "UPDATE sessions SET status = 'abandoned', endedAt = ? WHERE clientId = ? AND endedAt IS NULL";

async function storeChange(
  { run, put }: Transaction,
  sessionId: string,
  { position, entry, state, runs, added, removed }: SessionChange,
): Promise<void> {
  await run('INSERT INTO sessionLog VALUES (?, ?, ?)', sessionId, position, JSON.stringify(entry));
  await put(
    'taskRuns',
    runs.map((taskRun) => ({ ...taskRun, sessionId })),
  );
  await put('responses', added);
  for (const { id } of removed) await run('DELETE FROM responses WHERE id = ?', id);
  if (state)
    await run(
      'UPDATE sessions SET status = ?, endedAt = ? WHERE id = ?',
      state.status,
      state.endedAt,
      sessionId,
    );
}

/** Sessions and their logs. */
export class SessionStore {
  constructor(private readonly database: Database) {}

  async get(id: string): Promise<Session> {
    return toSession(await this.database.one('SELECT * FROM sessions WHERE id = ?', id));
  }

  async latest(clientId: string): Promise<Session | null> {
    const [row] = await this.database.all<SessionRow>(
      'SELECT * FROM sessions WHERE clientId = ? ORDER BY startedAt DESC LIMIT 1',
      clientId,
    );
    return row ? toSession(row) : null;
  }

  async unfinished(): Promise<Session[]> {
    return (
      await this.database.all<SessionRow>(
        'SELECT * FROM sessions WHERE endedAt IS NULL ORDER BY startedAt DESC',
      )
    ).map(toSession);
  }

  async log(sessionId: string): Promise<LogEntry[]> {
    const rows = await this.database.all<{ entry: string }>(
      'SELECT entry FROM sessionLog WHERE sessionId = ? ORDER BY position',
      sessionId,
    );
    return rows.map(({ entry }) => JSON.parse(entry));
  }

  create(session: Session, start: SessionChange): Promise<void> {
    return this.database.write(async (transaction) => {
      await transaction.run(ABANDON, session.startedAt, session.clientId);
      await transaction.put('sessions', [session]);
      await storeChange(transaction, session.id, start);
    });
  }

  append(sessionId: string, change: SessionChange): Promise<void> {
    return this.database.write((transaction) => storeChange(transaction, sessionId, change));
  }

  abandonUnfinished(clientId: string, at: number): Promise<void> {
    return this.database.write(({ run }) => run(ABANDON, at, clientId));
  }

  saveNote(id: string, note: string): Promise<void> {
    return this.database.write(({ run }) => run('UPDATE sessions SET note = ? WHERE id = ?', note, id));
  }

  /** At launch, a session still in progress is one that was force-quit. */
  pauseInterrupted(): Promise<void> {
    return this.database.write(({ run }) =>
      run("UPDATE sessions SET status = 'paused' WHERE endedAt IS NULL AND status = 'inProgress'"),
    );
  }
}
