import { hash } from 'node:crypto';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import type { Database } from '../database/database.ts';
import { ApiError } from './api-error.ts';

export interface RateLimit {
  name: string;
  maxAttemptCount: number;
  windowSec: number;
}

function createLimiter(database: Database, limit: RateLimit): RateLimiterPostgres {
  return new RateLimiterPostgres({
    storeType: 'client',
    storeClient: {
      query: async ({ text, values }: { text: string; values: unknown[] }) => ({
        rows: await database.query(text, values),
      }),
    },
    tableName: 'rate_limits',
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: limit.name,
    points: limit.maxAttemptCount,
    duration: limit.windowSec,
  });
}

/** Keeps emails and IP addresses out of the table, and keys within the column's length. */
function hashKey(key: string): string {
  return hash('sha256', key, 'base64url');
}

/**
 * Counts one attempt for `key`, such as a user id, across all API processes, and throws a 429
 * beyond the limit. Call it before opening a transaction, as it takes a connection of its own.
 */
export async function enforceRateLimit(
  database: Database,
  limit: RateLimit,
  key: string,
): Promise<void> {
  try {
    await createLimiter(database, limit).consume(hashKey(key));
  } catch (error) {
    if (!(error instanceof RateLimiterRes)) throw error;
    const message = `${limit.name} allows ${limit.maxAttemptCount} attempts in ${limit.windowSec} s`;
    const retryAfterMinutes = Math.max(1, Math.ceil(error.msBeforeNext / 60_000));
    throw new ApiError(429, 'rate_limited', message, { retryAfterMinutes });
  }
}

export async function resetRateLimit(
  database: Database,
  limit: RateLimit,
  key: string,
): Promise<void> {
  await createLimiter(database, limit).delete(hashKey(key));
}
