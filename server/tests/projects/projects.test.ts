import { afterAll, describe, expect, it } from 'vitest';
import type { Project } from '../../src/projects/schemas.ts';
import {
  buildDraft,
  createDraft,
  createMember,
  createUser,
  type TestUser,
} from '../support/test-client.ts';
import { startTestServer } from '../support/test-server.ts';

const server = await startTestServer();
afterAll(() => server.stop());

async function listTitles(user: TestUser, query: object = {}) {
  const response = await user.api.get('/projects').query(query).expect(200);
  return response.body.projects.map((project: Project) => project.title);
}

async function createUserWithDrafts(titles: string[]) {
  const user = await createUser(server);
  for (const title of titles) await createDraft(user, { title });
  return user;
}

describe('the project list', () => {
  it('starts with the most recently edited project', async () => {
    expect(await listTitles(await createUserWithDrafts(['Old', 'New']))).toEqual(['New', 'Old']);
  });

  it('includes only the shared projects of another user', async () => {
    const owner = await createUserWithDrafts(['Private']);
    const viewer = await createMember(
      server,
      await createDraft(owner, { title: 'Shared' }),
      'viewer',
    );
    expect(await listTitles(viewer)).toEqual(['Shared']);
  });

  it('searches titles for literal text in any case', async () => {
    const user = await createUserWithDrafts(['100% Cotton', '100 cotton']);
    expect(await listTitles(user, { search: '% cOTTON' })).toEqual(['100% Cotton']);
  });

  it('finds a title whose accent is a combining character', async () => {
    const user = await createUserWithDrafts(['Cafe\u0301 interview']);
    expect(await listTitles(user, { search: 'caf\u00e9' })).toEqual(['Cafe\u0301 interview']);
  });

  it('filters by status', async () => {
    const user = await createUserWithDrafts(['Draft']);
    await server.createReadyProject(user.id, { title: 'Finished' });
    expect(await listTitles(user, { status: 'ready,failed' })).toEqual(['Finished']);
  });

  it('returns 400 for a cursor in the year 0000', async () => {
    const user = await createUser(server);
    const cursor = `0000-01-01T00:00:00.000Z_${user.id}`;
    expect((await user.api.get('/projects').query({ cursor })).status).toBe(400);
  });

  it('continues after the cursor', async () => {
    const user = await createUserWithDrafts(
      Array.from({ length: 32 }, (_, index) => `Clip ${index}`),
    );
    const { nextCursor } = (await user.api.get('/projects')).body;
    expect(await listTitles(user, { cursor: nextCursor })).toEqual(['Clip 1', 'Clip 0']);
  });
});

it.each([
  ['an empty title', { title: ' ' }],
  ['a title of 121 characters', { title: 'x'.repeat(121) }],
  ['a title that contains U+0000', { title: 'a\0b' }],
  ['an unknown language', { language: 'xx' }],
  ['more than six hours', { durationSec: 21_601 }],
  ['more than 5 GB', { file: { name: 'Large.mov', sizeBytes: 5_000_000_001 } }],
])('returns 400 for a draft with %s', async (_name, overrides) => {
  const user = await createUser(server);
  expect((await user.api.post('/projects').send(buildDraft(overrides))).status).toBe(400);
});

describe('changing a project', () => {
  async function changeReadyProject(update: object) {
    const user = await createUser(server);
    return user.api.patch(`/projects/${await server.createReadyProject(user.id)}`).send(update);
  }

  it('renames it', async () => {
    expect((await changeReadyProject({ title: ' Pickups ' })).body.title).toBe('Pickups');
  });

  it('sets the start timecode', async () => {
    expect(
      (await changeReadyProject({ startTimecodeFrame: 90_000 })).body.timebase.startTimecodeFrame,
    ).toBe(90_000);
  });

  it('refuses drop-frame at 25 fps', async () => {
    expect((await changeReadyProject({ isDropFrame: true })).status).toBe(400);
  });

  it('refuses another file once it is paid', async () => {
    const response = await changeReadyProject({
      file: { name: 'Other.mov', sizeBytes: 1, durationSec: 1 },
    });
    expect(response.body.error.code).toBe('invalid_project_status');
  });
});
