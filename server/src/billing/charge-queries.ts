import type { Queryable, Transaction } from '../database/database.ts';
import type { Charge } from './schemas.ts';

const CHARGE_COLUMNS = `id, user_id, project_id, kind, description, minutes, amount_cents,
  free_minutes_used, status, created_at`;

/** Returns false if the order exists. Waits for a concurrent transaction that inserts it. */
export async function insertOrder(
  transaction: Transaction,
  userId: string,
  orderId: string,
): Promise<boolean> {
  const rows = await transaction.query(
    'INSERT INTO orders (user_id, id) VALUES ($1, $2) ON CONFLICT DO NOTHING RETURNING id',
    [userId, orderId],
  );
  return rows.length > 0;
}

export async function insertCharge(
  transaction: Transaction,
  orderId: string,
  charge: Omit<Charge, 'id' | 'status' | 'createdAt'>,
): Promise<Charge> {
  const { userId, projectId, kind, description, minutes, amountCents, freeMinutesUsed } = charge;
  const [insertedCharge] = await transaction.query<Charge>(
    `INSERT INTO charges (order_id, user_id, project_id, kind, description, minutes, amount_cents,
                          free_minutes_used, status)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, 'paid') RETURNING ${CHARGE_COLUMNS}`,
    [orderId, userId, projectId, kind, description, minutes, amountCents, freeMinutesUsed],
  );
  return insertedCharge;
}

export function listOrderCharges(
  database: Queryable,
  userId: string,
  orderId: string,
): Promise<Charge[]> {
  return database.query(
    `SELECT ${CHARGE_COLUMNS} FROM charges
     WHERE user_id = $1 AND order_id = $2 ORDER BY created_at`,
    [userId, orderId],
  );
}

export async function lockCharge(transaction: Transaction, chargeId: string): Promise<Charge> {
  const [charge] = await transaction.query<Charge>(
    `SELECT ${CHARGE_COLUMNS} FROM charges WHERE id = $1 FOR NO KEY UPDATE`,
    [chargeId],
  );
  return charge;
}

export async function updateCharge(transaction: Transaction, charge: Charge): Promise<void> {
  await transaction.query(
    `UPDATE charges SET minutes = $2, amount_cents = $3, free_minutes_used = $4, status = $5
     WHERE id = $1`,
    [charge.id, charge.minutes, charge.amountCents, charge.freeMinutesUsed, charge.status],
  );
}
