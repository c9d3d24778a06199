import { InvalidInputError } from '../../../core/errors.ts';
import type { Database, Transaction } from '../database/database.ts';
import type { WorkerDependencies } from '../dependencies.ts';
import { probeMedia } from '../ffmpeg/probe.ts';
import { getMediaKey } from '../media/storage-keys.ts';
import type { ProjectRecord } from '../projects/project-record.ts';
import { findProjectById, lockProject, updateProject } from '../projects/queries.ts';
import type { Job } from '../queue/job.ts';
import { saveMeasurement, settleMeasuredDuration } from './measurement.ts';
import { completeTranscription, failTranscription } from './outcomes.ts';
import { findTranscription, incrementAttempt, type Transcription } from './queries.ts';
import { runRecognition } from './recognition.ts';
import { getTranscribedRanges } from './transcribed-ranges.ts';

interface TranscriptionJobData {
  projectId: string;
  transcriptionId: string;
}

const NO_SPEECH_REASON = 'No speech found.';
const INTERNAL_FAILURE_REASON = 'Transcription failed because of a problem on the server.';

function startAttempt(
  database: Database,
  { projectId, transcriptionId }: TranscriptionJobData,
): Promise<Transcription | undefined> {
  return database.runTransaction(async (transaction) => {
    const project = await lockProject(transaction, projectId);
    const transcription = await incrementAttempt(transaction, transcriptionId);
    if (project && transcription) {
      await updateProject(transaction, { ...project, status: 'transcribing' });
    }
    return transcription;
  });
}

/** Runs `operation` under the project's lock, unless the attempt is no longer the current one. */
function commitIfCurrent<Result>(
  database: Database,
  { id, attempt, projectId }: Transcription,
  operation: (transaction: Transaction, project: ProjectRecord) => Promise<Result>,
): Promise<Result | undefined> {
  return database.runTransaction(async (transaction) => {
    const project = await lockProject(transaction, projectId);
    const current = await findTranscription(transaction, projectId);
    const isCurrent = project && current?.id === id && current.attempt === attempt;
    return isCurrent ? operation(transaction, project) : undefined;
  });
}

/** The measurement commits alone, so that "Try again" after a length failure quotes it. */
async function measureMediaOnce(
  { database, queue }: WorkerDependencies,
  transcription: Transcription,
  mediaPath: string,
  signal: AbortSignal,
): Promise<void> {
  if ((await findProjectById(database, transcription.projectId))?.mediaInfo) return;
  const media = await probeMedia(mediaPath, signal);
  await commitIfCurrent(database, transcription, (transaction, project) =>
    saveMeasurement(transaction, queue, project, media),
  );
}

async function transcribeMedia(
  dependencies: WorkerDependencies,
  transcription: Transcription,
  mediaPath: string,
  signal: AbortSignal,
): Promise<void> {
  const { database } = dependencies;
  await measureMediaOnce(dependencies, transcription, mediaPath, signal);
  const project = await commitIfCurrent(database, transcription, async (transaction, measured) => {
    await settleMeasuredDuration(transaction, measured, transcription);
    return measured;
  });
  if (!project?.mediaInfo) return;

  const segments = await runRecognition(dependencies, transcription, {
    mediaPath,
    media: project.mediaInfo,
    signal,
    language: transcription.language,
    frameRate: project.timebase.frameRate,
    ranges: getTranscribedRanges(project),
    speakerCount: project.speakerCount ?? undefined,
    terms: project.terms,
  });
  if (segments.length === 0) throw new InvalidInputError(NO_SPEECH_REASON);

  await commitIfCurrent(database, transcription, (transaction, currentProject) =>
    completeTranscription(transaction, currentProject, transcription, segments),
  );
}

export const transcriptionJob: Job<TranscriptionJobData> = {
  name: 'transcription',

  async run(data, dependencies, signal) {
    const { database, storage } = dependencies;
    const transcription = await startAttempt(database, data);
    if (!transcription) return;
    try {
      await storage.useLocalFile(getMediaKey(data.projectId, 'original'), (mediaPath) =>
        transcribeMedia(dependencies, transcription, mediaPath, signal),
      );
    } catch (error) {
      // Any other error may be temporary, so the queue retries the job.
      if (!(error instanceof InvalidInputError)) throw error;
      await commitIfCurrent(database, transcription, (transaction, project) =>
        failTranscription(transaction, project, transcription, error.message),
      );
    }
  },

  handleFailure: ({ projectId, transcriptionId }, { database }) =>
    database.runTransaction(async (transaction) => {
      const project = await lockProject(transaction, projectId);
      const transcription = await findTranscription(transaction, projectId);
      if (project && transcription?.id === transcriptionId) {
        await failTranscription(transaction, project, transcription, INTERNAL_FAILURE_REASON);
      }
    }),
};
