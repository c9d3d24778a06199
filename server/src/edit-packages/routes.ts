import { MAX_EDIT_PACKAGE_SIZE_BYTES } from '../../../core/limits.ts';
import { binaryBodySchema, defineRoute, type Route } from '../http/route.ts';
import { transcriptionOrderSchema } from '../transcriptions/schemas.ts';
import { inspectEditPackage } from './reader.ts';
import { clipImportSchema, editPackageSchema, projectBatchSchema } from './schemas.ts';
import { createClipDrafts, getProjectBatch } from './service.ts';

const MAX_CLIP_IMPORT_SIZE_BYTES = 20_000_000;

export const editPackageRoutes: Route[] = [
  defineRoute({
    method: 'post',
    path: '/edit-packages/inspect',
    summary: 'List the clips with sound in an FCPXML file, a zipped bundle or an xmeml file',
    body: binaryBodySchema,
    maxBodySizeBytes: MAX_EDIT_PACKAGE_SIZE_BYTES,
    response: editPackageSchema,
    handle: ({ body }) => inspectEditPackage(body),
  }),
  defineRoute({
    method: 'post',
    path: '/edit-packages/import',
    summary: 'Create a draft, with its selects and bookmarks, for each chosen clip',
    body: clipImportSchema,
    maxBodySizeBytes: MAX_CLIP_IMPORT_SIZE_BYTES,
    response: projectBatchSchema,
    handle: ({ session, body }, { database }) => createClipDrafts(database, session, body),
  }),
  defineRoute({
    method: 'post',
    path: '/projects/lookup',
    summary: 'Get the projects of one import or order in a single request',
    body: transcriptionOrderSchema.pick({ projectIds: true }),
    response: projectBatchSchema,
    handle: ({ session, body }, { database }) =>
      getProjectBatch(database, session, body.projectIds),
  }),
];
