import { afterAll, expect, it } from 'vitest';
import { proxyJob } from '../../src/media/analysis-jobs.ts';
import { listStoredFiles } from '../support/stored-files.ts';
import { createUser, getProject } from '../support/test-client.ts';
import { getTestMediaPath } from '../support/test-media.ts';
import { startTestServer } from '../support/test-server.ts';

const server = await startTestServer();
afterAll(() => server.stop());

async function createProjectWithFailedProxy() {
  const user = await createUser(server);
  const projectId = await server.createReadyProject(user.id, {
    mediaPath: await getTestMediaPath(),
  });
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
