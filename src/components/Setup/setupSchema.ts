import type { Control } from 'react-hook-form';
import { z } from 'zod';

import {
  DELAY_SECONDS,
  NOISE_VOLUME,
  PRESENTATION_SECONDS,
  type Range,
  RESPONSE_LIMIT_SECONDS,
} from '../../constants/limits';
import { t } from '../../locales';
import { TASKS } from '../../tasks';
import { applicableOptions, countRange, defaultOptions, hasEnoughMaterial } from '../../tasks/options';
import type { TaskOption } from '../../tasks/TaskModule';
import type { MaterialSource } from '../../types/material';
import type { SessionSettings, TaskOptions, TaskType } from '../../types/session';
import { secondsText, typedNumber, typedSeconds } from '../../utils/inputs';

type AsTyped<Value, Numbers extends keyof Value> = Omit<Value, Numbers> & Record<Numbers, string>;

export type TaskValues = AsTyped<TaskOptions, 'itemCount' | 'startItem'>;

/** The form as typed. Its tasks are those selected, in the order that they will run. */
export type SetupValues = AsTyped<
  Omit<SessionSettings, 'tasks'>,
  'presentationMs' | 'delayMs' | 'responseLimitMs' | 'noiseVolume'
> & {
  tasks: TaskValues[];
  hasResponseLimit: boolean;
  includeOlder: boolean;
};

export type SetupControl = Control<SetupValues, unknown, SessionSettings>;

const OFFERED_LIMIT_MS = 20_000;

export const startRange = ({ taskType, level }: TaskValues, source: MaterialSource): Range => ({
  min: 1,
  max: TASKS[taskType].pool({ ...defaultOptions(taskType), level }, source).length,
  step: 1,
});

/** Reads only the fields that are on screen, so that a hidden one can never hold up Start. */
export const setupSchema = (source: MaterialSource): z.ZodType<SessionSettings, SetupValues> =>
  z.custom<SetupValues>().transform(({ hasResponseLimit, includeOlder, ...values }, context) => {
    function read(rules: z.ZodType<number, string>, text: string, ...path: (string | number)[]): number {
      const { data, error } = rules.safeParse(text);
      error?.issues.forEach(({ message }) => context.addIssue({ code: 'custom', path, message }));
      return data ?? NaN;
    }

    const tasks = values.tasks.flatMap((task, index) => {
      const { taskType } = task;
      if (!hasEnoughMaterial({ taskType, includeOlder }, source)) return [];
      const hasStart = !values.randomize && offers(task, 'startItem');
      return applicableOptions({
        ...task,
        includeOlder,
        itemCount: read(typedNumber(countRange(taskType)), task.itemCount, 'tasks', index, 'itemCount'),
        startItem: hasStart
          ? read(typedNumber(startRange(task, source)), task.startItem, 'tasks', index, 'startItem')
          : 1,
      });
    });
    if (tasks.length === 0) context.addIssue({ code: 'custom', path: ['tasks'], message: t('setup.noTask') });

    return {
      ...values,
      tasks,
      presentationMs: read(typedSeconds(PRESENTATION_SECONDS), values.presentationMs, 'presentationMs'),
      delayMs: read(typedSeconds(DELAY_SECONDS), values.delayMs, 'delayMs'),
      responseLimitMs: hasResponseLimit
        ? read(typedSeconds(RESPONSE_LIMIT_SECONDS), values.responseLimitMs, 'responseLimitMs')
        : null,
      noiseVolume: read(typedNumber(NOISE_VOLUME), values.noiseVolume, 'noiseVolume'),
    };
  });

export const offers = (task: TaskValues, option: TaskOption): boolean =>
  TASKS[task.taskType].offers(task).includes(option);

const taskValues = (options: TaskOptions): TaskValues => ({
  ...options,
  itemCount: String(options.itemCount),
  startItem: String(options.startItem),
});

export const newTaskValues = (taskType: TaskType): TaskValues => taskValues(defaultOptions(taskType));

export const sessionValues = (settings: SessionSettings, { records }: MaterialSource): SetupValues => ({
  ...settings,
  // The fact of an earlier spaced retrieval may have been deleted since.
  tasks: settings.tasks.map((task) =>
    taskValues({
      ...task,
      spacedFactId: records.facts.find(({ id }) => id === task.spacedFactId)?.id ?? null,
    }),
  ),
  presentationMs: secondsText(settings.presentationMs),
  delayMs: secondsText(settings.delayMs),
  hasResponseLimit: settings.responseLimitMs !== null,
  responseLimitMs: secondsText(settings.responseLimitMs ?? OFFERED_LIMIT_MS),
  noiseVolume: String(settings.noiseVolume),
  includeOlder: settings.tasks.some(({ includeOlder }) => includeOlder),
});
