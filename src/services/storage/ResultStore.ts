import { groupBy } from 'es-toolkit';

import type { Exposure } from '../../types/material';
import type {
  Response,
  ScoredRun,
  SessionListing,
  SessionStatus,
  TaskRun,
  TaskType,
} from '../../types/session';
import type { Database, Stored } from './Database';

type RunRow = Stored<TaskRun, 'options' | 'itemRefs'>;

const CLIENT_RUNS = 'sessions JOIN taskRuns ON sessionId = sessions.id';
const NEWEST_RUN_FIRST = 'ORDER BY startedAt DESC, "order" DESC';
const HAS_RESPONSES = 'EXISTS (SELECT 1 FROM responses WHERE taskRunId = taskRuns.id)';
/** Spaced retrieval has no level. */
const HAS_LEVEL = "options ->> 'spacedFactId' IS NULL";
const COUNTS = ['correct', 'incorrect', 'skipped']
  .map(
    (result) =>
      `'${result}', (SELECT count(*) FROM responses WHERE taskRunId = taskRuns.id AND result = '${result}')`,
  )
  .join(', ');

/** Reads what was scored. Every query starts from one client or one session, so other clients' data costs it nothing. */
export class ResultStore {
  constructor(private readonly database: Database) {}

  async sessionCounts(clientId: string): Promise<{ ended: number; completed: number }> {
    return this.database.one(
      "SELECT count(endedAt) AS ended, count(*) FILTER (WHERE status = 'completed') AS completed FROM sessions WHERE clientId = ?",
      clientId,
    );
  }

  /** A page of the sessions that have ended, newest first. */
  async history(
    clientId: string,
    { offset = 0, limit, status }: { offset?: number; limit: number; status?: SessionStatus },
  ): Promise<SessionListing[]> {
    const rows = await this.database.all<Stored<SessionListing, 'runs'>>(
      `SELECT id, clientId, startedAt, status,
         (SELECT json_group_array(json_object('taskType', taskType, 'level', iif(${HAS_LEVEL}, level, NULL), ${COUNTS}) ORDER BY "order")
          FROM taskRuns WHERE sessionId = sessions.id AND ${HAS_RESPONSES}) AS runs
       FROM sessions WHERE clientId = ? AND endedAt IS NOT NULL AND status = coalesce(?, status)
       ORDER BY startedAt DESC LIMIT ? OFFSET ?`,
      clientId,
      status ?? null,
      limit,
      offset,
    );
    return rows.map((row) => ({ ...row, runs: JSON.parse(row.runs) }));
  }

  async ofSession(sessionId: string): Promise<ScoredRun[]> {
    return this.withResponses(
      await this.database.all('SELECT * FROM taskRuns WHERE sessionId = ? ORDER BY "order"', sessionId),
    );
  }

  /** The two latest runs of a task that a level can be suggested from, newest first. */
  async latestRuns(clientId: string, taskType: TaskType): Promise<ScoredRun[]> {
    return this.withResponses(
      await this.database.all(
        `SELECT taskRuns.* FROM ${CLIENT_RUNS}
         WHERE clientId = ? AND taskType = ? AND status = 'completed' AND ${HAS_LEVEL} AND ${HAS_RESPONSES}
         ${NEWEST_RUN_FIRST} LIMIT 2`,
        clientId,
        taskType,
      ),
    );
  }

  async exposure(clientId: string, taskType: TaskType): Promise<Exposure> {
    const seen = await this.database.all<{ itemRef: string; at: number }>(
      `SELECT itemRef, max(answeredAt) AS at FROM ${CLIENT_RUNS} JOIN responses ON taskRunId = taskRuns.id
       WHERE clientId = ? AND taskType = ? GROUP BY itemRef`,
      clientId,
      taskType,
    );
    const orders = await this.database.all<{ itemRefs: string }>(
      `SELECT itemRefs FROM ${CLIENT_RUNS} WHERE clientId = ? AND taskType = ? AND itemCount > 0 ${NEWEST_RUN_FIRST} LIMIT 2`,
      clientId,
      taskType,
    );
    return {
      lastSeenAt: Object.fromEntries(seen.map(({ itemRef, at }) => [itemRef, at])),
      lastOrders: orders.map(({ itemRefs }) => JSON.parse(itemRefs)),
    };
  }

  private async withResponses(runs: RunRow[]): Promise<ScoredRun[]> {
    const rows = await this.database.all<Stored<Response, 'answer'>>(
      'SELECT * FROM responses WHERE taskRunId IN (SELECT value FROM json_each(?)) ORDER BY sequence',
      JSON.stringify(runs.map(({ id }) => id)),
    );
    const responses = rows.map((row): Response => ({
      ...row,
      answer: JSON.parse(row.answer),
      interrupted: Boolean(row.interrupted),
    }));
    const byRun = groupBy(responses, ({ taskRunId }) => taskRunId);
    return runs.map((run) => ({
      ...run,
      options: JSON.parse(run.options),
      itemRefs: JSON.parse(run.itemRefs),
      responses: byRun[run.id] ?? [],
    }));
  }
}
