import { describe, expect, it } from '@jest/globals';
import { compact, meanBy, sumBy, uniq } from 'es-toolkit';

import { LEVELS, type BundledTaskType, type Stimulus } from '../../../src/types/stimulus';
import { DETAIL_TASKS, idsWhere, LIST_TASKS, questionsOf, stimuliOf, TASKS } from './bank';

const atEachLevel = (task: BundledTaskType) =>
  LEVELS.map((level) => stimuliOf(task).filter((stimulus) => stimulus.level === level));

/** The stimuli whose count is not the one that the row gives for their level. */
const offTable = (task: BundledTaskType, count: (stimulus: Stimulus) => number | undefined, row: number[]) =>
  idsWhere(stimuliOf(task), (stimulus) => count(stimulus) !== row[stimulus.level - 1]);

const items = (stimulus: Stimulus) => uniq(stimulus.items ?? []).length;
const places = (stimulus: Stimulus) => uniq(stimulus.places ?? []).length;
const questions = (stimulus: Stimulus) => stimulus.questions.length;
const sentences = ({ text }: Stimulus) =>
  text.split(/(?<!\b(?:Mr|Mrs|Ms|Dr|St))[.!?]["”]? (?=["“]?[A-Z])/).length;

describe('the size of the bank', () => {
  it('is at least 1,300', () => {
    expect(sumBy(TASKS, (task) => stimuliOf(task).length)).toBeGreaterThanOrEqual(1300);
  });

  it.each<[BundledTaskType, number]>([
    ['scene', 40],
    ['object', 60],
    ['words', 60],
    ['sentences', 60],
    ['paragraph', 30],
    ['cardPair', 10],
  ])('gives %s at least %i at each level', (task, least) => {
    expect(Math.min(...atEachLevel(task).map(({ length }) => length))).toBeGreaterThanOrEqual(least);
  });
});

describe('the level table', () => {
  it.each(LIST_TASKS)('holds for %s lists', (task) => {
    expect(offTable(task, items, [2, 3, 4, 5, 6])).toEqual([]);
    expect(offTable(task, questions, [1, 1, 1, 1, 1])).toEqual([]);
    expect(offTable(task, (list) => list.questions[0]?.choices.length, [4, 6, 8, 10, 12])).toEqual([]);
  });

  it('holds for scenes', () => {
    expect(offTable('scene', items, [2, 3, 4, 5, 6])).toEqual([]);
    expect(offTable('scene', places, [2, 3, 4, 5, 6])).toEqual([]);
    expect(offTable('scene', questions, [1, 2, 2, 3, 3])).toEqual([]);
  });

  it('holds for sentences, which grow longer with each level', () => {
    expect(offTable('sentences', questions, [1, 1, 2, 2, 3])).toEqual([]);
    const lengths = atEachLevel('sentences').map((level) =>
      meanBy(level, ({ text }) => text.split(' ').length),
    );
    expect(lengths).toEqual(uniq(lengths).sort((a, b) => a - b));
  });

  it('holds for paragraphs, which come in at least ten kinds', () => {
    expect(offTable('paragraph', sentences, [2, 3, 4, 5, 6])).toEqual([]);
    expect(offTable('paragraph', questions, [2, 2, 3, 3, 4])).toEqual([]);
    expect(uniq(compact(stimuliOf('paragraph').map(({ kind }) => kind))).length).toBeGreaterThanOrEqual(10);
  });

  it('holds for card boards', () => {
    expect(offTable('cardPair', items, [2, 3, 6, 8, 10])).toEqual([]);
    expect(offTable('cardPair', questions, [0, 0, 0, 0, 0])).toEqual([]);
  });

  it.each(DETAIL_TASKS)('gives %s questions three choices, and four from level 3', (task) => {
    expect(
      idsWhere(questionsOf(task), ({ level, choices }) => choices.length !== (level < 3 ? 3 : 4)),
    ).toEqual([]);
  });
});
