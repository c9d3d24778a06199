import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { DEFAULT_DATABASE_URL, dropDatabase, replaceDatabaseName } from '../../dev/database.ts';
import { startDevServer, type DevServer } from '../../dev/dev-server.ts';
import { insertReadyProject, type ReadyProjectOptions } from '../../dev/ready-project.ts';
import type { AccountServices } from '../../src/account-services.ts';
import type { Engines } from '../../src/dependencies.ts';
import type { MailMessage } from '../../src/mail/mailer.ts';
import type { Job } from '../../src/queue/job.ts';
import { createFakeTranslator } from './fake-translator.ts';
import { createLongTranscript, createScriptedSegments, fakeRecognizer } from './scripted-speech.ts';
import { getTestMediaPath } from './test-media.ts';

interface TestServerOptions extends Partial<Engines> {
  environment?: NodeJS.ProcessEnv;
  accountServices?: Partial<AccountServices>;
}

export interface TestProjectOptions extends Partial<ReadyProjectOptions> {
  /** Generates a transcript of this length, and extends the project's duration to hold it. */
  wordCount?: number;
}

export interface TestServer extends DevServer {
  storageDirectory: string;
  mailMessages: MailMessage[];
  /** By default, a 20-second video with the three scripted paragraphs. Returns the project's id. */
  createReadyProject(ownerId: string, options?: TestProjectOptions): Promise<string>;
}

export function createTestDatabaseUrl(): string {
  const databaseName = `cuefinch_test_${randomUUID().replaceAll('-', '')}`;
  return replaceDatabaseName(process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL, databaseName);
}

async function resolveProjectOptions({
  wordCount,
  ...options
}: TestProjectOptions): Promise<ReadyProjectOptions> {
  const segments = wordCount ? createLongTranscript(wordCount) : createScriptedSegments();
  return {
    title: 'Harbour interview',
    language: 'en',
    mediaPath: await getTestMediaPath({ hasVideo: true }),
    segments,
    durationSec: wordCount ? segments[segments.length - 1].endFrame / 25 + 1 : undefined,
    ...options,
  };
}

/** Starts the API and a worker on a database, a storage directory and a port of their own. */
export async function startTestServer(options: TestServerOptions = {}): Promise<TestServer> {
  const { recognizer = fakeRecognizer, translator = createFakeTranslator() } = options;
  const databaseUrl = createTestDatabaseUrl();
  const storageDirectory = await mkdtemp(join(tmpdir(), 'cuefinch-storage-'));
  const mailMessages: MailMessage[] = [];
  const server = await startDevServer({
    environment: {
      LOG_LEVEL: process.env.LOG_LEVEL ?? 'silent',
      LOG_ERROR_MESSAGES: 'true',
      STORAGE_DIRECTORY: storageDirectory,
      ...options.environment,
      DATABASE_URL: databaseUrl,
    },
    engines: { recognizer, translator },
    accountServices: options.accountServices,
    onMail: (message) => mailMessages.push(message),
    host: '127.0.0.1',
    publicHostname: '127.0.0.1',
    port: 0,
  });

  return {
    ...server,
    storageDirectory,
    mailMessages,
    createReadyProject: async (ownerId, projectOptions = {}) =>
      insertReadyProject(server.dependencies, ownerId, await resolveProjectOptions(projectOptions)),
    async stop() {
      await server.stop();
      await dropDatabase(databaseUrl);
      await rm(storageDirectory, { recursive: true, force: true });
    },
  };
}

/** Runs a scheduled job once, without the queue. */
export function runJob({ dependencies }: TestServer, job: Job): Promise<void> {
  return job.run({}, dependencies, new AbortController().signal);
}
