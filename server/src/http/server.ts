import { once } from 'node:events';
import type { Server } from 'node:http';
import type { Express } from 'express';

/** Media streams can stay open for hours, so they are cut after this time. */
const CLOSE_TIMEOUT_MS = 10_000;
/** Longer than the idle timeouts of proxies and clients, which would otherwise reuse a closed socket. */
const KEEP_ALIVE_TIMEOUT_MS = 620_000;
const IDLE_CHECK_INTERVAL_MS = 100;

export async function startHttpServer(app: Express, port: number, host: string): Promise<Server> {
  const server = app.listen(port, host);
  server.keepAliveTimeout = KEEP_ALIVE_TIMEOUT_MS;
  await once(server, 'listening');
  return server;
}

/** Stops accepting connections and waits for running requests. */
export async function stopHttpServer(server: Server): Promise<void> {
  const idleTimer = setInterval(() => server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
  const closeTimer = setTimeout(() => server.closeAllConnections(), CLOSE_TIMEOUT_MS);
  server.close();
  await once(server, 'close');
  clearInterval(idleTimer);
  clearTimeout(closeTimer);
}
