import { describe, expect, it } from '@jest/globals';
import { difference, intersection, isEqual, meanBy, uniq } from 'es-toolkit';

import objectPools from '../../../scripts/stimuli/pools/object.json';
import wordPools from '../../../scripts/stimuli/pools/words.json';
import { LEVELS, type Stimulus } from '../../../src/types/stimulus';
import { idsWhere, LIST_TASKS, mentions, questionsOf, stimuliOf } from './bank';

const POOLS = { object: objectPools, words: wordPools };

const choicesOf = ({ questions }: Stimulus) => questions.flatMap(({ choices }) => choices);

describe.each(LIST_TASKS)('%s lists', (task) => {
  const lists = stimuliOf(task);
  const groupsOf = ({ text }: Stimulus) =>
    POOLS[task].find(({ purpose }) => purpose === text)?.groups.map(({ members }) => members) ?? [];

  it('ask for their items, in the order shown', () => {
    expect(idsWhere(lists, ({ items, questions }) => !isEqual(questions[0]?.answer, items))).toEqual([]);
  });

  it('offer pictures only for objects', () => {
    expect(idsWhere(questionsOf(task), ({ pictured = false }) => pictured !== (task === 'object'))).toEqual(
      [],
    );
  });

  it('have many short purposes, which name no choice', () => {
    expect(uniq(lists.map(({ text }) => text)).length).toBeGreaterThanOrEqual(40);
    expect(idsWhere(lists, ({ text }) => text.length > 32)).toEqual([]);
    expect(idsWhere(lists, (list) => choicesOf(list).some((choice) => mentions(list.text, choice)))).toEqual(
      [],
    );
  });

  it('have short hints', () => {
    expect(idsWhere(questionsOf(task), ({ hint }) => hint.length > 80)).toEqual([]);
  });

  it('offer only choices that fit the purpose', () => {
    expect(idsWhere(lists, (list) => difference(choicesOf(list), groupsOf(list).flat()).length > 0)).toEqual(
      [],
    );
  });

  it('bring the wrong choices closer in meaning with each level', () => {
    const closeShare = (list: Stimulus) => {
      const { items = [] } = list;
      const related = groupsOf(list).filter((members) => intersection(members, items).length > 0);
      return intersection(difference(choicesOf(list), items), related.flat()).length / items.length;
    };
    const shares = LEVELS.map((level) =>
      meanBy(
        lists.filter((list) => list.level === level),
        closeShare,
      ),
    );
    expect(shares).toEqual(uniq(shares).sort((a, b) => a - b));
  });
});

describe.each([...LIST_TASKS, 'cardPair' as const])('neighboring %s stimuli', (task) => {
  it.each(LEVELS)('share no purpose or item at level %i, also where the order wraps around', (level) => {
    const stimuli = stimuliOf(task).filter((stimulus) => stimulus.level === level);
    const repeats = idsWhere(stimuli, ({ text, items = [] }, index) => {
      const before = stimuli.at(index - 1);
      return text === before?.text || intersection(items, before?.items ?? []).length > 0;
    });
    expect(repeats).toEqual([]);
  });
});

describe('the words', () => {
  const words = uniq(stimuliOf('words').flatMap(choicesOf));

  it('are single words of at most ten letters', () => {
    expect(words.filter((word) => !/^[a-z]{2,10}$/.test(word))).toEqual([]);
  });

  it('leave out everyday nouns that a voice can say in two ways', () => {
    const heteronyms =
      'bass bow bows dove lead minute polish present produce record resume row sewer sow tear wind wound';
    expect(intersection(words, heteronyms.split(' '))).toEqual([]);
  });
});
