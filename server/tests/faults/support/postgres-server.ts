import { execFile, spawnSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { findFreePorts } from '../../support/free-ports.ts';

export interface PostgresServer {
  databaseUrl: string;
  start(): Promise<void>;
  /** Stops without a checkpoint, so that the next start runs crash recovery. */
  crash(): Promise<void>;
  remove(): Promise<void>;
}

export function hasPostgresPrograms(): boolean {
  return spawnSync('initdb', ['--version']).status === 0;
}

/** PostgreSQL refuses to run as root. */
async function runPostgresProgram(...command: string[]): Promise<void> {
  const prefix = process.getuid?.() === 0 ? ['runuser', '--user', 'postgres', '--'] : [];
  const [program, ...programArguments] = [...prefix, ...command];
  await promisify(execFile)(program, programArguments, { cwd: tmpdir() });
}

/** Starts a PostgreSQL server with a temporary data directory on a free loopback port. */
export async function startPostgresServer(): Promise<PostgresServer> {
  const dataDirectory = join(tmpdir(), `cuefinch-postgres-${randomUUID()}`);
  await runPostgresProgram(
    'initdb',
    `--pgdata=${dataDirectory}`,
    '--username=cuefinch',
    '--auth=trust',
    '--encoding=UTF8',
    '--no-locale',
    '--no-sync',
  );
  const [port] = await findFreePorts(1);
  const settings = `-p ${port} -c listen_addresses=127.0.0.1 -c unix_socket_directories=`;
  const runPgCtl = (...programArguments: string[]) =>
    runPostgresProgram('pg_ctl', `--pgdata=${dataDirectory}`, ...programArguments);

  const server: PostgresServer = {
    databaseUrl: `postgres://cuefinch@127.0.0.1:${port}/cuefinch`,
    start: () => runPgCtl('start', '--log', join(dataDirectory, 'log'), '--options', settings),
    crash: () => runPgCtl('stop', '--mode=immediate'),
    async remove() {
      await server.crash();
      await rm(dataDirectory, { recursive: true });
    },
  };
  await server.start();
  return server;
}
