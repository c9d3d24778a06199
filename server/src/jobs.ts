import { authJobs } from './auth/jobs.ts';
import { billingJobs } from './billing/jobs.ts';
import { exportJobs } from './exports/jobs.ts';
import { mediaAnalysisJobs } from './media/analysis-jobs.ts';
import { deleteProjectFilesJob } from './media/delete-files-job.ts';
import { memberJobs } from './members/jobs.ts';
import { cleanupJobs } from './operations/jobs.ts';
import type { Job } from './queue/job.ts';
import { transcriptionJob } from './transcriptions/job.ts';
import { translationJobs } from './translations/jobs.ts';

export const jobs: readonly Job[] = [
  transcriptionJob,
  deleteProjectFilesJob,
  ...mediaAnalysisJobs,
  ...translationJobs,
  ...exportJobs,
  ...authJobs,
  ...billingJobs,
  ...memberJobs,
  ...cleanupJobs,
];
