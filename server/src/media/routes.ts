import { extname } from 'node:path';
import { z } from 'zod';
import { MAX_PROJECTS_PER_ORDER, UPLOAD_CHUNK_SIZE_BYTES } from '../../../core/limits.ts';
import { projectParamsSchema } from '../http/common-schemas.ts';
import { binaryBodySchema, definePublicRoute, defineRoute, type Route } from '../http/route.ts';
import { sendStoredFile } from '../http/send-stored-file.ts';
import { authenticateSignedPath, signatureQuerySchema } from '../http/signed-urls.ts';
import { retryProxy } from './analysis-jobs.ts';
import { authorizeProjectFile } from './project-files.ts';
import { copyUpload, receiveChunk } from './uploads.ts';

const uploadProgressSchema = z.object({ uploadedBytes: z.int() });

export const mediaRoutes: Route[] = [
  defineRoute({
    method: 'put',
    path: '/media',
    summary: "Upload the next 5 MiB chunk of a paid project's media",
    query: projectParamsSchema.extend({ offsetBytes: z.coerce.number().int().nonnegative() }),
    body: binaryBodySchema,
    maxBodySizeBytes: UPLOAD_CHUNK_SIZE_BYTES,
    response: uploadProgressSchema,
    handle: async ({ session, query, body }, dependencies) => ({
      uploadedBytes: await receiveChunk(dependencies, session.userId, { ...query, data: body }),
    }),
  }),
  defineRoute({
    method: 'post',
    path: '/media/copy',
    summary: 'Give a paid project the file that its owner has uploaded for another project',
    body: projectParamsSchema.extend({
      sourceProjectIds: z.array(z.uuid()).max(MAX_PROJECTS_PER_ORDER),
    }),
    response: uploadProgressSchema,
    handle: async ({ session, body }, dependencies) => ({
      uploadedBytes: await copyUpload(dependencies, session.userId, body),
    }),
  }),
  defineRoute({
    method: 'post',
    path: '/projects/{projectId}/proxy',
    summary: 'Create the playback proxy again after it has failed',
    params: projectParamsSchema,
    handle: ({ session, params }, dependencies) =>
      retryProxy(dependencies, session.userId, params.projectId),
  }),
  definePublicRoute({
    method: 'get',
    path: '/projects/{projectId}/files/{fileName}',
    summary: 'Read media, a thumbnail or a waveform through its signed URL',
    params: projectParamsSchema.extend({ fileName: z.string() }),
    query: signatureQuerySchema,
    rawResponse: { status: 200, description: 'The file. A Range header gives status 206.' },
    async handle({ params, query, request, response }, { database, storage }) {
      const session = await authenticateSignedPath(database, request.path, query);
      const key = await authorizeProjectFile(database, session.userId, params);
      await sendStoredFile(response, storage, key, extname(params.fileName));
    },
  }),
];
