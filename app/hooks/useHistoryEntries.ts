import { useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';
import type { FrameRange } from '../../core/model.ts';
import type { HistoryEntry } from '../services/api/schema.ts';
import { useLocalProject } from './useOpenProject.ts';
import { useAccountScope } from './useScopes.ts';

export interface HistoryFilter extends Partial<FrameRange> {
  collection?: HistoryEntry['collection'];
  language?: string;
  isRejected?: 'true';
}

const PAGE_SIZE = 50;

/** Fetches the open project's replaced, deleted and rejected texts, newest first. */
export function useHistoryEntries(filter: HistoryFilter): UseInfiniteQueryResult<HistoryEntry[]> {
  const { api } = useAccountScope();
  const { sync } = useLocalProject();
  const { projectId } = sync;
  return useInfiniteQuery({
    queryKey: ['history', projectId, filter],
    async queryFn({ pageParam: beforeId, signal }) {
      // The text that a pending edit replaces enters the history only when the edit is sent.
      await sync.synchronize();
      const { entries } = await api.get('/projects/{projectId}/history', {
        params: { projectId },
        query: { ...filter, beforeId, limit: PAGE_SIZE },
        signal,
      });
      return entries;
    },
    initialPageParam: undefined as number | undefined,
    getNextPageParam: (entries) => entries.at(PAGE_SIZE - 1)?.id,
    select: ({ pages }) => pages.flat(),
    gcTime: 0,
  });
}
