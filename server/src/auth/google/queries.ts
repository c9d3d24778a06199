import type { Queryable } from '../../database/database.ts';
import type { AuthorizationSecrets, GoogleIdentity } from './client.ts';

interface Authorization extends AuthorizationSecrets {
  appCodeChallenge: string;
}

/** Only the app that started a sign-in can derive both values. */
export interface GrantKey {
  codeHash: Buffer;
  appCodeChallenge: string;
}

const USER_INPUT_TIMEOUT = '10 minutes';
const GRANT_LIFETIME = '60 seconds';
const MATCHES_GRANT = 'code_hash = $1 AND app_code_challenge = $2 AND expires_at > now()';

export async function insertAuthorization(
  database: Queryable,
  stateHash: Buffer,
  { nonce, codeVerifier, appCodeChallenge }: Authorization,
): Promise<void> {
  await database.query(
    `INSERT INTO google_authorizations
       (state_hash, nonce, code_verifier, app_code_challenge, expires_at)
     VALUES ($1, $2, $3, $4, now() + $5::interval)`,
    [stateHash, nonce, codeVerifier, appCodeChallenge, USER_INPUT_TIMEOUT],
  );
}

export async function consumeAuthorization(
  database: Queryable,
  stateHash: Buffer,
): Promise<Authorization | undefined> {
  const rows = await database.query<Authorization>(
    `DELETE FROM google_authorizations WHERE state_hash = $1 AND expires_at > now()
     RETURNING nonce, code_verifier, app_code_challenge`,
    [stateHash],
  );
  return rows.at(0);
}

export async function insertGrant(
  database: Queryable,
  key: GrantKey,
  identity: GoogleIdentity,
): Promise<void> {
  await database.query(
    `INSERT INTO google_grants (code_hash, app_code_challenge, identity, expires_at)
     VALUES ($1, $2, $3, now() + $4::interval)`,
    [key.codeHash, key.appCodeChallenge, identity, GRANT_LIFETIME],
  );
}

export async function findGrantIdentity(
  database: Queryable,
  key: GrantKey,
): Promise<GoogleIdentity | undefined> {
  const rows = await database.query<{ identity: GoogleIdentity }>(
    `SELECT identity FROM google_grants WHERE ${MATCHES_GRANT}`,
    [key.codeHash, key.appCodeChallenge],
  );
  return rows.at(0)?.identity;
}

/** Gives the user time to enter a password. */
export async function extendGrant(database: Queryable, key: GrantKey): Promise<void> {
  await database.query(
    `UPDATE google_grants SET expires_at = created_at + $3::interval WHERE ${MATCHES_GRANT}`,
    [key.codeHash, key.appCodeChallenge, USER_INPUT_TIMEOUT],
  );
}

/** Returns false if the grant has expired or another request has consumed it. */
export async function consumeGrant(database: Queryable, key: GrantKey): Promise<boolean> {
  const sql = `DELETE FROM google_grants WHERE ${MATCHES_GRANT} RETURNING code_hash`;
  return (await database.query(sql, [key.codeHash, key.appCodeChallenge])).length > 0;
}

export async function deleteExpiredGoogleSignIns(database: Queryable): Promise<void> {
  await database.query('DELETE FROM google_authorizations WHERE expires_at <= now()');
  await database.query('DELETE FROM google_grants WHERE expires_at <= now()');
}
