import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useProject } from '../../hooks/useOpenProject.ts';
import { useAccountScope } from '../../hooks/useScopes.ts';
import type { GlossaryEntry } from '../../services/api/schema.ts';

interface Glossary {
  entriesQuery: UseQueryResult<GlossaryEntry[]>;
  saveEntry(entry: GlossaryEntry): Promise<void>;
  deleteEntry(entryId: string): Promise<void>;
}

const ENTRY_PATH = '/projects/{projectId}/glossary/{entryId}';

export function useGlossary(): Glossary {
  const { api } = useAccountScope();
  const projectId = useProject().id;
  const entriesQuery = useQuery({
    queryKey: ['glossary', projectId],
    queryFn: () => api.get('/projects/{projectId}/glossary', { params: { projectId } }),
    select: ({ entries }) => entries,
  });
  return {
    entriesQuery,
    async saveEntry({ id: entryId, ...body }) {
      await api.put(ENTRY_PATH, { params: { projectId, entryId }, body });
      await entriesQuery.refetch({ throwOnError: true });
    },
    async deleteEntry(entryId) {
      await api.delete(ENTRY_PATH, { params: { projectId, entryId } });
      await entriesQuery.refetch({ throwOnError: true });
    },
  };
}
