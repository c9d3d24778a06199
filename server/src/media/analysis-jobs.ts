import { writeFile } from 'node:fs/promises';
import type { Transaction } from '../database/database.ts';
import type { Dependencies } from '../dependencies.ts';
import { getDecodableVideo, type MediaInfo } from '../ffmpeg/probe.ts';
import { createProxy, getProxyVideoTiming, needsProxy } from '../ffmpeg/proxy.ts';
import { detectShotChanges } from '../ffmpeg/shot-changes.ts';
import { createThumbnail } from '../ffmpeg/thumbnail.ts';
import { computeWaveform } from '../ffmpeg/waveform.ts';
import { lockAuthorizedProject } from '../projects/access.ts';
import type { ProjectRecord } from '../projects/project-record.ts';
import { lockProject, updateProject } from '../projects/queries.ts';
import { getMediaJobOptions, type Job } from '../queue/job.ts';
import type { Queue } from '../queue/queue.ts';
import { saveShotChanges } from '../subtitles/automatic-cues.ts';
import {
  defineAnalysisJob,
  defineDerivedFileJob,
  type AnalysisJob,
} from './define-analysis-job.ts';
import { getMediaKey } from './storage-keys.ts';

const waveformJob = defineDerivedFileJob(
  'waveform',
  async ({ media, signal }, mediaPath, outputPath) =>
    writeFile(outputPath, await computeWaveform(mediaPath, media, signal)),
);

const thumbnailJob = defineDerivedFileJob(
  'thumbnail',
  async ({ media, signal }, mediaPath, outputPath) => {
    const image = await createThumbnail(mediaPath, media, signal);
    if (!image) throw new Error('The media has no picture for a thumbnail');
    await writeFile(outputPath, image);
  },
);

/** Reads the proxy of media that has one, because it decodes far faster than the original. */
const shotChangeJob = defineAnalysisJob(
  'shot-changes',
  async ({ project: { id: projectId }, media, signal }, { database, storage }) => {
    const video = getDecodableVideo(media);
    if (!video) return;
    const usesProxy = needsProxy(media);
    const frames = await storage.useLocalFile(
      getMediaKey(projectId, usesProxy ? 'proxy' : 'original'),
      (mediaPath) =>
        detectShotChanges(mediaPath, usesProxy ? getProxyVideoTiming(video) : video, signal),
    );
    await database.runTransaction(async (transaction) => {
      const project = await lockProject(transaction, projectId);
      if (project) await saveShotChanges(transaction, project, frames);
    });
  },
);

export const proxyJob = {
  ...defineDerivedFileJob(
    'proxy',
    ({ media, signal }, mediaPath, outputPath) => createProxy(mediaPath, media, outputPath, signal),
    shotChangeJob,
  ),
  handleFailure: ({ projectId }, { database }) =>
    database.runTransaction(async (transaction) => {
      const project = await lockProject(transaction, projectId);
      if (!project || project.derivedFileKinds.includes('proxy')) return;
      await updateProject(transaction, { ...project, hasProxyFailed: true });
    }),
} satisfies AnalysisJob;

export const mediaAnalysisJobs: Job[] = [waveformJob, thumbnailJob, proxyJob, shotChangeJob];

export async function enqueueMediaAnalysis(
  transaction: Transaction,
  queue: Queue,
  project: ProjectRecord,
  media: MediaInfo,
): Promise<void> {
  const jobs = [waveformJob];
  if (getDecodableVideo(media)) jobs.push(thumbnailJob);
  if (needsProxy(media)) jobs.push(proxyJob);
  else if (media.video) jobs.push(shotChangeJob);
  for (const job of jobs) {
    await queue.enqueue(transaction, job, { projectId: project.id }, getMediaJobOptions(project));
  }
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
    await queue.enqueue(transaction, proxyJob, { projectId }, getMediaJobOptions(project));
  });
}
