import type { Database } from '../database/database.ts';
import type { Dependencies } from '../dependencies.ts';
import { deleteLockedProject } from '../projects/deletion.ts';
import { acquireProjectLock } from '../projects/queries.ts';
import { ROW_STORES } from '../sync/row-stores.ts';
import { writeRows } from '../sync/write-rows.ts';
import { requirePassword } from './passwords.ts';
import type { User } from './schemas.ts';
import {
  deleteAnnotationHistory,
  listAnnotationGroups,
  lockUserProjects,
} from './user-content-queries.ts';
import { deleteUser, getUser, updateDisplayName } from './user-queries.ts';

/** Saves the user's annotations again, so that polling clients receive the new author name. */
export function renameUser(database: Database, userId: string, displayName: string): Promise<User> {
  return database.runTransaction(async (transaction) => {
    const groups = await listAnnotationGroups(transaction, userId);
    for (const { projectId } of groups) await acquireProjectLock(transaction, projectId);
    await updateDisplayName(transaction, userId, displayName);
    for (const { projectId, collection, ids } of groups) {
      const savedRows = await ROW_STORES[collection].findRows(transaction, projectId, ids);
      await writeRows(transaction, projectId, collection, { savedRows, deletedIds: [] });
    }
    return getUser(transaction, userId);
  });
}

/** The user's corrections to other people's transcripts stay, without an author. */
export async function deleteAccount(
  { database, queue }: Dependencies,
  userId: string,
  password: string,
): Promise<void> {
  const { email, hasPassword } = await getUser(database, userId);
  if (hasPassword) await requirePassword(database, email, password);

  await database.runTransaction(async (transaction) => {
    for (const project of await lockUserProjects(transaction, userId)) {
      if (project.ownerId === userId) await deleteLockedProject(transaction, queue, project.id);
    }
    for (const { projectId, collection, ids } of await listAnnotationGroups(transaction, userId)) {
      await writeRows(transaction, projectId, collection, { savedRows: [], deletedIds: ids });
    }
    await deleteAnnotationHistory(transaction, userId);
    await deleteUser(transaction, userId);
  });
}
