import type { Queryable, Transaction } from '../database/database.ts';

/** Locks one uploading project that has not changed for `idleDays`, and returns its id. */
export async function lockAbandonedUpload(
  transaction: Transaction,
  idleDays: number,
): Promise<string | undefined> {
  const rows = await transaction.query<{ id: string }>(
    `SELECT id FROM projects
     WHERE status = 'uploading' AND updated_at < now() - make_interval(days => $1)
     LIMIT 1 FOR NO KEY UPDATE SKIP LOCKED`,
    [idleDays],
  );
  return rows.at(0)?.id;
}

export async function listTombstones(
  database: Queryable,
): Promise<{ projectId: string; ageSec: number }[]> {
  return database.query(
    `SELECT project_id, extract(epoch FROM now() - deleted_at)::integer AS age_sec
     FROM project_tombstones ORDER BY deleted_at`,
  );
}

export async function deleteTombstone(database: Queryable, projectId: string): Promise<void> {
  await database.query('DELETE FROM project_tombstones WHERE project_id = $1', [projectId]);
}
