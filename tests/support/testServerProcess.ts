import { fork } from 'node:child_process';
import { once } from 'node:events';
import { resolve } from 'node:path';

export interface TestServerOptions {
  /** Server configuration, such as EDITION. */
  environment?: Record<string, string>;
  /** These engines use the models in MODEL_DIRECTORY instead of fakes. */
  realEngines?: ('speech' | 'translation')[];
}

export interface TestServerProcess {
  url: string;
  stop(): Promise<void>;
}

/** Starts the real API and a worker, on a database of their own, in a child process. */
export async function startTestServerProcess(
  options: TestServerOptions = {},
): Promise<TestServerProcess> {
  const child = fork('tests/support/serve.ts', [JSON.stringify(options)], {
    cwd: resolve(__dirname, '../../server'),
    execArgv: ['--import', 'tsx'],
  });
  const url = await new Promise<string>((resolveUrl, reject) => {
    child.once('message', resolveUrl);
    child.once('exit', (code) => reject(new Error(`The test server exited with code ${code}`)));
  });
  return {
    url,
    async stop() {
      child.disconnect();
      await once(child, 'exit');
    },
  };
}
