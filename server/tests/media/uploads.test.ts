import { randomBytes } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { afterAll, describe, expect, it } from 'vitest';
import { UPLOAD_CHUNK_SIZE_BYTES } from '../../../core/limits.ts';
import {
  createDraft,
  createMember,
  createUser,
  getProject,
  orderTranscription,
  sendChunk,
  submitMedia,
  type TestUser,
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

async function hasStoredData(projectId: string) {
  const path = join(server.storageDirectory, 'projects', projectId, 'original');
  return DATA.equals(await readFile(path));
}

function copyUpload({ api }: TestUser, projectId: string, sourceProjectId: string) {
  return api.post('/media/copy').send({ projectId, sourceProjectIds: [sourceProjectId] });
}

it('stores the chunks as one file', async () => {
  const projectId = await submitMedia(await createUser(server), DATA);
  expect(await hasStoredData(projectId)).toBe(true);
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

describe("copying another project's upload", () => {
  it('stores the same file', async () => {
    const { user, projectId } = await createPaidProject();
    await copyUpload(user, projectId, await submitMedia(user, DATA));
    expect(await hasStoredData(projectId)).toBe(true);
  });

  it('reports the complete upload when it is repeated', async () => {
    const { user, projectId } = await createPaidProject();
    const sourceId = await submitMedia(user, DATA);
    await copyUpload(user, projectId, sourceId);
    const response = await copyUpload(user, projectId, sourceId);
    expect(response.body).toEqual({ uploadedBytes: 5_243_880 });
  });

  it('copies nothing from an unfinished upload', async () => {
    const { user, projectId } = await createPaidProject();
    const sourceId = await orderTranscription(user, { file: FILE });
    await sendChunk(user, sourceId, 0, FIRST_CHUNK);
    const response = await copyUpload(user, projectId, sourceId);
    expect(response.body).toEqual({ uploadedBytes: 0 });
  });

  it('copies nothing from a file of another size', async () => {
    const { user, projectId } = await createPaidProject();
    const response = await copyUpload(user, projectId, await submitMedia(user, FIRST_CHUNK));
    expect(response.body).toEqual({ uploadedBytes: 0 });
  });

  it("copies nothing from another owner's project", async () => {
    const sourceId = await submitMedia(await createUser(server), DATA);
    const editor = await createMember(server, sourceId, 'editor');
    const projectId = await orderTranscription(editor, { file: FILE });
    const response = await copyUpload(editor, projectId, sourceId);
    expect(response.body).toEqual({ uploadedBytes: 0 });
  });

  it('refuses an unpaid draft', async () => {
    const user = await createUser(server);
    const draftId = await createDraft(user, { file: FILE });
    const response = await copyUpload(user, draftId, await submitMedia(user, DATA));
    expect(response.body.error.code).toBe('invalid_project_status');
  });
});
