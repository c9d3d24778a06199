import { getUserPlan } from '../billing/plan-queries.ts';
import type { Queryable, Transaction } from '../database/database.ts';
import type { User } from './schemas.ts';

export interface Credentials {
  userId: string;
  email: string;
  isEmailVerified: boolean;
  /** Null for an account that signs in only with Google. */
  passwordHash: string | null;
}

export interface NewUser {
  email: string;
  displayName: string;
  passwordHash: string | null;
}

const SELECT_CREDENTIALS =
  'SELECT id AS user_id, email, is_email_verified, password_hash FROM users';

/** Returns the new user's id, or undefined if `email` is taken. */
export async function insertUser(database: Queryable, user: NewUser): Promise<string | undefined> {
  const rows = await database.query<{ id: string }>(
    `INSERT INTO users (email, display_name, password_hash) VALUES ($1, $2, $3)
     ON CONFLICT (email) DO NOTHING RETURNING id`,
    [user.email, user.displayName, user.passwordHash],
  );
  return rows.at(0)?.id;
}

export async function findCredentials(
  database: Queryable,
  email: string,
): Promise<Credentials | undefined> {
  const sql = `${SELECT_CREDENTIALS} WHERE email = $1`;
  return (await database.query<Credentials>(sql, [email])).at(0);
}

export async function findGoogleUserId(
  database: Queryable,
  googleSubject: string,
): Promise<string | undefined> {
  const sql = 'SELECT id FROM users WHERE google_subject = $1';
  return (await database.query<{ id: string }>(sql, [googleSubject])).at(0)?.id;
}

export async function lockCredentials(
  transaction: Transaction,
  userId: string,
): Promise<Credentials | undefined> {
  const sql = `${SELECT_CREDENTIALS} WHERE id = $1 FOR NO KEY UPDATE`;
  return (await transaction.query<Credentials>(sql, [userId])).at(0);
}

export async function getUser(database: Queryable, userId: string): Promise<User> {
  const [user] = await database.query<Omit<User, 'planId' | 'plan' | 'planExpiresAt'>>(
    `SELECT id, email, display_name, is_email_verified, password_hash IS NOT NULL AS has_password,
            credit_minutes, balance_cents, free_trial_granted, created_at
     FROM users WHERE id = $1`,
    [userId],
  );
  const { plan, expiresAt } = await getUserPlan(database, userId);
  return { ...user, planId: plan.id, plan, planExpiresAt: expiresAt };
}

export async function updateDisplayName(
  database: Queryable,
  userId: string,
  displayName: string,
): Promise<void> {
  await database.query('UPDATE users SET display_name = $2 WHERE id = $1', [userId, displayName]);
}

export async function updatePasswordHash(
  database: Queryable,
  userId: string,
  passwordHash: string,
): Promise<void> {
  await database.query('UPDATE users SET password_hash = $2 WHERE id = $1', [userId, passwordHash]);
}

export async function updateGoogleSubject(
  database: Queryable,
  userId: string,
  subject: string | null,
): Promise<void> {
  await database.query('UPDATE users SET google_subject = $2 WHERE id = $1', [userId, subject]);
}

export async function markEmailVerified(database: Queryable, userId: string): Promise<void> {
  await database.query('UPDATE users SET is_email_verified = true WHERE id = $1', [userId]);
}

export async function deleteUser(database: Queryable, userId: string): Promise<void> {
  await database.query('DELETE FROM users WHERE id = $1', [userId]);
}
