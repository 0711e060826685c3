import * as fc from 'fast-check';

import { TASKS } from '../../../src/tasks';
import { TASK_TYPES } from '../../../src/types/session';

const oneOf = fc.constantFrom;
const weighted = (weights) =>
  oneOf(...Object.entries(weights).flatMap(([name, weight]) => Array(weight).fill(name)));

/** Runs are shorter than setup allows, so that many sequences cross tasks and reach the end. */
const task = fc
  .record({
    kind: oneOf(
      ...TASK_TYPES.flatMap((taskType) => TASKS[taskType].modes.map((modality) => ({ taskType, modality }))),
      { taskType: 'cardPair', level: 1 },
      ...['visual', 'auditory'].map((modality) => ({
        taskType: 'personal',
        modality,
        spacedFactId: 'margaret-fact-1',
        itemCount: 8,
      })),
    ),
    level: oneOf(1, 2, 3, 4, 5),
    itemCount: oneOf(1, 2, 3, 5),
    answerFormat: oneOf('choices', 'open'),
    order: oneOf('any', 'same', 'reverse'),
    delayedRecall: fc.boolean(),
  })
  .map(({ kind, ...options }) => ({ ...options, ...kind }));

const event = fc.record({
  command: weighted({
    score: 9,
    scoreSelection: 3,
    cue: 3,
    repeat: 2,
    undo: 3,
    wait: 3,
    begin: 1,
    beginPractice: 1,
    pause: 2,
    background: 1,
    resume: 2,
    changeLevel: 1,
    forceQuit: 1,
    changeVoice: 1,
  }),
  /** Picks the result, card, choices, level, voice or time. */
  pick: fc.noBias(fc.nat(9999)),
  /** Whether a tap on the scoring bar waits for its question. */
  patient: oneOf(true, true, true, false),
  write: weighted({ works: 6, fails: 1, slow: 2 }),
  /** What happens during a slow write. */
  meanwhile: oneOf('sameTap', 'score', 'pause', 'background', 'forceQuit'),
});

export const randomSession = fc.record({
  tasks: fc.uniqueArray(task, { minLength: 1, maxLength: 3, selector: ({ taskType }) => taskType }),
  settings: fc.record({
    presentationMs: oneOf(1000, 5000),
    delayMs: oneOf(0, 3000),
    delayStyle: oneOf('blank', 'countdown'),
    responseLimitMs: oneOf(null, 5000),
    noiseType: oneOf('cafe', 'none'),
    randomize: fc.boolean(),
  }),
  seed: fc.integer(),
  voice: weighted({ works: 2, fails: 1, stalls: 1, twice: 1, late: 1 }),
  noiseFails: oneOf(false, false, true),
  events: fc.array(event, { maxLength: 40, size: 'max' }),
});
