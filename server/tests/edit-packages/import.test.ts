import { afterAll, describe, expect, it } from 'vitest';
import { listBookmarks, listRanges } from '../../src/annotations/queries.ts';
import type { Project } from '../../src/projects/schemas.ts';
import { createFcpxml, createProject, readClips } from '../formats/support/packages.ts';
import { createDraft, createUser, type TestUser } from '../support/test-client.ts';
import { startTestServer } from '../support/test-server.ts';

const server = await startTestServer();
afterAll(() => server.stop());

const PACKAGE_XML = createFcpxml(
  createProject(`
    <asset-clip ref="camera" name="Wide" offset="0s" start="10s" duration="20s">
      <keyword start="12s" duration="2s" value="Best take"/>
      <marker start="16s" duration="1/25s" value="Door slams"/>
    </asset-clip>
    <asset-clip ref="recorder" name="Boom" offset="20s" start="3604s" duration="4s"/>`),
);
const [wideClip] = readClips(PACKAGE_XML);

function inspectPackage({ api }: TestUser, xml: string) {
  return api.post('/edit-packages/inspect').type('application/octet-stream').send(Buffer.from(xml));
}

function sendImport({ api }: TestUser, options: object) {
  return api.post('/edit-packages/import').send({ language: 'en', clips: [wideClip], ...options });
}

async function importClips(user: TestUser, options: object = {}): Promise<Project[]> {
  return (await sendImport(user, options).expect(200)).body.projects;
}

describe('inspecting an edit package', () => {
  it('lists its clips with their ranges', async () => {
    const response = await inspectPackage(await createUser(server), PACKAGE_XML).expect(200);

    expect(response.body.clips).toMatchObject([
      { sourceClipRef: { clipName: 'Wide', ranges: [{ startFrame: 250, endFrame: 750 }] } },
      { sourceClipRef: { clipName: 'Boom', ranges: [{ startFrame: 100, endFrame: 200 }] } },
    ]);
  });

  it('names the cause when the package is truncated', async () => {
    const user = await createUser(server);

    const response = await inspectPackage(user, PACKAGE_XML.slice(0, 300)).expect(422);

    expect(response.body.error.details.reason).toBe(
      'This file is incomplete: its XML is cut off before the end. Export it again.',
    );
  });
});

describe('importing clips', () => {
  it('creates one draft without media for each clip', async () => {
    const projects = await importClips(await createUser(server), { clips: readClips(PACKAGE_XML) });

    expect(projects).toMatchObject([
      { title: 'Wide', status: 'draft', fileName: null, timebase: { startTimecodeFrame: 0 } },
      { title: 'Boom', status: 'draft', fileName: null, timebase: { startTimecodeFrame: 90_000 } },
    ]);
  });

  it('saves keyword ranges as selects', async () => {
    const [project] = await importClips(await createUser(server));

    expect(await listRanges(server.dependencies.database, project.id)).toMatchObject([
      { startFrame: 300, endFrame: 350, label: 'Best take', authorName: 'Maya' },
    ]);
  });

  it('saves markers as bookmarks', async () => {
    const [project] = await importClips(await createUser(server));

    expect(await listBookmarks(server.dependencies.database, project.id)).toMatchObject([
      { frame: 400, label: 'Door slams' },
    ]);
  });

  it.each([
    ['a name above the title limit', 'x'.repeat(300), 'x'.repeat(120)],
    ['a blank name', ' ', 'Untitled clip'],
  ])('gives a valid title to a clip with %s', async (_name, clipName, expectedTitle) => {
    const clip = { ...wideClip, sourceClipRef: { ...wideClip.sourceClipRef, clipName } };

    const [project] = await importClips(await createUser(server), { clips: [clip] });

    expect(project.title).toBe(expectedTitle);
  });

  it.each([
    { transcribesWholeFile: false, expectedMinutes: 1 },
    { transcribesWholeFile: true, expectedMinutes: 2 },
  ])(
    'bills $expectedMinutes min when transcribesWholeFile is $transcribesWholeFile',
    async ({ transcribesWholeFile, expectedMinutes }) => {
      const user = await createUser(server);
      const [{ id }] = await importClips(user, { transcribesWholeFile });
      const file = { name: 'camera.mov', sizeBytes: 1000, durationSec: 100 };
      await user.api.patch(`/projects/${id}`).send({ file }).expect(200);

      const response = await user.api.post('/transcriptions/quote').send({ projectIds: [id] });

      expect(response.body.minutes).toBe(expectedMinutes);
    },
  );

  it('refuses more clips than one order can hold', async () => {
    const clips = Array.from({ length: 1001 }, () => wideClip);

    const response = await sendImport(await createUser(server), { clips }).expect(422);

    expect(response.body.error.message).toBe('You can import up to 1000 clips at a time.');
  });
});

describe('looking up projects', () => {
  it('returns them in the requested order', async () => {
    const user = await createUser(server);
    const firstId = await createDraft(user, { title: 'First' });
    const secondId = await createDraft(user, { title: 'Second' });

    const response = await user.api
      .post('/projects/lookup')
      .send({ projectIds: [secondId, firstId] });

    expect(response.body.projects).toMatchObject([{ title: 'Second' }, { title: 'First' }]);
  });

  it("returns 404 for another user's project", async () => {
    const projectIds = [await createDraft(await createUser(server))];
    const { api } = await createUser(server);

    const response = await api.post('/projects/lookup').send({ projectIds });

    expect(response.status).toBe(404);
  });
});
