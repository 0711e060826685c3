import { describe, expect, it } from '@jest/globals';

import { formatDay } from '../../../src/utils/dates';
import { typedPastDay } from '../../../src/utils/inputs';
import { TODAY } from '../../support/clients';
import { inTimeZone } from '../../support/timeZone';

function read(typed, now = TODAY) {
  const { data, error } = typedPastDay(+now).safeParse(typed);
  return data ?? error.issues[0].message;
}

it.each([
  '2026-12-25',
  '2026/12/25',
  '12/25/2026',
  '12/25/26',
  '12-25',
  '25.12.2026',
  '25.12.',
  ' dec 25 ',
  'Dec. 25, 2026',
  'DECEMBER 25TH',
  '25 Dec 26',
  'the 25th of December',
  'Friday, December 25, 2026',
  'Fri 12/25',
  'Dec25',
  '25Dec2026',
  'Dec 25, ’26',
  '１２/２５',
])('reads %j as December 25, 2026', (typed) => {
  expect(read(typed)).toBe('2026-12-25');
});

it.each([
  ['Sept 3', '2026-09-03'],
  ['August 1st', '2026-08-01'],
  ['01/05/2027', '2027-01-05'],
  ['1/1', '2027-01-01'],
  ['3/4/2026', 'This could be Mar 4, 2026 or Apr 3, 2026. Write the month as a word.'],
  ['Jan 8, 2027', 'This date is in the future.'],
  ...['', 'soon', 'Friday', '2026', 'Dec 2026', '2/30/2026', '13/13/2026', 'Feb 29, 2026'].map((typed) => [
    typed,
    'Enter a date such as Jan 7, 2027.',
  ]),
])('answers %j with %j', (typed, answer) => {
  expect(read(typed)).toBe(answer);
});

it('never turns February 29 into another day', () => {
  expect(read('Feb 29', new Date(2029, 0, 7))).toBe('2028-02-29');
  expect(read('Feb 29', new Date(2028, 0, 7))).toBe('This date is in the future.');
});

describe.each(['America/Los_Angeles', 'Pacific/Auckland'])('in %s', (zone) => {
  inTimeZone(zone);

  // Los Angeles put its clocks forward the day before.
  it.each([0, 23])('days are local at %i:30', (hour) => {
    const now = new Date(2027, 2, 15, hour, 30);
    expect(
      ['Today', 'yesterday', formatDay('2027-03-15'), '2027-03-16'].map((typed) => read(typed, now)),
    ).toEqual(['2027-03-15', '2027-03-14', '2027-03-15', 'This date is in the future.']);
  });
});
