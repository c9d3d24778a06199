import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createDatabaseIfMissing, dropDatabase } from '../../dev/database.ts';
import { startMailServer } from '../../dev/mail-server.ts';
import { createDatabase, type Database } from '../../src/database/database.ts';
import { createLogger } from '../../src/logger.ts';
import type { MailMessage } from '../../src/mail/mailer.ts';
import { findFreePorts } from './free-ports.ts';
import { API_HEAP_OPTION, startServerProcess, type ServerProcess } from './server-process.ts';
import { createTestDatabaseUrl } from './test-server.ts';

type ProcessRole = 'api' | 'worker';

export const STAND_IN_ENTRIES = {
  api: [API_HEAP_OPTION, '--import', 'tsx', 'tests/support/stand-in-entry.ts', 'api'],
  worker: ['--import', 'tsx', 'tests/support/stand-in-entry.ts', 'worker'],
};

interface ClusterOptions {
  /** Node's arguments for each kind of process. */
  entries: Record<ProcessRole, string[]>;
  processCountPerRole: number;
  environment?: NodeJS.ProcessEnv;
}

/** API processes and workers that share a database and a storage directory of their own. */
export interface Cluster {
  /** The URL of the first API process. */
  url: string;
  apiUrls: string[];
  environment: { DATABASE_URL: string; SMTP_URL: string };
  dependencies: { database: Database };
  storageDirectory: string;
  mailMessages: MailMessage[];
  processes: Record<ProcessRole, ServerProcess[]>;
  /** Starts the process at `index`, to replace one that has stopped. */
  startProcess(role: ProcessRole, index: number): Promise<void>;
  stop(): Promise<void>;
}

export async function startCluster(options: ClusterOptions): Promise<Cluster> {
  const mailMessages: MailMessage[] = [];
  const mailServer = await startMailServer((message) => mailMessages.push(message));
  const storageDirectory = await mkdtemp(join(tmpdir(), 'cuefinch-storage-'));
  const ports = await findFreePorts(options.processCountPerRole);
  const apiUrls = ports.map((port) => `http://127.0.0.1:${port}`);
  const environment = {
    DATABASE_URL: createTestDatabaseUrl(),
    STORAGE_DIRECTORY: storageDirectory,
    HOST: '127.0.0.1',
    PUBLIC_URL: apiUrls[0],
    SMTP_URL: mailServer.smtpUrl,
    MAIL_FROM: 'hello@cuefinch.test',
    ...options.environment,
  };
  await createDatabaseIfMissing(environment.DATABASE_URL);
  const database = createDatabase(environment.DATABASE_URL, createLogger('silent'));
  const processes: Cluster['processes'] = { api: [], worker: [] };

  async function startProcess(role: ProcessRole, index: number): Promise<void> {
    const PORT = String(ports[index]);
    processes[role][index] = await startServerProcess(options.entries[role], {
      ...environment,
      PORT,
    });
  }

  async function stop(): Promise<void> {
    await Promise.all(
      Object.values(processes)
        .flat()
        .map((child) => child.stop('SIGTERM')),
    );
    await Promise.all([database.close(), mailServer.close()]);
    await dropDatabase(environment.DATABASE_URL);
    await rm(storageDirectory, { recursive: true, force: true });
  }

  const starts = ports.flatMap((_, index) => [
    startProcess('api', index),
    startProcess('worker', index),
  ]);
  try {
    await Promise.all(starts);
  } catch (error) {
    await Promise.allSettled(starts);
    await stop();
    throw error;
  }
  return {
    url: apiUrls[0],
    apiUrls,
    environment,
    dependencies: { database },
    storageDirectory,
    mailMessages,
    processes,
    startProcess,
    stop,
  };
}
