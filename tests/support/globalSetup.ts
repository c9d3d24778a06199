import { startTestServerProcess } from './testServerProcess.ts';

/** Starts the server that the app's Jest tests share. Each test creates users of its own. */
export default async function startSharedServer(): Promise<void> {
  const server = await startTestServerProcess();
  process.env.TEST_SERVER_URL = server.url;
  Reflect.set(globalThis, 'stopTestServer', server.stop);
}
