/** Runs an API process or a worker, as the first argument says, with stand-ins passed in. */
import express, { Router } from 'express';
import { startDevAccountServices } from '../../dev/account-services.ts';
import { closeDependencies, openDependencies } from '../../src/dependencies.ts';
import { createApp } from '../../src/http/app.ts';
import { startHttpServer, stopHttpServer } from '../../src/http/server.ts';
import { createSmtpMailer } from '../../src/mail/mailer.ts';
import { runUntilSignal } from '../../src/process-lifecycle.ts';
import { startWorker } from '../../src/start-worker.ts';
import { createFakeTranslator } from './fake-translator.ts';
import { createBlockableRecognizer, createFillableStorage } from './fault-injection.ts';

const { STORAGE_DIRECTORY, HOST, PORT, SMTP_URL, MAIL_FROM } = process.env as Record<
  string,
  string
>;

const router = Router();
const standIns = await startDevAccountServices({ environment: process.env, router, onMail() {} });
const mailer = createSmtpMailer(SMTP_URL, MAIL_FROM);
const dependencies = await openDependencies(process.env, { ...standIns, mailer });

async function startApiProcess() {
  const storage = createFillableStorage(dependencies.storage, STORAGE_DIRECTORY);
  const app = express().use(router, createApp({ ...dependencies, storage }));
  const server = await startHttpServer(app, Number(PORT), HOST);
  dependencies.logger.info('API started');
  return async () => {
    await stopHttpServer(server);
    await closeDependencies(dependencies);
  };
}

async function startWorkerProcess() {
  const recognizer = createBlockableRecognizer(STORAGE_DIRECTORY, dependencies.logger);
  await startWorker({ ...dependencies, recognizer, translator: createFakeTranslator() });
  dependencies.logger.info('Worker started');
  return () => closeDependencies(dependencies);
}

await runUntilSignal(process.argv[2] === 'api' ? startApiProcess : startWorkerProcess);
