import type { Queryable } from '../database/database.ts';

export type CodePurpose = 'verification' | 'password_reset';

interface EmailCode {
  userId: string;
  purpose: CodePurpose;
  codeHash: Buffer;
}

export const CODE_LIFETIME_MINUTES = 60;

export async function insertEmailCode(database: Queryable, code: EmailCode): Promise<void> {
  await database.query(
    `INSERT INTO email_codes (user_id, purpose, code_hash, expires_at)
     VALUES ($1, $2, $3, now() + make_interval(mins => $4))`,
    [code.userId, code.purpose, code.codeHash, CODE_LIFETIME_MINUTES],
  );
}

/** If `code` is valid, deletes all of the user's codes for its purpose and returns true. */
export async function consumeEmailCode(database: Queryable, code: EmailCode): Promise<boolean> {
  const deletedRows = await database.query(
    `DELETE FROM email_codes WHERE user_id = $1 AND purpose = $2 AND EXISTS (
       SELECT FROM email_codes
       WHERE user_id = $1 AND purpose = $2 AND code_hash = $3 AND expires_at > now())
     RETURNING purpose`,
    [code.userId, code.purpose, code.codeHash],
  );
  return deletedRows.length > 0;
}

export async function findRecipientEmail(
  database: Queryable,
  userId: string,
): Promise<string | undefined> {
  const sql = 'SELECT email FROM users WHERE id = $1';
  return (await database.query<{ email: string }>(sql, [userId])).at(0)?.email;
}

export async function deleteExpiredEmailCodes(database: Queryable): Promise<void> {
  await database.query('DELETE FROM email_codes WHERE expires_at <= now()');
}
