import { z } from 'zod';
import { createAccountServices } from './account-services.ts';
import { parseEnvironment } from './configuration.ts';
import { closeDependencies, openDependencies } from './dependencies.ts';
import { createApp } from './http/app.ts';
import { startHttpServer, stopHttpServer } from './http/server.ts';
import { runUntilSignal } from './process-lifecycle.ts';

const variablesSchema = z.object({
  HOST: z.string().default('0.0.0.0'),
  PORT: z.coerce.number().int().min(1).max(65535).default(4000),
  TRUSTED_PROXY_COUNT: z.coerce.number().int().nonnegative().default(0),
});

await runUntilSignal(async () => {
  const { HOST, PORT, TRUSTED_PROXY_COUNT } = parseEnvironment(variablesSchema, process.env);
  const dependencies = await openDependencies(process.env, createAccountServices(process.env));
  const app = createApp(dependencies).set('trust proxy', TRUSTED_PROXY_COUNT);
  const server = await startHttpServer(app, PORT, HOST);
  dependencies.logger.info({ port: PORT }, 'API started');

  return async () => {
    await stopHttpServer(server);
    await closeDependencies(dependencies);
  };
});
