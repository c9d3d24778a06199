import type { Transaction } from '../database/database.ts';
import { getBalances, lockAccount, postLedgerEntry } from './account-queries.ts';
import {
  markPurchaseCredited,
  markPurchaseReversed,
  sumLaterPaidCredit,
  sumPurchaseEntries,
  type Purchase,
} from './purchase-queries.ts';

/** Credits the purchase's value or, after a reversed refund, the part that the refund debited. */
async function creditPurchase(
  transaction: Transaction,
  userId: string,
  purchase: Purchase,
): Promise<void> {
  const credited = await sumPurchaseEntries(transaction, purchase.id);
  await postLedgerEntry(transaction, {
    userId,
    kind: 'purchase',
    purchaseId: purchase.id,
    creditMinutes: purchase.creditMinutes - credited.creditMinutes,
    balanceCents: purchase.balanceCents - credited.balanceCents,
  });
  await markPurchaseCredited(transaction, purchase.id);
}

/** Returns how many of `availableMinutes` were bought with `spentCents`, and what they cost. */
async function findConvertedMinutes(
  transaction: Transaction,
  purchaseId: string,
  spentCents: number,
  availableMinutes: number,
): Promise<{ minutes: number; cents: number }> {
  const paidCredit = await sumLaterPaidCredit(transaction, purchaseId);
  if (paidCredit.amountCents === 0) return { minutes: 0, cents: 0 };
  const ratePerMin = paidCredit.amountCents / paidCredit.minutes;
  const minutes = Math.min(
    Math.floor(spentCents / ratePerMin),
    paidCredit.minutes,
    availableMinutes,
  );
  return { minutes, cents: Math.round(minutes * ratePerMin) };
}

/** Debits the unspent value, including credit minutes bought with it, and records the shortfall. */
async function reversePurchase(
  transaction: Transaction,
  userId: string,
  purchase: Purchase,
): Promise<void> {
  await lockAccount(transaction, userId);
  const balances = await getBalances(transaction, userId);
  const unspentMinutes = Math.min(purchase.creditMinutes, balances.creditMinutes);
  const unspentCents = Math.min(purchase.balanceCents, balances.balanceCents);
  const spentCents = purchase.balanceCents - unspentCents;
  const converted = await findConvertedMinutes(
    transaction,
    purchase.id,
    spentCents,
    balances.creditMinutes - unspentMinutes,
  );

  await postLedgerEntry(transaction, {
    userId,
    kind: 'store_refund',
    purchaseId: purchase.id,
    creditMinutes: -(unspentMinutes + converted.minutes),
    balanceCents: -unspentCents,
  });
  await markPurchaseReversed(transaction, purchase.id, {
    creditMinutes: purchase.creditMinutes - unspentMinutes,
    balanceCents: spentCents - converted.cents,
  });
}

/** Makes the user's balances agree with the locked `purchase`. Does nothing if they already do. */
export async function settlePurchase(transaction: Transaction, purchase: Purchase): Promise<void> {
  const { userId, isRefunded, isCredited } = purchase;
  if (userId === null) return;
  if (!isRefunded && !isCredited) await creditPurchase(transaction, userId, purchase);
  if (isRefunded && isCredited) await reversePurchase(transaction, userId, purchase);
}
