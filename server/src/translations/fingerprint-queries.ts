import type { Queryable, Transaction } from '../database/database.ts';
import type { PassageRange } from './passages.ts';

interface TranslationKey {
  projectId: string;
  language: string;
}

/** A passage of the source as it was when it was translated. */
export interface TranslatedPassage extends PassageRange {
  text: string;
  /** Null for a sentence of the transcript. */
  cueIds: string[] | null;
}

export async function listTranslatedFingerprints(
  database: Queryable,
  { projectId, language }: TranslationKey,
): Promise<string[]> {
  const rows = await database.query<{ fingerprint: string }>(
    'SELECT fingerprint FROM translated_fingerprints WHERE project_id = $1 AND language = $2',
    [projectId, language],
  );
  return rows.map(({ fingerprint }) => fingerprint);
}

/** Returns those of `fingerprints` whose source text the translation renders. */
export async function findTranslatedFingerprints(
  database: Queryable,
  { projectId, language }: TranslationKey,
  fingerprints: readonly string[],
): Promise<Set<string>> {
  if (fingerprints.length === 0) return new Set();
  // The subquery forces index lookups. With "= ANY", PostgreSQL scans all rows of a translation
  // that is too new to be in the table's statistics.
  const rows = await database.query<{ fingerprint: string }>(
    `SELECT candidate AS fingerprint FROM unnest($3::text[]) AS candidate
     WHERE (SELECT true FROM translated_fingerprints
            WHERE project_id = $1 AND language = $2 AND fingerprint = candidate)`,
    [projectId, language, fingerprints],
  );
  return new Set(rows.map(({ fingerprint }) => fingerprint));
}

/** Returns the translated passages whose text contains one of `substrings`. */
export function searchTranslatedPassages(
  database: Queryable,
  { projectId, language }: TranslationKey,
  substrings: readonly string[],
): Promise<TranslatedPassage[]> {
  return database.query(
    `SELECT fingerprint, text, start_frame, end_frame, cue_ids FROM translated_fingerprints
     WHERE project_id = $1 AND language = $2
       AND EXISTS (SELECT FROM unnest($3::text[]) AS part WHERE strpos(text, part) > 0)`,
    [projectId, language, substrings],
  );
}

export async function deleteTranslatedPassages(
  transaction: Transaction,
  { projectId, language }: TranslationKey,
  fingerprints: readonly string[],
): Promise<void> {
  await transaction.query(
    `DELETE FROM translated_fingerprints
     WHERE project_id = $1 AND language = $2 AND fingerprint = ANY($3)`,
    [projectId, language, fingerprints],
  );
}

export async function insertTranslatedPassages(
  transaction: Transaction,
  { projectId, language }: TranslationKey,
  passages: readonly TranslatedPassage[],
): Promise<void> {
  await transaction.query(
    `INSERT INTO translated_fingerprints
       (project_id, language, fingerprint, text, start_frame, end_frame, cue_ids)
     SELECT $1, $2, * FROM json_to_recordset($3) AS passages (
       fingerprint text, text text, "startFrame" integer, "endFrame" integer, "cueIds" text[])
     ON CONFLICT DO NOTHING`,
    [projectId, language, JSON.stringify(passages)],
  );
}
