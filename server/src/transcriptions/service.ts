import { MAX_MEDIA_DURATION_SEC } from '../../../core/limits.ts';
import { debitOrder, quoteOrder, runOrderOnce, type Order } from '../billing/orders.ts';
import { calculateBillableMinutes } from '../billing/quote.ts';
import type { OrderResult, Payment, Quote } from '../billing/schemas.ts';
import type { Queryable, Transaction } from '../database/database.ts';
import type { Dependencies } from '../dependencies.ts';
import { ApiError } from '../http/api-error.ts';
import { assertProjectStatus, authorizeProjects } from '../projects/access.ts';
import { isUploadComplete, type ProjectRecord } from '../projects/project-record.ts';
import { acquireProjectLock, updateProject } from '../projects/queries.ts';
import { getMediaJobOptions } from '../queue/job.ts';
import type { Queue } from '../queue/queue.ts';
import { getCapability } from '../server-info/queries.ts';
import { transcriptionJob } from './job.ts';
import { exceedsDurationLimit } from './measurement.ts';
import { getTranscription, insertTranscription } from './queries.ts';
import type { TranscriptionOrder } from './schemas.ts';
import { getTranscribedDurationSec } from './transcribed-ranges.ts';

function assertTranscribable(project: ProjectRecord, order: TranscriptionOrder): void {
  assertProjectStatus(project, order.replacesTranscript ? ['ready'] : ['draft', 'failed']);
  const { id, title, fileName, durationSec } = project;
  if (fileName === null) {
    throw new ApiError(409, 'media_missing', `Project ${id} has no media file`, { title });
  }
  if (exceedsDurationLimit(durationSec)) {
    const message = `durationSec (${durationSec}) exceeds ${MAX_MEDIA_DURATION_SEC}`;
    throw new ApiError(422, 'media_too_long', message, { title });
  }
}

/** Returns the order's projects after checking that the user can have each transcribed. */
async function authorizeOrder(
  database: Queryable,
  userId: string,
  order: TranscriptionOrder,
): Promise<ProjectRecord[]> {
  const availableLanguages = await getCapability(database, 'transcriptionLanguages');
  const projects = await authorizeProjects(database, userId, [...new Set(order.projectIds)], 'pay');
  for (const project of projects) {
    assertTranscribable(project, order);
    const language = order.language ?? project.language;
    if (!availableLanguages.includes(language)) {
      throw new ApiError(422, 'language_unavailable', `No engine transcribes "${language}"`);
    }
  }
  return projects;
}

function buildOrder(userId: string, projects: readonly ProjectRecord[]): Order {
  const items = projects.map((project) => ({
    projectId: project.id,
    description: project.title,
    minutes: calculateBillableMinutes(getTranscribedDurationSec(project)),
  }));
  return { userId, kind: 'transcribe', items };
}

export async function quoteTranscriptions(
  { database, edition }: Dependencies,
  userId: string,
  order: TranscriptionOrder,
): Promise<Quote> {
  const projects = await authorizeOrder(database, userId, order);
  return quoteOrder(database, edition, buildOrder(userId, projects));
}

/** Saves the locked, paid and uploaded `project` as queued. */
export async function enqueueTranscription(
  transaction: Transaction,
  queue: Queue,
  project: ProjectRecord,
): Promise<void> {
  const transcription = await getTranscription(transaction, project.id);
  const data = { projectId: project.id, transcriptionId: transcription.id };
  await queue.enqueue(transaction, transcriptionJob, data, getMediaJobOptions(project));
  await updateProject(transaction, { ...project, status: 'queued', failureReason: null });
}

export function orderTranscriptions(
  { database, edition, queue }: Dependencies,
  userId: string,
  order: TranscriptionOrder & Payment,
): Promise<OrderResult> {
  return runOrderOnce(database, { userId, orderId: order.orderId }, async (transaction) => {
    // A fixed lock order prevents deadlocks between orders that share projects.
    for (const projectId of order.projectIds.toSorted()) {
      await acquireProjectLock(transaction, projectId);
    }
    const projects = await authorizeOrder(transaction, userId, order);
    const chargeIds = await debitOrder(transaction, edition, buildOrder(userId, projects), order);

    for (const [index, project] of projects.entries()) {
      await insertTranscription(transaction, {
        projectId: project.id,
        chargeId: chargeIds[index],
        language: order.language ?? project.language,
      });
      if (isUploadComplete(project)) {
        await enqueueTranscription(transaction, queue, project);
      } else {
        await updateProject(transaction, { ...project, status: 'uploading', failureReason: null });
      }
    }
  });
}
