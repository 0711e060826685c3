import { expect, it } from '@jest/globals';

import { cueLadder, firstLetters } from '../../../src/tasks/cues';

const ladder = (format, choices, more = {}) => cueLadder({ answer: [choices[0]], choices, ...more }, format);

it.each([
  ['choices', ['Bank', 'Bakery', 'Salon'], { hint: 'Money' }, 'hint letter choices answer'],
  ['choices', ['Bank', 'Church', 'Salon'], { hint: 'Money' }, 'hint choices answer'],
  ['choices', ['on the stove', 'in the sink', 'on the table'], {}, 'choices answer'],
  ['choices', ['Helena', 'Ruth'], {}, 'answer'],
  ['open', ['Helena', 'Ruth'], {}, 'letter choices answer'],
  ['open', ['Helena'], { hint: '' }, 'letter answer'],
  ['open', ['Helena'], { lead: 'He…' }, 'answer'],
  ['open', ['4'], {}, 'answer'],
])('the ladder for %s %j %j is: %s', (format, choices, more, rungs) => {
  expect(ladder(format, choices, more).map(({ kind }) => kind)).toEqual(rungs.split(' '));
});

it('keeps, among fewer choices, one that the letter has not ruled out', () => {
  expect(ladder('choices', ['Bank', 'Salon', 'Church', 'Bakery'])[1].choices).toEqual(['Bank', 'Bakery']);
});

it.each([
  ['Helena', 'half', 'Hel…'],
  ['Ann', 'half', 'An…'],
  ['Al', 2, 'A…'],
  ['Al.', 2, 'A…'],
  ['42!', 2, '4…'],
  ['"Rose"', 1, '"R…'],
  ['on the table', 1, 'on the t…'],
  ['Theodore', 1, 'T…'],
  ['𠮷田', 2, '𠮷…'],
  ['4', 'half', undefined],
  ['4.', 1, undefined],
])('starts %j with %s letters as %j', (answer, count, start) => {
  expect(firstLetters(answer, count)).toBe(start);
});
