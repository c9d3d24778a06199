import type { Dependencies } from '../dependencies.ts';
import { ApiError } from '../http/api-error.ts';

/** Throws an error with status 503 unless the database and the storage respond. */
export async function assertReady({ database, storage, logger }: Dependencies): Promise<void> {
  await database.query('SELECT 1');
  try {
    await storage.checkAccess();
  } catch (error) {
    logger.warn({ err: error }, 'Storage check failed');
    throw new ApiError(503, 'storage_unavailable', 'The media storage is unavailable');
  }
}
