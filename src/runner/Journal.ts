import { differenceWith, isEqual } from 'es-toolkit';

import type { LogEntry, SessionChange } from '../types/log';
import type { Response, SessionStatus, TaskRun } from '../types/session';
import type { Clock } from './clock';
import { applyEntry, type History, locate, movesOf, type Position, replay } from './history';

const taskRunsOf = (history: History): TaskRun[] =>
  history.runs.map((run, order) => ({
    id: run.id,
    taskType: run.options.taskType,
    level: run.options.level,
    itemCount: run.items.length,
    order,
    options: run.options,
    itemRefs: run.items.map(({ ref }) => ref),
    turns: movesOf(history, run).filter(({ endsTurn }) => endsTurn).length,
  }));

const statusOf = ({ paused }: History, position: Position | null): SessionStatus =>
  !position ? 'completed' : paused ? 'paused' : 'inProgress';

const responsesBeyond = (longer: History, shorter: History): Response[] =>
  longer.moves.slice(shorter.moves.length).flatMap(({ responses }) => responses);

/** A session's log and where it leaves the session. An entry counts only once it is stored. */
export class Journal {
  history: History;
  position: Position | null;

  constructor(
    log: LogEntry[],
    private readonly delayMs: number,
    private readonly clock: Clock,
    private readonly store: (change: SessionChange) => Promise<void>,
  ) {
    this.history = replay(log);
    this.position = locate(this.history, delayMs);
  }

  /** The position, once its task's instructions are behind it. */
  get underWay(): Position | null {
    return this.position && this.history.begunRuns.includes(this.position.run.id) ? this.position : null;
  }

  async append(entry: LogEntry): Promise<void> {
    const history = applyEntry(this.history, entry);
    // Help and pauses leave the step as it is, and views redraw less when it is the same object.
    const stays =
      history.moves === this.history.moves && history.runs === this.history.runs && !history.ended;
    const position = stays ? this.position : locate(history, this.delayMs);
    const status = statusOf(history, position);
    // A force-quit leaves no pause in the log, so Resume always states the status.
    const restates = entry.type === 'resume' || status !== statusOf(this.history, this.position);
    await this.store({
      position: this.history.entries,
      entry,
      state: restates ? { status, endedAt: position ? null : this.clock.date() } : null,
      runs: differenceWith(taskRunsOf(history), taskRunsOf(this.history), isEqual),
      added: responsesBeyond(history, this.history),
      removed: responsesBeyond(this.history, history),
    });
    this.history = history;
    this.position = position;
  }
}
