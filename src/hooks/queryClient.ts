import { QueryClient } from '@tanstack/react-query';

export const createQueryClient = (): QueryClient =>
  new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: 'always',
        retry: false,
        // Only the app's own writes change the data, and a form must never open on a kept copy.
        staleTime: Infinity,
        gcTime: 0,
        // A screen on its way out keeps what it showed when its client has just been deleted.
        throwOnError: (_, query) => query.state.data === undefined,
      },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
