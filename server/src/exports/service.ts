import {
  EXPORT_FORMAT_TRAITS,
  type ExportFormat,
  type ExportOptions,
} from '../../../core/export-formats.ts';
import type { Session } from '../auth/sessions.ts';
import type { Queryable } from '../database/database.ts';
import type { Dependencies } from '../dependencies.ts';
import { ApiError } from '../http/api-error.ts';
import { enforceRateLimit, type RateLimit } from '../http/rate-limit.ts';
import { signPath } from '../http/signed-urls.ts';
import {
  assertProjectStatus,
  authorizeProject,
  lockAuthorizedProject,
} from '../projects/access.ts';
import { assertProjectLanguage } from '../projects/languages.ts';
import type { ProjectRecord } from '../projects/project-record.ts';
import { getMediaJobOptions } from '../queue/job.ts';
import { countBlockingCues } from './cue-errors.ts';
import { burnInJob, textExportJob } from './jobs.ts';
import {
  findUserExport,
  insertExport,
  listUserExports,
  markExportExpired,
  type ExportRecord,
  type ExportSettings,
  type FileMetadata,
} from './queries.ts';
import type { ExportJob, ExportParams, ExportRequest } from './schemas.ts';
import { getExportFileKey } from './storage-keys.ts';

const DEFAULT_OPTIONS: ExportOptions = {
  includeNotes: false,
  includeParagraphMarkers: false,
  addStartTimecode: false,
};

/** Encoding is free of charge and all users share its queue. */
const BURN_IN_LIMIT: RateLimit = { name: 'burn-in', maxAttemptCount: 20, windowSec: 3600 };

function serializeExport(record: ExportRecord, session: Session): ExportJob {
  const filePath = `/projects/${record.projectId}/exports/${record.id}/file`;
  return { ...record, fileUrl: record.status === 'ready' ? signPath(session, filePath) : null };
}

async function assertExportable(
  database: Queryable,
  project: ProjectRecord,
  settings: ExportSettings,
): Promise<void> {
  const { format, language } = settings;
  assertProjectStatus(project, ['ready']);
  await assertProjectLanguage(database, project, language);
  if (EXPORT_FORMAT_TRAITS[format].requiresVideo && !project.mediaInfo?.video) {
    throw new ApiError(409, 'export_requires_video', `Format "${format}" requires a video stream`);
  }
  const cueCount = await countBlockingCues(database, project, settings);
  if (cueCount > 0) {
    const message = `${cueCount} cues of language "${language}" have errors, and overridesCueErrors is not set`;
    throw new ApiError(409, 'cue_errors', message, { count: cueCount });
  }
}

export async function createExport(
  { database, queue }: Dependencies,
  session: Session,
  projectId: string,
  { format, language, options, overridesCueErrors = false }: ExportRequest,
): Promise<ExportJob> {
  const settings: ExportSettings = {
    projectId,
    format,
    language,
    options: { ...DEFAULT_OPTIONS, ...options },
    overridesCueErrors,
  };
  const isBurnIn = format === 'burned-in-mp4';
  if (isBurnIn) await enforceRateLimit(database, BURN_IN_LIMIT, session.userId);

  return database.runTransaction(async (transaction) => {
    const project = await lockAuthorizedProject(transaction, session.userId, projectId, 'export');
    await assertExportable(transaction, project, settings);
    const record = await insertExport(transaction, session.userId, settings);
    const data = { exportId: record.id };
    if (isBurnIn) {
      await queue.enqueue(transaction, burnInJob, data, getMediaJobOptions(project));
    } else {
      await queue.enqueue(transaction, textExportJob, data);
    }
    return serializeExport(record, session);
  });
}

/** Returns an export that the user requested, if the user may still export its project. */
async function authorizeExport(
  database: Queryable,
  userId: string,
  params: ExportParams,
): Promise<ExportRecord> {
  await authorizeProject(database, userId, params.projectId, 'export');
  const record = await findUserExport(database, userId, params);
  if (!record) {
    const message = `Export ${params.exportId} was not found or has expired`;
    throw new ApiError(404, 'export_not_found', message);
  }
  return record;
}

export async function getExport(
  database: Queryable,
  session: Session,
  params: ExportParams,
): Promise<ExportJob> {
  return serializeExport(await authorizeExport(database, session.userId, params), session);
}

export async function listExports(
  database: Queryable,
  session: Session,
  projectId: string,
  format: ExportFormat,
): Promise<ExportJob[]> {
  await authorizeProject(database, session.userId, projectId, 'export');
  const records = await listUserExports(database, session.userId, projectId, format);
  return records.map((record) => serializeExport(record, session));
}

/** An expired export stops rendering, and the clean-up job deletes its row and file. */
export async function cancelExport(
  database: Queryable,
  userId: string,
  params: ExportParams,
): Promise<void> {
  const record = await authorizeExport(database, userId, params);
  await markExportExpired(database, record.id);
}

export async function authorizeExportFile(
  database: Queryable,
  userId: string,
  params: ExportParams,
): Promise<FileMetadata & { key: string }> {
  const record = await authorizeExport(database, userId, params);
  const { id, status, fileName, mimeType } = record;
  if (!fileName || !mimeType) {
    throw new ApiError(404, 'file_not_found', `Export ${id} has status "${status}" and no file`);
  }
  return { fileName, mimeType, key: getExportFileKey(record) };
}
