import { existsSync } from 'node:fs';
import { rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import type { Logger } from 'pino';
import type { SpeechRecognizer } from '../../src/engines/speech/recognizer.ts';
import type { Storage } from '../../src/storage/storage.ts';
import { fakeRecognizer } from './scripted-speech.ts';

/** A fault is active in every process while the storage directory has a file of its name. */
type Fault = 'recognition-blocked' | 'storage-full';

const FAULT_CHECK_INTERVAL_MS = 100;

export function enableFault(storageDirectory: string, fault: Fault): Promise<void> {
  return writeFile(join(storageDirectory, fault), '');
}

export function disableFault(storageDirectory: string, fault: Fault): Promise<void> {
  return rm(join(storageDirectory, fault));
}

function isFaultEnabled(storageDirectory: string, fault: Fault): boolean {
  return existsSync(join(storageDirectory, fault));
}

/** Saves one checkpoint, waits while "recognition-blocked" is enabled, and logs each step. */
export function createBlockableRecognizer(
  storageDirectory: string,
  logger: Logger,
): SpeechRecognizer {
  return {
    ...fakeRecognizer,
    async recognize(request) {
      const { mediaPath, checkpoints, onCheckpoint, signal } = request;
      await onCheckpoint?.({ index: 0, data: 'first chunk' });
      logger.info({ mediaPath, checkpoints }, 'Recognition started');
      try {
        while (isFaultEnabled(storageDirectory, 'recognition-blocked')) {
          await sleep(FAULT_CHECK_INTERVAL_MS, undefined, { signal });
        }
        return await fakeRecognizer.recognize(request);
      } finally {
        logger.info({ mediaPath, isAborted: signal?.aborted }, 'Recognition ended');
      }
    },
  };
}

/** While "storage-full" is enabled, a write stores half of its part and then fails. */
export function createFillableStorage(storage: Storage, storageDirectory: string): Storage {
  return {
    ...storage,
    async writePart(key, part) {
      if (!isFaultEnabled(storageDirectory, 'storage-full')) return storage.writePart(key, part);
      await storage.writePart(key, { ...part, data: part.data.subarray(0, part.data.length / 2) });
      throw Object.assign(new Error('No space left on device'), { code: 'ENOSPC' });
    },
  };
}
