import { expect, it } from '@jest/globals';
import { countBy, intersection, uniq } from 'es-toolkit';

import { aClient, recordsOf } from '../../support/clients';
import { play } from '../../support/simulatedClient';
import { inSession } from '../../support/Tablet';

const ON = { randomize: true };
const refsOf = async (tablet) => (await tablet.runs())[0].itemRefs;

it.each(['sentences', 'personal', 'cardPair'])(
  'off, %s has the same items and layout every time',
  async (task) => {
    const tablet = await inSession(task);
    const { items } = tablet.state.position.run;
    await play(tablet);
    await tablet.start(task);
    expect(tablet.state.position.run.items).toEqual(items);
  },
);

it('off, starts from the chosen item and wraps around', async () => {
  const tablet = await inSession({ taskType: 'words', level: 2, startItem: 59 });
  expect(await refsOf(tablet)).toEqual(['59', '60', '01', '02', '03'].map((number) => `words-2-${number}`));
});

it('on, takes what this client has seen least recently', async () => {
  const task = { taskType: 'paragraph', itemCount: 10 };
  const tablet = await inSession(task, ON);
  const runs = [];
  while (runs.length < 3) {
    await play(tablet);
    runs.push(await refsOf(tablet));
    await tablet.start(task, ON);
  }
  expect(uniq(runs.flat())).toHaveLength(30);
  expect(intersection(await refsOf(tablet), runs[0])).toHaveLength(10);
  await tablet.storage.clients.save(aClient({ id: 'sam' }), recordsOf('sam'));
  expect(await tablet.storage.results.exposure('sam', 'paragraph')).toEqual({
    lastSeenAt: {},
    lastOrders: [],
  });
});

it.each([
  ['personal', [5]],
  ['personal', [5, 6, 7]],
  ['cardPair', [1]],
])('on, never orders %s in runs of %j like either of the last two', async (taskType, counts) => {
  const tablet = await inSession('object');
  const orders = [];
  while (orders.length < 15) {
    await tablet.start({ taskType, itemCount: counts[orders.length % counts.length] }, ON);
    const order = String((await refsOf(tablet)).slice(0, 5));
    expect(orders.slice(-2)).not.toContain(order);
    orders.push(order);
  }
});

it('on, shuffles the choices', async () => {
  const asked = await play(await inSession({ taskType: 'personal', level: 2, itemCount: 30 }, ON));
  const places = countBy(asked, ({ question }) => question.choices.indexOf('Helena'));
  expect(Object.keys(places).filter((place) => place >= 0).length).toBeGreaterThan(2);
});
