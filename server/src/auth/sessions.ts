import { randomBytes } from 'node:crypto';
import type { Edition } from '../configuration.ts';
import type { Queryable } from '../database/database.ts';
import { ApiError } from '../http/api-error.ts';
import type { SignInResult } from './schemas.ts';
import {
  extendSession,
  findSessionByTokenHash,
  insertSession,
  type Session,
} from './session-queries.ts';
import { generateToken, hashToken, SECRET_SIZE_BYTES } from './tokens.ts';
import { getUser } from './user-queries.ts';

export type { Session };

/** Limits the writes that frequent polling would otherwise cause. */
const EXTENSION_INTERVAL_MS = 60 * 60 * 1000;

/** Returns the bearer token of a new session. Only its hash is stored. */
export async function createSession(
  database: Queryable,
  userId: string,
  deviceName?: string,
): Promise<string> {
  const token = generateToken();
  await insertSession(database, {
    userId,
    tokenHash: hashToken(token),
    urlSigningKey: randomBytes(SECRET_SIZE_BYTES),
    deviceName,
  });
  return token;
}

export async function startSession(
  database: Queryable,
  edition: Edition,
  userId: string,
  deviceName: string | undefined,
): Promise<SignInResult> {
  return {
    token: await createSession(database, userId, deviceName),
    user: await getUser(database, userId),
    edition,
  };
}

export async function authenticateRequest(
  database: Queryable,
  authorizationHeader: string | undefined,
): Promise<Session> {
  const token = authorizationHeader?.match(/^Bearer (\S+)$/i)?.[1];
  const session = token && (await findSessionByTokenHash(database, hashToken(token)));
  if (!session) {
    throw new ApiError(401, 'unauthenticated', 'The bearer token is missing, unknown or expired');
  }
  if (Date.now() - Date.parse(session.lastUsedAt) > EXTENSION_INTERVAL_MS) {
    await extendSession(database, session.id);
  }
  return session;
}
