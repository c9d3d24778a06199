import { createHmac, timingSafeEqual } from 'node:crypto';
import { z } from 'zod';
import { findSessionById } from '../auth/session-queries.ts';
import type { Session } from '../auth/sessions.ts';
import type { Queryable } from '../database/database.ts';
import { ApiError } from './api-error.ts';

const DAY_SEC = 24 * 60 * 60;

export const signatureQuerySchema = z.object({
  session: z.uuid(),
  expires: z.coerce.number().int(),
  signature: z.hash('sha256'),
});
type SignatureQuery = z.infer<typeof signatureQuerySchema>;

function calculateSignature(session: Session, path: string, expires: number): Buffer {
  return createHmac('sha256', session.urlSigningKey).update(`${path}\n${expires}`).digest();
}

/**
 * Returns `path` with a query that stands in for the bearer token, which media players cannot
 * send. It expires at the end of the next day, so it stays the same, and cacheable, all day.
 */
export function signPath(session: Session, path: string): string {
  const expires = (Math.floor(Date.now() / 1000 / DAY_SEC) + 2) * DAY_SEC;
  const signature = calculateSignature(session, path, expires).toString('hex');
  return `${path}?session=${session.id}&expires=${expires}&signature=${signature}`;
}

/** Returns the session that signed `path`. The caller still checks that user's access. */
export async function authenticateSignedPath(
  database: Queryable,
  path: string,
  { session: sessionId, expires, signature }: SignatureQuery,
): Promise<Session> {
  const session = await findSessionById(database, sessionId);
  const isValid =
    session !== undefined &&
    expires > Date.now() / 1000 &&
    timingSafeEqual(Buffer.from(signature, 'hex'), calculateSignature(session, path, expires));
  if (!isValid) throw new ApiError(401, 'invalid_signature', 'The URL is invalid or has expired');
  return session;
}
