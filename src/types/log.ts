import type { Item, Run } from './material';
import type { CueKind, Response, Session, TaskRun } from './session';

/** An answer in the making, kept with its score so that Undo can bring it back. */
export interface Draft {
  /** The client's taps, in order. */
  selection: string[];
  /** The clinician's ticks in the answer key. */
  ticks: string[];
  /** Time in Recall at the client's last tap. */
  tapMs: number | null;
}

/** Something done to an item: a score, or a card turned. */
export interface Move {
  runId: string;
  item: number;
  responses: Response[];
  draft: Draft;
  /** Time in Recall when the move was made. */
  recallMs: number;
  card?: number;
  endsTurn?: boolean;
}

/** A session's append-only log. It is stored as JSON, so a change here needs a migration. */
export type LogEntry =
  | { type: 'start'; runs: Run[] }
  | { type: 'begin'; runId: string }
  | { type: 'cue'; questionKey: string; cue: CueKind }
  | { type: 'repeat'; questionKey: string }
  | { type: 'move'; move: Move }
  | { type: 'undo'; interruptedItem: string | null }
  | { type: 'level'; replaces: string; run: Run; seenRef: string | null }
  | { type: 'pause' }
  | { type: 'resume'; interruptedItem: string | null; revised: Record<string, Item[]> }
  | { type: 'end' };

/** One log entry with the rows that follow from it, stored together or not at all. */
export interface SessionChange {
  position: number;
  entry: LogEntry;
  state: Pick<Session, 'status' | 'endedAt'> | null;
  runs: TaskRun[];
  added: Response[];
  removed: Response[];
}
