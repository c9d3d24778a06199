import { z } from 'zod';
import {
  EDITABLE_COLLECTION_NAMES,
  type EditableCollectionName,
} from '../../../core/sync/collections.ts';
import { projectParamsSchema } from '../http/common-schemas.ts';
import { defineRoute, type Route } from '../http/route.ts';
import { markProjectOpened } from '../members/invitation-queries.ts';
import { authorizeProject } from '../projects/access.ts';
import { getChanges } from './changes.ts';
import { submitEdit } from './edits.ts';
import { listHistoryEntries } from './history-queries.ts';
import { FIELD_SCHEMAS } from './row-schemas.ts';
import {
  changePageSchema,
  createEditSchema,
  historyEntrySchema,
  historyQuerySchema,
  naturalNumberParameterSchema,
} from './schemas.ts';

/** Holds an edit that changes every word of a six-hour transcript. */
const MAX_EDIT_SIZE_BYTES = 20_000_000;

function defineEditRoute(collection: EditableCollectionName): Route {
  return defineRoute({
    method: 'patch',
    path: `/projects/{projectId}/${collection}`,
    summary: `Apply one edit to the project's ${collection}`,
    params: projectParamsSchema,
    body: createEditSchema(FIELD_SCHEMAS[collection]),
    maxBodySizeBytes: MAX_EDIT_SIZE_BYTES,
    handle: ({ session: { userId }, params: { projectId }, body }, { database }) =>
      submitEdit(database, { userId, projectId, collection }, body),
  });
}

export const syncRoutes: Route[] = [
  ...EDITABLE_COLLECTION_NAMES.map(defineEditRoute),
  defineRoute({
    method: 'get',
    path: '/projects/{projectId}/changes',
    summary: 'Get what changed after a sequence number; 0 gets the whole project',
    params: projectParamsSchema,
    query: z.object({ since: naturalNumberParameterSchema }),
    response: changePageSchema,
    async handle({ session, params: { projectId }, query: { since } }, { database }) {
      if (since === 0) await markProjectOpened(database, session.userId, projectId);
      return getChanges(database, session, projectId, since);
    },
  }),
  defineRoute({
    method: 'get',
    path: '/projects/{projectId}/history',
    summary: 'List texts that were replaced, deleted or rejected, newest first',
    params: projectParamsSchema,
    query: historyQuerySchema,
    response: z.object({ entries: z.array(historyEntrySchema) }),
    async handle({ session, params: { projectId }, query }, { database }) {
      await authorizeProject(database, session.userId, projectId, 'read');
      return { entries: await listHistoryEntries(database, projectId, query) };
    },
  }),
];
