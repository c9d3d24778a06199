import type { CollectionName } from '../../../core/sync/collections.ts';
import type { RowVersion } from '../../../core/sync/versions.ts';
import type { Queryable, Transaction } from '../database/database.ts';
import { SerializedJson } from '../http/serialized-json.ts';
import type { EditOutcome } from './conflicts.ts';
import type { ConflictNotice } from './schemas.ts';

export interface ChangedRow extends RowVersion {
  collection: CollectionName;
  id: string;
  sequence: number;
}

export interface RowState extends ChangedRow {
  /** The edit of `textRevision`. Null if it was automatic. */
  textSavedBy: string | null;
  textSavedAt: string | null;
  /** The last change by a user to the row's other fields, if there has been one. */
  detailsSavedBy: string | null;
  detailsSavedAt: string | null;
}

export function findRowStates(
  database: Queryable,
  projectId: string,
  collection: CollectionName,
  ids: readonly string[],
): Promise<RowState[]> {
  // With `id = ANY($3)`, PostgreSQL scans all of the collection when it underestimates its size.
  // A plan prepared while the table is small would scan it once for every id.
  return database.query(
    `SELECT states.* FROM unnest($3::text[]) AS row_id, LATERAL (
       SELECT collection, id, sequence, text_revision, details_revision, structure_revision,
              text_saved_by, text_saved_at, details_saved_by, details_saved_at
       FROM row_states WHERE project_id = $1 AND collection = $2 AND id = row_id LIMIT 1
     ) AS states`,
    [projectId, collection, ids],
  );
}

/**
 * Returns a JSON array of the rows that `selectSql` selects for project $1 and language $2, in time
 * order and with their versions. PostgreSQL writes it, which saves parsing megabytes of words.
 */
export async function serializeVersionedRows(
  database: Queryable,
  selectSql: string,
  {
    projectId,
    language,
    collection,
  }: { projectId: string; language: string; collection: CollectionName },
): Promise<SerializedJson> {
  const rows = await database.query<{ json: string }>(
    `SELECT to_json(versioned_rows)::text AS json FROM (
       SELECT * FROM (${selectSql}) AS timed_rows, LATERAL (
         SELECT text_revision AS "textRevision", details_revision AS "detailsRevision",
                structure_revision AS "structureRevision"
         FROM row_states WHERE project_id = $1 AND collection = $3 AND id = timed_rows.id LIMIT 1
       ) AS versions
     ) AS versioned_rows ORDER BY "startFrame", "endFrame", id`,
    [projectId, language, collection],
  );
  return new SerializedJson([Buffer.from(`[${rows.map(({ json }) => json).join()}]`)]);
}

export function listChangedRows(
  database: Queryable,
  projectId: string,
  sinceSequence: number,
  limit: number,
): Promise<ChangedRow[]> {
  return database.query(
    `SELECT collection, id, sequence, text_revision, details_revision, structure_revision
     FROM row_states WHERE project_id = $1 AND sequence > $2 ORDER BY sequence LIMIT $3`,
    [projectId, sinceSequence, limit],
  );
}

export async function saveRowStates(
  transaction: Transaction,
  projectId: string,
  states: readonly RowState[],
): Promise<void> {
  await transaction.queryPrepared(
    `INSERT INTO row_states
       (project_id, collection, id, sequence, text_revision, details_revision, structure_revision,
        text_saved_by, text_saved_at, details_saved_by, details_saved_at)
     SELECT $1, * FROM json_to_recordset($2) AS states (
       collection text, id text, sequence bigint,
       "textRevision" text, "detailsRevision" text, "structureRevision" text,
       "textSavedBy" uuid, "textSavedAt" timestamptz,
       "detailsSavedBy" uuid, "detailsSavedAt" timestamptz)
     ON CONFLICT (project_id, collection, id) DO UPDATE SET
       sequence = excluded.sequence, text_revision = excluded.text_revision,
       details_revision = excluded.details_revision,
       structure_revision = excluded.structure_revision,
       text_saved_by = excluded.text_saved_by, text_saved_at = excluded.text_saved_at,
       details_saved_by = excluded.details_saved_by, details_saved_at = excluded.details_saved_at`,
    [projectId, JSON.stringify(states)],
  );
}

export async function findEditOutcome(
  database: Queryable,
  projectId: string,
  editId: string,
): Promise<EditOutcome | undefined> {
  const rows = await database.queryPrepared<{ outcome: EditOutcome }>(
    'SELECT outcome FROM edit_outcomes WHERE project_id = $1 AND edit_id = $2',
    [projectId, editId],
  );
  return rows.at(0)?.outcome;
}

export async function insertEditOutcome(
  transaction: Transaction,
  projectId: string,
  editId: string,
  outcome: EditOutcome,
): Promise<void> {
  await transaction.queryPrepared(
    'INSERT INTO edit_outcomes (project_id, edit_id, outcome) VALUES ($1, $2, $3)',
    [projectId, editId, outcome],
  );
}

/** Inserts one notice for each of the two users. */
export async function insertConflictNotices(
  transaction: Transaction,
  projectId: string,
  { sequence, collection, id }: Pick<RowState, 'sequence' | 'collection' | 'id'>,
  { winnerId, loserId }: { winnerId: string; loserId: string },
): Promise<void> {
  await transaction.query(
    `INSERT INTO conflict_notices
       (project_id, sequence, collection, row_id, user_id, other_user_id, is_own_save_kept)
     VALUES ($1, $2, $3, $4, $5, $6, true), ($1, $2, $3, $4, $6, $5, false)`,
    [projectId, sequence, collection, id, winnerId, loserId],
  );
}

/** Returns the user's notices whose sequence is above `since` and at most `until`. */
export function listConflictNotices(
  database: Queryable,
  projectId: string,
  userId: string,
  { since, until }: { since: number; until: number },
): Promise<ConflictNotice[]> {
  return database.queryPrepared(
    `SELECT collection, row_id, users.display_name AS other_user_name, is_own_save_kept
     FROM conflict_notices JOIN users ON users.id = other_user_id
     WHERE project_id = $1 AND user_id = $2 AND sequence > $3 AND sequence <= $4
     ORDER BY sequence`,
    [projectId, userId, since, until],
  );
}
