import { afterAll, describe, expect, it } from 'vitest';
import { UPLOAD_CHUNK_SIZE_BYTES } from '../../../core/limits.ts';
import { getMediaKey } from '../../src/media/storage-keys.ts';
import { deleteOrphanedFilesJob, failAbandonedUploadsJob } from '../../src/operations/jobs.ts';
import { listStoredFiles } from '../support/stored-files.ts';
import {
  createUser,
  getAccount,
  getProject,
  orderTranscription,
  payOrder,
  sendChunk,
  waitUntil,
} from '../support/test-client.ts';
import { getTestMediaPath } from '../support/test-media.ts';
import { runJob, startTestServer } from '../support/test-server.ts';

const server = await startTestServer();
afterAll(() => server.stop());

const { database, storage } = server.dependencies;
const CHUNK = Buffer.alloc(UPLOAD_CHUNK_SIZE_BYTES);

async function createIdleUpload(idleDays: number) {
  const user = await createUser(server);
  const projectId = await orderTranscription(user, {
    file: { name: 'Interview.mov', sizeBytes: 2 * CHUNK.length },
  });
  await sendChunk(user, projectId, 0, CHUNK).expect(200);
  await database.query(
    'UPDATE projects SET updated_at = now() - make_interval(days => $2) WHERE id = $1',
    [projectId, idleDays],
  );
  return { user, projectId };
}

describe('an upload that has been idle for eight days', () => {
  it('fails with the cause', async () => {
    const { user, projectId } = await createIdleUpload(8);
    await runJob(server, failAbandonedUploadsJob);
    expect(await getProject(user, projectId)).toMatchObject({
      status: 'failed',
      failureReason: 'The upload made no progress for 7 days. 1 min returned.',
    });
  });

  it('is refunded', async () => {
    const { user } = await createIdleUpload(8);
    await runJob(server, failAbandonedUploadsJob);
    expect((await getAccount(user)).creditMinutes).toBe(15);
  });

  it('has its chunks deleted', async () => {
    const { projectId } = await createIdleUpload(8);
    await runJob(server, failAbandonedUploadsJob);
    expect(await listStoredFiles(server, projectId)).toEqual([]);
  });

  it('restarts from the first chunk after a new order', async () => {
    const { user, projectId } = await createIdleUpload(8);
    await runJob(server, failAbandonedUploadsJob);
    await payOrder(user, '/transcriptions', { projectIds: [projectId] });
    const response = await sendChunk(user, projectId, 0, CHUNK);
    expect(response.body).toEqual({ uploadedBytes: 5_242_880 });
  });
});

it('keeps an upload that has been idle for six days', async () => {
  const { user, projectId } = await createIdleUpload(6);
  await runJob(server, failAbandonedUploadsJob);
  expect((await getProject(user, projectId)).status).toBe('uploading');
});

it('deletes a file that a job stored after its project was deleted', async () => {
  const { user, projectId } = await createIdleUpload(0);
  await user.api.delete(`/projects/${projectId}`).expect(204);
  await waitUntil(
    () => listStoredFiles(server, projectId),
    (names) => names.length === 0,
  );
  await storage.writeFile(getMediaKey(projectId, 'proxy'), await getTestMediaPath());
  await runJob(server, deleteOrphanedFilesJob);
  expect(await listStoredFiles(server, projectId)).toEqual([]);
});

it('keeps the files of a project that the database has no record of', async () => {
  const projectId = '00000000-0000-4000-8000-000000000000';
  await storage.writeFile(getMediaKey(projectId, 'original'), await getTestMediaPath());
  await runJob(server, deleteOrphanedFilesJob);
  expect(await listStoredFiles(server, projectId)).toEqual(['original']);
});
