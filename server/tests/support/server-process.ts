import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';
import { waitUntil } from './test-client.ts';

export const SERVER_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url));
/** As in the start:api script. */
export const API_HEAP_OPTION = '--max-semi-space-size=4';

const START_MESSAGES = ['API started', 'Worker started'];
const REQUEST_LOG_FRAGMENT = '"msg":"request completed"';

export interface LogEntry {
  msg: string;
  [field: string]: unknown;
}

export interface ServerProcess {
  pid: number;
  /** What the process has logged, other than completed requests. */
  logEntries: LogEntry[];
  /** Resolves to the exit code, which is null if the signal killed the process. */
  stop(signal: 'SIGTERM' | 'SIGKILL'): Promise<number | null>;
}

/** Runs an API or worker entry in a child process, and resolves once it has logged its start. */
export async function startServerProcess(
  nodeArguments: string[],
  environment: NodeJS.ProcessEnv,
): Promise<ServerProcess> {
  const child = spawn(process.execPath, nodeArguments, {
    cwd: SERVER_DIRECTORY,
    env: { PATH: process.env.PATH, HOME: process.env.HOME, ...environment },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exit = once(child, 'exit');
  const logEntries: LogEntry[] = [];
  createInterface(child.stdout).on('line', (line) => {
    if (line.startsWith('{') && !line.includes(REQUEST_LOG_FRAGMENT))
      logEntries.push(JSON.parse(line));
  });

  await waitUntil(
    () => child.exitCode !== null || logEntries.some(({ msg }) => START_MESSAGES.includes(msg)),
    Boolean,
  );
  if (child.exitCode !== null) {
    throw new Error(`node ${nodeArguments.join(' ')} exited with code ${child.exitCode}`);
  }
  return {
    pid: Number(child.pid),
    logEntries,
    async stop(signal) {
      child.kill(signal);
      await exit;
      return child.exitCode;
    },
  };
}
