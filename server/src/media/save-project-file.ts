import type { Dependencies } from '../dependencies.ts';
import { findProjectById } from '../projects/queries.ts';
import { getProjectKeyPrefix } from './storage-keys.ts';

/** Stores a job's output under `key`, and removes it again if the project was deleted meanwhile. */
export async function saveProjectFile(
  { database, storage }: Dependencies,
  projectId: string,
  key: string,
  sourcePath: string,
): Promise<void> {
  await storage.writeFile(key, sourcePath);
  if (!(await findProjectById(database, projectId))) {
    await storage.deleteByPrefix(getProjectKeyPrefix(projectId));
  }
}
