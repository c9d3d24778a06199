import type { Membership } from '../../src/members/schemas.ts';
import type { TestUser } from '../support/test-client.ts';

export function inviteMember(
  { api }: TestUser,
  projectId: string,
  inviteEmail: string,
  role = 'viewer',
) {
  return api.post(`/projects/${projectId}/members`).send({ inviteEmail, role });
}

export async function listMembers({ api }: TestUser, projectId: string): Promise<Membership[]> {
  return (await api.get(`/projects/${projectId}/members`).expect(200)).body.members;
}

export async function findMember(owner: TestUser, projectId: string, email: string) {
  return (await listMembers(owner, projectId)).find(({ inviteEmail }) => inviteEmail === email);
}

export async function getMembershipPath(owner: TestUser, projectId: string, email: string) {
  return `/projects/${projectId}/members/${(await findMember(owner, projectId, email))?.id}`;
}
