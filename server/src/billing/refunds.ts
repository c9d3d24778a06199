import type { Transaction } from '../database/database.ts';
import { postLedgerEntry, type Balances } from './account-queries.ts';
import { lockCharge, updateCharge } from './charge-queries.ts';
import type { Charge } from './schemas.ts';

async function refundCharge(
  transaction: Transaction,
  charge: Charge,
  amounts: Partial<Balances>,
): Promise<void> {
  if (charge.status !== 'paid') return;
  await updateCharge(transaction, { ...charge, status: 'refunded' });
  await postLedgerEntry(transaction, {
    ...amounts,
    userId: charge.userId,
    kind: 'refund',
    chargeId: charge.id,
  });
}

/**
 * Returns all minutes of a failed job as credit, and returns `reason` followed by a sentence
 * that tells the user so.
 */
export async function refundFailedJob(
  transaction: Transaction,
  chargeId: string | null,
  reason: string,
): Promise<string> {
  if (!chargeId) return reason;
  const charge = await lockCharge(transaction, chargeId);
  await refundCharge(transaction, charge, { creditMinutes: charge.minutes });
  return `${reason} ${charge.minutes} min returned.`;
}

/** Returns credit as credit and money to the balance, for a job that was cancelled. */
export async function refundCanceledJob(transaction: Transaction, chargeId: string): Promise<void> {
  const charge = await lockCharge(transaction, chargeId);
  await refundCharge(transaction, charge, {
    creditMinutes: charge.freeMinutesUsed,
    balanceCents: charge.amountCents,
  });
}

/** Reprices the locked `charge` as if it had been for `minutes`, and refunds the difference. */
export async function reduceCharge(
  transaction: Transaction,
  charge: Charge,
  minutes: number,
): Promise<void> {
  if (minutes >= charge.minutes) return;
  const paidMinutes = charge.minutes - charge.freeMinutesUsed;
  const ratePerMin = paidMinutes === 0 ? 0 : charge.amountCents / paidMinutes;
  const freeMinutesUsed = Math.min(minutes, charge.freeMinutesUsed);
  const amountCents = (minutes - freeMinutesUsed) * ratePerMin;
  await updateCharge(transaction, { ...charge, minutes, freeMinutesUsed, amountCents });
  await postLedgerEntry(transaction, {
    userId: charge.userId,
    kind: 'length_adjustment',
    chargeId: charge.id,
    creditMinutes: charge.freeMinutesUsed - freeMinutesUsed,
    balanceCents: charge.amountCents - amountCents,
  });
}
