import { InvalidInputError } from '../../../core/errors.ts';
import { createProcessPool } from '../engines/process-pool.ts';
import type * as ReaderWorker from './reader-worker.ts';
import type { EditPackage } from './schemas.ts';

/** The largest package takes seconds and about 1 GB to parse, so only one is parsed at a time. */
const PROCESS_COUNT = 1;

const pool = createProcessPool<typeof ReaderWorker>(
  new URL('reader-worker', import.meta.url),
  PROCESS_COUNT,
);

/** Runs `readEditPackage` in another process, so that it cannot block the API's event loop. */
export async function inspectEditPackage(bytes: Uint8Array): Promise<EditPackage> {
  const result = await pool.runTask('readClips', bytes);
  if ('invalidInputMessage' in result) throw new InvalidInputError(result.invalidInputMessage);
  return result;
}
