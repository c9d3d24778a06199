import { execSync } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { resolve } from 'node:path';
import sirv from 'sirv';

const DEV_DIRECTORY = resolve(__dirname, '../../dev');

/** Exports the dev entry for the browser and serves it at APP_URL. REUSE_WEB_BUILD skips the export. */
export default async function serveWebBuild(): Promise<() => void> {
  if (!process.env.REUSE_WEB_BUILD) {
    execSync('npx expo export --platform web --no-minify', {
      cwd: DEV_DIRECTORY,
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    });
  }
  const server = createServer(sirv(resolve(DEV_DIRECTORY, 'dist'), { single: true }));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  process.env.APP_URL = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  return () => void server.close();
}
