import { TestServer } from './TestServer.ts';

/** The server that globalSetup.ts starts for all Jest tests. */
export const server = new TestServer(process.env.TEST_SERVER_URL ?? '');
