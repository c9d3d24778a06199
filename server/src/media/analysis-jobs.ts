import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { Transaction } from '../database/database.ts';
import type { Dependencies } from '../dependencies.ts';
import { getDecodableVideo, type MediaInfo } from '../ffmpeg/probe.ts';
import { createProxy, needsProxy } from '../ffmpeg/proxy.ts';
import { detectShotChanges } from '../ffmpeg/shot-changes.ts';
import { createThumbnail } from '../ffmpeg/thumbnail.ts';
import { computeWaveform } from '../ffmpeg/waveform.ts';
import { lockAuthorizedProject } from '../projects/access.ts';
import { getMediaAtProjectRate } from '../projects/project-record.ts';
import { findProjectById, lockProject, updateProject } from '../projects/queries.ts';
import { getMediaJobTimeoutSec, type Job } from '../queue/job.ts';
import type { Queue } from '../queue/queue.ts';
import { useTemporaryDirectory } from '../storage/temporary-directory.ts';
import { saveShotChanges } from '../subtitles/automatic-cues.ts';
import { getMediaFileName } from './project-files.ts';
import { saveProjectFile } from './save-project-file.ts';
import { getMediaKey, type DerivedFileKind } from './storage-keys.ts';

type AnalysisJob = Job<{ projectId: string }>;

interface AnalysisInput {
  projectId: string;
  mediaPath: string;
  media: MediaInfo;
  signal: AbortSignal;
}

function defineAnalysisJob(
  name: string,
  analyzeMedia: (input: AnalysisInput, dependencies: Dependencies) => Promise<void>,
): AnalysisJob {
  return {
    name,
    async run({ projectId }, dependencies, signal) {
      const project = await findProjectById(dependencies.database, projectId);
      const media = project && getMediaAtProjectRate(project);
      if (!media) return;
      await dependencies.storage.useLocalFile(getMediaKey(projectId, 'original'), (mediaPath) =>
        analyzeMedia({ projectId, mediaPath, media, signal }, dependencies),
      );
    },
  };
}

function defineDerivedFileJob(
  kind: DerivedFileKind,
  writeOutput: (input: AnalysisInput, outputPath: string) => Promise<void>,
): AnalysisJob {
  return defineAnalysisJob(kind, async (input, dependencies) => {
    const { projectId, media } = input;
    await useTemporaryDirectory(async (directory) => {
      const outputPath = join(directory, getMediaFileName(kind, media));
      await writeOutput(input, outputPath);
      await saveProjectFile(dependencies, projectId, getMediaKey(projectId, kind), outputPath);
    });
    await dependencies.database.runTransaction(async (transaction) => {
      const project = await lockProject(transaction, projectId);
      if (!project || project.derivedFileKinds.includes(kind)) return;
      await updateProject(transaction, {
        ...project,
        derivedFileKinds: [...project.derivedFileKinds, kind],
      });
    });
  });
}

const waveformJob = defineDerivedFileJob(
  'waveform',
  async ({ mediaPath, media, signal }, outputPath) =>
    writeFile(outputPath, await computeWaveform(mediaPath, media, signal)),
);

const thumbnailJob = defineDerivedFileJob(
  'thumbnail',
  async ({ mediaPath, media, signal }, outputPath) => {
    const image = await createThumbnail(mediaPath, media, signal);
    if (!image) throw new Error('The media has no picture for a thumbnail');
    await writeFile(outputPath, image);
  },
);

export const proxyJob = {
  ...defineDerivedFileJob('proxy', ({ mediaPath, media, signal }, outputPath) =>
    createProxy(mediaPath, media, outputPath, signal),
  ),
  handleFailure: ({ projectId }, { database }) =>
    database.runTransaction(async (transaction) => {
      const project = await lockProject(transaction, projectId);
      if (!project || project.derivedFileKinds.includes('proxy')) return;
      await updateProject(transaction, { ...project, hasProxyFailed: true });
    }),
} satisfies AnalysisJob;

const shotChangeJob = defineAnalysisJob(
  'shot-changes',
  async ({ projectId, mediaPath, media, signal }, { database }) => {
    const frames = await detectShotChanges(mediaPath, media, signal);
    await database.runTransaction(async (transaction) => {
      const project = await lockProject(transaction, projectId);
      if (project) await saveShotChanges(transaction, project, frames);
    });
  },
);

export const mediaAnalysisJobs: Job[] = [waveformJob, thumbnailJob, proxyJob, shotChangeJob];

export async function enqueueMediaAnalysis(
  transaction: Transaction,
  queue: Queue,
  projectId: string,
  media: MediaInfo,
): Promise<void> {
  const jobs = [waveformJob];
  if (getDecodableVideo(media)) jobs.push(thumbnailJob, shotChangeJob);
  if (needsProxy(media)) jobs.push(proxyJob);
  const expireInSeconds = getMediaJobTimeoutSec(media.durationSec);
  for (const job of jobs) await queue.enqueue(transaction, job, { projectId }, { expireInSeconds });
}

/** Enqueues the project's proxy again. Does nothing unless it has failed. */
export function retryProxy(
  { database, queue }: Dependencies,
  userId: string,
  projectId: string,
): Promise<void> {
  return database.runTransaction(async (transaction) => {
    const project = await lockAuthorizedProject(transaction, userId, projectId, 'edit');
    if (!project.hasProxyFailed) return;
    await updateProject(transaction, { ...project, hasProxyFailed: false });
    const expireInSeconds = getMediaJobTimeoutSec(project.durationSec);
    await queue.enqueue(transaction, proxyJob, { projectId }, { expireInSeconds });
  });
}
