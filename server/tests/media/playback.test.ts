import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { PassThrough } from 'node:stream';
import { afterAll, afterEach, describe, expect, it, vi } from 'vitest';
import { runProgram } from '../../src/ffmpeg/process.ts';
import { createUser, getProject, waitUntil } from '../support/test-client.ts';
import { getTestMediaPath } from '../support/test-media.ts';
import { startTestServer } from '../support/test-server.ts';

const server = await startTestServer();
afterAll(() => server.stop());
afterEach(() => vi.restoreAllMocks());

async function createProject(mediaPath?: string) {
  const user = await createUser(server);
  const projectId = await server.createReadyProject(user.id, mediaPath ? { mediaPath } : {});
  const project = await waitUntil(
    () => getProject(user, projectId),
    ({ mediaUrl, thumbnailUrl, waveformUrl }) => Boolean(mediaUrl && thumbnailUrl && waveformUrl),
  );
  return { user, project, mediaUrl: server.url + project.mediaUrl };
}

describe('a signed media URL', () => {
  it('serves the requested range', async () => {
    const response = await fetch((await createProject()).mediaUrl, {
      headers: { Range: 'bytes=4-7' },
    });
    expect([response.status, await response.text()]).toEqual([206, 'ftyp']);
  });

  it('returns 416 for a range beyond the file', async () => {
    const response = await fetch((await createProject()).mediaUrl, {
      headers: { Range: 'bytes=999999999-' },
    });
    expect(response.status).toBe(416);
  });

  it('answers HEAD without reading the file', async () => {
    const { mediaUrl } = await createProject();
    const endlessStream = new PassThrough();
    vi.spyOn(server.dependencies.storage, 'createReadStream').mockResolvedValue(endlessStream);
    expect((await fetch(mediaUrl, { method: 'HEAD' })).status).toBe(200);
  });

  it('is not valid for another file', async () => {
    const { mediaUrl } = await createProject();
    expect((await fetch(mediaUrl.replace('original.mp4', 'thumbnail.jpg'))).status).toBe(401);
  });

  it('ends with its session', async () => {
    const { user, mediaUrl } = await createProject();
    await user.api.post('/auth/logout');
    expect((await fetch(mediaUrl)).status).toBe(401);
  });

  it('expires within two days', async () => {
    const { mediaUrl } = await createProject();
    const expiredTimeMs = Date.now() + 2 * 24 * 60 * 60 * 1000;
    vi.spyOn(Date, 'now').mockReturnValue(expiredTimeMs);
    expect((await fetch(mediaUrl)).status).toBe(401);
  });
});

it('serves a JPEG thumbnail of a video', async () => {
  const { project } = await createProject();
  expect((await fetch(server.url + project.thumbnailUrl)).headers.get('Content-Type')).toBe(
    'image/jpeg',
  );
});

it('serves a proxy in place of ProRes', async () => {
  const mediaPath = join(server.storageDirectory, 'prores.mov');
  await runProgram('ffmpeg', [
    '-i',
    await getTestMediaPath({ hasVideo: true }),
    '-c:v',
    'prores',
    mediaPath,
  ]);
  expect((await createProject(mediaPath)).mediaUrl).toContain('/files/proxy.mp4?');
});

it("deletes a project's files with it", async () => {
  const { user, project } = await createProject();
  await user.api.delete(`/projects/${project.id}`).expect(204);
  await expect
    .poll(() => existsSync(join(server.storageDirectory, 'projects', project.id)), {
      timeout: 60_000,
    })
    .toBe(false);
});
