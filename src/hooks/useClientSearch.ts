import Fuse from 'fuse.js';
import { useMemo } from 'react';

import type { ClientListing } from '../types/client';
import { folded, fullName } from '../utils/text';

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
  const typed = folded(query);
  return useMemo(
    () =>
      typed
        ? index.search({ $and: typed.split(' ').map((name) => ({ name })) }).map(({ item }) => item)
        : clients,
    [clients, index, typed],
  );
}
