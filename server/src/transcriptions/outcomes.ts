/** The three ways in which a transcription ends. Each needs the project's lock. */
import type { SegmentContent } from '../../../core/model.ts';
import { refundCanceledJob, refundFailedJob } from '../billing/refunds.ts';
import type { Transaction } from '../database/database.ts';
import type { ProjectRecord } from '../projects/project-record.ts';
import { updateProject } from '../projects/queries.ts';
import { replaceTranscript } from '../transcripts/replace-transcript.ts';
import { deleteTranscription, findTranscription, type Transcription } from './queries.ts';

export async function completeTranscription(
  transaction: Transaction,
  project: ProjectRecord,
  { id, language }: Transcription,
  segments: readonly SegmentContent[],
): Promise<void> {
  await deleteTranscription(transaction, id);
  await replaceTranscript(transaction, project, language, segments);
  await updateProject(transaction, { ...project, language, status: 'ready', hasTranscript: true });
}

/** Refunds the charge. A project that was being transcribed again keeps its transcript. */
export async function failTranscription(
  transaction: Transaction,
  project: ProjectRecord,
  { id, chargeId }: Transcription,
  reason: string,
): Promise<void> {
  await deleteTranscription(transaction, id);
  const failureReason = await refundFailedJob(transaction, chargeId, reason);
  const status = project.hasTranscript ? 'ready' : 'failed';
  await updateProject(transaction, { ...project, status, failureReason });
}

/** Refunds the unfinished transcription, if any, of a project that is being deleted. */
export async function cancelTranscription(
  transaction: Transaction,
  projectId: string,
): Promise<void> {
  const transcription = await findTranscription(transaction, projectId);
  if (transcription?.chargeId) await refundCanceledJob(transaction, transcription.chargeId);
}
