import type { Queryable, Transaction } from '../database/database.ts';
import type { TextCollectionName } from './passages.ts';

/** A first translation or a refresh that has not finished. */
export interface TranslationRun {
  id: string;
  projectId: string;
  language: string;
  chargeId: string | null;
  keepsEditedText: boolean;
  /** The run replaces no text that was edited after this history entry. */
  lastHistoryId: number;
  attempt: number;
}

export type NewRun = Pick<TranslationRun, 'language' | 'chargeId' | 'keepsEditedText'>;

const RUN_COLUMNS =
  'id, project_id, language, charge_id, keeps_edited_text, last_history_id, attempt';

/** Returns the new run's id. */
export async function insertRun(
  transaction: Transaction,
  projectId: string,
  { language, chargeId, keepsEditedText }: NewRun,
): Promise<string> {
  const [{ id }] = await transaction.query<{ id: string }>(
    `INSERT INTO translation_runs
       (project_id, language, charge_id, keeps_edited_text, last_history_id)
     SELECT $1, $2, $3, $4, coalesce(max(id), 0) FROM history_entries WHERE project_id = $1
     RETURNING id`,
    [projectId, language, chargeId, keepsEditedText],
  );
  return id;
}

export async function findRun(
  database: Queryable,
  runId: string,
): Promise<TranslationRun | undefined> {
  const sql = `SELECT ${RUN_COLUMNS} FROM translation_runs WHERE id = $1`;
  return (await database.query<TranslationRun>(sql, [runId])).at(0);
}

export function listRuns(database: Queryable, projectId: string): Promise<TranslationRun[]> {
  const sql = `SELECT ${RUN_COLUMNS} FROM translation_runs WHERE project_id = $1`;
  return database.query(sql, [projectId]);
}

export async function incrementRunAttempt(
  transaction: Transaction,
  runId: string,
): Promise<TranslationRun | undefined> {
  const rows = await transaction.query<TranslationRun>(
    `UPDATE translation_runs SET attempt = attempt + 1 WHERE id = $1 RETURNING ${RUN_COLUMNS}`,
    [runId],
  );
  return rows.at(0);
}

export async function deleteRun(transaction: Transaction, runId: string): Promise<void> {
  await transaction.query('DELETE FROM translation_runs WHERE id = $1', [runId]);
}

/**
 * Returns the ids of the translated rows that were rewritten or deleted after `afterHistoryId`.
 * A run gives its rows new ids, so an existing row with a history entry was edited by a user.
 */
export async function listEditedRowIds(
  database: Queryable,
  projectId: string,
  language: string,
  afterHistoryId = 0,
): Promise<Set<string>> {
  const entries = await database.query<{ rowId: string }>(
    `SELECT DISTINCT row_id FROM history_entries
     WHERE project_id = $1 AND language = $2 AND id > $3 AND NOT is_rejected`,
    [projectId, language, afterHistoryId],
  );
  return new Set(entries.map(({ rowId }) => rowId));
}

/** Returns the ids of the rows whose last change has a sequence above `since` and at most `until`. */
export async function listChangedRowIds(
  database: Queryable,
  projectId: string,
  collection: TextCollectionName,
  { since, until }: { since: number; until: number },
): Promise<Set<string>> {
  const rows = await database.query<{ id: string }>(
    `SELECT id FROM row_states
     WHERE project_id = $1 AND collection = $2 AND sequence > $3 AND sequence <= $4`,
    [projectId, collection, since, until],
  );
  return new Set(rows.map(({ id }) => id));
}
