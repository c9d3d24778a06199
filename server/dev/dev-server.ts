import type { AddressInfo } from 'node:net';
import express, { Router } from 'express';
import type { AccountServices } from '../src/account-services.ts';
import {
  closeDependencies,
  openDependencies,
  type Engines,
  type WorkerDependencies,
} from '../src/dependencies.ts';
import { createApp } from '../src/http/app.ts';
import { startHttpServer, stopHttpServer } from '../src/http/server.ts';
import { startWorker } from '../src/start-worker.ts';
import { startDevAccountServices, type DevAccountOptions } from './account-services.ts';
import { createDatabaseIfMissing } from './database.ts';

interface DevServerOptions extends Omit<DevAccountOptions, 'router'> {
  environment: NodeJS.ProcessEnv & { DATABASE_URL: string };
  engines: Engines;
  /** Replaces some of the default stand-ins. */
  accountServices?: Partial<AccountServices>;
  host: string;
  /** 0 selects a free port. */
  port: number;
  /** The host name by which clients reach the server. */
  publicHostname: string;
}

export interface DevServer {
  url: string;
  dependencies: WorkerDependencies;
  /** Routes added here are served ahead of the API. */
  router: Router;
  stop(): Promise<void>;
}

/** Runs the API and a worker in this process, with stand-ins for the outside services. */
export async function startDevServer(options: DevServerOptions): Promise<DevServer> {
  const { engines, host, port, publicHostname, onMail } = options;
  await createDatabaseIfMissing(options.environment.DATABASE_URL);

  const router = Router();
  const app = express().use(router);
  const httpServer = await startHttpServer(app, port, host);
  const url = `http://${publicHostname}:${(httpServer.address() as AddressInfo).port}`;
  const environment = { PUBLIC_URL: url, ...options.environment };

  const standIns = await startDevAccountServices({ environment, router, onMail });
  const accountServices = { ...standIns, ...options.accountServices };
  const dependencies = { ...(await openDependencies(environment, accountServices)), ...engines };
  await startWorker(dependencies);
  app.use(createApp(dependencies));

  return {
    url,
    dependencies,
    router,
    async stop() {
      const stopping = stopHttpServer(httpServer);
      httpServer.closeAllConnections();
      await stopping;
      await closeDependencies(dependencies);
      await Promise.all([engines.recognizer.close(), engines.translator.close(), standIns.close()]);
    },
  };
}
