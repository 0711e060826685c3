import { pick } from 'es-toolkit';

import { BOARD_COUNT, ITEM_COUNT, MIN_RECORDS, type Range } from '../constants/limits';
import type { MaterialSource } from '../types/material';
import type { SessionSettings, TaskOptions, TaskType } from '../types/session';
import type { AppSettings } from '../types/settings';
import { TASKS } from '.';

export const countRange = (taskType: TaskType): Range =>
  TASKS[taskType].unit === 'board' ? BOARD_COUNT : ITEM_COUNT;

export const defaultOptions = (taskType: TaskType): TaskOptions => ({
  taskType,
  level: 1,
  itemCount: TASKS[taskType].unit === 'board' ? 1 : 10,
  modality: TASKS[taskType].modes[0],
  answerFormat: 'choices',
  order: 'any',
  delayedRecall: false,
  strategy: 'none',
  startItem: 1,
  includeOlder: false,
  spacedFactId: null,
});

/** Resets whatever was chosen and then stopped applying, such as delayed recall before moving to level 5. */
export const applicableOptions = (options: TaskOptions): TaskOptions => ({
  ...defaultOptions(options.taskType),
  ...pick(options, ['itemCount', 'modality', ...TASKS[options.taskType].offers(options)]),
});

export const hasLevels = (options: TaskOptions): boolean =>
  TASKS[options.taskType].offers(options).includes('level');

export const hasEnoughMaterial = (
  { taskType, includeOlder }: Pick<TaskOptions, 'taskType' | 'includeOlder'>,
  source: MaterialSource,
): boolean =>
  TASKS[taskType].pool({ ...defaultOptions(taskType), includeOlder }, source).length >= MIN_RECORDS;

/** What setup opens on: the defaults from Settings, and no task. */
export const defaultSession = (settings: AppSettings): SessionSettings => ({
  ...pick(settings, ['noiseVolume', 'randomize', 'speechRate']),
  presentationMs: settings.defaultPresentationMs,
  delayMs: settings.defaultDelayMs,
  delayStyle: 'blank',
  responseLimitMs: null,
  noiseType: settings.defaultNoise,
  tasks: [],
});
