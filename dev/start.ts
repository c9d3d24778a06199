/** `npm run dev`: starts the server's dev entry and, once it is ready, Expo. */
import { fork, type ChildProcess } from 'node:child_process';
import { existsSync } from 'node:fs';
import { resolve } from 'node:path';

const SERVER_DIRECTORY = resolve(__dirname, '../server');
const API_PORT = process.env.PORT ?? '4000';
const EXPO_PORT = process.env.EXPO_PORT ?? '8081';

const children: ChildProcess[] = [];

function stopChildren(): void {
  for (const child of children) child.kill('SIGTERM');
}

/** When either process exits, the other is stopped. */
function superviseChild(child: ChildProcess): ChildProcess {
  children.push(child);
  return child.once('exit', (exitCode) => {
    process.exitCode ||= exitCode ?? 0;
    stopChildren();
  });
}

function startExpo(): void {
  console.log(`Browser preview: http://localhost:${EXPO_PORT}\n`);
  const expoArguments = ['start', '--dev-client', '--scheme', 'cuefinch', '--port', EXPO_PORT];
  // The project uses none of Expo's online services, and must start without the internet.
  const env = { EXPO_OFFLINE: '1', ...process.env, EXPO_PUBLIC_API_PORT: API_PORT };
  superviseChild(fork(require.resolve('expo/bin/cli'), expoArguments, { cwd: __dirname, env }));
}

function startServer(): ChildProcess {
  const env = { ...process.env, PORT: API_PORT };
  return superviseChild(
    fork('dev/main.ts', { cwd: SERVER_DIRECTORY, execArgv: ['--import', 'tsx'], env }),
  );
}

if (!existsSync(resolve(SERVER_DIRECTORY, 'node_modules'))) {
  console.error("The server's packages are not installed. Run: npm ci --prefix server");
  process.exit(1);
}
process.on('SIGINT', stopChildren).on('SIGTERM', stopChildren);
startServer().once('message', startExpo);
