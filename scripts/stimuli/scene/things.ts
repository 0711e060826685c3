import { keyBy } from 'es-toolkit';

import catalog from '../../../assets/pictures/catalog.json';
import type { Picture } from '../../../src/types/picture';
import { hasLookAlikes } from '../lookAlikes';

const PICTURES = keyBy<Picture, string>(catalog, ({ name }) => name);

export function pictureOf(name: string): Picture {
  const picture = PICTURES[name];
  if (!picture) throw new Error(`The catalog has no picture named "${name}"`);
  return picture;
}

/** Whether `name` is none of `others` and could not be mistaken for one. */
export function standsApart(name: string, others: readonly string[]): boolean {
  return others.every((other) => other !== name && !hasLookAlikes([name, other]));
}

/** True of "keys" and "glasses", but not of "cactus" or "dress". */
export function isPlural(name: string): boolean {
  return /[^su]s$/.test(name);
}
