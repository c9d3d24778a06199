import { randomBytes } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { beforeAll, expect, it } from 'vitest';
import { UPLOAD_CHUNK_SIZE_BYTES } from '../../../../core/limits.ts';
import type { Cluster } from '../../support/cluster.ts';
import { enableFault } from '../../support/fault-injection.ts';
import { listStoredFiles } from '../../support/stored-files.ts';
import {
  createAuthorizedAgent,
  createUser,
  getAccount,
  getProject,
  orderTranscription,
  sendChunk,
  waitForTranscription,
  waitUntil,
  type TestUser,
} from '../../support/test-client.ts';
import { getTestMediaPath } from '../../support/test-media.ts';

/** Returns a 20-second MP4 that a `free` box of random bytes extends to three chunks. */
async function createThreeChunkMedia(mediaPath: string): Promise<Buffer> {
  const box = randomBytes(2 * UPLOAD_CHUNK_SIZE_BYTES);
  box.writeUInt32BE(box.length, 0);
  box.write('free', 4);
  return Buffer.concat([await readFile(mediaPath), box]);
}

/** One user's paid project in a cluster, with the steps that the fault tests share. */
export class Scenario {
  private constructor(
    readonly cluster: Cluster,
    readonly user: TestUser,
    readonly projectId: string,
    readonly media: Buffer,
  ) {}

  static async createPaidProject(cluster: Cluster): Promise<Scenario> {
    const media = await createThreeChunkMedia(await getTestMediaPath());
    const user = await createUser(cluster);
    const projectId = await orderTranscription(user, {
      file: { name: 'Interview.m4a', sizeBytes: media.length },
    });
    return new Scenario(cluster, user, projectId, media);
  }

  /** Resolves once a worker is blocked in the recognition of a new project. */
  static async startBlockedTranscription(cluster: Cluster): Promise<Scenario> {
    await enableFault(cluster.storageDirectory, 'recognition-blocked');
    const scenario = await Scenario.createPaidProject(cluster);
    await scenario.resumeUpload();
    await scenario.waitForWorkerLog('Recognition started');
    return scenario;
  }

  sendChunk({ chunkIndex, apiIndex }: { chunkIndex: number; apiIndex: number }) {
    const api = createAuthorizedAgent(this.cluster.apiUrls[apiIndex], this.user.token);
    const offsetBytes = chunkIndex * UPLOAD_CHUNK_SIZE_BYTES;
    const data = this.media.subarray(offsetBytes, offsetBytes + UPLOAD_CHUNK_SIZE_BYTES);
    return sendChunk({ ...this.user, api }, this.projectId, offsetBytes, data);
  }

  /** Sends the chunks that the server has not acknowledged, alternating between API processes. */
  async resumeUpload(): Promise<void> {
    const { uploadedBytes } = await getProject(this.user, this.projectId);
    const chunkCount = Math.ceil(this.media.length / UPLOAD_CHUNK_SIZE_BYTES);
    for (let index = uploadedBytes / UPLOAD_CHUNK_SIZE_BYTES; index < chunkCount; index++) {
      await this.sendChunk({ chunkIndex: index, apiIndex: index % 2 }).expect(200);
    }
  }

  /** Returns the workers' log entries with `message` about this project, once there are `count`. */
  waitForWorkerLog(message: 'Recognition started' | 'Recognition ended', count = 1) {
    const listEntries = () =>
      this.cluster.processes.worker.flatMap(({ logEntries }, workerIndex) =>
        logEntries
          .filter(
            ({ msg, mediaPath }) => msg === message && String(mediaPath).includes(this.projectId),
          )
          .map((entry) => ({ ...entry, workerIndex })),
      );
    return waitUntil(listEntries, (entries) => entries.length >= count);
  }
}

/** Waits for the transcription to end, and declares the tests that hold after every recovery. */
export function testRecoveredProject(getScenario: () => Scenario): void {
  beforeAll(async () => {
    await waitForTranscription(getScenario().user, getScenario().projectId);
  });

  it('completes the transcription', async () => {
    const { user, projectId } = getScenario();
    expect((await getProject(user, projectId)).status).toBe('ready');
  });

  it('charges once', async () => {
    expect((await getAccount(getScenario().user)).creditMinutes).toBe(14);
  });

  it('keeps every uploaded byte', async () => {
    const { user, projectId, media } = getScenario();
    const { mediaUrl } = await getProject(user, projectId);
    const response = await user.api.get(String(mediaUrl)).responseType('blob');
    expect(media.equals(response.body)).toBe(true);
  });

  it('leaves no orphaned file', async () => {
    const { cluster, user, projectId } = getScenario();
    await waitUntil(
      () => getProject(user, projectId),
      ({ waveformUrl }) => waveformUrl !== null,
    );
    expect(await listStoredFiles(cluster, projectId)).toEqual(['original', 'waveform']);
  });
}
