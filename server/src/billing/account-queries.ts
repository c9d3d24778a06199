import type { Queryable, Transaction } from '../database/database.ts';
import type { LedgerEntry, LedgerQuery } from './schemas.ts';

export interface Balances {
  creditMinutes: number;
  balanceCents: number;
}

/** `creditMinutes` and `balanceCents` are signed amounts that default to 0. */
interface NewLedgerEntry extends Partial<Balances> {
  userId: string;
  kind: LedgerEntry['kind'];
  chargeId?: string;
  purchaseId?: string;
}

export async function getBalances(database: Queryable, userId: string): Promise<Balances> {
  const [balances] = await database.query<Balances>(
    'SELECT credit_minutes, balance_cents FROM users WHERE id = $1',
    [userId],
  );
  return balances;
}

/** Serialises a user's orders. To avoid deadlocks, lock projects before their owner. */
export async function lockAccount(transaction: Transaction, userId: string): Promise<void> {
  await transaction.query('SELECT FROM users WHERE id = $1 FOR NO KEY UPDATE', [userId]);
}

/** The only statement that changes a user's balances. */
export async function postLedgerEntry(
  transaction: Transaction,
  entry: NewLedgerEntry,
): Promise<void> {
  const { userId, kind, creditMinutes = 0, balanceCents = 0, chargeId, purchaseId } = entry;
  await transaction.query(
    `WITH entry AS (
       INSERT INTO ledger_entries
         (user_id, kind, credit_minutes, balance_cents, charge_id, purchase_id)
       VALUES ($1, $2, $3, $4, $5, $6)
     )
     UPDATE users SET credit_minutes = credit_minutes + $3, balance_cents = balance_cents + $4
     WHERE id = $1`,
    [userId, kind, creditMinutes, balanceCents, chargeId, purchaseId],
  );
}

/** Returns the newest entries first. */
export function listLedgerEntries(
  database: Queryable,
  userId: string,
  { beforeId, limit }: LedgerQuery,
): Promise<LedgerEntry[]> {
  return database.query(
    `SELECT entries.id, entries.kind, entries.credit_minutes, entries.balance_cents,
            entries.created_at, plans.name AS plan_name,
            coalesce(purchases.price_cents, 0) AS store_price_cents,
            (SELECT json_build_object('kind', kind, 'description', description, 'minutes', minutes)
             FROM charges WHERE charges.id = entries.charge_id) AS charge
     FROM ledger_entries AS entries
     LEFT JOIN purchases ON purchases.id = entries.purchase_id
     LEFT JOIN plans USING (product_id)
     WHERE entries.user_id = $1 AND ($2::bigint IS NULL OR entries.id < $2)
     ORDER BY entries.id DESC LIMIT $3`,
    [userId, beforeId, limit],
  );
}

/** Returns false if the trial was granted before. */
export async function markFreeTrialGranted(database: Queryable, userId: string): Promise<boolean> {
  const rows = await database.query(
    `UPDATE users SET free_trial_granted = true
     WHERE id = $1 AND NOT free_trial_granted RETURNING id`,
    [userId],
  );
  return rows.length > 0;
}
