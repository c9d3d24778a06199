import { once } from 'node:events';
import { afterAll, afterEach, expect, it, vi } from 'vitest';
import { proxyJob } from '../../src/media/analysis-jobs.ts';
import { defineAnalysisJob } from '../../src/media/define-analysis-job.ts';
import { listShotChangeFrames } from '../../src/media/shot-change-queries.ts';
import { listStoredFiles } from '../support/stored-files.ts';
import { createUser, getProject, waitUntil } from '../support/test-client.ts';
import { getTestMediaPath } from '../support/test-media.ts';
import { startTestServer } from '../support/test-server.ts';
import { generateMedia, THREE_SHOTS } from './media-files.ts';

const server = await startTestServer();
const { database, storage } = server.dependencies;
const audioPath = await getTestMediaPath();
afterAll(() => server.stop());
afterEach(() => void vi.restoreAllMocks());

async function createProject(mediaPath = audioPath) {
  const user = await createUser(server);
  return { user, projectId: await server.createReadyProject(user.id, { mediaPath }) };
}

async function createProjectWithFailedProxy() {
  const { user, projectId } = await createProject();
  await proxyJob.handleFailure({ projectId }, server.dependencies);
  return { user, projectId };
}

it('reports a proxy whose last attempt has failed', async () => {
  const { user, projectId } = await createProjectWithFailedProxy();
  expect((await getProject(user, projectId)).hasProxyFailed).toBe(true);
});

it('clears the failure when the proxy is requested again', async () => {
  const { user, projectId } = await createProjectWithFailedProxy();
  await user.api.post(`/projects/${projectId}/proxy`).expect(204);
  expect((await getProject(user, projectId)).hasProxyFailed).toBe(false);
});

it('creates the proxy when it is requested again', async () => {
  const { user, projectId } = await createProjectWithFailedProxy();
  await user.api.post(`/projects/${projectId}/proxy`).expect(204);
  await expect.poll(() => listStoredFiles(server, projectId)).toContain('proxy');
});

it('finds the shot changes of media that needs a proxy', async () => {
  const { path } = await generateMedia('shots.ts', THREE_SHOTS);
  const { projectId } = await createProject(path);
  await expect.poll(() => listShotChangeFrames(database, projectId)).toEqual([30, 47]);
});

it('postpones a job with all its retries when the storage is full', async () => {
  const error = Object.assign(new Error('No space left on device'), { code: 'ENOSPC' });
  const storeOriginal = storage.writeFile;
  vi.spyOn(storage, 'writeFile').mockImplementationOnce(storeOriginal).mockRejectedValue(error);
  const { projectId } = await createProject();

  const sql = `SELECT name, state FROM pgboss.job WHERE data->>'projectId' = $1 AND start_after > now()`;
  const postponedJobs = await waitUntil(
    () => database.query(sql, [projectId]),
    ({ length }) => length > 0,
  );

  expect(postponedJobs).toEqual([{ name: 'waveform', state: 'created' }]);
});

it('aborts a running job when its project is deleted', async () => {
  const { user, projectId } = await createProject();
  const job = defineAnalysisJob('endless', async ({ signal }) => {
    await Promise.all([once(signal, 'abort'), user.api.delete(`/projects/${projectId}`)]);
    signal.throwIfAborted();
  });

  const attempt = job.run({ projectId }, server.dependencies, new AbortController().signal);

  await expect(attempt).resolves.toBeUndefined();
});
