import { hash, verify } from '@node-rs/argon2';
import type { Database, Transaction } from '../database/database.ts';
import type { Dependencies } from '../dependencies.ts';
import { ApiError } from '../http/api-error.ts';
import { enforceRateLimit, resetRateLimit } from '../http/rate-limit.ts';
import { confirmEmailOwnership, runWithEmailCode } from './email-codes.ts';
import { PASSWORD_ATTEMPT_LIMIT } from './rate-limits.ts';
import type { PasswordChangeInput, PasswordResetInput, SignInResult } from './schemas.ts';
import { deleteUserSessions, type Session } from './session-queries.ts';
import { startSession } from './sessions.ts';
import {
  findCredentials,
  getUser,
  lockCredentials,
  updateGoogleSubject,
  updatePasswordHash,
  type Credentials,
} from './user-queries.ts';

/** Returns the credentials of `email`'s account, or null unless `password` is its password. */
export async function checkPassword(
  database: Database,
  email: string,
  password: string,
): Promise<Credentials | null> {
  await enforceRateLimit(database, PASSWORD_ATTEMPT_LIMIT, email);
  const credentials = await findCredentials(database, email);
  if (!credentials?.passwordHash) {
    // Hashing takes as long as verifying, so timing does not reveal whether the account exists.
    await hash(password);
    return null;
  }
  if (!(await verify(credentials.passwordHash, password))) return null;
  await resetRateLimit(database, PASSWORD_ATTEMPT_LIMIT, email);
  return credentials;
}

/** `checkPassword` for a caller who already knows that the account exists. */
export async function requirePassword(
  database: Database,
  email: string,
  password: string,
): Promise<Credentials> {
  const credentials = await checkPassword(database, email, password);
  if (!credentials) throw new ApiError(403, 'incorrect_password', 'The password is incorrect');
  return credentials;
}

/** Locks the user, and throws if a reset has replaced the password since it was checked. */
export async function assertPasswordUnchanged(
  transaction: Transaction,
  { userId, passwordHash }: Credentials,
): Promise<void> {
  if ((await lockCredentials(transaction, userId))?.passwordHash !== passwordHash) {
    throw new ApiError(403, 'incorrect_password', 'The password changed during the request');
  }
}

/** Ends the user's other sessions. */
export async function changePassword(
  database: Database,
  session: Session,
  { currentPassword, newPassword }: PasswordChangeInput,
): Promise<void> {
  const { email } = await getUser(database, session.userId);
  const credentials = await requirePassword(database, email, currentPassword);
  const passwordHash = await hash(newPassword);
  await database.runTransaction(async (transaction) => {
    await assertPasswordUnchanged(transaction, credentials);
    await updatePasswordHash(transaction, session.userId, passwordHash);
    await deleteUserSessions(transaction, session.userId, session.id);
  });
}

/** Ends every session of the account, and starts a new one. */
export async function resetPassword(
  { database, edition }: Dependencies,
  { email, code, password, deviceName }: PasswordResetInput,
): Promise<SignInResult> {
  const passwordHash = await hash(password);
  const result = await runWithEmailCode(
    database,
    { purpose: 'password_reset', email, code },
    async (transaction, { userId, isEmailVerified }) => {
      // Whoever linked Google to an unverified account may not be the owner of its email.
      if (!isEmailVerified) await updateGoogleSubject(transaction, userId, null);
      await confirmEmailOwnership(transaction, userId, email);
      await updatePasswordHash(transaction, userId, passwordHash);
      await deleteUserSessions(transaction, userId);
      return startSession(transaction, edition, userId, deviceName);
    },
  );
  await resetRateLimit(database, PASSWORD_ATTEMPT_LIMIT, email);
  return result;
}
