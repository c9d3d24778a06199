import { writeFile } from 'node:fs/promises';
import type { Dependencies } from '../dependencies.ts';
import { burnInSubtitles } from '../ffmpeg/burn-in.ts';
import type { ExportDocument } from '../formats/export-document.ts';
import { describeBurnedInFile, writeExportFile } from '../formats/export-file.ts';
import { getMediaKey } from '../media/storage-keys.ts';
import { getMediaAtProjectRate } from '../projects/project-record.ts';
import { findProjectById } from '../projects/queries.ts';
import { runWithProgressReports } from '../queue/progress-reports.ts';
import { saveExportProgress, type FileMetadata, type PendingExport } from './queries.ts';

interface RenderRequest {
  pendingExport: PendingExport;
  document: ExportDocument;
  outputPath: string;
  signal: AbortSignal;
}

/** Saves its progress, and aborts when the export is cancelled or its project is deleted. */
async function renderBurnedInVideo(
  { database, logger, storage }: Dependencies,
  { pendingExport, document, outputPath, signal }: RenderRequest,
): Promise<void> {
  const project = await findProjectById(database, pendingExport.projectId);
  const media = project && getMediaAtProjectRate(project);
  if (!media) throw new Error(`Project ${pendingExport.projectId} has no measured media`);

  let progress = 0;
  const saveProgress = (): Promise<boolean> =>
    saveExportProgress(database, pendingExport.id, progress);
  await runWithProgressReports(logger, saveProgress, (cancellationSignal) =>
    storage.useLocalFile(getMediaKey(pendingExport.projectId, 'original'), (mediaPath) =>
      burnInSubtitles({
        mediaPath,
        media,
        outputPath,
        cues: document.cues,
        language: document.language,
        signal: AbortSignal.any([signal, cancellationSignal]),
        onProgress(fraction) {
          progress = fraction;
        },
      }),
    ),
  );
}

/** Writes the export's file to `outputPath`. */
export async function renderExport(
  dependencies: Dependencies,
  request: RenderRequest,
): Promise<FileMetadata> {
  const { pendingExport, document, outputPath } = request;
  if (pendingExport.format === 'burned-in-mp4') {
    await renderBurnedInVideo(dependencies, request);
    return describeBurnedInFile(document);
  }
  const { content, ...metadata } = await writeExportFile(pendingExport.format, document);
  await writeFile(outputPath, content);
  return metadata;
}
