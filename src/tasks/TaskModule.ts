import type { Move } from '../types/log';
import type { Item, MaterialSource, Run, Step } from '../types/material';
import type { Modality, TaskOptions } from '../types/session';

/** The options that only some tasks have. */
export type TaskOption = Exclude<keyof TaskOptions, 'taskType' | 'itemCount' | 'modality'>;

/** All that the app knows of a task. Setup, the runner and the report name none. */
export interface TaskModule {
  /** The first is the default. */
  modes: [Modality, ...Modality[]];
  unit: 'item' | 'board';
  /** Whether items come with the app, or from the client's records, which can be few and can change. */
  source: 'bundled' | 'facts' | 'events';
  /** Which options apply, given the others. */
  offers: (options: Pick<TaskOptions, 'level' | 'spacedFactId'>) => TaskOption[];
  /** Every item that the task could use, in bundled order. */
  pool: (options: TaskOptions, source: MaterialSource) => Item[];
  /** What follows the run's moves so far, or null when it is done. `delayMs` is the session's. */
  nextStep: (run: Run, moves: Move[], delayMs: number) => Step | null;
  /** Roughly how long it takes, where that is not Present, Delay and the answers for each item. */
  estimateMs?: (options: TaskOptions) => number | undefined;
}
