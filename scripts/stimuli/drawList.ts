/** Draws one list and its wrong choices from a pool. */
import { chunk, uniq } from 'es-toolkit';

import type { Level } from '../../src/types/stimulus';
import { shuffled, type Random } from '../../src/utils/random';

/** Things that fit one everyday purpose, in five groups by meaning. */
export interface Pool {
  purpose: string;
  /** A group's cue completes "Think of ...". */
  groups: { cue: string; members: string[] }[];
}

export interface DrawnList {
  items: string[];
  wrong: string[];
  hint: string;
}

/** How many wrong choices come from a group with no item in it. The rest share a group with an item. */
const DISTANT_CHOICES: Record<Level, number> = { 1: 2, 2: 2, 3: 2, 4: 1, 5: 0 };
const MAX_CUES = 4;

const cueList = new Intl.ListFormat('en-US');

/**
 * Items and wrong choices are drawn in pairs, either of which could have been the item,
 * so the choices alone do not tell which were shown.
 */
export function drawList(pool: Pool, level: Level, random: Random): DrawnList | undefined {
  const groups = shuffled(pool.groups, random).map(({ cue, members }) =>
    shuffled(members, random).map((name) => ({ name, cue })),
  );
  const length = level + 1;
  const distant = DISTANT_CHOICES[level];

  const loners = groups.slice(0, distant * 2).flatMap((group) => group.slice(0, 1));
  const closePairs = groups
    .slice(distant * 2)
    .slice(0, MAX_CUES - distant)
    .flatMap((group) => chunk(group, 2))
    .filter((pair) => pair.length === 2);
  const pairs = [...chunk(loners, 2), ...shuffled(closePairs, random)].slice(0, length);
  if (pairs.length < length) return undefined;

  const side = (index: number) =>
    shuffled(
      pairs.flatMap((pair) => pair[index] ?? []),
      random,
    );
  const items = side(0);
  return {
    items: items.map(({ name }) => name),
    wrong: side(1).map(({ name }) => name),
    hint: `Think of ${cueList.format(uniq(items.map(({ cue }) => cue)))}`,
  };
}
