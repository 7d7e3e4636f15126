import { QueryClient } from '@tanstack/react-query';

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // Queries read SQLite, so they run offline and stay fresh until the store reports a change.
      // With `gcTime` 0, a screen that opens never starts from an outdated result.
      queries: { networkMode: 'always', staleTime: Infinity, gcTime: 0, retry: false },
      // A pending mutation restarts this timer until it settles, so 0 would be a busy loop.
      mutations: { networkMode: 'always', gcTime: 1_000 },
    },
  });
}
