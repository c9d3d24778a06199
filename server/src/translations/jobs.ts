import type { Job } from '../queue/job.ts';
import { translationJob } from './job.ts';

export const translationJobs: Job[] = [translationJob];
