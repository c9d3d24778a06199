import type { CollectionName, RowByCollection } from '../../../core/sync/collections.ts';
import type { Queryable, Transaction } from '../database/database.ts';
import type { RowSummary } from './row-store.ts';
import type { HistoryEntry, HistoryQuery } from './schemas.ts';

export interface NewHistoryEntry extends RowSummary {
  collection: CollectionName;
  value: { id: string };
  isRejected: boolean;
  isDerived: boolean;
  savedBy: string | null;
  savedAt: string | null;
}

export async function insertHistoryEntries(
  transaction: Transaction,
  projectId: string,
  entries: readonly NewHistoryEntry[],
): Promise<void> {
  if (entries.length === 0) return;
  await transaction.queryPrepared(
    `INSERT INTO history_entries (project_id, row_id, collection, language, start_frame, end_frame,
                                  text, value, is_rejected, is_derived, saved_by, saved_at)
     SELECT $1, value->>'id', * FROM json_to_recordset($2) AS entries (
       collection text, language text, "startFrame" integer, "endFrame" integer,
       text text, value json, "isRejected" boolean, "isDerived" boolean,
       "savedBy" uuid, "savedAt" timestamptz)`,
    [projectId, JSON.stringify(entries)],
  );
}

/** Returns the most recently recorded value of each of the rows `ids` that has one. */
export async function findLastRecordedRows<Name extends CollectionName>(
  database: Queryable,
  projectId: string,
  collection: Name,
  ids: readonly string[],
): Promise<RowByCollection[Name][]> {
  const entries = await database.query<{ value: RowByCollection[Name] }>(
    `SELECT DISTINCT ON (row_id) value FROM history_entries
     WHERE project_id = $1 AND collection = $2 AND row_id = ANY($3) ORDER BY row_id, id DESC`,
    [projectId, collection, ids],
  );
  return entries.map(({ value }) => value);
}

/** Returns the entries that have text to recover, the most recently recorded first. */
export function listHistoryEntries(
  database: Queryable,
  projectId: string,
  { collection, language, startFrame, endFrame, isRejected, beforeId, limit }: HistoryQuery,
): Promise<HistoryEntry[]> {
  return database.query(
    `SELECT history_entries.id, collection, row_id, language, start_frame, end_frame, text,
            CASE WHEN collection = 'segments' THEN value END AS segment,
            is_rejected, users.display_name AS author_name, saved_at
     FROM history_entries LEFT JOIN users ON users.id = saved_by
     WHERE project_id = $1 AND NOT is_derived AND text <> ''
       AND ($2::text IS NULL OR collection = $2)
       AND ($3::text IS NULL OR language = $3)
       AND ($4::integer IS NULL OR end_frame > $4)
       AND ($5::integer IS NULL OR start_frame < $5)
       AND ($6::boolean IS NULL OR is_rejected = $6)
       AND ($7::bigint IS NULL OR history_entries.id < $7)
     ORDER BY history_entries.id DESC LIMIT $8`,
    [projectId, collection, language, startFrame, endFrame, isRejected, beforeId, limit],
  );
}
