import { spawnSync, type SpawnSyncOptions } from 'node:child_process';
import { SERVER_DIRECTORY } from './server-process.ts';

export function runCli(
  cliArguments: string[],
  options: Pick<SpawnSyncOptions, 'env' | 'input'> = {},
) {
  const nodeArguments = ['--import', 'tsx', 'src/cli.ts', ...cliArguments];
  return spawnSync(process.execPath, nodeArguments, {
    ...options,
    cwd: SERVER_DIRECTORY,
    encoding: 'utf8',
  });
}
