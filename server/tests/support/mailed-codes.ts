import type { MailMessage } from '../../src/mail/mailer.ts';
import { waitUntil } from './test-client.ts';

const CODE_PATTERN = /^[0-9A-Z]{4}(-[0-9A-Z]{4})+$/m;

/** Returns the code in the latest message to `email` whose subject starts with `subjectPrefix`. */
export function waitForMailedCode(
  { mailMessages }: { mailMessages: MailMessage[] },
  email: string,
  subjectPrefix = '',
): Promise<string> {
  const findCode = () =>
    mailMessages
      .findLast(({ to, subject }) => to === email && subject.startsWith(subjectPrefix))
      ?.text.match(CODE_PATTERN)?.[0] ?? '';
  return waitUntil(findCode, Boolean);
}
