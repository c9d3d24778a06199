import {
  keepPreviousData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { QUERY_KEYS } from '../../../../app/config/queryClient.ts';
import { useDebouncedSearch } from '../../../../app/screens/Projects/useDebouncedSearch.ts';
import type { Project, ProjectPage } from '../../../../app/services/api/schema.ts';
import { MAX_TITLE_LENGTH } from '../../../../core/limits.ts';
import { isProjectInProgress } from '../../../../core/project-status.ts';
import { useAccountScope } from '../../scopes.ts';

const ACTIVE_POLL_INTERVAL_MS = 1500;
export const IDLE_POLL_INTERVAL_MS = 10_000;

function hasProjectInProgress({ projects }: ProjectPage): boolean {
  return projects.some(isProjectInProgress);
}

/** Lists the projects whose title contains `searchText`, and keeps the list current. */
export function useProjects(searchText: string): UseInfiniteQueryResult<Project[]> {
  const { api } = useAccountScope();
  const search = useDebouncedSearch(searchText.trim().slice(0, MAX_TITLE_LENGTH));
  return useInfiniteQuery({
    queryKey: [...QUERY_KEYS.projects, search],
    queryFn: ({ pageParam: cursor, signal }) =>
      api.get('/projects', { query: { search, cursor }, signal }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => pages.flatMap((page) => page.projects),
    placeholderData: keepPreviousData,
    refetchInterval: ({ state }) =>
      state.data?.pages.some(hasProjectInProgress)
        ? ACTIVE_POLL_INTERVAL_MS
        : IDLE_POLL_INTERVAL_MS,
    gcTime: 0,
  });
}
