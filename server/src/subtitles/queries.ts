import type { Cue, FrameRange, LanguageStyle } from '../../../core/model.ts';
import type { Queryable } from '../database/database.ts';
import { ID_CONDITION, listTimedRows, type TimedRowFilter } from '../database/timed-rows.ts';
import type { SerializedJson } from '../http/serialized-json.ts';
import { serializeVersionedRows } from '../sync/queries.ts';
import type { RowStore } from '../sync/row-store.ts';

const SELECT_CUES = `
  SELECT id, language, start_frame, end_frame, text, is_text_edited, is_timing_edited, is_outdated
  FROM subtitle_cues`;

export function listFilteredCues(database: Queryable, filter: TimedRowFilter): Promise<Cue[]> {
  return listTimedRows(database, SELECT_CUES, filter);
}

/** Returns the language's cues in time order: all, or those that overlap `ranges`. */
export function listCues(
  database: Queryable,
  projectId: string,
  language: string,
  ranges?: readonly FrameRange[],
): Promise<Cue[]> {
  return listFilteredCues(database, { projectId, languages: [language], ranges });
}

export function serializeCues(
  database: Queryable,
  projectId: string,
  language: string,
): Promise<SerializedJson> {
  return serializeVersionedRows(
    database,
    `SELECT id, project_id AS "projectId", language, start_frame AS "startFrame",
            end_frame AS "endFrame", text, is_text_edited AS "isTextEdited",
            is_timing_edited AS "isTimingEdited", is_outdated AS "isOutdated",
            row_number() OVER (ORDER BY start_frame, end_frame, id) - 1 AS index
     FROM subtitle_cues WHERE project_id = $1 AND language = $2`,
    { projectId, language, collection: 'cues' },
  );
}

export const cueStore: RowStore<Cue> = {
  findRows: (database, projectId, ids) =>
    database.query(`${SELECT_CUES} WHERE ${ID_CONDITION}`, [projectId, ids]),

  saveRows: (transaction, projectId, rows) =>
    transaction.queryPrepared(
      `INSERT INTO subtitle_cues (project_id, id, language, start_frame, end_frame, text,
                                  is_text_edited, is_timing_edited, is_outdated)
       SELECT $1, * FROM json_to_recordset($2) AS rows (
         id text, language text, "startFrame" integer, "endFrame" integer, text text,
         "isTextEdited" boolean, "isTimingEdited" boolean, "isOutdated" boolean)
       ON CONFLICT (project_id, id) DO UPDATE SET
         start_frame = excluded.start_frame, end_frame = excluded.end_frame, text = excluded.text,
         is_text_edited = excluded.is_text_edited, is_timing_edited = excluded.is_timing_edited,
         is_outdated = excluded.is_outdated`,
      [projectId, JSON.stringify(rows)],
    ),

  deleteRows: (transaction, projectId, ids) =>
    transaction.query(`DELETE FROM subtitle_cues WHERE ${ID_CONDITION}`, [projectId, ids]),

  summarizeRow: ({ language, startFrame, endFrame, text }) => ({
    language,
    startFrame,
    endFrame,
    text,
  }),
};

export const styleStore: RowStore<LanguageStyle> = {
  findRows: (database, projectId, ids) =>
    database.query(
      `SELECT language AS id, max_chars_per_line, max_lines, min_duration_frames
       FROM subtitle_styles WHERE project_id = $1 AND language = ANY($2)`,
      [projectId, ids],
    ),

  saveRows: (transaction, projectId, rows) =>
    transaction.query(
      `INSERT INTO subtitle_styles
         (project_id, language, max_chars_per_line, max_lines, min_duration_frames)
       SELECT $1, * FROM json_to_recordset($2) AS rows (
         id text, "maxCharsPerLine" integer, "maxLines" integer, "minDurationFrames" integer)
       ON CONFLICT (project_id, language) DO UPDATE SET
         max_chars_per_line = excluded.max_chars_per_line, max_lines = excluded.max_lines,
         min_duration_frames = excluded.min_duration_frames`,
      [projectId, JSON.stringify(rows)],
    ),

  deleteRows: (transaction, projectId, ids) =>
    transaction.query('DELETE FROM subtitle_styles WHERE project_id = $1 AND language = ANY($2)', [
      projectId,
      ids,
    ]),
};
