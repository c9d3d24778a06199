import { MAX_MEDIA_DURATION_SEC } from '../../../core/limits.ts';
import type { Dependencies } from '../dependencies.ts';
import { getProjectKeyPrefix } from '../media/storage-keys.ts';
import { findProjectById } from '../projects/queries.ts';
import { getMediaJobTimeoutSec, type Job } from '../queue/job.ts';
import { deleteStaleTemporaryDirectories } from '../storage/temporary-directory.ts';
import { failTranscription } from '../transcriptions/outcomes.ts';
import { getTranscription } from '../transcriptions/queries.ts';
import { deleteTombstone, listTombstones, lockAbandonedUpload } from './queries.ts';

const UPLOAD_IDLE_LIMIT_DAYS = 7;
const ABANDONED_UPLOAD_REASON = `The upload made no progress for ${UPLOAD_IDLE_LIMIT_DAYS} days.`;
const MAX_JOB_DURATION_SEC = getMediaJobTimeoutSec(MAX_MEDIA_DURATION_SEC);

/** Fails and refunds one abandoned upload, and deletes its chunks. Returns false if there is none. */
function failNextAbandonedUpload({ database, storage }: Dependencies): Promise<boolean> {
  return database.runTransaction(async (transaction) => {
    const projectId = await lockAbandonedUpload(transaction, UPLOAD_IDLE_LIMIT_DAYS);
    const project = projectId && (await findProjectById(transaction, projectId));
    if (!project) return false;

    await failTranscription(
      transaction,
      { ...project, uploadId: null, uploadedBytes: 0 },
      await getTranscription(transaction, project.id),
      ABANDONED_UPLOAD_REASON,
    );
    // The lock keeps a new upload from starting before the old chunks are deleted.
    await storage.deleteByPrefix(getProjectKeyPrefix(project.id));
    return true;
  });
}

export const failAbandonedUploadsJob: Job = {
  name: 'fail-abandoned-uploads',
  cron: '35 * * * *',
  async run(_data, dependencies, signal) {
    while (await failNextAbandonedUpload(dependencies)) signal.throwIfAborted();
  },
};

/**
 * Repeats the deletion of a project's files until no job can still be writing one. It follows
 * tombstones instead of comparing the storage with the database, so that a wrong DATABASE_URL or a
 * restored backup never deletes media.
 */
export const deleteOrphanedFilesJob: Job = {
  name: 'delete-orphaned-files',
  cron: '50 */6 * * *',
  async run(_data, { database, storage }) {
    for (const { projectId, ageSec } of await listTombstones(database)) {
      await storage.deleteByPrefix(getProjectKeyPrefix(projectId));
      if (ageSec > MAX_JOB_DURATION_SEC) await deleteTombstone(database, projectId);
    }
    await deleteStaleTemporaryDirectories(MAX_JOB_DURATION_SEC);
  },
};

export const cleanupJobs: Job[] = [failAbandonedUploadsJob, deleteOrphanedFilesJob];
