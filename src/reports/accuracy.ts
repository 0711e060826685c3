import { sumBy } from 'es-toolkit';

import type { Counts, Response, Result } from '../types/session';

const countEach = (count: (result: Result) => number): Counts => ({
  correct: count('correct'),
  incorrect: count('incorrect'),
  skipped: count('skipped'),
});

export const countResults = (responses: Response[]): Counts =>
  countEach((result) => responses.filter((response) => response.result === result).length);

export const poolCounts = (counts: Counts[]): Counts =>
  countEach((result) => sumBy(counts, (count) => count[result]));

/** A whole percent with skips left out, or null where nothing was scored. */
export const accuracy = ({ correct, incorrect }: Counts): number | null =>
  correct + incorrect === 0 ? null : Math.round((100 * correct) / (correct + incorrect));

export function formatAccuracy(counts: Counts): string {
  const percent = accuracy(counts);
  return percent === null ? '—' : `${percent}%`;
}

export const isUnaided = ({ result, cue, repeats, interrupted }: Response): boolean =>
  result === 'correct' && cue === null && repeats === 0 && !interrupted;
