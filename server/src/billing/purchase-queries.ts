import type { Queryable, Transaction } from '../database/database.ts';
import type { Balances } from './account-queries.ts';
import type { PurchaseReference, PurchaseReport } from './stores/store.ts';

/** `creditMinutes` and `balanceCents` are the value of the purchase. */
export interface Purchase extends Balances {
  id: string;
  /** Null if the account has been deleted. */
  userId: string | null;
  isRefunded: boolean;
  isCredited: boolean;
}

export interface PurchaseValue extends Balances {
  priceCents: number;
}

const PURCHASE_COLUMNS = 'id, user_id, credit_minutes, balance_cents, is_refunded, is_credited';

/** Saves `report` unless a later one is stored, and returns the locked purchase. */
export async function savePurchaseReport(
  transaction: Transaction,
  store: string,
  report: PurchaseReport,
  value: PurchaseValue,
): Promise<Purchase> {
  const { transactionId, userId, productId, subscription, isRefunded, reportedAt } = report;
  await transaction.query(
    `INSERT INTO purchases (store, transaction_id, user_id, product_id, price_cents, credit_minutes,
                            balance_cents, subscription_id, expires_at, is_refunded, reported_at)
     VALUES ($1, $2, (SELECT id FROM users WHERE id = $3), $4, $5, $6, $7, $8, $9, $10, $11)
     ON CONFLICT (store, transaction_id) DO UPDATE SET
       expires_at = excluded.expires_at, is_refunded = excluded.is_refunded,
       reported_at = excluded.reported_at
     WHERE purchases.reported_at < excluded.reported_at`,
    [
      store,
      transactionId,
      userId,
      productId,
      value.priceCents,
      value.creditMinutes,
      value.balanceCents,
      subscription?.id,
      subscription?.expiresAt,
      isRefunded,
      reportedAt,
    ],
  );
  const [purchase] = await transaction.query<Purchase>(
    `SELECT ${PURCHASE_COLUMNS} FROM purchases WHERE store = $1 AND transaction_id = $2`,
    [store, transactionId],
  );
  return purchase;
}

/** Marks a transaction, known or not, as permanently refunded, and returns the locked purchase. */
export async function saveVoidedPurchase(
  transaction: Transaction,
  store: string,
  transactionId: string,
): Promise<Purchase> {
  const [purchase] = await transaction.query<Purchase>(
    `INSERT INTO purchases (store, transaction_id, is_refunded, reported_at)
     VALUES ($1, $2, true, 'infinity')
     ON CONFLICT (store, transaction_id) DO UPDATE SET is_refunded = true, reported_at = 'infinity'
     RETURNING ${PURCHASE_COLUMNS}`,
    [store, transactionId],
  );
  return purchase;
}

export async function endSubscription(
  database: Queryable,
  store: string,
  subscriptionId: string,
): Promise<void> {
  await database.query(
    `UPDATE purchases SET expires_at = now(), reported_at = 'infinity'
     WHERE store = $1 AND subscription_id = $2 AND expires_at > now()`,
    [store, subscriptionId],
  );
}

export async function markPurchaseCredited(database: Queryable, purchaseId: string): Promise<void> {
  await database.query(
    'UPDATE purchases SET is_credited = true, shortfall_minutes = 0, shortfall_cents = 0 WHERE id = $1',
    [purchaseId],
  );
}

export async function markPurchaseReversed(
  database: Queryable,
  purchaseId: string,
  shortfall: Balances,
): Promise<void> {
  await database.query(
    `UPDATE purchases SET is_credited = false, shortfall_minutes = $2, shortfall_cents = $3
     WHERE id = $1`,
    [purchaseId, shortfall.creditMinutes, shortfall.balanceCents],
  );
}

export async function sumPurchaseEntries(
  database: Queryable,
  purchaseId: string,
): Promise<Balances> {
  const [sums] = await database.query<Balances>(
    `SELECT coalesce(sum(credit_minutes), 0) AS credit_minutes,
            coalesce(sum(balance_cents), 0) AS balance_cents
     FROM ledger_entries WHERE purchase_id = $1`,
    [purchaseId],
  );
  return sums;
}

/**
 * Returns the credit minutes for which the user has paid since a purchase, and their price. They
 * come from credit orders, and from failed jobs, whose refunds return no money.
 */
export async function sumLaterPaidCredit(
  database: Queryable,
  purchaseId: string,
): Promise<{ minutes: number; amountCents: number }> {
  const [sums] = await database.query<{ minutes: number; amountCents: number }>(
    `SELECT coalesce(sum(minutes - free_minutes_used), 0) AS minutes,
            coalesce(sum(amount_cents), 0) AS amount_cents
     FROM charges JOIN purchases USING (user_id)
     LEFT JOIN ledger_entries AS refunds ON refunds.charge_id = charges.id AND refunds.kind = 'refund'
     WHERE purchases.id = $1 AND charges.created_at >= purchases.created_at
       AND (charges.kind = 'credit' OR refunds.balance_cents = 0)`,
    [purchaseId],
  );
  return sums;
}

/** Omits purchases older than three days, which Google Play has refunded by then. */
export function listUnacknowledgedPurchases(
  database: Queryable,
  store: string,
): Promise<(PurchaseReference & { id: string })[]> {
  return database.query(
    `SELECT id, product_id, transaction_id, subscription_id FROM purchases
     WHERE store = $1 AND is_credited AND NOT is_acknowledged
       AND created_at > now() - interval '3 days'`,
    [store],
  );
}

export async function markPurchaseAcknowledged(
  database: Queryable,
  purchaseId: string,
): Promise<void> {
  await database.query('UPDATE purchases SET is_acknowledged = true WHERE id = $1', [purchaseId]);
}

/**
 * Returns the subscriptions that may have renewed: always from an hour before their expiry to a
 * day after it, and then once a day for the 60 days in which a failed payment can be recovered.
 */
export async function listDueSubscriptionIds(
  database: Queryable,
  store: string,
): Promise<string[]> {
  const rows = await database.query<{ subscriptionId: string }>(
    `SELECT subscription_id FROM purchases
     WHERE store = $1 AND user_id IS NOT NULL AND expires_at > now() - interval '60 days'
     GROUP BY subscription_id
     HAVING max(expires_at) < now() + interval '1 hour'
        AND (max(expires_at) > now() - interval '1 day'
             OR max(reported_at) < now() - interval '1 day')`,
    [store],
  );
  return rows.map((row) => row.subscriptionId);
}
