import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { Project } from '../services/api/schema.ts';
import { useAccountScope } from './useScopes.ts';

/** Fetches the projects of one import or order, in the order of `projectIds`. */
export function useProjectBatch(projectIds: string[]): UseQueryResult<Project[]> {
  const { api } = useAccountScope();
  return useQuery({
    queryKey: ['projectBatch', projectIds],
    queryFn: async () => (await api.post('/projects/lookup', { body: { projectIds } })).projects,
    gcTime: 0,
  });
}
