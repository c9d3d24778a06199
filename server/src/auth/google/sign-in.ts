import { z } from 'zod';
import type { Database, Transaction } from '../../database/database.ts';
import type { Dependencies } from '../../dependencies.ts';
import { ApiError } from '../../http/api-error.ts';
import { confirmEmailOwnership } from '../email-codes.ts';
import { assertPasswordUnchanged, requirePassword } from '../passwords.ts';
import { deviceNameSchema, passwordSchema, type SignInResult } from '../schemas.ts';
import { createAccount } from '../service.ts';
import { startSession } from '../sessions.ts';
import { hashToken } from '../tokens.ts';
import {
  findCredentials,
  findGoogleUserId,
  updateGoogleSubject,
  type Credentials,
} from '../user-queries.ts';
import { deriveCodeChallenge, type GoogleIdentity } from './client.ts';
import { consumeGrant, extendGrant, findGrantIdentity, type GrantKey } from './queries.ts';

export const googleSignInSchema = z.object({
  code: z.string(),
  codeVerifier: z.string(),
  password: passwordSchema
    .optional()
    .meta({ description: 'Links an existing account, after a password_required error.' }),
  deviceName: deviceNameSchema,
});

function createInvalidGrantError(): ApiError {
  const message = 'code is unknown, used or expired, or does not match codeVerifier';
  return new ApiError(422, 'google_sign_in_failed', message);
}

/** Returns the existing account of `email`, if any, once `password` proves it is the user's. */
async function authorizeLinking(
  database: Database,
  grantKey: GrantKey,
  email: string,
  password: string | undefined,
): Promise<Credentials | null> {
  if (!(await findCredentials(database, email))) return null;
  if (password !== undefined) return requirePassword(database, email, password);
  await extendGrant(database, grantKey);
  throw new ApiError(409, 'password_required', 'An account with this email exists', { email });
}

/** Links `identity` to `existingAccount` or to a new account, and returns the user's id. */
async function linkIdentity(
  transaction: Transaction,
  dependencies: Dependencies,
  { subject, email, displayName, isEmailHostedByGoogle }: GoogleIdentity,
  existingAccount: Credentials | null,
): Promise<string> {
  if (existingAccount) await assertPasswordUnchanged(transaction, existingAccount);
  const userId =
    existingAccount?.userId ??
    (await createAccount(transaction, dependencies, { email, displayName, passwordHash: null }));
  await updateGoogleSubject(transaction, userId, subject);
  if (isEmailHostedByGoogle) await confirmEmailOwnership(transaction, userId, email);
  return userId;
}

export async function signInWithGoogle(
  dependencies: Dependencies,
  { code, codeVerifier, password, deviceName }: z.infer<typeof googleSignInSchema>,
): Promise<SignInResult> {
  const { database, edition } = dependencies;
  const grantKey = {
    codeHash: hashToken(code),
    appCodeChallenge: deriveCodeChallenge(codeVerifier),
  };
  const identity = await findGrantIdentity(database, grantKey);
  if (!identity) throw createInvalidGrantError();

  const linkedUserId = await findGoogleUserId(database, identity.subject);
  const existingAccount = linkedUserId
    ? null
    : await authorizeLinking(database, grantKey, identity.email, password);

  return database.runTransaction(async (transaction) => {
    if (!(await consumeGrant(transaction, grantKey))) throw createInvalidGrantError();
    const userId =
      linkedUserId ?? (await linkIdentity(transaction, dependencies, identity, existingAccount));
    return startSession(transaction, edition, userId, deviceName);
  });
}
