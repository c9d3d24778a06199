import { join } from 'node:path';
import type { Dependencies } from '../dependencies.ts';
import type { MediaInfo } from '../ffmpeg/probe.ts';
import { getMediaAtProjectRate, type ProjectRecord } from '../projects/project-record.ts';
import { findProjectById, lockProject, updateProject } from '../projects/queries.ts';
import { getMediaJobOptions, type Job } from '../queue/job.ts';
import { runWithProgressReports } from '../queue/progress-reports.ts';
import { isStorageFullError } from '../storage/errors.ts';
import { useTemporaryDirectory } from '../storage/temporary-directory.ts';
import { saveProjectFile } from './save-project-file.ts';
import { getMediaKey, type DerivedFileKind } from './storage-keys.ts';

export type AnalysisJob = Job<{ projectId: string }>;

interface AnalysisInput {
  project: ProjectRecord;
  media: MediaInfo;
  /** Also aborts when the project is deleted. */
  signal: AbortSignal;
}

const STORAGE_FULL_RETRY_DELAY_SEC = 30;

/** The job is repeated for as long as the storage is full, since users cannot request it again. */
export function defineAnalysisJob(
  name: string,
  analyzeMedia: (input: AnalysisInput, dependencies: Dependencies) => Promise<void>,
): AnalysisJob {
  const job: AnalysisJob = {
    name,
    async run({ projectId }, dependencies, attemptSignal) {
      const { database, logger, queue } = dependencies;
      const project = await findProjectById(database, projectId);
      const media = project && getMediaAtProjectRate(project);
      if (!media) return;

      const hasProject = async (): Promise<boolean> =>
        Boolean(await findProjectById(database, projectId));
      try {
        await runWithProgressReports(logger, hasProject, (deletionSignal) => {
          const signal = AbortSignal.any([attemptSignal, deletionSignal]);
          return analyzeMedia({ project, media, signal }, dependencies);
        });
      } catch (error) {
        if (!(await hasProject())) return;
        if (!isStorageFullError(error)) throw error;
        logger.warn({ err: error, queueName: name }, 'Job postponed because the storage is full');
        const options = {
          ...getMediaJobOptions(project),
          startAfter: STORAGE_FULL_RETRY_DELAY_SEC,
        };
        await queue.enqueue(database, job, { projectId }, options);
      }
    },
  };
  return job;
}

/** Defines a job that makes a file from the original, stores it, and then enqueues `nextJob`. */
export function defineDerivedFileJob(
  kind: DerivedFileKind,
  writeOutput: (input: AnalysisInput, mediaPath: string, outputPath: string) => Promise<void>,
  nextJob?: AnalysisJob,
): AnalysisJob {
  return defineAnalysisJob(kind, async (input, dependencies) => {
    const { database, queue, storage } = dependencies;
    const projectId = input.project.id;
    await useTemporaryDirectory(async (directory) => {
      const outputPath = join(directory, kind);
      await storage.useLocalFile(getMediaKey(projectId, 'original'), (mediaPath) =>
        writeOutput(input, mediaPath, outputPath),
      );
      await saveProjectFile(dependencies, projectId, getMediaKey(projectId, kind), outputPath);
    });

    await database.runTransaction(async (transaction) => {
      const project = await lockProject(transaction, projectId);
      if (!project || project.derivedFileKinds.includes(kind)) return;
      const derivedFileKinds = [...project.derivedFileKinds, kind];
      await updateProject(transaction, { ...project, derivedFileKinds });
      if (nextJob) {
        await queue.enqueue(transaction, nextJob, { projectId }, getMediaJobOptions(project));
      }
    });
  });
}
