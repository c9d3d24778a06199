import { rm } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import type { Storage } from './storage.ts';
import { createTemporaryDirectory } from './temporary-directory.ts';

interface LocalCopy {
  path: string;
  download: Promise<void>;
  callCount: number;
}

/** Returns a `useLocalFile` whose concurrent calls for one key share one temporary copy. */
export function shareDownloads(
  downloadObject: (key: string, path: string) => Promise<void>,
): Storage['useLocalFile'] {
  const copyByKey = new Map<string, LocalCopy>();

  function startDownload(key: string): LocalCopy {
    const path = join(createTemporaryDirectory(), 'object');
    const copy = { path, download: downloadObject(key, path), callCount: 0 };
    copyByKey.set(key, copy);
    return copy;
  }

  return async (key, operation) => {
    const copy = copyByKey.get(key) ?? startDownload(key);
    copy.callCount++;
    try {
      await copy.download;
      return await operation(copy.path);
    } finally {
      copy.callCount--;
      if (copy.callCount === 0) {
        copyByKey.delete(key);
        await rm(dirname(copy.path), { recursive: true, force: true });
      }
    }
  };
}
