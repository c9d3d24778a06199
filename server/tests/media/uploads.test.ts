import { randomBytes } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { afterAll, expect, it } from 'vitest';
import { UPLOAD_CHUNK_SIZE_BYTES } from '../../../core/limits.ts';
import {
  createDraft,
  createUser,
  getProject,
  orderTranscription,
  sendChunk,
  submitMedia,
} from '../support/test-client.ts';
import { startTestServer } from '../support/test-server.ts';

const server = await startTestServer();
afterAll(() => server.stop());

const DATA = randomBytes(UPLOAD_CHUNK_SIZE_BYTES + 1000);
const FIRST_CHUNK = DATA.subarray(0, UPLOAD_CHUNK_SIZE_BYTES);
const FILE = { name: 'Interview.mov', sizeBytes: DATA.length };

async function createPaidProject() {
  const user = await createUser(server);
  const projectId = await orderTranscription(user, { file: FILE });
  return { user, projectId };
}

it('stores the chunks as one file', async () => {
  const projectId = await submitMedia(await createUser(server), DATA);
  const storedData = await readFile(
    join(server.storageDirectory, 'projects', projectId, 'original'),
  );
  expect(storedData.equals(DATA)).toBe(true);
});

it('reports the acknowledged bytes, from which an upload resumes', async () => {
  const { user, projectId } = await createPaidProject();
  await sendChunk(user, projectId, 0, FIRST_CHUNK);
  expect((await getProject(user, projectId)).uploadedBytes).toBe(5_242_880);
});

it('returns the expected offset for a repeated chunk', async () => {
  const { user, projectId } = await createPaidProject();
  await sendChunk(user, projectId, 0, FIRST_CHUNK);
  const response = await sendChunk(user, projectId, 0, FIRST_CHUNK);
  expect(response.body.error).toMatchObject({
    code: 'wrong_chunk_offset',
    details: { uploadedBytes: 5_242_880 },
  });
});

it('refuses a chunk of the wrong size', async () => {
  const { user, projectId } = await createPaidProject();
  const response = await sendChunk(user, projectId, 0, DATA.subarray(0, 100));
  expect(response.body.error.message).toBe('The chunk has 100 bytes; expected 5242880');
});

it('refuses a chunk for an unpaid draft', async () => {
  const user = await createUser(server);
  const response = await sendChunk(user, await createDraft(user, { file: FILE }), 0, FIRST_CHUNK);
  expect(response.body.error.code).toBe('invalid_project_status');
});
