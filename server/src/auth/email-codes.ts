import type { Database, Transaction } from '../database/database.ts';
import type { Dependencies } from '../dependencies.ts';
import { ApiError } from '../http/api-error.ts';
import { enforceRateLimit } from '../http/rate-limit.ts';
import { activatePendingInvitations } from '../members/invitation-queries.ts';
import type { Job } from '../queue/job.ts';
import { generateCode, hashCode } from './codes.ts';
import {
  CODE_LIFETIME_MINUTES,
  consumeEmailCode,
  findRecipientEmail,
  insertEmailCode,
  type CodePurpose,
} from './email-code-queries.ts';
import { CODE_ATTEMPT_LIMIT, CODE_REQUEST_LIMIT } from './rate-limits.ts';
import { findCredentials, markEmailVerified, type Credentials } from './user-queries.ts';

const CODE_GROUP_COUNT = 2;

const MAIL_TEXTS = {
  verification: {
    subject: 'Confirm your email for Cuefinch',
    instruction: 'Enter this code in Cuefinch to confirm your email:',
  },
  password_reset: {
    subject: 'Reset your Cuefinch password',
    instruction: 'Enter this code in Cuefinch to choose a new password:',
  },
};

/** The job generates the code, so that the queue never holds it in plain text. */
export const emailCodeJob: Job<{ userId: string; purpose: CodePurpose }> = {
  name: 'send-email-code',
  concurrency: 4,
  async run({ userId, purpose }, { database, mailer }) {
    const email = await findRecipientEmail(database, userId);
    if (!email) return;
    const code = generateCode(CODE_GROUP_COUNT);
    await insertEmailCode(database, { userId, purpose, codeHash: hashCode(code) });

    const { subject, instruction } = MAIL_TEXTS[purpose];
    const footer = `It works once, within ${CODE_LIFETIME_MINUTES} minutes. If you didn’t ask for it, ignore this email.`;
    await mailer.send({ to: email, subject, text: [instruction, code, footer].join('\n\n') });
  },
};

/** Succeeds whether or not `email` has an account, and does not wait for the mail server. */
export async function requestEmailCode(
  { database, queue }: Dependencies,
  purpose: CodePurpose,
  email: string,
): Promise<void> {
  await enforceRateLimit(database, CODE_REQUEST_LIMIT, `${purpose} ${email}`);
  const credentials = await findCredentials(database, email);
  if (!credentials) return;
  await queue.enqueue(database, emailCodeJob, { userId: credentials.userId, purpose });
}

/** Records that the user controls `email`, and activates its pending invitations. */
export async function confirmEmailOwnership(
  transaction: Transaction,
  userId: string,
  email: string,
): Promise<void> {
  await markEmailVerified(transaction, userId);
  await activatePendingInvitations(transaction, userId, email);
}

/** Consumes `code` and runs `operation` in one transaction, or throws if the code is not valid. */
export async function runWithEmailCode<Result>(
  database: Database,
  { purpose, email, code }: { purpose: CodePurpose; email: string; code: string },
  operation: (transaction: Transaction, credentials: Credentials) => Promise<Result>,
): Promise<Result> {
  await enforceRateLimit(database, CODE_ATTEMPT_LIMIT, `${purpose} ${email}`);
  return database.runTransaction(async (transaction) => {
    const credentials = await findCredentials(transaction, email);
    const codeHash = hashCode(code);
    const isValid =
      credentials &&
      (await consumeEmailCode(transaction, { userId: credentials.userId, purpose, codeHash }));
    if (!isValid) throw new ApiError(422, 'invalid_code', 'The code is incorrect, used or expired');
    return operation(transaction, credentials);
  });
}

export function verifyEmail(database: Database, email: string, code: string): Promise<void> {
  return runWithEmailCode(
    database,
    { purpose: 'verification', email, code },
    (transaction, { userId }) => confirmEmailOwnership(transaction, userId, email),
  );
}
