import type { Queryable } from '../database/database.ts';
import type { Dependencies } from '../dependencies.ts';
import { ApiError } from '../http/api-error.ts';
import { acknowledgePurchasesJob } from './acknowledgement-job.ts';
import { listPlans } from './plan-queries.ts';
import { getBalanceProductCents } from './products.ts';
import { endSubscription, savePurchaseReport, type PurchaseValue } from './purchase-queries.ts';
import type { Receipt } from './schemas.ts';
import { settlePurchase } from './settlement.ts';
import { APP_STORE_NAME } from './stores/app-store.ts';
import type { PurchaseReport, Store } from './stores/store.ts';

function getStore({ stores }: Dependencies, storeName: string): Store {
  const store = stores.find(({ name }) => name === storeName);
  if (!store)
    throw new ApiError(422, 'store_unavailable', `Store "${storeName}" is not configured`);
  return store;
}

/** The catalogue decides a product's value, never the client or the store. */
async function getPurchaseValue(
  database: Queryable,
  { productId, quantity }: PurchaseReport,
): Promise<PurchaseValue> {
  const productCents = getBalanceProductCents(productId);
  if (productCents !== null) {
    const priceCents = productCents * quantity;
    return { priceCents, creditMinutes: 0, balanceCents: priceCents };
  }
  const plan = (await listPlans(database)).find((plan) => plan.productId === productId);
  if (!plan) throw new ApiError(422, 'invalid_receipt', `Product "${productId}" is unknown`);
  return {
    priceCents: plan.monthlyPriceCents,
    creditMinutes: plan.includedMinutesPerMonth,
    balanceCents: 0,
  };
}

/** Reports may arrive repeatedly and in any order; each purchase is credited or reversed once. */
export async function applyPurchaseReport(
  { database, queue }: Dependencies,
  store: Store,
  report: PurchaseReport,
): Promise<void> {
  const value = await getPurchaseValue(database, report);
  await database.runTransaction(async (transaction) => {
    const replacedId = report.subscription?.replacedId;
    if (replacedId) await endSubscription(transaction, store.name, replacedId);
    const purchase = await savePurchaseReport(transaction, store.name, report, value);
    if (store.api && !purchase.isCredited) {
      await queue.enqueue(transaction, acknowledgePurchasesJob, {});
    }
    await settlePurchase(transaction, purchase);
  });
}

export async function redeemReceipt(
  dependencies: Dependencies,
  userId: string,
  receipt: Receipt,
): Promise<void> {
  const store = getStore(dependencies, receipt.store);
  const report = await store.verifyReceipt(receipt);
  if (report?.userId !== userId) {
    throw new ApiError(422, 'invalid_receipt', 'The receipt proves no purchase by this user');
  }
  await applyPurchaseReport(dependencies, store, report);
}

export async function handleAppStoreNotification(
  dependencies: Dependencies,
  signedPayload: string,
): Promise<void> {
  const store = getStore(dependencies, APP_STORE_NAME);
  const report = await store.verifyNotification?.(signedPayload);
  if (report) await applyPurchaseReport(dependencies, store, report);
}
