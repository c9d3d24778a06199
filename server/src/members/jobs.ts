import { generateCode, hashCode } from '../auth/codes.ts';
import { findProjectById } from '../projects/queries.ts';
import type { Job } from '../queue/job.ts';
import { insertInvitationCode, updateMailStatus } from './invitation-queries.ts';
import { buildInvitationMail } from './invitation-texts.ts';
import { findMembership } from './queries.ts';
import type { MembershipParams } from './schemas.ts';

const CODE_GROUP_COUNT = 3;
const CODE_LIFETIME_DAYS = 14;

/** The job generates the code, so that the queue's table never holds one. */
export const invitationMailJob: Job<MembershipParams> = {
  name: 'invitation-mail',
  concurrency: 4,

  async run(params, { database, mailer, publicUrl }) {
    const membership = await findMembership(database, params);
    const project = await findProjectById(database, params.projectId);
    if (!membership?.inviteEmail || !project) return;

    const { id, inviteEmail, role } = membership;
    const code = generateCode(CODE_GROUP_COUNT);
    await insertInvitationCode(database, id, hashCode(code), CODE_LIFETIME_DAYS);
    const details = { project, role, code, lifetimeDays: CODE_LIFETIME_DAYS, publicUrl };
    await mailer.send({ to: inviteEmail, ...buildInvitationMail(details) });
    await updateMailStatus(database, id, 'sent');
  },

  handleFailure: ({ membershipId }, { database }) =>
    updateMailStatus(database, membershipId, 'failed'),
};

export const memberJobs: Job[] = [invitationMailJob];
