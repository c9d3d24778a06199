import { mkdtempSync, statSync } from 'node:fs';
import { readdir, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const NAME_PREFIX = 'cuefinch-work-';

export function createTemporaryDirectory(): string {
  return mkdtempSync(join(tmpdir(), NAME_PREFIX));
}

/** Calls `operation` with a new directory that is deleted when the operation settles. */
export async function useTemporaryDirectory<Result>(
  operation: (directory: string) => Promise<Result>,
): Promise<Result> {
  const directory = createTemporaryDirectory();
  try {
    return await operation(directory);
  } finally {
    await rm(directory, { recursive: true, force: true });
  }
}

/** Deletes the directories of killed processes: those unmodified for more than `maxAgeSec`. */
export async function deleteStaleTemporaryDirectories(maxAgeSec: number): Promise<void> {
  const names = (await readdir(tmpdir())).filter((name) => name.startsWith(NAME_PREFIX));
  for (const name of names) {
    const directory = join(tmpdir(), name);
    const stats = statSync(directory, { throwIfNoEntry: false });
    if (stats && Date.now() - stats.mtimeMs > maxAgeSec * 1000) {
      await rm(directory, { recursive: true, force: true });
    }
  }
}
