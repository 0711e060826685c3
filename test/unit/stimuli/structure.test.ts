import { describe, expect, it } from '@jest/globals';
import { z } from 'zod';

import catalog from '../../../assets/pictures/catalog.json';
import { LEVELS } from '../../../src/types/stimulus';
import { duplicates, idsWhere, mentions, QUESTION_TASKS, questionsOf, stimuliOf, TASKS } from './bank';

const line = z.string().regex(/^\S+( \S+)*$/);

const stimulusSchema = z.strictObject({
  id: line,
  taskType: z.enum(TASKS),
  level: z.literal(LEVELS),
  imageAsset: line.optional(),
  text: line,
  audioText: line.optional(),
  kind: line.optional(),
  items: z.array(line).optional(),
  places: z.array(line).optional(),
  questions: z.array(
    z.strictObject({
      prompt: line,
      answer: z.union([line, z.array(line)]),
      choices: z.array(line),
      pictured: z.boolean().optional(),
      hint: line,
    }),
  ),
});

describe.each(TASKS)('the %s stimuli', (task) => {
  it('follow the schema', () => {
    const schema = z.array(stimulusSchema.extend({ taskType: z.literal(task) })).nonempty();
    expect(schema.safeParse(stimuliOf(task)).error?.issues).toBeUndefined();
  });

  it('have unique ids that name their task and level', () => {
    const stimuli = stimuliOf(task);
    expect(duplicates(stimuli.map(({ id }) => id))).toEqual([]);
    expect(idsWhere(stimuli, ({ id, level }) => !new RegExp(`^${task}-${level}-\\d\\d$`).test(id))).toEqual(
      [],
    );
  });

  // The text of a list, a scene or a board is only its title, so what it shows counts too.
  it('never present the same thing twice', () => {
    const presented = stimuliOf(task).map(({ text, items = [], places }) =>
      [text, ...items.map((item, index) => `${item} ${places?.[index] ?? ''}`).sort()].join().toLowerCase(),
    );
    expect(duplicates(presented)).toEqual([]);
  });
});

describe.each(QUESTION_TASKS)('the %s questions', (task) => {
  it('offer every answer, and no choice twice', () => {
    const questions = questionsOf(task);
    expect(
      idsWhere(questions, ({ answers, choices }) => answers.some((answer) => !choices.includes(answer))),
    ).toEqual([]);
    expect(
      idsWhere(
        questions,
        ({ choices }) => duplicates(choices.map((choice) => choice.toLowerCase())).length > 0,
      ),
    ).toEqual([]);
  });

  it('keep the answer out of the hint and the prompt', () => {
    const giveaways = idsWhere(questionsOf(task), ({ answers, hint, prompt }) =>
      answers.some((answer) => mentions(hint, answer) || mentions(prompt, answer)),
    );
    expect(giveaways).toEqual([]);
  });
});

describe.each(['scene', 'object', 'cardPair'] as const)('the pictures of the %s stimuli', (task) => {
  const lookAlikes = new Map(catalog.map((picture) => [picture.name, picture.lookAlikes ?? []]));
  const shownTogether = () =>
    stimuliOf(task).flatMap(({ id, items = [], questions }) => [
      { id, names: items },
      ...questions.filter(({ pictured }) => pictured).map(({ choices }) => ({ id, names: choices })),
    ]);

  it('are all in the catalog', () => {
    expect(shownTogether().flatMap(({ names }) => names.filter((name) => !lookAlikes.has(name)))).toEqual([]);
  });

  it('never appear beside a look-alike', () => {
    const confusing = idsWhere(shownTogether(), ({ names }) =>
      names.some((name) => lookAlikes.get(name)?.some((other) => names.includes(other))),
    );
    expect(confusing).toEqual([]);
  });
});
