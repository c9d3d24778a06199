import type { Response } from 'supertest';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { STAND_IN_ENTRIES, startCluster } from '../support/cluster.ts';
import { disableFault, enableFault } from '../support/fault-injection.ts';
import type { LogEntry } from '../support/server-process.ts';
import { listStoredFiles } from '../support/stored-files.ts';
import { getAccount, getProject, waitUntil } from '../support/test-client.ts';
import { Scenario, testRecoveredProject } from './support/scenario.ts';

const cluster = await startCluster({ entries: STAND_IN_ENTRIES, processCountPerRole: 2 });
afterAll(() => cluster.stop());

const { processes, storageDirectory } = cluster;
const { database } = cluster.dependencies;
let scenario: Scenario;

describe('killing a worker during a transcription', () => {
  let recognitionStarts: LogEntry[];

  beforeAll(async () => {
    scenario = await Scenario.startBlockedTranscription(cluster);
    const [{ workerIndex }] = await scenario.waitForWorkerLog('Recognition started');

    await processes.worker[workerIndex].stop('SIGKILL');

    await disableFault(storageDirectory, 'recognition-blocked');
    recognitionStarts = await scenario.waitForWorkerLog('Recognition started', 2);
    await cluster.startProcess('worker', workerIndex);
  });

  it('resumes from the checkpoint on the other worker', () => {
    expect(recognitionStarts.flatMap(({ checkpoints }) => checkpoints)).toEqual([
      { index: 0, data: 'first chunk' },
    ]);
  });

  testRecoveredProject(() => scenario);
});

describe('stopping a worker gracefully during a transcription', () => {
  let exitCode: number | null;

  beforeAll(async () => {
    scenario = await Scenario.startBlockedTranscription(cluster);
    const [{ workerIndex }] = await scenario.waitForWorkerLog('Recognition started');

    exitCode = await processes.worker[workerIndex].stop('SIGTERM');

    await disableFault(storageDirectory, 'recognition-blocked');
    await cluster.startProcess('worker', workerIndex);
  });

  it('exits with code 0', () => {
    expect(exitCode).toBe(0);
  });

  it("uses none of the job's retries", async () => {
    const jobs = await database.query(
      `SELECT retry_count FROM pgboss.job WHERE name = 'transcription' AND data->>'projectId' = $1`,
      [scenario.projectId],
    );
    expect(jobs).toEqual([{ retryCount: 0 }]);
  });

  testRecoveredProject(() => scenario);
});

describe('killing an API process during an upload', () => {
  let uploadedBytes: number;

  /** The table lock blocks the request after it has stored the chunk and before it commits. */
  function killApiBeforeCommit(chunk: { chunkIndex: number; apiIndex: number }) {
    return database.runTransaction(async (transaction) => {
      await transaction.query('LOCK TABLE projects IN SHARE MODE');
      const request = Promise.allSettled([scenario.sendChunk(chunk)]);
      await waitUntil(
        () =>
          transaction.query(
            'SELECT FROM pg_locks WHERE NOT granted AND pg_backend_pid() = ANY(pg_blocking_pids(pid))',
          ),
        (blockedLocks) => blockedLocks.length > 0,
      );
      await processes.api[chunk.apiIndex].stop('SIGKILL');
      await request;
    });
  }

  beforeAll(async () => {
    scenario = await Scenario.createPaidProject(cluster);
    await scenario.sendChunk({ chunkIndex: 0, apiIndex: 0 }).expect(200);
    await scenario.sendChunk({ chunkIndex: 1, apiIndex: 1 }).expect(200);

    await killApiBeforeCommit({ chunkIndex: 2, apiIndex: 1 });

    ({ uploadedBytes } = await getProject(scenario.user, scenario.projectId));
    await scenario.resumeUpload();
    await cluster.startProcess('api', 1);
  });

  it('resumes after the two acknowledged chunks', () => {
    expect(uploadedBytes).toBe(10_485_760);
  });

  testRecoveredProject(() => scenario);
});

describe('filling the storage during an upload', () => {
  let response: Response;

  beforeAll(async () => {
    scenario = await Scenario.createPaidProject(cluster);
    await scenario.sendChunk({ chunkIndex: 0, apiIndex: 0 }).expect(200);

    await enableFault(storageDirectory, 'storage-full');
    response = await scenario.sendChunk({ chunkIndex: 1, apiIndex: 0 });

    await disableFault(storageDirectory, 'storage-full');
    await scenario.resumeUpload();
  });

  it('rejects the chunk with status 507 and the cause', () => {
    expect(response).toMatchObject({ status: 507, body: { error: { code: 'storage_full' } } });
  });

  testRecoveredProject(() => scenario);
});

describe('deleting a project during its transcription', () => {
  beforeAll(async () => {
    scenario = await Scenario.startBlockedTranscription(cluster);
    await scenario.user.api.delete(`/projects/${scenario.projectId}`).expect(204);
  });
  afterAll(() => disableFault(storageDirectory, 'recognition-blocked'));

  it('aborts the recognition', async () => {
    expect(await scenario.waitForWorkerLog('Recognition ended')).toMatchObject([
      { isAborted: true },
    ]);
  });

  it('refunds the charge once', async () => {
    expect((await getAccount(scenario.user)).creditMinutes).toBe(15);
  });

  it('leaves no orphaned file', async () => {
    await expect.poll(() => listStoredFiles(cluster, scenario.projectId)).toEqual([]);
  });
});
