import { randomUUID } from 'node:crypto';
import {
  access,
  constants,
  copyFile,
  link,
  mkdir,
  open,
  rename,
  rm,
  stat,
  writeFile,
} from 'node:fs/promises';
import { dirname, join, resolve } from 'node:path';
import { pipeline } from 'node:stream/promises';
import type { Storage } from './storage.ts';

async function flushFile(path: string): Promise<void> {
  const file = await open(path);
  await file.sync().finally(() => file.close());
}

export function createDirectoryStorage(rootDirectory: string): Storage {
  const getPath = (key: string): string => resolve(rootDirectory, key);

  /** Unlinks an existing file, because overwriting it would also change its hard links. */
  async function prepareNewFile(key: string): Promise<void> {
    await mkdir(dirname(getPath(key)), { recursive: true });
    await rm(getPath(key), { force: true });
  }

  return {
    checkAccess: () => access(rootDirectory, constants.W_OK),

    async createUpload(key) {
      await prepareNewFile(key);
      await writeFile(getPath(key), '');
      return randomUUID();
    },
    async writePart(key, { offsetBytes, data }) {
      const file = await open(getPath(key), 'r+');
      await pipeline([data], file.createWriteStream({ start: offsetBytes, flush: true }));
    },
    // Parts are written in place, so the last part completes the file.
    completeUpload: () => Promise.resolve(),

    async writeFile(key, sourcePath) {
      // The directory's name is fixed, so that this call also deletes a killed writer's copy.
      const stagingDirectory = `${getPath(key)}.tmp`;
      const stagingPath = join(stagingDirectory, randomUUID());
      await mkdir(stagingDirectory, { recursive: true });
      try {
        await copyFile(sourcePath, stagingPath);
        await flushFile(stagingPath);
        await rename(stagingPath, getPath(key));
      } finally {
        await rm(stagingDirectory, { recursive: true, force: true });
      }
    },
    async copyObject(sourceKey, key) {
      await prepareNewFile(key);
      await link(getPath(sourceKey), getPath(key));
    },
    getSizeBytes: async (key) => (await stat(getPath(key))).size,
    createReadStream: async (key, range) => (await open(getPath(key))).createReadStream(range),
    useLocalFile: (key, operation) => operation(getPath(key)),
    deleteByPrefix: (prefix) => rm(getPath(prefix), { recursive: true, force: true }),
  };
}
