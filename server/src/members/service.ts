import type { InvitationRole } from '../../../core/invitations.ts';
import { canPerformAction } from '../../../core/roles.ts';
import type { Database, Queryable } from '../database/database.ts';
import { ApiError } from '../http/api-error.ts';
import {
  assertActionAllowed,
  authorizeProject,
  lockAuthorizedProject,
} from '../projects/access.ts';
import { advanceSequence } from '../projects/queries.ts';
import { markProjectOpened } from './invitation-queries.ts';
import { deleteMembership, findMembership, listMemberships, updateRole } from './queries.ts';
import type { Membership, MembershipParams } from './schemas.ts';

export async function getMembership(
  database: Queryable,
  params: MembershipParams,
): Promise<Membership> {
  const membership = await findMembership(database, params);
  if (!membership) {
    const message = `Membership ${params.membershipId} was not found`;
    throw new ApiError(404, 'membership_not_found', message);
  }
  return membership;
}

function assertNotOwner({ id, role }: Membership): void {
  if (role === 'owner') {
    throw new ApiError(
      409,
      'owner_membership',
      `Membership ${id} is the owner's and cannot change`,
    );
  }
}

/** Makes an unanswered invitation look the same whether or not its email has an account. */
function concealInvitedAccount(membership: Membership): Membership {
  if (membership.invitationStatus === null) return membership;
  return { ...membership, status: 'pending', userId: null, displayName: null };
}

/** Only the owner receives emails and pending memberships. */
export async function listMembers(
  database: Queryable,
  userId: string,
  projectId: string,
): Promise<Membership[]> {
  const { role } = await authorizeProject(database, userId, projectId, 'read');
  await markProjectOpened(database, userId, projectId);
  const memberships = (await listMemberships(database, projectId)).map(concealInvitedAccount);
  if (canPerformAction(role, 'share')) return memberships;
  return memberships
    .filter(({ status }) => status === 'active')
    .map((membership) => ({ ...membership, inviteEmail: null }));
}

export function changeRole(
  database: Database,
  userId: string,
  params: MembershipParams,
  role: InvitationRole,
): Promise<void> {
  return database.runTransaction(async (transaction) => {
    await lockAuthorizedProject(transaction, userId, params.projectId, 'share');
    assertNotOwner(await getMembership(transaction, params));
    await updateRole(transaction, params.membershipId, role);
    await advanceSequence(transaction, params.projectId, 1);
  });
}

/** The owner can remove any other membership, and every other member their own. */
export function removeMember(
  database: Database,
  userId: string,
  params: MembershipParams,
): Promise<void> {
  return database.runTransaction(async (transaction) => {
    const project = await lockAuthorizedProject(transaction, userId, params.projectId, 'read');
    const membership = await getMembership(transaction, params);
    if (membership.userId !== userId) assertActionAllowed(project, 'share');
    assertNotOwner(membership);
    await deleteMembership(transaction, membership.id);
  });
}
