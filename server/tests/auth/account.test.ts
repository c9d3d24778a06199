import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { afterAll, describe, expect, it } from 'vitest';
import { getMediaKey } from '../../src/media/storage-keys.ts';
import { acquireProjectLock } from '../../src/projects/queries.ts';
import { saveRow } from '../support/row-edits.ts';
import {
  buyProduct,
  createDraft,
  createMember,
  createUser,
  orderTranscription,
} from '../support/test-client.ts';
import { getTestMediaPath } from '../support/test-media.ts';
import { startTestServer } from '../support/test-server.ts';
import { PASSWORD, signUp } from './support/accounts.ts';

const server = await startTestServer();
afterAll(() => server.stop());
const { database } = server.dependencies;
const mediaPath = await getTestMediaPath();

const FIELDS_BY_COLLECTION = {
  bookmarks: { frame: 30, label: 'Good take' },
  notes: { startFrame: 30, endFrame: 60, body: 'Cut this' },
  ranges: { startFrame: 30, endFrame: 60, label: 'Opening', position: 1 },
};

/** Returns a project in which an editor has saved one annotation of each kind. */
async function createAnnotatedProject() {
  const owner = await createUser(server);
  const projectId = await server.createReadyProject(owner.id, { mediaPath });
  const editor = await createMember(server, projectId, 'editor');
  for (const [collection, fields] of Object.entries(FIELDS_BY_COLLECTION)) {
    await saveRow(editor, projectId, collection, { id: 'row', base: null, fields });
  }
  const fetchChanges = async (since: number) =>
    (await owner.api.get(`/projects/${projectId}/changes`).query({ since }).expect(200)).body;
  const { sequence } = await fetchChanges(0);
  return { editor, pollAsOwner: async () => (await fetchChanges(sequence)).rows };
}

async function listTablesContaining(text: string) {
  const tables = await database.query<{ name: string }>(
    "SELECT tablename AS name FROM pg_tables WHERE schemaname = 'public'",
  );
  const tableNames = [];
  for (const { name } of tables) {
    const sql = `SELECT 1 FROM ${name} AS table_row WHERE strpos(table_row::text, $1) > 0`;
    if ((await database.query(sql, [text])).length > 0) tableNames.push(name);
  }
  return tableNames;
}

it("sends a changed name to collaborators with the user's annotations", async () => {
  const { editor, pollAsOwner } = await createAnnotatedProject();
  await editor.api.patch('/me').send({ displayName: 'Jonas Berg' }).expect(200);
  expect((await pollAsOwner()).notes.savedRows).toMatchObject([{ authorName: 'Jonas Berg' }]);
});

it('changes the name while an unannotated project of the user is locked', async () => {
  const user = await createUser(server);
  const projectId = await createDraft(user);
  const response = await database.runTransaction(async (transaction) => {
    await acquireProjectLock(transaction, projectId);
    return user.api.patch('/me').send({ displayName: 'Maya Lind' });
  });
  expect(response.body.displayName).toBe('Maya Lind');
});

describe('deleting an account', () => {
  it('requires the password', async () => {
    const user = await signUp(server);
    const response = await user.api.post('/me/deletion').send({});
    expect(response.body.error.code).toBe('incorrect_password');
  });

  it('leaves no row of a user with purchases and a paid project', async () => {
    const user = await signUp(server);
    await buyProduct(user, 'pro_monthly');
    await orderTranscription(user);
    await user.api.post('/me/deletion').send({ password: PASSWORD }).expect(204);
    expect(await listTablesContaining(user.id)).toEqual([]);
  });

  it("leaves no row, history included, in another user's project", async () => {
    const { editor } = await createAnnotatedProject();
    await editor.api.post('/me/deletion').send({}).expect(204);
    expect(await listTablesContaining(editor.id)).toEqual([]);
  });

  it("sends the deletion of the user's annotations to collaborators", async () => {
    const { editor, pollAsOwner } = await createAnnotatedProject();
    await editor.api.post('/me/deletion').send({}).expect(204);
    const deletion = { deletedIds: ['row'] };
    expect(await pollAsOwner()).toMatchObject({
      bookmarks: deletion,
      notes: deletion,
      ranges: deletion,
    });
  });

  it("deletes the user's media", async () => {
    const user = await createUser(server);
    const projectId = await server.createReadyProject(user.id, { mediaPath });
    const filePath = join(server.storageDirectory, getMediaKey(projectId, 'original'));
    expect(existsSync(filePath)).toBe(true);
    await user.api.post('/me/deletion').send({}).expect(204);
    await expect.poll(() => existsSync(filePath), { timeout: 60_000 }).toBe(false);
  });
});
