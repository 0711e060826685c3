import { range } from 'es-toolkit';
import Fuse from 'fuse.js';
import { useMemo } from 'react';

import type { ClientListing } from '../types/client';
import { folded, fullName } from '../utils/text';

/** Fuse counts swapped letters as two typos, too many for a short name, so they are put right first. */
function unswapped(word: string, names: string): string {
  const swaps = range(1, word.length).map(
    (at) => word.slice(0, at - 1) + word.charAt(at) + word.charAt(at - 1) + word.slice(at + 1),
  );
  return names.includes(word) ? word : (swaps.find((swap) => names.includes(` ${swap}`)) ?? word);
}

/** The clients whose name has every typed word, forgiving case, accents and a typo. Closest first. */
export function useClientSearch(clients: ClientListing[], query: string): ClientListing[] {
  const index = useMemo(
    () =>
      new Fuse(clients, {
        keys: [{ name: 'name', getFn: (client) => folded(fullName(client)) }],
        threshold: 0.4,
        ignoreLocation: true,
      }),
    [clients],
  );
  const names = useMemo(() => ` ${folded(clients.map(fullName).join(' '))}`, [clients]);
  const typed = folded(query);
  return useMemo(
    () =>
      typed
        ? index
            .search({ $and: typed.split(' ').map((word) => ({ name: unswapped(word, names) })) })
            .map(({ item }) => item)
        : clients,
    [clients, index, names, typed],
  );
}
