import { describe, expect, it } from '@jest/globals';
import { countBy } from 'es-toolkit';

import { offeredChoices } from '../../../src/runner/answers';
import { hasEnoughMaterial } from '../../../src/tasks/options';
import { isRecent } from '../../../src/tasks/recent';
import { aClient, recordsOf, TODAY } from '../../support/clients';
import { play } from '../../support/simulatedClient';
import { inSession } from '../../support/Tablet';
import { inTimeZone } from '../../support/timeZone';

it.each([
  [1, ['Helena', 'Ruth'], undefined, 'Pep…'],
  [2, ['Hazel', 'Helena', 'Joan', 'Ruth'], undefined, 'Pe…'],
  [3, [], 'H…', 'P…'],
  [4, [], undefined, undefined],
  [5, [], undefined, undefined],
])('level %i offers %j or %s, and without wrong choices %s', async (level, choices, lead, bareLead) => {
  const [helena, , pepper] = await play(await inSession({ taskType: 'personal', level }));
  expect([offeredChoices(helena, null), helena.question.lead]).toEqual([choices, lead]);
  expect([offeredChoices(pepper, 'answer'), pepper.question.lead]).toEqual([[], bareLead]);
  expect([helena.study?.display.text, helena.delayMs]).toEqual(level < 5 ? ['Helena', 3000] : [undefined, 0]);
});

it.each([false, true])(
  'cycles three facts over 30 items, never twice in a row (randomize %s)',
  async (randomize) => {
    const tablet = await inSession({ taskType: 'personal', itemCount: 30 }, { randomize });
    const asked = await play(tablet, (index) => (index < 2 ? 'incorrect' : 'correct'));
    expect(Object.values(countBy(asked, ({ itemRef }) => itemRef))).toEqual([10, 10, 10]);
    expect(asked.filter(({ itemRef }, index) => itemRef === asked[index - 1]?.itemRef)).toEqual([]);
    expect(await tablet.reported()).toMatchObject([{ Accuracy: '93%', 'Correct on first ask': '1 of 3' }]);
  },
);

it('draws on the selected client’s records only', async () => {
  const tablet = await inSession('personal');
  await tablet.storage.clients.save(aClient({ id: 'sam' }), recordsOf('sam'));
  await tablet.start(['personal', 'recent'], { randomize: true }, 'sam');
  const sources = (await play(tablet)).map(({ itemRef }) => itemRef.slice(0, -2));
  expect(sources).toEqual([...Array(5).fill('sam-fact'), ...Array(5).fill('sam-event')]);
});

it('hints with an event’s description, unless that holds the answer', async () => {
  const [lunch, library] = await play(await inSession({ taskType: 'recent', level: 4 }));
  expect([lunch.cues[0].text, library.cues[0].text]).toEqual(['Lunch at home', 'L…']);
});

it('needs three records, and counts an older event only when it is included', () => {
  const { facts, events } = recordsOf();
  const enough = (taskType, records, includeOlder = false) =>
    hasEnoughMaterial({ taskType, includeOlder }, { records, now: TODAY });
  const oneOlder = { events: events.with(0, { ...events[0], eventDate: '2026-12-23' }) };
  expect([enough('personal', { facts: facts.slice(1) }), enough('personal', { facts })]).toEqual([
    false,
    true,
  ]);
  expect([
    enough('recent', oneOlder),
    enough('recent', oneOlder, true),
    enough('recent', { events }),
  ]).toEqual([false, true, true]);
});

describe.each(['UTC', 'America/Los_Angeles', 'America/Santiago', 'Europe/Berlin', 'Pacific/Auckland'])(
  'in %s',
  (zone) => {
    inTimeZone(zone);

    // A whole year crosses both clock changes. Santiago's skips a midnight.
    it.each([0, 23])('day 14 is recent and day 15 is not, at %i:30 on every day of the year', (hour) => {
      const wrong = [];
      for (let day = 1; day <= 365; day++) {
        const now = new Date(2027, 0, day, hour, 30);
        const daysAgo = (days) => new Date(Date.UTC(2027, 0, day - days)).toISOString().slice(0, 10);
        if (!isRecent(daysAgo(14), +now) || isRecent(daysAgo(15), +now)) wrong.push(String(now));
      }
      expect(wrong).toEqual([]);
    });
  },
);
