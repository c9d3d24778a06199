import type { Queryable, Transaction } from '../../database/database.ts';
import type { GlossaryEntry } from './schemas.ts';

/** Sorted by term. A term's entry for every language precedes those for one language. */
export function listGlossaryEntries(
  database: Queryable,
  projectId: string,
): Promise<GlossaryEntry[]> {
  return database.query(
    `SELECT id, term, language, translation FROM glossary_entries
     WHERE project_id = $1 ORDER BY lower(term), term, language NULLS FIRST`,
    [projectId],
  );
}

export async function upsertGlossaryRow(
  transaction: Transaction,
  projectId: string,
  { id, term, language, translation }: GlossaryEntry,
): Promise<void> {
  await transaction.query(
    `INSERT INTO glossary_entries (project_id, id, term, language, translation)
     VALUES ($1, $2, $3, $4, $5)
     ON CONFLICT (project_id, id) DO UPDATE SET term = $3, language = $4, translation = $5`,
    [projectId, id, term, language, translation],
  );
}

export async function deleteGlossaryRow(
  transaction: Transaction,
  projectId: string,
  entryId: string,
): Promise<void> {
  const sql = 'DELETE FROM glossary_entries WHERE project_id = $1 AND id = $2';
  await transaction.query(sql, [projectId, entryId]);
}
