import { sumBy } from 'es-toolkit';

import { PRESENTATION_SECONDS } from '../constants/limits';
import type { MaterialSource, QuestionStep } from '../types/material';
import type { SessionSettings, TaskOptions } from '../types/session';
import { readingMs } from '../utils/text';
import { TASKS } from '.';

const INSTRUCTIONS_MS = 20_000;
const ANSWER_MS = 8000;

function firstQuestion(options: TaskOptions, source: MaterialSource, delayMs: number): QuestionStep | null {
  const task = TASKS[options.taskType];
  const step = task.nextStep(
    { id: '', options, items: task.pool(options, source), practice: null },
    [],
    delayMs,
  );
  return step?.kind === 'question' ? step : null;
}

export function sessionMinutes(
  { tasks, presentationMs, delayMs }: SessionSettings,
  source: MaterialSource,
): number {
  function itemMs(options: TaskOptions): number {
    const step = firstQuestion(options, source, delayMs);
    if (!step?.study) return ANSWER_MS;
    const speechMs = step.modality === 'visual' ? 0 : readingMs(step.study.lines);
    return Math.max(presentationMs, speechMs) + step.delayMs + step.questionCount * ANSWER_MS;
  }
  const totalMs = sumBy(
    tasks,
    (options) =>
      INSTRUCTIONS_MS +
      (TASKS[options.taskType].estimateMs?.(options) ?? options.itemCount * itemMs(options)),
  );
  return Math.ceil(totalMs / 60_000);
}

/** The presentation time that the task's longest text needs when read silently; 0 where nothing is. */
export function timeToReadMs(options: TaskOptions, source: MaterialSource): number {
  if (options.modality !== 'visual' || !firstQuestion(options, source, 0)?.study?.lines.length) return 0;
  const longestMs = Math.max(
    ...TASKS[options.taskType].pool(options, source).map(({ lines }) => readingMs(lines)),
  );
  return Math.min(longestMs, PRESENTATION_SECONDS.max * 1000);
}
