import { readdir } from 'node:fs/promises';
import { join } from 'node:path';
import { getProjectKeyPrefix } from '../../src/media/storage-keys.ts';

/** Returns the sorted names in the project's storage directory, or none if it does not exist. */
export async function listStoredFiles(
  { storageDirectory }: { storageDirectory: string },
  projectId: string,
): Promise<string[]> {
  try {
    return (await readdir(join(storageDirectory, getProjectKeyPrefix(projectId)))).sort();
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code === 'ENOENT') return [];
    throw error;
  }
}
