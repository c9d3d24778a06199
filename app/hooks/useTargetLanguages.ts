import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useProject } from './useOpenProject.ts';
import { useAccountScope } from './useScopes.ts';

/** The codes of the languages into which the server can translate the open project. */
export function useTargetLanguages(): UseQueryResult<string[]> {
  const { api } = useAccountScope();
  const { id: projectId, language } = useProject();
  return useQuery({
    queryKey: ['targetLanguages', projectId, language],
    queryFn: () => api.get('/projects/{projectId}/translations', { params: { projectId } }),
    select: ({ targetLanguages }) => targetLanguages,
  });
}
