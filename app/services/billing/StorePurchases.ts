import { randomUUID } from 'expo-crypto';
import { InvalidInputError } from '../../../core/errors.ts';
import type { ApiClient } from '../api/apiClient.ts';
import { hasErrorCode } from '../api/ApiError.ts';
import type { Receipt } from '../api/schema.ts';
import type { KeyValueStorage } from '../storage/KeyValueStorage.ts';
import type { BillingService } from './BillingService.ts';

/** Buys store products for one user, and keeps each receipt until the server has answered it. */
export class StorePurchases {
  constructor(
    private readonly api: ApiClient,
    private readonly billing: BillingService,
    private readonly receiptStorage: KeyValueStorage,
    private readonly userId: string,
  ) {}

  /** Returns false if the user cancels. Rejects with the store's message if it refuses. */
  async buyProduct(productId: string): Promise<boolean> {
    const result = await this.billing.purchase(productId, this.userId);
    if (result.status === 'canceled') return false;
    if (result.status === 'refused') throw new InvalidInputError(result.message);
    const key = randomUUID();
    await this.receiptStorage.write(key, result.receipt);
    await this.redeemReceipt(result.receipt);
    await this.receiptStorage.remove([key]);
    return true;
  }

  /** Sends the kept receipts and the store's, and returns how many the server accepted. */
  async restorePurchases(): Promise<number> {
    let acceptedCount = 0;
    for (const [key, receipt] of await this.receiptStorage.readAll<Receipt>()) {
      if (await this.redeemIfValid(receipt)) acceptedCount += 1;
      await this.receiptStorage.remove([key]);
    }
    for (const receipt of await this.billing.restore()) {
      if (await this.redeemIfValid(receipt)) acceptedCount += 1;
    }
    return acceptedCount;
  }

  private async redeemReceipt(receipt: Receipt): Promise<void> {
    await this.api.post('/purchases', { body: receipt });
    await this.billing.finish(receipt);
  }

  /** The store also restores the purchases that were made for other accounts on this phone. */
  private async redeemIfValid(receipt: Receipt): Promise<boolean> {
    try {
      await this.redeemReceipt(receipt);
      return true;
    } catch (error) {
      if (hasErrorCode(error, 'invalid_receipt')) return false;
      throw error;
    }
  }
}
