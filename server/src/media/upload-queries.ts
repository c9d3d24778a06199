import type { Queryable } from '../database/database.ts';
import type { ProjectRecord } from '../projects/project-record.ts';

/** Returns one of `candidateIds` that has the owner of `project` and a complete file of its size. */
export async function findUploadedProjectId(
  database: Queryable,
  { ownerId, sizeBytes }: ProjectRecord,
  candidateIds: readonly string[],
): Promise<string | undefined> {
  const rows = await database.query<{ id: string }>(
    `SELECT id FROM projects
     WHERE id = ANY($1) AND owner_id = $2 AND size_bytes = $3 AND uploaded_bytes = $3 LIMIT 1`,
    [candidateIds, ownerId, sizeBytes],
  );
  return rows.at(0)?.id;
}
