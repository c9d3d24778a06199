import type { Queryable } from '../database/database.ts';

/** Counts the jobs of one pg-boss group that are waiting or running. */
export async function countUnfinishedJobs(
  database: Queryable,
  queueName: string,
  groupId: string,
): Promise<number> {
  const [{ count }] = await database.query<{ count: number }>(
    `SELECT count(*) FROM pgboss.job
     WHERE name = $1 AND group_id = $2 AND state IN ('created', 'retry', 'active')`,
    [queueName, groupId],
  );
  return count;
}
