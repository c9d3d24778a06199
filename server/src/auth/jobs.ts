import { deleteExpiredRateLimits } from '../http/rate-limit-queries.ts';
import type { Job } from '../queue/job.ts';
import { deleteExpiredEmailCodes } from './email-code-queries.ts';
import { emailCodeJob } from './email-codes.ts';
import { deleteExpiredGoogleSignIns } from './google/queries.ts';
import { deleteExpiredSessions } from './session-queries.ts';

export const deleteExpiredCredentialsJob: Job = {
  name: 'delete-expired-credentials',
  cron: '17 * * * *',
  async run(_data, { database }) {
    await deleteExpiredSessions(database);
    await deleteExpiredEmailCodes(database);
    await deleteExpiredGoogleSignIns(database);
    await deleteExpiredRateLimits(database);
  },
};

export const authJobs: Job[] = [emailCodeJob, deleteExpiredCredentialsJob];
