import type { SegmentContent } from '../../../core/model.ts';
import type { WorkerDependencies } from '../dependencies.ts';
import type { RecognitionRequest } from '../engines/speech/recognizer.ts';
import { runWithProgressReports } from '../queue/progress-reports.ts';
import { listCheckpoints, saveCheckpoint, saveProgress, type Transcription } from './queries.ts';

const MIN_ESTIMATION_TIME_MS = 3000;

interface ProgressSample {
  fraction: number;
  timeMs: number;
}

/** Extrapolates the rate between two samples. Returns null until that rate is meaningful. */
export function estimateRemainingSec(first: ProgressSample, latest: ProgressSample): number | null {
  const elapsedMs = latest.timeMs - first.timeMs;
  const completedFraction = latest.fraction - first.fraction;
  if (elapsedMs < MIN_ESTIMATION_TIME_MS || completedFraction <= 0) return null;
  return Math.round(((1 - latest.fraction) / completedFraction) * (elapsedMs / 1000));
}

/**
 * Runs the recogniser from the last checkpoint, saving progress and checkpoints.
 * Aborts when the project is deleted or a later attempt takes over.
 */
export async function runRecognition(
  { database, logger, recognizer }: WorkerDependencies,
  transcription: Transcription,
  request: RecognitionRequest & { signal: AbortSignal },
): Promise<SegmentContent[]> {
  const checkpoints = await listCheckpoints(database, transcription.id);
  let firstSample: ProgressSample | undefined;
  let latestSample: ProgressSample = { fraction: 0, timeMs: Date.now() };

  const saveLatestProgress = (): Promise<boolean> => {
    const remainingSec = estimateRemainingSec(firstSample ?? latestSample, latestSample);
    return saveProgress(database, transcription, latestSample.fraction, remainingSec);
  };

  return runWithProgressReports(logger, saveLatestProgress, (cancellationSignal) =>
    recognizer.recognize({
      ...request,
      signal: AbortSignal.any([request.signal, cancellationSignal]),
      checkpoints,
      onCheckpoint: (checkpoint) => saveCheckpoint(database, transcription, checkpoint),
      onProgress(fraction) {
        latestSample = { fraction, timeMs: Date.now() };
        if (fraction > 0) firstSample ??= latestSample;
      },
    }),
  );
}
