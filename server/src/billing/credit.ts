import type { Dependencies } from '../dependencies.ts';
import { debitOrder, quoteOrder, runOrderOnce, type Order } from './orders.ts';
import type { OrderResult, Payment, Quote } from './schemas.ts';

function buildOrder(userId: string, minutes: number): Order {
  return {
    userId,
    kind: 'credit',
    items: [{ projectId: null, description: 'Credit minutes', minutes }],
  };
}

export function quoteCredit(
  { database, edition }: Dependencies,
  userId: string,
  minutes: number,
): Promise<Quote> {
  return quoteOrder(database, edition, buildOrder(userId, minutes));
}

export function orderCredit(
  { database, edition }: Dependencies,
  userId: string,
  { minutes, ...payment }: { minutes: number } & Payment,
): Promise<OrderResult> {
  return runOrderOnce(database, { userId, orderId: payment.orderId }, async (transaction) => {
    await debitOrder(transaction, edition, buildOrder(userId, minutes), payment);
  });
}
