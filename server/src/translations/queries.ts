import type { FrameRange, Translation } from '../../../core/model.ts';
import type { Queryable } from '../database/database.ts';
import type { RowStore } from '../sync/row-store.ts';

const SELECT_TRANSLATIONS = `
  SELECT id, language, status, progress, failure_reason, is_refreshing, untranslated_fingerprints
  FROM translations WHERE project_id = $1`;

export function listTranslations(database: Queryable, projectId: string): Promise<Translation[]> {
  return database.query(`${SELECT_TRANSLATIONS} ORDER BY language`, [projectId]);
}

export function listReadyTranslations(
  database: Queryable,
  projectId: string,
): Promise<Translation[]> {
  return database.queryPrepared(`${SELECT_TRANSLATIONS} AND status = 'ready'`, [projectId]);
}

export async function getTranslation(
  database: Queryable,
  projectId: string,
  language: string,
): Promise<Translation> {
  const sql = `${SELECT_TRANSLATIONS} AND language = $2`;
  const translation = (await database.query<Translation>(sql, [projectId, language])).at(0);
  if (!translation) throw new Error(`Project ${projectId} has no translation into "${language}"`);
  return translation;
}

export function listOutdatedRanges(
  database: Queryable,
  projectId: string,
  language: string,
): Promise<FrameRange[]> {
  const condition = 'project_id = $1 AND language = $2 AND is_outdated';
  return database.query(
    `SELECT start_frame, end_frame FROM segments WHERE ${condition}
     UNION ALL SELECT start_frame, end_frame FROM subtitle_cues WHERE ${condition}`,
    [projectId, language],
  );
}

export const translationStore: RowStore<Translation> = {
  findRows: (database, projectId, ids) =>
    database.query(`${SELECT_TRANSLATIONS} AND id = ANY($2)`, [projectId, ids]),

  saveRows: (transaction, projectId, rows) =>
    transaction.query(
      `INSERT INTO translations (project_id, id, language, status, progress, failure_reason,
                                 is_refreshing, untranslated_fingerprints)
       SELECT $1, * FROM json_to_recordset($2) AS rows (
         id text, language text, status text, progress double precision, "failureReason" text,
         "isRefreshing" boolean, "untranslatedFingerprints" text[])
       ON CONFLICT (project_id, id) DO UPDATE SET
         status = excluded.status, progress = excluded.progress,
         failure_reason = excluded.failure_reason, is_refreshing = excluded.is_refreshing,
         untranslated_fingerprints = excluded.untranslated_fingerprints`,
      [projectId, JSON.stringify(rows)],
    ),

  deleteRows: (transaction, projectId, ids) =>
    transaction.query('DELETE FROM translations WHERE project_id = $1 AND id = ANY($2)', [
      projectId,
      ids,
    ]),
};
