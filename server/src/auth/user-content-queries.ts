import type { Queryable, Transaction } from '../database/database.ts';

/** A user's annotations of one kind in one project. */
interface AnnotationGroup {
  projectId: string;
  collection: 'bookmarks' | 'notes' | 'ranges';
  ids: string[];
}

const USER_ANNOTATIONS = `(
  SELECT project_id, 'bookmarks' AS collection, id FROM bookmarks WHERE user_id = $1
  UNION ALL SELECT project_id, 'notes', id FROM notes WHERE user_id = $1
  UNION ALL SELECT project_id, 'ranges', id FROM transcript_ranges WHERE user_id = $1
) AS annotations`;

/** Locks, in id order, the projects that the user is a member of or has annotated. */
export function lockUserProjects(
  transaction: Transaction,
  userId: string,
): Promise<{ id: string; ownerId: string }[]> {
  return transaction.query(
    `SELECT id, owner_id FROM projects WHERE id IN (
       SELECT project_id FROM memberships WHERE user_id = $1
       UNION SELECT project_id FROM ${USER_ANNOTATIONS})
     ORDER BY id FOR NO KEY UPDATE`,
    [userId],
  );
}

/** Returns the groups in project id order, in which projects are locked. */
export function listAnnotationGroups(
  database: Queryable,
  userId: string,
): Promise<AnnotationGroup[]> {
  return database.query(
    `SELECT project_id, collection, array_agg(id) AS ids FROM ${USER_ANNOTATIONS}
     GROUP BY project_id, collection ORDER BY project_id`,
    [userId],
  );
}

export async function deleteAnnotationHistory(database: Queryable, userId: string): Promise<void> {
  await database.query(
    `DELETE FROM history_entries
     WHERE collection IN ('bookmarks', 'notes', 'ranges') AND value->>'userId' = $1`,
    [userId],
  );
}
