import {
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
  useQueryClient,
  type InfiniteData,
  type QueryClient,
} from '@tanstack/react-query';
import { useMemo } from 'react';
import { PROJECT_STATUSES, type ProjectStatus } from '../../core/model.ts';
import { QUERY_KEYS } from '../config/queryClient.ts';
import type { Project, ProjectPage } from '../services/api/schema.ts';
import { useIsOnline } from './useConnectivity.ts';
import { useAccountScope } from './useScopes.ts';

const SERVER_LIST_KEY = [...QUERY_KEYS.projects, 'server'];
const CACHED_LIST_KEY = [...QUERY_KEYS.projects, 'cached'];

export interface ProjectFilter {
  statuses: readonly ProjectStatus[];
  titleText: string;
}

export interface ProjectList {
  /** Undefined while there is nothing to show yet. */
  projects: Project[] | undefined;
  /** True if the server cannot be reached, so that `projects` holds only what is on this device. */
  isLocalOnly: boolean;
  /** True if the user has no project at all. */
  isAccountEmpty: boolean;
  error: unknown;
  /** True while `projects` is incomplete or still belongs to the previous filter. */
  isLoadingMore: boolean;
  loadNextPage(): void;
}

/** Edits the loaded pages in place, since a refetch would request every one of them again. */
function updateListedProjects(
  queryClient: QueryClient,
  updatePage: (projects: Project[]) => Project[],
): void {
  queryClient.setQueriesData<InfiniteData<ProjectPage>>(
    { queryKey: SERVER_LIST_KEY },
    (data) =>
      data && {
        ...data,
        pages: data.pages.map((page) => ({ ...page, projects: updatePage(page.projects) })),
      },
  );
}

export function replaceListedProject(queryClient: QueryClient, project: Project): void {
  updateListedProjects(queryClient, (projects) =>
    projects.map((listed) => (listed.id === project.id ? project : listed)),
  );
}

export function removeListedProject(queryClient: QueryClient, projectId: string): void {
  updateListedProjects(queryClient, (projects) => projects.filter(({ id }) => id !== projectId));
}

/** Returns the cached projects that match the filter, and the paused uploads of the last list. */
function listLocalProjects(
  cachedProjects: readonly Project[],
  listedProjects: readonly Project[],
  { statuses, titleText }: ProjectFilter,
): Project[] {
  const uploads = listedProjects.filter(({ status }) => status === 'uploading');
  const projectById = new Map(
    [...cachedProjects, ...uploads].map((project) => [project.id, project]),
  );
  return [...projectById.values()]
    .filter(({ status }) => statuses.includes(status))
    .filter(({ title }) => title.toLowerCase().includes(titleText.toLowerCase()))
    .sort((first, second) => Date.parse(second.updatedAt) - Date.parse(first.updatedAt));
}

export function useProjectList({ statuses, titleText }: ProjectFilter): ProjectList {
  const { api, syncManager } = useAccountScope();
  const isOnline = useIsOnline();
  const query = { status: statuses.join(','), search: titleText };
  const serverList = useInfiniteQuery({
    queryKey: [...SERVER_LIST_KEY, query],
    queryFn: ({ pageParam: cursor, signal }) =>
      api.get('/projects', { query: { ...query, cursor }, signal }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    placeholderData: keepPreviousData,
    enabled: isOnline,
    gcTime: 0,
  });
  const isLocalOnly = !isOnline || (serverList.isError && !serverList.isFetchNextPageError);
  const { data: cachedProjects } = useQuery({
    queryKey: CACHED_LIST_KEY,
    queryFn: () => syncManager.listCachedProjects(),
    enabled: isLocalOnly || serverList.isPending,
  });

  const projects = useMemo(() => {
    const listedProjects = serverList.data?.pages.flatMap((page) => page.projects);
    if (listedProjects && !isLocalOnly) return listedProjects;
    if (!cachedProjects) return undefined;
    // On a weak signal, the cached projects can be opened while the first page is still loading.
    const localProjects = listLocalProjects(cachedProjects, listedProjects ?? [], {
      statuses,
      titleText,
    });
    return isLocalOnly || localProjects.length > 0 ? localProjects : undefined;
  }, [serverList.data, isLocalOnly, cachedProjects, statuses, titleText]);

  const isLoadingMore =
    !isLocalOnly &&
    (serverList.isPending || serverList.isFetchingNextPage || serverList.isPlaceholderData);
  const isFiltered = titleText !== '' || statuses.length < PROJECT_STATUSES.length;
  return {
    projects,
    isLocalOnly,
    isAccountEmpty: projects?.length === 0 && !isFiltered && !isLocalOnly && !isLoadingMore,
    error: isOnline ? serverList.error : null,
    isLoadingMore,
    loadNextPage() {
      if (serverList.hasNextPage && !isLocalOnly && !isLoadingMore) void serverList.fetchNextPage();
    },
  };
}

/** Returns a function that reloads the list from its first page, the credit and access rights. */
export function useProjectListReload(): () => Promise<void> {
  const { syncScheduler, mediaDownloader, uploadManager } = useAccountScope();
  const queryClient = useQueryClient();
  return async () => {
    queryClient.setQueriesData<InfiniteData<ProjectPage>>(
      { queryKey: SERVER_LIST_KEY },
      (data) => data && { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) },
    );
    uploadManager.resumeUploads();
    void mediaDownloader.refreshCopies();
    void syncScheduler.removeInaccessibleProjects();
    void queryClient.invalidateQueries({ queryKey: QUERY_KEYS.user });
    await queryClient.invalidateQueries({ queryKey: QUERY_KEYS.projects });
  };
}
