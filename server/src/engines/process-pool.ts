import { createRequire } from 'node:module';
import { extname } from 'node:path';
import { pathToFileURL } from 'node:url';
import { Tinypool } from 'tinypool';

/** An idle process exits, which returns its models' memory to the system. */
const IDLE_TIMEOUT_MS = 60_000;

/** ".ts" when run from source, and ".js" in the compiled build. */
const MODULE_EXTENSION = extname(import.meta.url);

type TaskHandlers = Record<string, (task: never) => unknown>;

/** `Handlers` is the type of the worker module, whose exported functions run the tasks. */
export interface ProcessPool<Handlers extends TaskHandlers> {
  runTask<Name extends keyof Handlers & string>(
    name: Name,
    task: Parameters<Handlers[Name]>[0],
  ): Promise<Awaited<ReturnType<Handlers[Name]>>>;
  /** Replaces every process, once it has finished its task. */
  recycleProcesses(): Promise<void>;
  close(): Promise<void>;
}

function listLoaderArguments(): string[] {
  if (MODULE_EXTENSION !== '.ts') return [];
  return ['--import', pathToFileURL(createRequire(import.meta.url).resolve('tsx')).href];
}

/**
 * Runs tasks in up to `processCount` child processes, so that they neither block the event loop
 * nor, if native code crashes, end the caller. `workerUrl` has no file extension.
 */
export function createProcessPool<Handlers extends TaskHandlers>(
  workerUrl: URL,
  processCount: number,
  environment: Record<string, string> = {},
): ProcessPool<Handlers> {
  const pool = new Tinypool({
    runtime: 'child_process',
    serialization: 'advanced',
    filename: workerUrl.href + MODULE_EXTENSION,
    execArgv: listLoaderArguments(),
    // The processes inherit no variable. Without this one, ONNX Runtime reports usage to Microsoft.
    env: { ORT_DISABLE_TELEMETRY: '1', ...environment },
    minThreads: 0,
    maxThreads: processCount,
    idleTimeout: IDLE_TIMEOUT_MS,
  });

  // Tinypool does not replace a process that died, so its queue could otherwise wait forever.
  const cancelOrphanedTasks = (): void => {
    if (pool.threads.length === 0) pool.cancelPendingTasks();
  };
  pool.on('error', cancelOrphanedTasks);

  return {
    runTask: (name, task) =>
      // An error arrives from another process as a plain object.
      pool.run(task, { name }).catch((error: { message: string }) => {
        cancelOrphanedTasks();
        throw new Error(`Task ${name} failed: ${error.message}`, { cause: error });
      }),
    recycleProcesses: () => pool.recycleWorkers(),
    close: () => pool.destroy(),
  };
}
