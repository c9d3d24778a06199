import { useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';
import { QUERY_KEYS } from '../../config/queryClient.ts';
import { useAccountScope } from '../../hooks/useScopes.ts';
import type { LedgerEntry } from '../../services/api/schema.ts';

/** A short first page keeps the actions below the history within reach. */
const FIRST_PAGE_SIZE = 4;
const PAGE_SIZE = 20;

export function useLedgerEntries(): UseInfiniteQueryResult<LedgerEntry[]> {
  const { api } = useAccountScope();
  return useInfiniteQuery({
    queryKey: [...QUERY_KEYS.user, 'ledger'],
    initialPageParam: undefined as number | undefined,
    queryFn: ({ pageParam: beforeId, signal }) =>
      api.get('/me/ledger', {
        query: { beforeId, limit: beforeId ? PAGE_SIZE : FIRST_PAGE_SIZE },
        signal,
      }),
    getNextPageParam: ({ entries, hasMore }) => (hasMore ? entries.at(-1)?.id : undefined),
    select: ({ pages }) => pages.flatMap((page) => page.entries),
  });
}
