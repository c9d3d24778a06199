import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { create } from 'zustand';
import type { Receipt } from '../app/services/api/schema.ts';
import type { BillingService, PurchaseResult } from '../app/services/billing/BillingService.ts';
import { storeBilling } from '../app/services/billing/storeBilling.ts';

const RECEIPTS_KEY = 'fakeStore.receipts';

interface PurchaseRequest {
  receipt: Receipt;
  resolvePurchase(result: PurchaseResult): void;
}

/** Holds the purchase that FakeStoreSheet is showing. */
export const useFakeStore = create<{ request: PurchaseRequest | null }>(() => ({ request: null }));

/** Only the dev server accepts these receipts. */
export function createFakeReceipt(productId: string, userId: string): Receipt {
  return {
    store: 'fake',
    productId,
    proof: JSON.stringify({ transactionId: randomUUID(), userId, purchasedAtMs: Date.now() }),
  };
}

/** Like a real store, the fake one remembers subscriptions and unfinished consumables. */
async function readReceipts(): Promise<Receipt[]> {
  return JSON.parse((await AsyncStorage.getItem(RECEIPTS_KEY)) ?? '[]') as Receipt[];
}

function writeReceipts(receipts: readonly Receipt[]): Promise<void> {
  return AsyncStorage.setItem(RECEIPTS_KEY, JSON.stringify(receipts));
}

export const fakeBilling: BillingService = {
  async purchase(productId, userId) {
    const result = await new Promise<PurchaseResult>((resolvePurchase) =>
      useFakeStore.setState({
        request: { receipt: createFakeReceipt(productId, userId), resolvePurchase },
      }),
    );
    useFakeStore.setState({ request: null });
    if (result.status === 'approved')
      await writeReceipts([...(await readReceipts()), result.receipt]);
    return result;
  },
  restore: readReceipts,
  async finish({ productId, proof }) {
    if (!productId.startsWith('balance_')) return;
    await writeReceipts((await readReceipts()).filter((receipt) => receipt.proof !== proof));
  },
  manageUrl: storeBilling.manageUrl,
};
