import type { FrameRange, Segment } from '../../../core/model.ts';
import { joinWords } from '../../../core/word-joining.ts';
import type { Queryable } from '../database/database.ts';
import { ID_CONDITION, listTimedRows, type TimedRowFilter } from '../database/timed-rows.ts';
import type { SerializedJson } from '../http/serialized-json.ts';
import { serializeVersionedRows } from '../sync/queries.ts';
import type { RowStore } from '../sync/row-store.ts';
import { buildSearchVector } from './search-tokens.ts';

const SELECT_SEGMENTS = `
  SELECT id, language, speaker, start_frame, end_frame, words, source_text, is_outdated
  FROM segments`;

export function listFilteredSegments(
  database: Queryable,
  filter: TimedRowFilter,
): Promise<Segment[]> {
  return listTimedRows(database, SELECT_SEGMENTS, filter);
}

/** Returns the language's segments in time order: all, or those that overlap `ranges`. */
export function listSegments(
  database: Queryable,
  projectId: string,
  language: string,
  ranges?: readonly FrameRange[],
): Promise<Segment[]> {
  return listFilteredSegments(database, { projectId, languages: [language], ranges });
}

export function serializeSegments(
  database: Queryable,
  projectId: string,
  language: string,
): Promise<SerializedJson> {
  return serializeVersionedRows(
    database,
    `SELECT id, project_id AS "projectId", language, speaker, start_frame AS "startFrame",
            end_frame AS "endFrame", words, source_text AS "sourceText", is_outdated AS "isOutdated"
     FROM segments WHERE project_id = $1 AND language = $2`,
    { projectId, language, collection: 'segments' },
  );
}

export async function hasSegments(database: Queryable, projectId: string): Promise<boolean> {
  const sql = 'SELECT id FROM segments WHERE project_id = $1 LIMIT 1';
  return (await database.query(sql, [projectId])).length > 0;
}

export const segmentStore: RowStore<Segment> = {
  findRows: (database, projectId, ids) =>
    database.query(`${SELECT_SEGMENTS} WHERE ${ID_CONDITION}`, [projectId, ids]),

  saveRows: (transaction, projectId, rows) =>
    transaction.queryPrepared(
      `INSERT INTO segments (project_id, id, language, speaker, start_frame, end_frame, words,
                             source_text, is_outdated, search_vector)
       SELECT $1, id, language, speaker, "startFrame", "endFrame", words,
              "sourceText", "isOutdated", "searchVector"
       FROM json_to_recordset($2) AS rows (
         id text, language text, speaker text, "startFrame" integer, "endFrame" integer,
         words json, "sourceText" text, "isOutdated" boolean, "searchVector" tsvector)
       ON CONFLICT (project_id, id) DO UPDATE SET
         speaker = excluded.speaker, start_frame = excluded.start_frame,
         end_frame = excluded.end_frame, words = excluded.words,
         source_text = excluded.source_text, is_outdated = excluded.is_outdated,
         search_vector = excluded.search_vector`,
      [
        projectId,
        JSON.stringify(rows.map((row) => ({ searchVector: buildSearchVector(row.words), ...row }))),
      ],
    ),

  deleteRows: (transaction, projectId, ids) =>
    transaction.query(`DELETE FROM segments WHERE ${ID_CONDITION}`, [projectId, ids]),

  summarizeRow: ({ language, startFrame, endFrame, words }) => ({
    language,
    startFrame,
    endFrame,
    text: joinWords(words, language),
  }),
};
