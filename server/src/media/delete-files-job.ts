import type { Job } from '../queue/job.ts';
import { getProjectKeyPrefix } from './storage-keys.ts';

export const deleteProjectFilesJob: Job<{ projectId: string }> = {
  name: 'delete-project-files',
  run: ({ projectId }, { storage }) => storage.deleteByPrefix(getProjectKeyPrefix(projectId)),
};
