import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import type { InvitationRole } from '../../core/invitations.ts';
import { QUERY_KEYS } from '../config/queryClient.ts';
import type { Membership } from '../services/api/schema.ts';
import { useIsOnline } from './useConnectivity.ts';
import { useLocalProject } from './useOpenProject.ts';
import { useAccountScope } from './useScopes.ts';

interface MemberActions {
  inviteMember(invitation: { inviteEmail: string; role: InvitationRole }): Promise<void>;
  resendInvitation(membershipId: string): Promise<void>;
  changeRole(membershipId: string, role: InvitationRole): Promise<void>;
  removeMember(membershipId: string): Promise<void>;
  /** Sends pending edits, removes the user's own membership and deletes the device's copy. */
  leaveProject(membershipId: string): Promise<void>;
}

const MEMBERSHIP_PATH = '/projects/{projectId}/members/{membershipId}';
const POLL_INTERVAL_MS = 3000;

function getMembersQueryKey(projectId: string): string[] {
  return ['members', projectId];
}

/** Polls the open project's memberships, which change as mail is sent and people join. */
export function useMembers(): UseQueryResult<Membership[]> {
  const { api } = useAccountScope();
  const { projectId } = useLocalProject().sync;
  return useQuery({
    queryKey: getMembersQueryKey(projectId),
    queryFn: () => api.get('/projects/{projectId}/members', { params: { projectId } }),
    select: ({ members }) => members,
    enabled: useIsOnline(),
    // Without data, each refetch would replace the error and its retry button with the skeleton.
    refetchInterval: ({ state }) => state.data && POLL_INTERVAL_MS,
  });
}

export function useMemberActions(): MemberActions {
  const { api, mediaDownloader } = useAccountScope();
  const { sync } = useLocalProject();
  const { projectId } = sync;
  const queryClient = useQueryClient();
  const refreshMembers = (): Promise<void> =>
    queryClient.invalidateQueries({ queryKey: getMembersQueryKey(projectId) });

  return {
    async inviteMember(body) {
      await api.post('/projects/{projectId}/members', { params: { projectId }, body });
      await refreshMembers();
    },
    async resendInvitation(membershipId) {
      await api.post(`${MEMBERSHIP_PATH}/invitation`, { params: { projectId, membershipId } });
      await refreshMembers();
    },
    async changeRole(membershipId, role) {
      await api.patch(MEMBERSHIP_PATH, { params: { projectId, membershipId }, body: { role } });
      await refreshMembers();
    },
    async removeMember(membershipId) {
      await api.delete(MEMBERSHIP_PATH, { params: { projectId, membershipId } });
      await refreshMembers();
    },
    async leaveProject(membershipId) {
      await sync.synchronize();
      await api.delete(MEMBERSHIP_PATH, { params: { projectId, membershipId } });
      await queryClient.invalidateQueries({ queryKey: QUERY_KEYS.projects });
      await mediaDownloader.removeCopy(projectId);
      await sync.removeFromDevice();
    },
  };
}
