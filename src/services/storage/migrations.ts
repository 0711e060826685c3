import type { SqlConnection } from './Database';

/** Entry n takes a database from format n to n + 1. A released entry never changes. */
const MIGRATIONS = [
  `CREATE TABLE clients (
     id TEXT PRIMARY KEY,
     firstName TEXT NOT NULL,
     lastName TEXT NOT NULL,
     birthYear INTEGER,
     createdAt INTEGER NOT NULL,
     updatedAt INTEGER NOT NULL,
     notes TEXT NOT NULL
   ) STRICT;

   CREATE TABLE facts (
     id TEXT PRIMARY KEY,
     clientId TEXT NOT NULL REFERENCES clients ON DELETE CASCADE,
     position INTEGER NOT NULL,
     question TEXT NOT NULL,
     answer TEXT NOT NULL,
     choices TEXT NOT NULL
   ) STRICT;
   CREATE INDEX factsByClient ON facts (clientId, position);

   CREATE TABLE events (
     id TEXT PRIMARY KEY,
     clientId TEXT NOT NULL REFERENCES clients ON DELETE CASCADE,
     position INTEGER NOT NULL,
     eventDate TEXT NOT NULL,
     description TEXT NOT NULL,
     question TEXT NOT NULL,
     answer TEXT NOT NULL,
     choices TEXT NOT NULL
   ) STRICT;
   CREATE INDEX eventsByClient ON events (clientId, position);

   CREATE TABLE sessions (
     id TEXT PRIMARY KEY,
     clientId TEXT NOT NULL REFERENCES clients ON DELETE CASCADE,
     startedAt INTEGER NOT NULL,
     endedAt INTEGER,
     status TEXT NOT NULL CHECK (status IN ('inProgress', 'paused', 'completed', 'abandoned')),
     seed INTEGER NOT NULL,
     settings TEXT NOT NULL,
     note TEXT NOT NULL
   ) STRICT;
   CREATE INDEX sessionsByClient ON sessions (clientId, startedAt);
   CREATE UNIQUE INDEX oneUnfinishedSession ON sessions (clientId) WHERE endedAt IS NULL;

   CREATE TABLE sessionLog (
     sessionId TEXT NOT NULL REFERENCES sessions ON DELETE CASCADE,
     position INTEGER NOT NULL,
     entry TEXT NOT NULL,
     PRIMARY KEY (sessionId, position)
   ) STRICT;

   CREATE TABLE taskRuns (
     id TEXT PRIMARY KEY,
     sessionId TEXT NOT NULL REFERENCES sessions ON DELETE CASCADE,
     taskType TEXT NOT NULL,
     level INTEGER NOT NULL CHECK (level BETWEEN 1 AND 5),
     itemCount INTEGER NOT NULL,
     "order" INTEGER NOT NULL,
     turns INTEGER NOT NULL,
     options TEXT NOT NULL,
     itemRefs TEXT NOT NULL
   ) STRICT;
   CREATE INDEX taskRunsBySession ON taskRuns (sessionId, taskType);

   CREATE TABLE responses (
     sequence INTEGER PRIMARY KEY,
     id TEXT NOT NULL UNIQUE,
     taskRunId TEXT NOT NULL REFERENCES taskRuns ON DELETE CASCADE,
     itemRef TEXT NOT NULL,
     result TEXT NOT NULL CHECK (result IN ('correct', 'incorrect', 'skipped')),
     responseMs INTEGER NOT NULL,
     repeats INTEGER NOT NULL,
     answeredAt INTEGER NOT NULL,
     question TEXT NOT NULL,
     answer TEXT NOT NULL,
     answerFormat TEXT NOT NULL,
     modality TEXT NOT NULL,
     delayMs INTEGER NOT NULL,
     cue TEXT,
     interrupted INTEGER NOT NULL,
     recalled INTEGER
   ) STRICT;
   CREATE INDEX responsesByRun ON responses (taskRunId, result);

   CREATE TABLE settings (
     id INTEGER PRIMARY KEY CHECK (id = 1),
     clinicianName TEXT NOT NULL,
     defaultPresentationMs INTEGER NOT NULL,
     defaultDelayMs INTEGER NOT NULL,
     defaultNoise TEXT NOT NULL,
     noiseVolume REAL NOT NULL,
     randomize INTEGER NOT NULL,
     textScale REAL NOT NULL,
     speechRate REAL NOT NULL,
     mail TEXT
   ) STRICT;`,
];

export class NewerDatabaseError extends Error {}

export async function migrate(connection: SqlConnection): Promise<void> {
  const [row] = await connection.getAllAsync<{ user_version: number }>('PRAGMA user_version', []);
  const stored = row?.user_version ?? 0;
  if (stored > MIGRATIONS.length)
    throw new NewerDatabaseError(`Format ${stored} is newer than ${MIGRATIONS.length}`);

  for (const [from, sql] of MIGRATIONS.entries()) {
    if (from < stored) continue;
    await connection.withTransactionAsync(() =>
      connection.execAsync(`${sql} PRAGMA user_version = ${from + 1};`),
    );
  }
}
