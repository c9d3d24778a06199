import { once } from 'node:events';
import { cp } from 'node:fs/promises';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { resolve } from 'node:path';
import sirv from 'sirv';
import { bundlePanel } from '../bundle.ts';

const SAMPLE_DIRECTORY = resolve(__dirname, '../../server/dev/sample');

interface PanelServerOptions {
  /** 0 picks a free port. */
  port: number;
  outputDirectory: string;
  defaultServerUrl: string;
}

/** Bundles the dev entry and serves it, with the sample media under /Footage. */
export async function servePanel({
  port,
  outputDirectory,
  defaultServerUrl,
}: PanelServerOptions): Promise<{ url: string; stop(): void }> {
  await bundlePanel({ entryPath: 'dev/main.ts', outputDirectory, defaultServerUrl });
  await cp(SAMPLE_DIRECTORY, resolve(outputDirectory, 'Footage'), { recursive: true });
  const server = createServer(sirv(outputDirectory));
  await once(server.listen(port, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    stop: () => server.close(),
  };
}
