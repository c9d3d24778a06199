import type { Receipt } from '../schemas.ts';

/** A store's record of one transaction: a consumable, or one period of a subscription. */
export interface PurchaseReport {
  transactionId: string;
  productId: string;
  /** The user for whom the store recorded the purchase. */
  userId: string;
  quantity: number;
  isRefunded: boolean;
  /** The time of the reported state. An earlier report never overwrites a later one. */
  reportedAt: Date;
  subscription?: {
    id: string;
    expiresAt: Date;
    /** The subscription that this one ends, after a change of plan. */
    replacedId?: string;
  };
}

export interface Store {
  name: string;
  /** Returns null unless the store confirms the purchase. Rejects if a retry could confirm it. */
  verifyReceipt(receipt: Receipt): Promise<PurchaseReport | null>;

  /** For a store that pushes changes. Returns null if the notification concerns no purchase. */
  verifyNotification?(signedPayload: string): Promise<PurchaseReport | null>;

  /** For a store that the server must call. */
  api?: StoreApi;
}

export interface PurchaseReference {
  productId: string;
  transactionId: string;
  subscriptionId: string | null;
}

interface StoreApi {
  acknowledgePurchase(purchase: PurchaseReference): Promise<void>;
  fetchSubscription(subscriptionId: string): Promise<PurchaseReport | null>;
  listVoidedTransactionIds(): Promise<string[]>;
}
