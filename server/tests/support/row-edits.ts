import { randomUUID } from 'node:crypto';
import type { RowChange } from '../../../core/sync/edits.ts';
import type { TestUser } from './test-client.ts';

/** Returns the request body of an edit that is saved now. */
export function buildEdit(changes: RowChange<object>[]) {
  return { id: randomUUID(), savedAt: new Date().toISOString(), changes };
}

export function saveRow(
  { api }: TestUser,
  projectId: string,
  collection: string,
  change: RowChange<object>,
) {
  return api
    .patch(`/projects/${projectId}/${collection}`)
    .send(buildEdit([change]))
    .expect(204);
}

export function createRow(user: TestUser, projectId: string, collection: string, fields: object) {
  return saveRow(user, projectId, collection, { id: randomUUID(), base: null, fields });
}
