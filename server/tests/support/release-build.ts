import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { API_HEAP_OPTION, SERVER_DIRECTORY } from './server-process.ts';

export const RELEASE_ENTRIES = {
  api: [API_HEAP_OPTION, 'dist/server/src/api.js'],
  worker: ['dist/server/src/worker.js'],
};

export async function buildRelease(): Promise<void> {
  await promisify(execFile)('npm', ['run', 'build'], { cwd: SERVER_DIRECTORY });
}
