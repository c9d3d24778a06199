import type { Logger } from 'pino';
import { z } from 'zod';
import type { AccountServices } from './account-services.ts';
import { EDITIONS, parseEnvironment, type Edition } from './configuration.ts';
import { createDatabase, type Database } from './database/database.ts';
import { migrateDatabase } from './database/migrate.ts';
import type { SpeechRecognizer } from './engines/speech/recognizer.ts';
import type { Translator } from './engines/translation/translator.ts';
import { jobs } from './jobs.ts';
import { createLogger } from './logger.ts';
import { startQueue, type Queue } from './queue/queue.ts';
import { openStorage } from './storage/open-storage.ts';
import type { Storage } from './storage/storage.ts';

/** What every route handler and job receives. */
export interface Dependencies extends AccountServices {
  edition: Edition;
  logger: Logger;
  database: Database;
  queue: Queue;
  storage: Storage;
}

export interface Engines {
  recognizer: SpeechRecognizer;
  translator: Translator;
}

export type WorkerDependencies = Dependencies & Engines;

const variablesSchema = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'Expected a postgres:// URL'),
  EDITION: z.enum(EDITIONS).default('hosted'),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info', 'debug']).default('info'),
  LOG_ERROR_MESSAGES: z.stringbool().default(false),
});

/** Migrates the database and connects to it. */
export async function openDependencies(
  environment: NodeJS.ProcessEnv,
  accountServices: AccountServices,
): Promise<Dependencies> {
  const { DATABASE_URL, EDITION, LOG_LEVEL, LOG_ERROR_MESSAGES } = parseEnvironment(
    variablesSchema,
    environment,
  );
  const logger = createLogger(LOG_LEVEL, { includesErrorMessages: LOG_ERROR_MESSAGES });
  const storage = await openStorage(environment);
  await migrateDatabase(DATABASE_URL, logger);
  return {
    ...accountServices,
    edition: EDITION,
    logger,
    storage,
    database: createDatabase(DATABASE_URL, logger),
    queue: await startQueue(DATABASE_URL, jobs, logger),
  };
}

export async function closeDependencies({ queue, database }: Dependencies): Promise<void> {
  await queue.stop();
  await database.close();
}
