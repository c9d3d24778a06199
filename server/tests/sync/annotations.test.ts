import { randomUUID } from 'node:crypto';
import { afterAll, beforeEach, expect, it } from 'vitest';
import { createMember, createUser, type TestUser } from '../support/test-client.ts';
import { getTestMediaPath } from '../support/test-media.ts';
import { startTestServer } from '../support/test-server.ts';

const server = await startTestServer();
afterAll(() => server.stop());

const BOOKMARK = { frame: 30, label: 'Good take' };

let owner: TestUser;
let viewer: TestUser;
let projectId: string;

beforeEach(async () => {
  owner = await createUser(server);
  projectId = await server.createReadyProject(owner.id, { mediaPath: await getTestMediaPath() });
  viewer = await createMember(server, projectId, 'viewer', 'Client');
});

function sendChange(user: TestUser, collection: string, change: object, id = randomUUID()) {
  const edit = {
    id,
    savedAt: new Date().toISOString(),
    changes: [{ id: 'row', base: null, ...change }],
  };
  return user.api.patch(`/projects/${projectId}/${collection}`).send(edit);
}

async function deleteBookmarkOf(author: TestUser, user: TestUser) {
  const revision = randomUUID();
  await sendChange(author, 'bookmarks', { fields: BOOKMARK }, revision).expect(204);
  return sendChange(user, 'bookmarks', {
    base: { textRevision: revision, detailsRevision: revision, structureRevision: revision },
    fields: null,
  });
}

it('records the sender as the author, whatever the request says', async () => {
  await sendChange(viewer, 'bookmarks', { fields: { ...BOOKMARK, userId: owner.id } }).expect(204);
  const response = await owner.api.get(`/projects/${projectId}/changes?since=0`);
  expect(response.body.rows.bookmarks.savedRows).toMatchObject([
    { userId: viewer.id, authorName: 'Client' },
  ]);
});

it('lets a viewer delete their own bookmark', async () => {
  expect((await deleteBookmarkOf(viewer, viewer)).status).toBe(204);
});

it("returns 403 when a viewer deletes another user's bookmark", async () => {
  expect((await deleteBookmarkOf(owner, viewer)).status).toBe(403);
});

it.each([
  ['a label of 81 characters', 'bookmarks', { frame: 0, label: 'x'.repeat(81) }, 400],
  ['a bookmark without a frame', 'bookmarks', { label: 'x' }, 400],
  ['a bookmark beyond the media', 'bookmarks', { frame: 9000, label: '' }, 422],
  ['an empty note', 'notes', { startFrame: 0, endFrame: 1, body: '' }, 400],
  [
    'a note of 2001 characters',
    'notes',
    { startFrame: 0, endFrame: 1, body: 'x'.repeat(2001) },
    400,
  ],
  [
    'a select that ends at its start',
    'ranges',
    { startFrame: 9, endFrame: 9, label: '', position: 0 },
    422,
  ],
  [
    'a style with 61 characters a line',
    'styles',
    { maxCharsPerLine: 61, maxLines: 2, minDurationFrames: 20 },
    400,
  ],
])('refuses %s', async (_name, collection, fields, expectedStatus) => {
  expect((await sendChange(owner, collection, { fields })).status).toBe(expectedStatus);
});
