import { z } from 'zod';
import { MAX_TITLE_LENGTH } from '../../../core/limits.ts';
import { languageSchema, projectParamsSchema, textSchema } from '../http/common-schemas.ts';
import { defineRoute, type Route } from '../http/route.ts';
import { serializeObject } from '../http/serialized-json.ts';
import { authorizeProject } from '../projects/access.ts';
import { ROW_SCHEMAS } from '../sync/row-schemas.ts';
import { rowVersionSchema } from '../sync/schemas.ts';
import { serializeSegments } from './queries.ts';
import { searchTranscripts, transcriptMatchSchema } from './search.ts';

export const transcriptRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/projects/{projectId}/segments',
    summary: 'Get the transcript, or its translation into a language',
    params: projectParamsSchema,
    query: z.object({ language: languageSchema.optional() }),
    response: z.object({
      segments: z.array(
        ROW_SCHEMAS.segments.and(rowVersionSchema).and(z.object({ projectId: z.uuid() })),
      ),
    }),
    async handle({ session, params: { projectId }, query }, { database }) {
      const project = await authorizeProject(database, session.userId, projectId, 'read');
      const language = query.language ?? project.language;
      return serializeObject({ segments: await serializeSegments(database, projectId, language) });
    },
  }),
  defineRoute({
    method: 'get',
    path: '/transcripts/search',
    summary: 'Find spoken or translated words in every project that the user can open',
    query: z.object({ text: textSchema.max(MAX_TITLE_LENGTH) }),
    response: z.object({ matches: z.array(transcriptMatchSchema) }),
    handle: async ({ session, query }, { database }) => ({
      matches: await searchTranscripts(database, session.userId, query.text),
    }),
  }),
];
