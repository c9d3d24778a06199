import { QueryClient } from '@tanstack/react-query';

/** Key prefixes of the server data that several features read or invalidate. */
export const QUERY_KEYS = {
  user: ['user'],
  serverInfo: ['serverInfo'],
  projects: ['projects'],
} as const;

/** A failed request shows its error and a retry button at once, offline too. */
export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: { retry: false, networkMode: 'always', refetchOnReconnect: true },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}
