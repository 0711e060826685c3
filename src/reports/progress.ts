import { compact, uniq } from 'es-toolkit';

import { type SessionListing, TASK_TYPES, type TaskType } from '../types/session';
import type { Level } from '../types/stimulus';
import { accuracy, poolCounts } from './accuracy';

export interface ProgressPoint {
  startedAt: number;
  /** Null where the task had no score in that session. */
  percent: number | null;
  /** More than one where the level changed midway, and none for spaced retrieval. */
  levels: Level[];
}

export interface ProgressSeries {
  taskType: TaskType;
  points: ProgressPoint[];
}

/** For each task that was scored, one point per completed session, oldest first. */
export function progressSeries(newestFirst: SessionListing[]): ProgressSeries[] {
  const sessions = newestFirst.filter(({ status }) => status === 'completed').reverse();
  return TASK_TYPES.map((taskType) => ({
    taskType,
    points: sessions.map(({ startedAt, runs }) => {
      const ofTask = runs.filter((run) => run.taskType === taskType);
      return {
        startedAt,
        percent: accuracy(poolCounts(ofTask)),
        levels: uniq(compact(ofTask.map(({ level }) => level))),
      };
    }),
  })).filter(({ points }) => points.some(({ percent }) => percent !== null));
}
