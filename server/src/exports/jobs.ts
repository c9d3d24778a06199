import { stat } from 'node:fs/promises';
import { join } from 'node:path';
import { InvalidInputError } from '../../../core/errors.ts';
import type { Transaction } from '../database/database.ts';
import type { Dependencies } from '../dependencies.ts';
import type { ExportDocument } from '../formats/export-document.ts';
import { saveProjectFile } from '../media/save-project-file.ts';
import { findProjectById } from '../projects/queries.ts';
import type { Job } from '../queue/job.ts';
import { useTemporaryDirectory } from '../storage/temporary-directory.ts';
import { countBlockingCues } from './cue-errors.ts';
import { loadExportDocument } from './load-document.ts';
import {
  deleteExportRow,
  findPendingExport,
  listExpiredExports,
  markExportFailed,
  markExportReady,
  type PendingExport,
} from './queries.ts';
import { renderExport } from './render-export.ts';
import { getExportFileKey, getExportKeyPrefix } from './storage-keys.ts';

const NEW_CUE_ERRORS_REASON =
  'The subtitles were changed while this export was waiting, and some of them now have errors.';
const INTERNAL_FAILURE_REASON = 'The export failed because of a problem on the server.';

/** Cues can change while an export waits in the queue, so they are validated again here. */
async function loadValidatedDocument(
  snapshot: Transaction,
  pendingExport: PendingExport,
): Promise<ExportDocument | undefined> {
  const project = await findProjectById(snapshot, pendingExport.projectId);
  if (!project) return undefined;
  if ((await countBlockingCues(snapshot, project, pendingExport)) > 0) {
    throw new InvalidInputError(NEW_CUE_ERRORS_REASON);
  }
  return loadExportDocument(snapshot, project, pendingExport);
}

async function runExport(
  dependencies: Dependencies,
  pendingExport: PendingExport,
  signal: AbortSignal,
): Promise<void> {
  const { database } = dependencies;
  const { id, projectId } = pendingExport;
  const document = await database.readSnapshot((snapshot) =>
    loadValidatedDocument(snapshot, pendingExport),
  );
  if (!document) return;

  await useTemporaryDirectory(async (directory) => {
    const outputPath = join(directory, 'export');
    const request = { pendingExport, document, outputPath, signal };
    const metadata = await renderExport(dependencies, request);
    await saveProjectFile(dependencies, projectId, getExportFileKey(pendingExport), outputPath);
    await markExportReady(database, id, metadata, (await stat(outputPath)).size);
  });
}

function defineExportJob(name: string, concurrency: number): Job<{ exportId: string }> {
  return {
    name,
    concurrency,
    async run({ exportId }, dependencies, signal) {
      const pendingExport = await findPendingExport(dependencies.database, exportId);
      if (!pendingExport) return;
      try {
        await runExport(dependencies, pendingExport, signal);
      } catch (error) {
        if (!(error instanceof InvalidInputError)) throw error;
        await markExportFailed(dependencies.database, exportId, error.message);
      }
    },
    handleFailure: ({ exportId }, { database }) =>
      markExportFailed(database, exportId, INTERNAL_FAILURE_REASON),
  };
}

export const textExportJob = defineExportJob('text-export', 4);

/** Has its own queue, so that encoding a video never delays a text export. */
export const burnInJob = defineExportJob('burn-in', 1);

export const deleteExpiredExportsJob: Job = {
  name: 'delete-expired-exports',
  cron: '20 * * * *',
  async run(_data, { database, storage }) {
    for (const expiredExport of await listExpiredExports(database)) {
      await storage.deleteByPrefix(getExportKeyPrefix(expiredExport));
      await deleteExportRow(database, expiredExport.id);
    }
  },
};

export const exportJobs: Job[] = [textExportJob, burnInJob, deleteExpiredExportsJob];
