import { z } from 'zod';
import { projectParamsSchema } from '../http/common-schemas.ts';
import { definePublicRoute, defineRoute, type Route } from '../http/route.ts';
import { sendStoredFile } from '../http/send-stored-file.ts';
import { authenticateSignedPath, signatureQuerySchema } from '../http/signed-urls.ts';
import { exportJobSchema, exportParamsSchema, exportRequestSchema } from './schemas.ts';
import {
  authorizeExportFile,
  cancelExport,
  createExport,
  getExport,
  listExports,
} from './service.ts';

export const exportRoutes: Route[] = [
  defineRoute({
    method: 'post',
    path: '/projects/{projectId}/exports',
    summary: 'Start an export. Cue errors give status 409 unless they are overridden.',
    params: projectParamsSchema,
    body: exportRequestSchema,
    response: exportJobSchema,
    handle: ({ session, params, body }, dependencies) =>
      createExport(dependencies, session, params.projectId, body),
  }),
  defineRoute({
    method: 'get',
    path: '/projects/{projectId}/exports',
    summary: "List the user's unexpired exports of a project in one format, newest first",
    params: projectParamsSchema,
    query: exportRequestSchema.pick({ format: true }),
    response: z.object({ exports: z.array(exportJobSchema) }),
    handle: async ({ session, params, query }, { database }) => ({
      exports: await listExports(database, session, params.projectId, query.format),
    }),
  }),
  defineRoute({
    method: 'get',
    path: '/projects/{projectId}/exports/{exportId}',
    summary: "Get an export's status and progress",
    params: exportParamsSchema,
    response: exportJobSchema,
    handle: ({ session, params }, { database }) => getExport(database, session, params),
  }),
  defineRoute({
    method: 'delete',
    path: '/projects/{projectId}/exports/{exportId}',
    summary: 'Cancel an export, or discard its file',
    params: exportParamsSchema,
    handle: ({ session, params }, { database }) => cancelExport(database, session.userId, params),
  }),
  definePublicRoute({
    method: 'get',
    path: '/projects/{projectId}/exports/{exportId}/file',
    summary: "Download an export's file through its signed URL",
    params: exportParamsSchema,
    query: signatureQuerySchema,
    rawResponse: { status: 200, description: 'The file, as an attachment' },
    async handle({ params, query, request, response }, { database, storage }) {
      const session = await authenticateSignedPath(database, request.path, query);
      const file = await authorizeExportFile(database, session.userId, params);
      await sendStoredFile(response.attachment(file.fileName), storage, file.key, file.mimeType);
    },
  }),
];
