import { z } from 'zod';
import { projectParamsSchema } from '../../http/common-schemas.ts';
import { defineRoute, type Route } from '../../http/route.ts';
import { authorizeProject } from '../../projects/access.ts';
import { listGlossaryEntries } from './queries.ts';
import { glossaryEntrySchema, glossaryInputSchema } from './schemas.ts';
import { deleteGlossaryEntry, saveGlossaryEntry } from './service.ts';

const entryParamsSchema = projectParamsSchema.extend({ entryId: z.uuid().toLowerCase() });

export const glossaryRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/projects/{projectId}/glossary',
    summary: "List a project's glossary",
    params: projectParamsSchema,
    response: z.object({ entries: z.array(glossaryEntrySchema) }),
    async handle({ session, params }, { database }) {
      await authorizeProject(database, session.userId, params.projectId, 'read');
      return { entries: await listGlossaryEntries(database, params.projectId) };
    },
  }),
  defineRoute({
    method: 'put',
    path: '/projects/{projectId}/glossary/{entryId}',
    summary: 'Create or replace a glossary entry, and mark the text with its term outdated',
    params: entryParamsSchema,
    body: glossaryInputSchema,
    handle: ({ session, params: { projectId, entryId }, body }, { database }) =>
      saveGlossaryEntry(database, session.userId, projectId, { ...body, id: entryId }),
  }),
  defineRoute({
    method: 'delete',
    path: '/projects/{projectId}/glossary/{entryId}',
    summary: 'Delete a glossary entry, and mark the text with its term outdated',
    params: entryParamsSchema,
    handle: ({ session, params: { projectId, entryId } }, { database }) =>
      deleteGlossaryEntry(database, session.userId, projectId, entryId),
  }),
];
