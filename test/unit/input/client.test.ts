import { expect, it } from '@jest/globals';

import { clientSchema, clientValues } from '../../../src/components/Client/clientSchema';
import { aClient, recordsOf, TODAY } from '../../support/clients';
import { outcome } from './outcome';

const OPENED = clientValues({ client: aClient(), records: recordsOf() });
const submit = (typed) => outcome(clientSchema(TODAY), { ...OPENED, ...typed });
const submitFact = (typed) => submit({ facts: [{ ...OPENED.facts[0], ...typed }] });

it('saves an untouched form unchanged', () => {
  expect(submit({})).toMatchObject({ firstName: 'Margaret', birthYear: 1948, ...recordsOf() });
});

it.each(["O'Brien", 'Zoë', '李明', '<b>Al</b>', 'de la Cruz-Smith Jr.', 'J', '𠮷'.repeat(50)])(
  'keeps the name %j',
  (firstName) => {
    expect(submit({ firstName })).toMatchObject({ firstName });
  },
);

it('tidies pasted names, and keeps the lines of a note', () => {
  expect(
    submit({ firstName: ' Mary\u00a0 Ann\n', lastName: 'Zoe\u0308\t', notes: 'One\n\nTwo\n' }),
  ).toMatchObject({ firstName: 'Mary Ann', lastName: 'Zoë', notes: 'One\n\nTwo' });
});

it.each([
  [' 1948 ', 1948],
  ['１９４８', 1948],
  ['1900', 1900],
  ['2027', 2027],
  [' ', null],
])('reads the birth year %j as %j', (typed, birthYear) => {
  expect(submit({ birthYear: typed })).toMatchObject({ birthYear });
});

it.each([
  ['firstName', ' \n', /Enter a first name/],
  ['firstName', 'a'.repeat(51), /at most 50 .* 51/],
  ['lastName', 'a'.repeat(51), /at most 50 /],
  ['notes', 'a'.repeat(5001), /at most 5,?000 /],
  ['birthYear', '2028', /future/],
  ...['48', "'48", '0', '1899', '1948.5', '19 48', '1948s', '19488', 'abc', '3/4/1948'].map((typed) => [
    'birthYear',
    typed,
    /four digits/,
  ]),
])('refuses a bad %s (%#)', (field, typed, message) => {
  expect(submit({ [field]: typed }).errors).toEqual({ [field]: expect.stringMatching(message) });
});

it('needs a fact’s question and answer, of up to 200 characters', () => {
  expect(submitFact({ question: ' ', answer: 'a'.repeat(200) }).errors).toEqual({
    'facts.0.question': 'Enter a question.',
  });
  expect(submitFact({ answer: 'a'.repeat(201) }).errors).toEqual({
    'facts.0.answer': expect.stringContaining('at most 200'),
  });
  expect(submitFact({ answer: '', choices: ['', '', ''] }).errors).toEqual({
    'facts.0.answer': 'Enter the answer.',
  });
});

it('drops empty and repeated wrong choices, and refuses one that is the answer', () => {
  expect(submitFact({ choices: ['Ruth', ' ', 'ruth '] }).facts[0].choices).toEqual(['Ruth']);
  expect(submitFact({ choices: ['Ruth', ' héléna', ''] }).errors).toEqual({
    'facts.0.choices.1': 'This is the same as the answer.',
  });
});
