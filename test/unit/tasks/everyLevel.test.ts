import { describe, expect, it } from '@jest/globals';
import { mapValues } from 'es-toolkit';

import { TASKS } from '../../../src/tasks';
import { play } from '../../support/simulatedClient';
import { inSession } from '../../support/Tablet';

const LEVELS = [1, 2, 3, 4, 5];
const ALL_MODES = ['visual', 'auditory', 'both'];
const SINGLE = { choices: [3, 3, 4, 4, 4] };
const LIST = { parts: [2, 3, 4, 5, 6], choices: [4, 6, 8, 10, 12] };
const DESIGN = {
  scene: { ...SINGLE, modes: ['visual'], questions: [1, 2, 2, 3, 3] },
  object: { ...LIST, modes: ['visual'] },
  words: { ...LIST, modes: ALL_MODES },
  sentences: { ...SINGLE, modes: ALL_MODES, questions: [1, 1, 2, 2, 3] },
  paragraph: { ...SINGLE, modes: ['auditory'], questions: [2, 2, 3, 3, 4] },
  personal: { modes: ['visual', 'auditory'] },
  recent: { modes: ['visual', 'auditory'] },
};
const ERRING = ['correct', 'incorrect', 'correct', 'skipped', 'correct'];

it('offers each task in its modes, the default first', () => {
  const modesOf = (tasks) => mapValues(tasks, ({ modes }) => modes);
  expect(modesOf(TASKS)).toEqual({ ...modesOf(DESIGN), cardPair: ['visual'] });
});

describe.each(Object.entries(DESIGN))('%s', (taskType, { modes, questions, parts, choices }) => {
  it.each(modes.flatMap((modality) => LEVELS.map((level) => [modality, level])))(
    '%s, level %i: a perfect and an erring client get the report that they earned',
    async (modality, level) => {
      const perItem = questions?.[level - 1] ?? 1;
      const report = (Accuracy, correct, incorrect, skipped) => ({
        level: `Level ${level}`,
        Mode: expect.stringMatching(RegExp(`^${modality}$`, 'i')),
        Accuracy,
        Correct: String(correct * perItem),
        Incorrect: String(incorrect * perItem),
        Skipped: String(skipped * perItem),
        'Without help': String(correct * perItem),
        'Average time': '2.0 s',
      });

      const tablet = await inSession({ taskType, modality, level });
      const asked = await play(tablet);
      expect(await tablet.reported()).toMatchObject([report('100%', 5, 0, 0)]);
      for (const { question } of asked) {
        expect(question.answer).toHaveLength(parts?.[level - 1] ?? 1);
        if (choices) expect(question.choices).toHaveLength(choices[level - 1]);
      }

      await tablet.start({ taskType, modality, level, order: 'reverse' }, { randomize: true });
      await play(tablet, (index) => ERRING[index % 5]);
      expect(await tablet.reported()).toMatchObject([report('75%', 3, 1, 1)]);
    },
  );
});

it.each([
  [1, 2, 2],
  [2, 2, 3],
  [3, 3, 4],
  [4, 4, 4],
  [5, 4, 5],
])('cards at level %i are %i×%i, and perfect memory scores 100%%', async (level, short, long) => {
  const tablet = await inSession({ taskType: 'cardPair', level, itemCount: 2 }, { randomize: true });
  expect([tablet.step.shortSide, tablet.step.cards.length]).toEqual([short, short * long]);
  await play(tablet);
  expect(await tablet.reported()).toMatchObject([{ Accuracy: '100%', Correct: String(short * long) }]);
});
