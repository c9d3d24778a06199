import { setTimeout as sleep } from 'node:timers/promises';
import type { TestServer } from './TestServer.ts';

const POLL_INTERVAL_MS = 100;
const TIMEOUT_MS = 60_000;

/** Returns the code in the mail to `email` whose subject starts with `subjectPrefix`. */
export async function waitForMailCode(
  server: TestServer,
  email: string,
  subjectPrefix: string,
): Promise<string> {
  const deadlineMs = Date.now() + TIMEOUT_MS;
  while (Date.now() < deadlineMs) {
    const messages = await server.listMail(email);
    const message = messages.find(({ subject }) => subject.startsWith(subjectPrefix));
    const code = message?.text.match(/^\w{4}(-\w{4})+$/m)?.[0];
    if (code) return code;
    await sleep(POLL_INTERVAL_MS);
  }
  throw new Error(`No "${subjectPrefix}" mail reached ${email} within ${TIMEOUT_MS} ms`);
}
