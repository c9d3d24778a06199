import { hash } from '@node-rs/argon2';
import { grantFreeTrial } from '../billing/free-trial.ts';
import type { Transaction } from '../database/database.ts';
import type { Dependencies } from '../dependencies.ts';
import { ApiError } from '../http/api-error.ts';
import { emailCodeJob, requestEmailCode, verifyEmail } from './email-codes.ts';
import { assertPasswordUnchanged, checkPassword } from './passwords.ts';
import { assertEmailDomainAllowed } from './policy.ts';
import type { SignInInput, SignInResult, SignUpInput } from './schemas.ts';
import { startSession } from './sessions.ts';
import { insertUser, type NewUser } from './user-queries.ts';

/** The on-premise edition issues no session to an account whose email is not verified. */
function createUnverifiedEmailError(): ApiError {
  return new ApiError(403, 'email_not_verified', 'Sign in with the emailed verificationCode');
}

/** Returns the new user's id. */
export async function createAccount(
  transaction: Transaction,
  { authPolicy, edition }: Dependencies,
  user: NewUser,
): Promise<string> {
  assertEmailDomainAllowed(authPolicy, user.email);
  const userId = await insertUser(transaction, user);
  if (!userId) throw new ApiError(409, 'email_taken', 'An account with this email exists');
  if (edition === 'hosted') await grantFreeTrial(transaction, userId);
  return userId;
}

export async function signUp(
  dependencies: Dependencies,
  { email, displayName, password, deviceName }: SignUpInput,
): Promise<SignInResult> {
  const { database, edition, queue } = dependencies;
  const user = { email, displayName, passwordHash: await hash(password) };
  const userId = await database.runTransaction(async (transaction) => {
    const newUserId = await createAccount(transaction, dependencies, user);
    await queue.enqueue(transaction, emailCodeJob, { userId: newUserId, purpose: 'verification' });
    return newUserId;
  });
  if (edition === 'on-premise') throw createUnverifiedEmailError();
  return startSession(database, edition, userId, deviceName);
}

export async function signIn(
  dependencies: Dependencies,
  { email, password, verificationCode, deviceName }: SignInInput,
): Promise<SignInResult> {
  const { database, edition } = dependencies;
  const credentials = await checkPassword(database, email, password);
  if (!credentials) {
    throw new ApiError(401, 'invalid_credentials', 'The email or password is incorrect');
  }

  if (edition === 'on-premise' && !credentials.isEmailVerified) {
    if (verificationCode === undefined) {
      await requestEmailCode(dependencies, 'verification', email);
      throw createUnverifiedEmailError();
    }
    await verifyEmail(database, email, verificationCode);
  }

  return database.runTransaction(async (transaction) => {
    await assertPasswordUnchanged(transaction, credentials);
    return startSession(transaction, edition, credentials.userId, deviceName);
  });
}
