/** Every route of the server must be in one of this file's two lists. */
import { randomUUID } from 'node:crypto';
import { createEmail } from '../auth/support/accounts.ts';
import { runExport } from '../exports/support.ts';
import { findMember, inviteMember } from '../members/support.ts';
import { buildEdit } from '../support/row-edits.ts';
import { translateIntoSpanish, type TestUser } from '../support/test-client.ts';

export interface RequestContext {
  projectId: string;
  owner: TestUser;
  /** An editor or the owner, who creates whatever the request refers to. */
  author: TestUser;
}

export interface RequestParts {
  /** Path parameters other than projectId. */
  params?: Record<string, string | undefined>;
  query?: Record<string, string | number>;
  body?: object;
}

export interface ProjectRoute {
  route: string;
  /** The expected status for the owner, an editor and a viewer. */
  statuses: [number, number, number];
  buildRequest?: (context: RequestContext) => RequestParts | Promise<RequestParts>;
}

/** After the scripted speech. */
const RANGE = { startFrame: 440, endFrame: 490 };

const SEGMENT = {
  ...RANGE,
  language: 'en',
  speaker: 'Speaker 1',
  words: [{ ...RANGE, text: 'Goodbye.', confidence: 1 }],
  sourceText: null,
  isOutdated: false,
};

const CUE = {
  ...RANGE,
  language: 'en',
  text: 'Goodbye.',
  isTextEdited: true,
  isTimingEdited: true,
  isOutdated: false,
};

const STYLE = { maxCharsPerLine: 37, maxLines: 2, minDurationFrames: 20 };

function buildRowCreation(fields: object, rowId: string = randomUUID()): RequestParts {
  return { body: buildEdit([{ id: rowId, base: null, fields }]) };
}

function buildFreeOrder(order: object): RequestParts {
  return { body: { ...order, orderId: randomUUID(), expectedTotalCents: 0 } };
}

async function createExport({ author, projectId }: RequestContext): Promise<RequestParts> {
  return { params: { exportId: (await runExport(author, projectId)).id } };
}

async function createInvitation({ owner, projectId }: RequestContext): Promise<RequestParts> {
  const email = createEmail();
  await inviteMember(owner, projectId, email).expect(204);
  return { params: { membershipId: (await findMember(owner, projectId, email))?.id } };
}

async function ensureTranslation({ owner, projectId }: RequestContext): Promise<RequestParts> {
  const { body } = await owner.api.get(`/projects/${projectId}/translations`);
  if (body.translations.length === 0) await translateIntoSpanish(owner, projectId);
  return { params: { language: 'es' }, body: {} };
}

async function createGlossaryEntry({ owner, projectId }: RequestContext): Promise<RequestParts> {
  const entryId = randomUUID();
  const body = { term: `Term ${entryId}`, language: null, translation: null };
  await owner.api.put(`/projects/${projectId}/glossary/${entryId}`).send(body).expect(204);
  return { params: { entryId }, body };
}

/** The routes that name a project in their path, query or body. */
export const PROJECT_ROUTES: ProjectRoute[] = [
  { route: 'GET /projects/{projectId}', statuses: [200, 200, 200] },
  {
    route: 'PATCH /projects/{projectId}',
    statuses: [200, 403, 403],
    buildRequest: () => ({ body: { title: 'Renamed' } }),
  },
  { route: 'DELETE /projects/{projectId}', statuses: [204, 403, 403] },
  {
    route: 'POST /projects/lookup',
    statuses: [200, 200, 200],
    buildRequest: ({ projectId }) => ({ body: { projectIds: [projectId] } }),
  },
  {
    route: 'PUT /media',
    // The owner passes the access check, and then gets 409 because the upload is complete.
    statuses: [409, 403, 403],
    buildRequest: ({ projectId }) => ({
      query: { projectId, offsetBytes: 0 },
      body: Buffer.alloc(1),
    }),
  },
  {
    route: 'POST /media/copy',
    statuses: [200, 403, 403],
    buildRequest: ({ projectId }) => ({ body: { projectId, sourceProjectIds: [] } }),
  },
  { route: 'POST /projects/{projectId}/proxy', statuses: [204, 204, 403] },
  {
    route: 'GET /projects/{projectId}/files/{fileName}',
    statuses: [200, 200, 200],
    buildRequest: () => ({ params: { fileName: 'original.mp4' } }),
  },
  {
    route: 'POST /transcriptions/quote',
    statuses: [200, 403, 403],
    buildRequest: ({ projectId }) => ({
      body: { projectIds: [projectId], replacesTranscript: true },
    }),
  },
  {
    route: 'POST /transcriptions',
    statuses: [200, 403, 403],
    buildRequest: ({ projectId }) =>
      buildFreeOrder({ projectIds: [projectId], replacesTranscript: true }),
  },
  { route: 'GET /projects/{projectId}/segments', statuses: [200, 200, 200] },
  { route: 'GET /projects/{projectId}/cues', statuses: [200, 200, 200] },
  { route: 'GET /projects/{projectId}/history', statuses: [200, 200, 200] },
  {
    route: 'GET /projects/{projectId}/changes',
    statuses: [200, 200, 200],
    buildRequest: () => ({ query: { since: 0 } }),
  },
  {
    route: 'PATCH /projects/{projectId}/segments',
    statuses: [204, 204, 403],
    buildRequest: () => buildRowCreation(SEGMENT),
  },
  {
    route: 'PATCH /projects/{projectId}/cues',
    statuses: [204, 204, 403],
    buildRequest: () => buildRowCreation(CUE),
  },
  {
    route: 'PATCH /projects/{projectId}/styles',
    // The owner passes the access check, and then gets 409 because the editor has created the row.
    statuses: [409, 204, 403],
    buildRequest: () => buildRowCreation(STYLE, 'en'),
  },
  {
    route: 'PATCH /projects/{projectId}/bookmarks',
    statuses: [204, 204, 204],
    buildRequest: () => buildRowCreation({ frame: 30, label: 'Good take' }),
  },
  {
    route: 'PATCH /projects/{projectId}/notes',
    statuses: [204, 204, 403],
    buildRequest: () => buildRowCreation({ ...RANGE, body: 'Check this' }),
  },
  {
    route: 'PATCH /projects/{projectId}/ranges',
    statuses: [204, 204, 403],
    buildRequest: () => buildRowCreation({ ...RANGE, label: 'Ending', position: 1 }),
  },
  {
    route: 'POST /projects/{projectId}/cues/parse',
    statuses: [200, 200, 403],
    buildRequest: () => ({ body: Buffer.from('1\n00:00:01,000 --> 00:00:02,000\nHello\n') }),
  },
  { route: 'GET /projects/{projectId}/translations', statuses: [200, 200, 200] },
  {
    route: 'POST /projects/{projectId}/translations/quote',
    statuses: [200, 403, 403],
    buildRequest: () => ({ body: { languages: ['es'] } }),
  },
  {
    route: 'POST /projects/{projectId}/translations',
    statuses: [200, 403, 403],
    buildRequest: () => buildFreeOrder({ languages: ['es'] }),
  },
  {
    route: 'POST /projects/{projectId}/translations/{language}/refresh',
    statuses: [204, 204, 403],
    buildRequest: ensureTranslation,
  },
  { route: 'GET /projects/{projectId}/glossary', statuses: [200, 200, 200] },
  {
    route: 'PUT /projects/{projectId}/glossary/{entryId}',
    statuses: [204, 403, 403],
    buildRequest: createGlossaryEntry,
  },
  {
    route: 'DELETE /projects/{projectId}/glossary/{entryId}',
    statuses: [204, 403, 403],
    buildRequest: createGlossaryEntry,
  },
  { route: 'GET /projects/{projectId}/members', statuses: [200, 200, 200] },
  {
    route: 'POST /projects/{projectId}/members',
    statuses: [204, 403, 403],
    buildRequest: () => ({ body: { inviteEmail: 'client@example.test', role: 'viewer' } }),
  },
  {
    route: 'PATCH /projects/{projectId}/members/{membershipId}',
    statuses: [204, 403, 403],
    buildRequest: async (context) => ({
      ...(await createInvitation(context)),
      body: { role: 'editor' },
    }),
  },
  {
    route: 'DELETE /projects/{projectId}/members/{membershipId}',
    statuses: [204, 403, 403],
    buildRequest: createInvitation,
  },
  {
    route: 'POST /projects/{projectId}/members/{membershipId}/invitation',
    statuses: [204, 403, 403],
    buildRequest: createInvitation,
  },
  {
    route: 'POST /projects/{projectId}/exports',
    statuses: [200, 200, 403],
    buildRequest: () => ({ body: { format: 'srt', language: 'en' } }),
  },
  {
    route: 'GET /projects/{projectId}/exports',
    statuses: [200, 200, 403],
    buildRequest: () => ({ query: { format: 'srt' } }),
  },
  {
    route: 'GET /projects/{projectId}/exports/{exportId}',
    statuses: [200, 200, 403],
    buildRequest: createExport,
  },
  {
    route: 'DELETE /projects/{projectId}/exports/{exportId}',
    statuses: [204, 204, 403],
    buildRequest: createExport,
  },
  {
    route: 'GET /projects/{projectId}/exports/{exportId}/file',
    statuses: [200, 200, 403],
    buildRequest: createExport,
  },
];

export const ROUTES_WITHOUT_PROJECT = [
  'GET /health',
  'GET /ready',
  'GET /server',
  'POST /auth/signup',
  'POST /auth/login',
  'POST /auth/reset',
  'POST /auth/reset/confirm',
  'POST /auth/google/start',
  'GET /auth/google/callback',
  'POST /auth/google',
  'GET /me',
  'PATCH /me',
  'PUT /me/password',
  'POST /me/verification',
  'POST /me/verification/confirm',
  'POST /me/deletion',
  'GET /me/sessions',
  'DELETE /me/sessions/{sessionId}',
  'POST /auth/logout',
  'GET /plans',
  'GET /me/ledger',
  'POST /credit/quote',
  'POST /credit',
  'POST /purchases',
  'POST /purchases/app-store-notifications',
  'GET /projects',
  'POST /projects',
  'POST /edit-packages/inspect',
  'POST /edit-packages/import',
  'GET /transcripts/search',
  'POST /invitations/accept',
  'GET /join',
];
