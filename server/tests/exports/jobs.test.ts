import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { afterAll, afterEach, beforeEach, describe, expect, it, onTestFinished, vi } from 'vitest';
import { deleteExpiredExportsJob, textExportJob } from '../../src/exports/jobs.ts';
import { insertExport } from '../../src/exports/queries.ts';
import type { ExportJob } from '../../src/exports/schemas.ts';
import { getExportFileKey } from '../../src/exports/storage-keys.ts';
import { probeMedia } from '../../src/ffmpeg/probe.ts';
import { acquireProjectLock } from '../../src/projects/queries.ts';
import { createOptions } from '../formats/support/documents.ts';
import { createMember, createUser, waitUntil, type TestUser } from '../support/test-client.ts';
import { getTestMediaPath } from '../support/test-media.ts';
import { runJob, startTestServer } from '../support/test-server.ts';
import {
  createInvalidCue,
  downloadExport,
  getExportPath,
  requestExport,
  runExport,
  waitForExport,
} from './support.ts';

const server = await startTestServer();
const { database, storage } = server.dependencies;
afterAll(() => server.stop());
afterEach(() => void vi.restoreAllMocks());

let owner: TestUser;
let projectId: string;

function getStoredPath(job: ExportJob) {
  return join(server.storageDirectory, getExportFileKey(job));
}

describe('a text export', () => {
  beforeEach(async () => {
    owner = await createUser(server);
    projectId = await server.createReadyProject(owner.id, { mediaPath: await getTestMediaPath() });
  });

  function expireExport({ id }: ExportJob) {
    const sql = `UPDATE export_jobs SET expires_at = now() - interval '2 hours' WHERE id = $1`;
    return database.query(sql, [id]);
  }

  it('starts as pending, without a file', async () => {
    const { body } = await requestExport(owner, projectId);

    expect(body).toMatchObject({ format: 'srt', language: 'en', status: 'pending', fileUrl: null });
  });

  it('is downloaded without a bearer token, under its name and type', async () => {
    const { fileUrl } = await runExport(owner, projectId, { format: 'vtt' });

    const { headers } = await fetch(server.url + fileUrl);

    expect(Object.fromEntries(headers)).toMatchObject({
      'content-disposition': 'attachment; filename="Harbour interview.en.vtt"',
      'content-type': 'text/vtt; charset=utf-8',
    });
  });

  it('keeps path separators, quotes and line breaks in the title out of the header', async () => {
    const title = '../東京 "cut"\r\nX: 1';
    await owner.api.patch(`/projects/${projectId}`).send({ title }).expect(200);

    const { headers } = await downloadExport(owner, await runExport(owner, projectId));

    expect(headers['content-disposition']).toContain(
      "filename*=UTF-8''%E6%9D%B1%E4%BA%AC%20cut%20X%201.en.srt",
    );
  });

  it('is hidden from other editors', async () => {
    const job = await runExport(owner, projectId);
    const editor = await createMember(server, projectId, 'editor');

    const response = await editor.api.get(getExportPath(job));

    expect(response.status).toBe(404);
  });

  it('succeeds after a temporary storage failure', async () => {
    await waitUntil(
      () => owner.api.get(`/projects/${projectId}`),
      ({ body }) => body.waveformUrl !== null,
    );
    vi.spyOn(storage, 'writeFile').mockRejectedValueOnce(new Error('ENOSPC'));

    const job = await runExport(owner, projectId);

    expect(job.status).toBe('ready');
  });

  it("is built while an edit holds the project's lock", async () => {
    const settings = {
      projectId,
      format: 'srt',
      language: 'en',
      overridesCueErrors: false,
    } as const;
    const job = await insertExport(database, owner.id, { ...settings, options: createOptions({}) });

    await database.runTransaction(async (transaction) => {
      await acquireProjectLock(transaction, projectId);
      await textExportJob.run(
        { exportId: job.id },
        server.dependencies,
        new AbortController().signal,
      );
    });

    const { body } = await owner.api.get(`/projects/${projectId}/exports/${job.id}`);
    expect(body.status).toBe('ready');
  });

  it('cannot be downloaded after it expires', async () => {
    const job = await runExport(owner, projectId);
    await expireExport(job);

    const response = await downloadExport(owner, job);

    expect(response.status).toBe(404);
  });

  it('has its file deleted by the cleanup job only if it has expired', async () => {
    const jobs = [await runExport(owner, projectId), await runExport(owner, projectId)];
    await expireExport(jobs[0]);

    await runJob(server, deleteExpiredExportsJob);

    expect(jobs.map((job) => existsSync(getStoredPath(job)))).toEqual([false, true]);
  });

  it('has its file deleted with the project', async () => {
    const job = await runExport(owner, projectId);

    await owner.api.delete(`/projects/${projectId}`).expect(204);

    await expect.poll(() => existsSync(getStoredPath(job)), { timeout: 60_000 }).toBe(false);
  });
});

describe('a burn-in', () => {
  beforeEach(async () => {
    owner = await createUser(server);
    projectId = await server.createReadyProject(owner.id);
  });

  async function startBurnIn(): Promise<ExportJob> {
    return (await requestExport(owner, projectId, { format: 'burned-in-mp4' }).expect(200)).body;
  }

  /** Blocks every job that reads media until the returned function is called or the test ends. */
  function blockMediaReads() {
    const { useLocalFile } = storage;
    let unblockReads = () => {};
    const unblocking = new Promise<void>((resolve) => (unblockReads = resolve));
    vi.spyOn(storage, 'useLocalFile').mockImplementation((key, operation) =>
      unblocking.then(() => useLocalFile(key, operation)),
    );
    onTestFinished(() => unblockReads());
    return unblockReads;
  }

  it('produces an H.264 video', async () => {
    const job = await waitForExport(owner, await startBurnIn());

    const { video } = await probeMedia(getStoredPath(job));
    expect(video).toMatchObject({ codecName: 'h264', width: 320, height: 180 });
  });

  it('does not delay a text export', async () => {
    blockMediaReads();
    await startBurnIn();

    const job = await runExport(owner, projectId);

    expect(job.status).toBe('ready');
  });

  it('fails with a reason if a cue error appears while it is queued', async () => {
    const unblockReads = blockMediaReads();
    await startBurnIn();
    const queuedJob = await startBurnIn();
    await createInvalidCue(owner, projectId);

    unblockReads();

    expect(await waitForExport(owner, queuedJob)).toMatchObject({
      status: 'failed',
      failureReason:
        'The subtitles were changed while this export was waiting, and some of them now have errors.',
    });
  });

  it('is no longer listed after it is cancelled', async () => {
    const keptJob = await startBurnIn();
    const canceledJob = await startBurnIn();

    await owner.api.delete(getExportPath(canceledJob)).expect(204);

    const { body } = await owner.api.get(`/projects/${projectId}/exports?format=burned-in-mp4`);
    expect(body.exports).toMatchObject([{ id: keptJob.id }]);
  });

  it('returns 409 for a project without video', async () => {
    const mediaPath = await getTestMediaPath();
    const audioProjectId = await server.createReadyProject(owner.id, { mediaPath });

    const { body } = await requestExport(owner, audioProjectId, { format: 'burned-in-mp4' });

    expect(body.error.code).toBe('export_requires_video');
  });
});
