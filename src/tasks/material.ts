import { range, sortBy } from 'es-toolkit';

import type { Exposure, Item, MaterialSource, Run } from '../types/material';
import type { TaskOptions } from '../types/session';
import { type Random, shuffled } from '../utils/random';
import { TASKS } from '.';

/** A pool too small to have a new order gives up after this many tries. */
const MAX_DRAWS = 50;

/** Going round in one order is what keeps a short pool from asking the same thing twice in a row. */
const cycle = (items: Item[], from: number, count: number): Item[] =>
  range(from, from + count).flatMap((index) => items[index % items.length] ?? []);

function freshOrder(
  pool: Item[],
  count: number,
  { lastSeenAt, lastOrders }: Exposure,
  random: Random,
): Item[] {
  const leastRecentFirst = sortBy(shuffled(pool, random), [({ ref }) => lastSeenAt[ref] ?? 0]);
  for (let draw = 0; ; draw++) {
    // Each try reaches one item further, since a single board has only one order.
    const items = cycle(shuffled(leastRecentFirst.slice(0, count + draw), random), 0, count);
    // A longer or shorter run that begins the same way is still the same order.
    const repeats = (order: string[]): boolean =>
      items.slice(0, order.length).every(({ ref }, index) => ref === order[index]);
    if (draw === MAX_DRAWS || !lastOrders.some(repeats)) return items;
  }
}

function mixed(item: Item, random: Random | null): Item {
  if (!random) return item;
  return {
    ...item,
    cards: item.cards && shuffled(item.cards, random),
    questions: item.questions.map((question) => ({
      ...question,
      choices: shuffled(question.choices, random),
    })),
  };
}

/** Chooses a run's items. `random` is null when randomize is off. */
export function drawMaterial(
  options: TaskOptions,
  source: MaterialSource,
  exposure: Exposure,
  random: Random | null,
): Pick<Run, 'items' | 'practice'> {
  const task = TASKS[options.taskType];
  const pool = task.pool(options, source);
  const items = random
    ? freshOrder(pool, options.itemCount, exposure, random)
    : cycle(pool, options.startItem - 1, options.itemCount);
  // Practicing on one of the client's own records would teach it before it is asked.
  const practice =
    task.source === 'bundled' ? pool.filter((item) => !items.includes(item)).at(-1) : undefined;
  return {
    items: items.map((item) => mixed(item, random)),
    practice: practice ? mixed(practice, random) : null,
  };
}

/** Brings the items from `firstUnasked` on up to date with the client's records. */
export function reviseMaterial(
  { options, items }: Run,
  firstUnasked: number,
  source: MaterialSource,
  random: Random | null,
): Item[] {
  const current = new Map(TASKS[options.taskType].pool(options, source).map((item) => [item.ref, item]));
  const revised = items.slice(0, firstUnasked);
  items.forEach(({ ref }, index) => {
    const item = current.get(ref);
    const nowTwiceInARow = ref === revised.at(-1)?.ref && ref !== items[index - 1]?.ref;
    if (index >= firstUnasked && item && !nowTwiceInARow) revised.push(mixed(item, random));
  });
  return revised;
}
