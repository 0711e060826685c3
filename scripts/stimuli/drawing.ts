/** What the list and board generators share. */
import { intersection } from 'es-toolkit';

import type { Stimulus } from '../../src/types/stimulus';

const MAX_DRAWS = 10_000;

/** Calls `draw` until it returns something. */
export function firstDrawn<T>(what: string, draw: () => T | undefined): T {
  for (let attempt = 0; attempt < MAX_DRAWS; attempt++) {
    const drawn = draw();
    if (drawn) return drawn;
  }
  throw new Error(`Could not draw ${what}: its pool needs more members`);
}

/** Bundled order wraps around, so the last of a level's `count` stimuli is also next to its first. */
export function repeatsNeighbor(items: string[], earlier: Stimulus[], count: number): boolean {
  const neighbors = [earlier.at(-1), earlier.length === count - 1 ? earlier[0] : undefined];
  return neighbors.some((neighbor) => intersection(items, neighbor?.items ?? []).length > 0);
}

export function stimulusId({ taskType, level }: Pick<Stimulus, 'taskType' | 'level'>, index: number): string {
  return `${taskType}-${level}-${String(index + 1).padStart(2, '0')}`;
}
