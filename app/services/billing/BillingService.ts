import type { Receipt } from '../api/schema.ts';

export type PurchaseResult =
  | { status: 'approved'; receipt: Receipt }
  /** `message` is the provider's, and is shown to the user. */
  | { status: 'refused'; message: string }
  | { status: 'canceled' };

/** The app store's billing. */
export interface BillingService {
  /** The store must record `userId` with the purchase: the server credits no other account. */
  purchase(productId: string, userId: string): Promise<PurchaseResult>;
  /** Returns the receipts of active subscriptions and unfinished purchases. */
  restore(): Promise<Receipt[]>;
  /** Ends the store's transaction. Called only after the server has credited `receipt`. */
  finish(receipt: Receipt): Promise<void>;
  /** Returns the address of the store's page for managing subscriptions. */
  manageUrl(): string;
}
