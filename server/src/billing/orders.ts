import type { Edition } from '../configuration.ts';
import type { Database, Queryable, Transaction } from '../database/database.ts';
import { ApiError } from '../http/api-error.ts';
import { getBalances, lockAccount, postLedgerEntry } from './account-queries.ts';
import { insertCharge, insertOrder, listOrderCharges } from './charge-queries.ts';
import { getUserPlan } from './plan-queries.ts';
import { calculateQuote } from './quote.ts';
import type { Charge, OrderResult, Payment, Quote } from './schemas.ts';

export interface Order {
  userId: string;
  kind: Charge['kind'];
  /** Each item becomes one Charge, which can be refunded alone. */
  items: Pick<Charge, 'projectId' | 'description' | 'minutes'>[];
}

export async function quoteOrder(
  database: Queryable,
  edition: Edition,
  { userId, kind, items }: Order,
): Promise<Quote> {
  const minutes = items.reduce((sum, item) => sum + item.minutes, 0);
  const { plan } = await getUserPlan(database, userId);
  if (edition === 'on-premise') {
    const freePlan = { ...plan, transcribeRatePerMin: 0, translateRatePerMin: 0 };
    return calculateQuote(kind, minutes, freePlan, { creditMinutes: 0, balanceCents: 0 });
  }
  return calculateQuote(kind, minutes, plan, await getBalances(database, userId));
}

/**
 * Runs `fulfillOrder`, which calls `debitOrder` and starts the work, in one transaction and at
 * most once for each `orderId`. A repeated request returns the charges of the first.
 */
export function runOrderOnce(
  database: Database,
  { userId, orderId }: { userId: string; orderId: string },
  fulfillOrder: (transaction: Transaction) => Promise<void>,
): Promise<OrderResult> {
  return database.runTransaction(async (transaction) => {
    if (await insertOrder(transaction, userId, orderId)) await fulfillOrder(transaction);
    return { charges: await listOrderCharges(transaction, userId, orderId) };
  });
}

function assertPayable(quote: Quote, expectedTotalCents: number): void {
  if (quote.totalCents !== expectedTotalCents) {
    const message = `totalCents is ${quote.totalCents}, but expectedTotalCents is ${expectedTotalCents}`;
    throw new ApiError(409, 'price_changed', message);
  }
  if (quote.balanceUsedCents < quote.totalCents) {
    const message = `balanceCents (${quote.balanceUsedCents}) is less than totalCents (${quote.totalCents})`;
    throw new ApiError(402, 'insufficient_balance', message);
  }
}

/** Returns the id of each item's Charge, or null for each in the on-premise edition. */
export async function debitOrder(
  transaction: Transaction,
  edition: Edition,
  order: Order,
  payment: Payment,
): Promise<(string | null)[]> {
  if (edition === 'on-premise') return order.items.map(() => null);

  const { userId, kind } = order;
  await lockAccount(transaction, userId);
  const quote = await quoteOrder(transaction, edition, order);
  assertPayable(quote, payment.expectedTotalCents);

  const chargeIds: string[] = [];
  let remainingFreeMinutes = quote.freeMinutesUsed;
  for (const item of order.items) {
    const freeMinutesUsed = Math.min(item.minutes, remainingFreeMinutes);
    remainingFreeMinutes -= freeMinutesUsed;
    const amountCents = (item.minutes - freeMinutesUsed) * quote.ratePerMin;
    const charge = { ...item, userId, kind, freeMinutesUsed, amountCents };
    const { id: chargeId } = await insertCharge(transaction, payment.orderId, charge);
    await postLedgerEntry(transaction, {
      userId,
      kind: 'charge',
      chargeId,
      creditMinutes: kind === 'credit' ? item.minutes : -freeMinutesUsed,
      balanceCents: -amountCents,
    });
    chargeIds.push(chargeId);
  }
  return chargeIds;
}
