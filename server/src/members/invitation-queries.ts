import type { Queryable, Transaction } from '../database/database.ts';
import type { Invitation, MembershipParams } from './schemas.ts';

type MailStatus = 'sending' | 'sent' | 'failed';

interface InvitationCode extends MembershipParams {
  isExpired: boolean;
}

/** Returns the membership's id, or undefined if the project has one for `inviteEmail`. */
export async function insertPendingMembership(
  transaction: Transaction,
  projectId: string,
  { inviteEmail, role }: Invitation,
): Promise<string | undefined> {
  const rows = await transaction.query<{ id: string }>(
    `INSERT INTO memberships (project_id, invite_email, role, status) VALUES ($1, $2, $3, 'pending')
     ON CONFLICT (project_id, invite_email) DO NOTHING RETURNING id`,
    [projectId, inviteEmail, role],
  );
  return rows.at(0)?.id;
}

export async function activateMembership(
  transaction: Transaction,
  membershipId: string,
  userId: string,
): Promise<void> {
  await transaction.query(`UPDATE memberships SET user_id = $2, status = 'active' WHERE id = $1`, [
    membershipId,
    userId,
  ]);
}

export async function findVerifiedUserId(
  database: Queryable,
  email: string,
): Promise<string | undefined> {
  const sql = 'SELECT id FROM users WHERE email = $1 AND is_email_verified';
  return (await database.query<{ id: string }>(sql, [email])).at(0)?.id;
}

export async function updateMailStatus(
  database: Queryable,
  membershipId: string,
  mailStatus: MailStatus,
): Promise<void> {
  const sql = 'UPDATE memberships SET mail_status = $2 WHERE id = $1';
  await database.query(sql, [membershipId, mailStatus]);
}

export async function insertInvitationCode(
  database: Queryable,
  membershipId: string,
  codeHash: Buffer,
  lifetimeDays: number,
): Promise<void> {
  await database.query(
    `INSERT INTO invitation_codes (membership_id, code_hash, expires_at)
     VALUES ($1, $2, now() + make_interval(days => $3))`,
    [membershipId, codeHash, lifetimeDays],
  );
}

export async function findInvitationCode(
  database: Queryable,
  codeHash: Buffer,
): Promise<InvitationCode | undefined> {
  const rows = await database.query<InvitationCode>(
    `SELECT project_id, membership_id, expires_at <= now() AS is_expired
     FROM invitation_codes JOIN memberships ON memberships.id = membership_id
     WHERE code_hash = $1`,
    [codeHash],
  );
  return rows.at(0);
}

/** Call this only when the user has proved ownership of `email`. */
export async function activatePendingInvitations(
  transaction: Transaction,
  userId: string,
  email: string,
): Promise<void> {
  await transaction.query(
    `UPDATE memberships SET user_id = $1, status = 'active', is_awaiting_first_open = true
     WHERE invite_email = $2 AND status = 'pending'
       AND project_id NOT IN (SELECT project_id FROM memberships WHERE user_id = $1)`,
    [userId, email],
  );
}

export async function markProjectOpened(
  database: Queryable,
  userId: string,
  projectId: string,
): Promise<void> {
  await database.query(
    `UPDATE memberships SET is_awaiting_first_open = false
     WHERE user_id = $1 AND project_id = $2 AND is_awaiting_first_open`,
    [userId, projectId],
  );
}
