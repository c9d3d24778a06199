import type { ExportFormat, ExportOptions } from '../../../core/export-formats.ts';
import type { CueContent } from '../../../core/model.ts';
import type { Queryable } from '../database/database.ts';
import type { ExportJob, ExportParams } from './schemas.ts';

export type ExportRecord = Omit<ExportJob, 'fileUrl'>;

/** What the user asked for, with the defaults filled in. */
export interface ExportSettings extends Pick<ExportJob, 'projectId' | 'format' | 'language'> {
  options: ExportOptions;
  overridesCueErrors: boolean;
}

export interface PendingExport extends ExportSettings {
  id: string;
}

export interface FileMetadata {
  fileName: string;
  mimeType: string;
}

const EXPIRY_TIME = `now() + interval '24 hours'`;
const IS_PENDING = `status = 'pending' AND expires_at > now()`;

const EXPORT_COLUMNS = `
  id, project_id, format, language, status, progress, failure_reason, file_name, mime_type,
  size_bytes, created_at, expires_at`;

/** Selects the unexpired exports that user $1 requested of project $2. */
const SELECT_USER_EXPORTS = `
  SELECT ${EXPORT_COLUMNS} FROM export_jobs
  WHERE user_id = $1 AND project_id = $2 AND expires_at > now()`;

export async function insertExport(
  database: Queryable,
  userId: string,
  { projectId, format, language, options, overridesCueErrors }: ExportSettings,
): Promise<ExportRecord> {
  const [record] = await database.query<ExportRecord>(
    `INSERT INTO export_jobs
       (user_id, project_id, format, language, options, overrides_cue_errors, expires_at)
     VALUES ($1, $2, $3, $4, $5, $6, ${EXPIRY_TIME}) RETURNING ${EXPORT_COLUMNS}`,
    [userId, projectId, format, language, options, overridesCueErrors],
  );
  return record;
}

export async function findUserExport(
  database: Queryable,
  userId: string,
  { projectId, exportId }: ExportParams,
): Promise<ExportRecord | undefined> {
  const sql = `${SELECT_USER_EXPORTS} AND id = $3`;
  return (await database.query<ExportRecord>(sql, [userId, projectId, exportId])).at(0);
}

export function listUserExports(
  database: Queryable,
  userId: string,
  projectId: string,
  format: ExportFormat,
): Promise<ExportRecord[]> {
  const sql = `${SELECT_USER_EXPORTS} AND format = $3 ORDER BY created_at DESC`;
  return database.query(sql, [userId, projectId, format]);
}

export async function findPendingExport(
  database: Queryable,
  exportId: string,
): Promise<PendingExport | undefined> {
  const rows = await database.query<PendingExport>(
    `SELECT id, project_id, format, language, options, overrides_cue_errors
     FROM export_jobs WHERE id = $1 AND ${IS_PENDING}`,
    [exportId],
  );
  return rows.at(0);
}

/** Returns false if the export is no longer pending. */
export async function saveExportProgress(
  database: Queryable,
  exportId: string,
  progress: number,
): Promise<boolean> {
  const rows = await database.query(
    `UPDATE export_jobs SET progress = $2, expires_at = ${EXPIRY_TIME}
     WHERE id = $1 AND ${IS_PENDING} RETURNING id`,
    [exportId, progress],
  );
  return rows.length > 0;
}

export async function markExportReady(
  database: Queryable,
  exportId: string,
  { fileName, mimeType }: FileMetadata,
  sizeBytes: number,
): Promise<void> {
  await database.query(
    `UPDATE export_jobs SET
       status = 'ready', progress = 1, file_name = $2, mime_type = $3, size_bytes = $4,
       expires_at = ${EXPIRY_TIME}
     WHERE id = $1 AND ${IS_PENDING}`,
    [exportId, fileName, mimeType, sizeBytes],
  );
}

export async function markExportFailed(
  database: Queryable,
  exportId: string,
  failureReason: string,
): Promise<void> {
  await database.query(
    `UPDATE export_jobs SET status = 'failed', failure_reason = $2 WHERE id = $1 AND ${IS_PENDING}`,
    [exportId, failureReason],
  );
}

export async function markExportExpired(database: Queryable, exportId: string): Promise<void> {
  await database.query('UPDATE export_jobs SET expires_at = now() WHERE id = $1', [exportId]);
}

/** Omits the last hour's, because the worker of a cancelled export may still be storing its file. */
export function listExpiredExports(
  database: Queryable,
): Promise<Pick<ExportRecord, 'id' | 'projectId'>[]> {
  return database.query(
    `SELECT id, project_id FROM export_jobs WHERE expires_at < now() - interval '1 hour'`,
  );
}

export async function deleteExportRow(database: Queryable, exportId: string): Promise<void> {
  await database.query('DELETE FROM export_jobs WHERE id = $1', [exportId]);
}

/** Returns a language's cues in time order. Reading only these columns halves the time. */
export function listCueContents(
  database: Queryable,
  projectId: string,
  language: string,
): Promise<CueContent[]> {
  return database.query(
    `SELECT start_frame, end_frame, text FROM subtitle_cues
     WHERE project_id = $1 AND language = $2 ORDER BY start_frame, end_frame, id`,
    [projectId, language],
  );
}
