import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import { runner } from 'node-pg-migrate';
import type { Logger } from 'pino';

/** Applies pending migrations. Concurrent callers wait on an advisory lock. */
export async function migrateDatabase(databaseUrl: string, logger: Logger): Promise<void> {
  // The subpath import resolves to the same file from src/ and from dist/.
  const serverDirectory = dirname(createRequire(import.meta.url).resolve('#package.json'));
  await runner({
    databaseUrl,
    dir: join(serverDirectory, 'migrations'),
    direction: 'up',
    migrationsTable: 'migrations',
    advisoryLockMode: 'wait',
    log: (message) => logger.debug(message),
  }).catch((cause: unknown) => {
    throw new Error('Cannot migrate the database at DATABASE_URL', { cause });
  });
}
