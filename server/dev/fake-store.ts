import { z } from 'zod';
import { getBalanceProductCents } from '../src/billing/products.ts';
import type { Receipt } from '../src/billing/schemas.ts';
import type { PurchaseReport, Store } from '../src/billing/stores/store.ts';

const SUBSCRIPTION_PERIOD_MS = 30 * 24 * 60 * 60 * 1000;

const proofSchema = z.object({
  transactionId: z.string(),
  userId: z.string(),
  purchasedAtMs: z.number().default(Date.now),
});

function parseProof(proof: string): z.infer<typeof proofSchema> | null {
  try {
    return proofSchema.parse(JSON.parse(proof));
  } catch {
    return null;
  }
}

function readReceipt({ productId, proof }: Receipt): PurchaseReport | null {
  const purchase = parseProof(proof);
  if (!purchase) return null;
  const { transactionId, userId, purchasedAtMs } = purchase;
  const report = {
    transactionId,
    productId,
    userId,
    quantity: 1,
    isRefunded: false,
    reportedAt: new Date(),
  };
  if (getBalanceProductCents(productId) !== null) return report;

  const elapsedMs = Math.max(0, Date.now() - purchasedAtMs);
  const periodCount = Math.floor(elapsedMs / SUBSCRIPTION_PERIOD_MS) + 1;
  const expiresAt = new Date(purchasedAtMs + periodCount * SUBSCRIPTION_PERIOD_MS);
  return {
    ...report,
    transactionId: `${transactionId}.${periodCount}`,
    subscription: { id: transactionId, expiresAt },
  };
}

/** Accepts the receipts of the app's fake store. Its subscriptions renew every 30 days. */
export const fakeStore: Store = {
  name: 'fake',
  verifyReceipt: (receipt) => Promise.resolve(readReceipt(receipt)),
};
