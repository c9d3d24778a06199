import type { Queryable } from '../database/database.ts';
import type { SessionSummary } from './schemas.ts';

export interface Session {
  id: string;
  userId: string;
  /** Signs this session's file URLs, which therefore end with it. */
  urlSigningKey: Buffer;
  lastUsedAt: string;
}

const SESSION_IDLE_LIFETIME = '30 days';

const SELECT_ACTIVE_SESSIONS = `
  SELECT id, user_id, url_signing_key, last_used_at FROM sessions WHERE expires_at > now()`;

export async function insertSession(
  database: Queryable,
  session: { userId: string; tokenHash: Buffer; urlSigningKey: Buffer; deviceName?: string },
): Promise<void> {
  await database.query(
    `INSERT INTO sessions (user_id, token_hash, url_signing_key, device_name, expires_at)
     VALUES ($1, $2, $3, $4, now() + $5::interval)`,
    [
      session.userId,
      session.tokenHash,
      session.urlSigningKey,
      session.deviceName,
      SESSION_IDLE_LIFETIME,
    ],
  );
}

export async function findSessionByTokenHash(
  database: Queryable,
  tokenHash: Buffer,
): Promise<Session | undefined> {
  const sql = `${SELECT_ACTIVE_SESSIONS} AND token_hash = $1`;
  return (await database.queryPrepared<Session>(sql, [tokenHash])).at(0);
}

export async function findSessionById(
  database: Queryable,
  sessionId: string,
): Promise<Session | undefined> {
  const sql = `${SELECT_ACTIVE_SESSIONS} AND id = $1`;
  return (await database.query<Session>(sql, [sessionId])).at(0);
}

export async function extendSession(database: Queryable, sessionId: string): Promise<void> {
  await database.query(
    'UPDATE sessions SET last_used_at = now(), expires_at = now() + $2::interval WHERE id = $1',
    [sessionId, SESSION_IDLE_LIFETIME],
  );
}

/** Returns the sessions of `currentSession`'s user, that one first. */
export function listSessions(
  database: Queryable,
  currentSession: Session,
): Promise<SessionSummary[]> {
  return database.query(
    `SELECT id, device_name, id = $2 AS is_current, last_used_at FROM sessions
     WHERE user_id = $1 AND expires_at > now() ORDER BY is_current DESC, last_used_at DESC`,
    [currentSession.userId, currentSession.id],
  );
}

export async function deleteSession(
  database: Queryable,
  userId: string,
  sessionId: string,
): Promise<void> {
  await database.query('DELETE FROM sessions WHERE user_id = $1 AND id = $2', [userId, sessionId]);
}

export async function deleteUserSessions(
  database: Queryable,
  userId: string,
  keptSessionId?: string,
): Promise<void> {
  const sql = 'DELETE FROM sessions WHERE user_id = $1 AND id IS DISTINCT FROM $2';
  await database.query(sql, [userId, keptSessionId]);
}

export async function deleteExpiredSessions(database: Queryable): Promise<void> {
  await database.query('DELETE FROM sessions WHERE expires_at <= now()');
}
