import { hashCode } from '../auth/codes.ts';
import { assertEmailDomainAllowed } from '../auth/policy.ts';
import type { Database, Transaction } from '../database/database.ts';
import type { Dependencies } from '../dependencies.ts';
import { ApiError } from '../http/api-error.ts';
import { enforceRateLimit, type RateLimit } from '../http/rate-limit.ts';
import { lockAuthorizedProject } from '../projects/access.ts';
import { acquireProjectLock, findMemberProject } from '../projects/queries.ts';
import type { Queue } from '../queue/queue.ts';
import {
  activateMembership,
  activatePendingInvitations,
  findInvitationCode,
  findVerifiedUserId,
  insertPendingMembership,
  updateMailStatus,
} from './invitation-queries.ts';
import { invitationMailJob } from './jobs.ts';
import { findMembership } from './queries.ts';
import type { Invitation, MembershipParams } from './schemas.ts';
import { getMembership } from './service.ts';

const INVITATION_LIMIT: RateLimit = { name: 'invitation', maxAttemptCount: 60, windowSec: 3600 };
const RESEND_LIMIT: RateLimit = { name: 'invitation-resend', maxAttemptCount: 5, windowSec: 3600 };
const CODE_ATTEMPT_LIMIT: RateLimit = {
  name: 'invitation-code',
  maxAttemptCount: 30,
  windowSec: 900,
};

async function enqueueInvitationMail(
  transaction: Transaction,
  queue: Queue,
  params: MembershipParams,
): Promise<void> {
  await updateMailStatus(transaction, params.membershipId, 'sending');
  await queue.enqueue(transaction, invitationMailJob, params);
}

/** Returns nothing, so that the response is the same whether or not the email has an account. */
export async function inviteMember(
  { authPolicy, database, queue }: Dependencies,
  userId: string,
  projectId: string,
  invitation: Invitation,
): Promise<void> {
  const { inviteEmail } = invitation;
  assertEmailDomainAllowed(authPolicy, inviteEmail);
  await enforceRateLimit(database, INVITATION_LIMIT, userId);
  await database.runTransaction(async (transaction) => {
    await lockAuthorizedProject(transaction, userId, projectId, 'share');
    const membershipId = await insertPendingMembership(transaction, projectId, invitation);
    if (!membershipId) {
      throw new ApiError(409, 'already_invited', 'The project has a membership for inviteEmail');
    }
    const inviteeId = await findVerifiedUserId(transaction, inviteEmail);
    if (inviteeId) await activatePendingInvitations(transaction, inviteeId, inviteEmail);
    await enqueueInvitationMail(transaction, queue, { projectId, membershipId });
  });
}

export async function resendInvitation(
  { database, queue }: Dependencies,
  userId: string,
  params: MembershipParams,
): Promise<void> {
  await enforceRateLimit(database, INVITATION_LIMIT, userId);
  await enforceRateLimit(database, RESEND_LIMIT, `${userId}/${params.membershipId}`);
  await database.runTransaction(async (transaction) => {
    await lockAuthorizedProject(transaction, userId, params.projectId, 'share');
    const { id, invitationStatus } = await getMembership(transaction, params);
    if (invitationStatus === null) {
      throw new ApiError(409, 'invitation_accepted', `Membership ${id} is already active`);
    }
    await enqueueInvitationMail(transaction, queue, params);
  });
}

/**
 * Makes the user a member and returns the project's id. For a user who is already a member it
 * changes nothing, so the emailed link keeps opening the project.
 */
export async function acceptInvitation(
  database: Database,
  userId: string,
  code: string,
): Promise<string> {
  await enforceRateLimit(database, CODE_ATTEMPT_LIMIT, userId);
  return database.runTransaction(async (transaction) => {
    const storedCode = await findInvitationCode(transaction, hashCode(code));
    if (!storedCode) throw new ApiError(404, 'invitation_not_found', 'No invitation has this code');
    const { projectId, membershipId, isExpired } = storedCode;

    await acquireProjectLock(transaction, projectId);
    if (await findMemberProject(transaction, userId, projectId)) return projectId;
    const membership = await findMembership(transaction, storedCode);
    if (membership?.status !== 'pending') {
      throw new ApiError(410, 'invitation_used', 'The invitation is no longer pending');
    }
    if (isExpired) throw new ApiError(410, 'invitation_expired', 'The code has expired');
    await activateMembership(transaction, membershipId, userId);
    return projectId;
  });
}
