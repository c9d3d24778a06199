import type { InvitationRole } from '../../../core/invitations.ts';
import type { Queryable, Transaction } from '../database/database.ts';
import type { Membership, MembershipParams } from './schemas.ts';

/** Selects the memberships of project $1. */
const SELECT_MEMBERSHIPS = `
  SELECT memberships.id, project_id, user_id, display_name, invite_email, role, status,
    CASE
      WHEN status = 'active' AND NOT is_awaiting_first_open THEN NULL
      WHEN mail_status = 'sent' AND NOT EXISTS (
        SELECT FROM invitation_codes WHERE membership_id = memberships.id AND expires_at > now()
      ) THEN 'expired'
      ELSE mail_status
    END AS invitation_status
  FROM memberships LEFT JOIN users ON users.id = user_id
  WHERE project_id = $1`;

/** Returns the oldest first, which is the owner's. */
export function listMemberships(database: Queryable, projectId: string): Promise<Membership[]> {
  return database.query(`${SELECT_MEMBERSHIPS} ORDER BY memberships.created_at`, [projectId]);
}

export async function findMembership(
  database: Queryable,
  { projectId, membershipId }: MembershipParams,
): Promise<Membership | undefined> {
  const sql = `${SELECT_MEMBERSHIPS} AND memberships.id = $2`;
  return (await database.query<Membership>(sql, [projectId, membershipId])).at(0);
}

export async function updateRole(
  transaction: Transaction,
  membershipId: string,
  role: InvitationRole,
): Promise<void> {
  await transaction.query('UPDATE memberships SET role = $2 WHERE id = $1', [membershipId, role]);
}

export async function deleteMembership(
  transaction: Transaction,
  membershipId: string,
): Promise<void> {
  await transaction.query('DELETE FROM memberships WHERE id = $1', [membershipId]);
}
