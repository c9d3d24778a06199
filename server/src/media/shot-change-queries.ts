import type { ShotChanges } from '../../../core/model.ts';
import type { Queryable } from '../database/database.ts';
import type { RowStore } from '../sync/row-store.ts';

/** A project has at most one row, whose id is the project's. */
export const shotChangeStore: RowStore<ShotChanges> = {
  findRows: (database, projectId) =>
    database.queryPrepared(
      'SELECT project_id AS id, frames FROM shot_changes WHERE project_id = $1',
      [projectId],
    ),

  saveRows: (transaction, projectId, [{ frames }]) =>
    transaction.query(
      `INSERT INTO shot_changes (project_id, frames) VALUES ($1, $2)
       ON CONFLICT (project_id) DO UPDATE SET frames = excluded.frames`,
      [projectId, frames],
    ),

  deleteRows: (transaction, projectId) =>
    transaction.query('DELETE FROM shot_changes WHERE project_id = $1', [projectId]),
};

export async function listShotChangeFrames(
  database: Queryable,
  projectId: string,
): Promise<number[]> {
  return (await shotChangeStore.findRows(database, projectId, [projectId])).at(0)?.frames ?? [];
}
