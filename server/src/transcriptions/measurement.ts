import { formatDuration } from '../../../core/duration.ts';
import { InvalidInputError } from '../../../core/errors.ts';
import { MAX_MEDIA_DURATION_SEC } from '../../../core/limits.ts';
import { lockCharge } from '../billing/charge-queries.ts';
import { calculateBillableMinutes } from '../billing/quote.ts';
import { reduceCharge } from '../billing/refunds.ts';
import type { Transaction } from '../database/database.ts';
import { getMediaTimebase, type MediaInfo } from '../ffmpeg/probe.ts';
import { enqueueMediaAnalysis } from '../media/analysis-jobs.ts';
import type { ProjectRecord } from '../projects/project-record.ts';
import { updateProject } from '../projects/queries.ts';
import type { Queue } from '../queue/queue.ts';
import type { Transcription } from './queries.ts';
import { getTranscribedDurationSec, getTranscribedRanges } from './transcribed-ranges.ts';

/** Phones and FFmpeg measure the same file slightly differently. */
const DURATION_TOLERANCE_SEC = 2;

export function exceedsDurationLimit(durationSec: number): boolean {
  return durationSec > MAX_MEDIA_DURATION_SEC + DURATION_TOLERANCE_SEC;
}

/** Replaces the duration and timebase that the client declared with those of the upload. */
export async function saveMeasurement(
  transaction: Transaction,
  queue: Queue,
  project: ProjectRecord,
  mediaInfo: MediaInfo,
): Promise<void> {
  const { durationSec } = mediaInfo;
  // A clip keeps its editor's timebase, in which its ranges are counted and exports relink.
  const timebase = project.sourceClipRef
    ? project.timebase
    : getMediaTimebase(mediaInfo, project.timebase.frameRate);
  const measuredProject = { ...project, mediaInfo, durationSec, timebase };
  await updateProject(transaction, measuredProject);
  if (!exceedsDurationLimit(durationSec)) {
    await enqueueMediaAnalysis(transaction, queue, measuredProject, mediaInfo);
  }
}

/** Refunds minutes that the measured `project` does not need, or throws if it needs more. */
export async function settleMeasuredDuration(
  transaction: Transaction,
  project: ProjectRecord,
  { chargeId }: Transcription,
): Promise<void> {
  if (exceedsDurationLimit(project.durationSec)) {
    const [length, limit] = [project.durationSec, MAX_MEDIA_DURATION_SEC].map(formatDuration);
    throw new InvalidInputError(`This recording is ${length} long. The limit is ${limit}.`);
  }
  if (getTranscribedRanges(project)?.length === 0) {
    throw new InvalidInputError('This file ends before the clip starts.');
  }
  if (!chargeId) return;

  const charge = await lockCharge(transaction, chargeId);
  const durationSec = getTranscribedDurationSec(project);
  if (durationSec > charge.minutes * 60 + DURATION_TOLERANCE_SEC) {
    const [length, paidLength] = [durationSec, charge.minutes * 60].map(formatDuration);
    throw new InvalidInputError(
      `This recording is ${length} long, but ${paidLength} was paid for.`,
    );
  }
  await reduceCharge(transaction, charge, calculateBillableMinutes(durationSec));
}
