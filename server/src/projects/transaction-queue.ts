import pLimit, { type LimitFunction } from 'p-limit';
import type { Database, Transaction } from '../database/database.ts';

/** One transaction holds the project's lock, and the next is already waiting for it. */
const MAX_TRANSACTIONS_PER_PROJECT = 2;

const queueByProjectId = new Map<string, { limit: LimitFunction; callCount: number }>();

/**
 * `runTransaction` for a frequent `operation` that locks the project. Further calls wait in this
 * process without a connection, so that one busy project cannot exhaust the pool.
 */
export async function runProjectTransaction<Result>(
  database: Database,
  projectId: string,
  operation: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  const queue = queueByProjectId.get(projectId) ?? {
    limit: pLimit(MAX_TRANSACTIONS_PER_PROJECT),
    callCount: 0,
  };
  queueByProjectId.set(projectId, queue);
  queue.callCount++;
  try {
    return await queue.limit(() => database.runTransaction(operation));
  } finally {
    queue.callCount--;
    if (queue.callCount === 0) queueByProjectId.delete(projectId);
  }
}
