import type { Queryable } from '../database/database.ts';

export async function deleteExpiredRateLimits(database: Queryable): Promise<void> {
  await database.query('DELETE FROM rate_limits WHERE expire < $1', [Date.now()]);
}
