import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { QUERY_KEYS } from '../../config/queryClient.ts';
import { useAccountScope } from '../../hooks/useScopes.ts';
import type { TranscriptMatch } from '../../services/api/schema.ts';

export function useTranscriptSearch(text: string): UseQueryResult<TranscriptMatch[]> {
  const { api } = useAccountScope();
  return useQuery({
    queryKey: [...QUERY_KEYS.projects, 'transcriptSearch', text],
    queryFn: async ({ signal }) =>
      (await api.get('/transcripts/search', { query: { text }, signal })).matches,
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
}
