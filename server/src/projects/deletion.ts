import type { Transaction } from '../database/database.ts';
import type { Dependencies } from '../dependencies.ts';
import { deleteProjectFilesJob } from '../media/delete-files-job.ts';
import type { Queue } from '../queue/queue.ts';
import { cancelTranscription } from '../transcriptions/outcomes.ts';
import { cancelRun } from '../translations/outcomes.ts';
import { listRuns } from '../translations/run-queries.ts';
import { lockAuthorizedProject } from './access.ts';
import { deleteProjectRow } from './queries.ts';

/** Refunds the unfinished work of a locked project, then deletes its rows and files. */
export async function deleteLockedProject(
  transaction: Transaction,
  queue: Queue,
  projectId: string,
): Promise<void> {
  await cancelTranscription(transaction, projectId);
  for (const run of await listRuns(transaction, projectId)) await cancelRun(transaction, run);
  await deleteProjectRow(transaction, projectId);
  await queue.enqueue(transaction, deleteProjectFilesJob, { projectId });
}

export function deleteProject(
  { database, queue }: Dependencies,
  userId: string,
  projectId: string,
): Promise<void> {
  return database.runTransaction(async (transaction) => {
    await lockAuthorizedProject(transaction, userId, projectId, 'manage');
    await deleteLockedProject(transaction, queue, projectId);
  });
}
