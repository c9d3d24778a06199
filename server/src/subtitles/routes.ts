import { z } from 'zod';
import { MAX_SUBTITLE_FILE_SIZE_BYTES } from '../../../core/limits.ts';
import { languageSchema, projectParamsSchema } from '../http/common-schemas.ts';
import { binaryBodySchema, defineRoute, type Route } from '../http/route.ts';
import { serializeObject } from '../http/serialized-json.ts';
import { assertProjectStatus, authorizeProject } from '../projects/access.ts';
import { assertProjectLanguage } from '../projects/languages.ts';
import { loadCueContext } from './cue-context.ts';
import { parseSubtitleFile } from './file-import.ts';
import { serializeCues } from './queries.ts';
import { cueListSchema, parsedSubtitleFileSchema } from './schemas.ts';

export const subtitleRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/projects/{projectId}/cues',
    summary: "Get the cues and subtitle style of a language, by default the transcript's",
    params: projectParamsSchema,
    query: z.object({ language: languageSchema.optional() }),
    response: cueListSchema,
    async handle({ session, params: { projectId }, query }, { database }) {
      const project = await authorizeProject(database, session.userId, projectId, 'read');
      const language = query.language ?? project.language;
      await assertProjectLanguage(database, project, language);
      const { style } = await loadCueContext(database, project, language);
      const cues = await serializeCues(database, projectId, language);
      return serializeObject({ projectId, style: { ...style, id: language }, cues });
    },
  }),
  defineRoute({
    method: 'post',
    path: '/projects/{projectId}/cues/parse',
    summary: 'Read an SRT or WebVTT file into cues, which the client then saves as an edit',
    params: projectParamsSchema,
    body: binaryBodySchema,
    maxBodySizeBytes: MAX_SUBTITLE_FILE_SIZE_BYTES,
    response: parsedSubtitleFileSchema,
    async handle({ session, params, body }, { database }) {
      const project = await authorizeProject(database, session.userId, params.projectId, 'edit');
      assertProjectStatus(project, ['ready']);
      return parseSubtitleFile(body, project);
    },
  }),
];
