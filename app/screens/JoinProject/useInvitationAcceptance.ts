import { useQueryClient } from '@tanstack/react-query';
import { QUERY_KEYS } from '../../config/queryClient.ts';
import { useAccountScope } from '../../hooks/useScopes.ts';

/** Returns a function that accepts the invitation with `code` and resolves to its project's id. */
export function useInvitationAcceptance(): (code: string) => Promise<string> {
  const { api } = useAccountScope();
  const queryClient = useQueryClient();

  return async (code) => {
    const { projectId } = await api.post('/invitations/accept', { body: { code } });
    void queryClient.invalidateQueries({ queryKey: QUERY_KEYS.projects });
    return projectId;
  };
}
