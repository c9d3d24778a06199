import { randomBytes, randomUUID } from 'node:crypto';
import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { buffer, text } from 'node:stream/consumers';
import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { UPLOAD_CHUNK_SIZE_BYTES } from '../../../core/limits.ts';
import { openStorage } from '../../src/storage/open-storage.ts';
import type { Storage } from '../../src/storage/storage.ts';
import { hasS3Server, startS3Server } from './support/s3-server.ts';

const TWO_PART_DATA = randomBytes(UPLOAD_CHUNK_SIZE_BYTES + 1000);

const directory = await mkdtemp(join(tmpdir(), 'cuefinch-contract-'));
afterAll(() => rm(directory, { recursive: true }));

let environment: NodeJS.ProcessEnv;
let storage: Storage;
let prefix: string;
let key: string;

beforeEach(async () => {
  storage = await openStorage(environment);
  prefix = `projects/${randomUUID()}/`;
  key = `${prefix}original`;
});

async function writeObject(objectKey: string, content: string | Buffer) {
  const sourcePath = join(directory, randomUUID());
  await writeFile(sourcePath, content);
  await storage.writeFile(objectKey, sourcePath);
}

async function hasContent(expectedContent: Buffer) {
  return expectedContent.equals(await buffer(await storage.createReadStream(key)));
}

function buildPart(uploadId: string, index: number) {
  const offsetBytes = index * UPLOAD_CHUNK_SIZE_BYTES;
  const data = TWO_PART_DATA.subarray(offsetBytes, offsetBytes + UPLOAD_CHUNK_SIZE_BYTES);
  return { uploadId, index, offsetBytes, data };
}

async function startUpload() {
  const uploadId = await storage.createUpload(key);
  await storage.writePart(key, buildPart(uploadId, 0));
  return uploadId;
}

async function finishUpload(uploadId: string, instance = storage) {
  await instance.writePart(key, buildPart(uploadId, 1));
  await instance.completeUpload(key, uploadId);
}

function testStorageContract() {
  it('reads a written file', async () => {
    await writeObject(key, 'harbour');
    expect(await text(await storage.createReadStream(key))).toBe('harbour');
  });

  it('reads an inclusive byte range', async () => {
    await writeObject(key, 'harbour');
    expect(await text(await storage.createReadStream(key, { start: 1, end: 3 }))).toBe('arb');
  });

  it.each([0, 7])('reports a size of %i bytes', async (sizeBytes) => {
    await writeObject(key, Buffer.alloc(sizeBytes));
    expect(await storage.getSizeBytes(key)).toBe(sizeBytes);
  });

  it('replaces an object with a 20 MB file', async () => {
    const content = randomBytes(20_000_000);
    await writeObject(key, 'harbour');
    await writeObject(key, content);
    expect(await hasContent(content)).toBe(true);
  });

  it('provides an object as a local file', async () => {
    await writeObject(key, 'harbour');
    expect(await storage.useLocalFile(key, (path) => readFile(path, 'utf8'))).toBe('harbour');
  });

  it('provides one local file until the last of its concurrent users finishes', async () => {
    await writeObject(key, 'harbour');
    const content = await storage.useLocalFile(key, async () => {
      const pathOfFinishedCall = await storage.useLocalFile(key, (path) => Promise.resolve(path));
      return readFile(pathOfFinishedCall, 'utf8');
    });
    expect(content).toBe('harbour');
  });

  it('rejects reading a missing object', async () => {
    await expect(storage.createReadStream(key)).rejects.toThrow();
  });

  it('joins parts that different instances wrote', async () => {
    await finishUpload(await startUpload(), await openStorage(environment));
    expect(await hasContent(TWO_PART_DATA)).toBe(true);
  });

  it('accepts a repeated part', async () => {
    const uploadId = await startUpload();
    await storage.writePart(key, buildPart(uploadId, 0));
    await finishUpload(uploadId);
    expect(await hasContent(TWO_PART_DATA)).toBe(true);
  });

  it('accepts a repeat of the last part and the completion', async () => {
    const uploadId = await startUpload();
    await finishUpload(uploadId);
    await finishUpload(uploadId);
    expect(await hasContent(TWO_PART_DATA)).toBe(true);
  });

  it('accepts a second upload to the key of an unfinished one', async () => {
    await startUpload();
    await finishUpload(await startUpload());
    expect(await hasContent(TWO_PART_DATA)).toBe(true);
  });

  it('keeps a copy after its source is deleted', async () => {
    await writeObject(`${prefix}source/original`, 'harbour');
    await storage.copyObject(`${prefix}source/original`, key);
    await storage.deleteByPrefix(`${prefix}source/`);
    expect(await text(await storage.createReadStream(key))).toBe('harbour');
  });

  it('keeps the source when an upload replaces its copy', async () => {
    await writeObject(`${prefix}source`, 'harbour');
    await storage.copyObject(`${prefix}source`, key);
    await finishUpload(await startUpload());
    expect(await text(await storage.createReadStream(`${prefix}source`))).toBe('harbour');
  });

  it('deletes nested objects under a prefix', async () => {
    await writeObject(`${prefix}exports/1/file`, 'harbour');
    await storage.deleteByPrefix(prefix);
    await expect(storage.getSizeBytes(`${prefix}exports/1/file`)).rejects.toThrow();
  });

  it('deletes an unfinished upload under a prefix', async () => {
    const uploadId = await startUpload();
    await storage.deleteByPrefix(prefix);
    await expect(finishUpload(uploadId)).rejects.toThrow();
  });

  it('keeps objects outside a deleted prefix', async () => {
    await writeObject(key, 'harbour');
    await storage.deleteByPrefix(`${prefix}exports/`);
    expect(await storage.getSizeBytes(key)).toBe(7);
  });
}

describe('directory storage', () => {
  beforeAll(() => {
    environment = { STORAGE_DIRECTORY: join(directory, 'storage') };
  });

  testStorageContract();
});

describe.runIf(hasS3Server())('S3 storage', () => {
  beforeAll(async () => {
    const s3Server = await startS3Server(directory);
    environment = s3Server.environment;
    return s3Server.stop;
  });

  testStorageContract();

  it('names the bucket when the secret key is wrong', async () => {
    await expect(openStorage({ ...environment, S3_SECRET_ACCESS_KEY: 'wrong' })).rejects.toThrow(
      'Cannot access S3_BUCKET (cuefinch)',
    );
  });
});
