import { randomUUID } from 'expo-crypto';
import { ApiError, isPermanentRejection } from '../api/ApiError.ts';
import type { Quote } from '../api/schema.ts';
import type { StorePurchases } from './StorePurchases.ts';

interface Payment {
  orderId: string;
  expectedTotalCents: number;
}

export interface CheckoutOrder {
  /** Identifies what is being bought. Another key is another order. */
  key: string;
  fetchQuote(): Promise<Quote>;
  submitOrder(payment: Payment): Promise<unknown>;
}

/** Pays orders in such a way that a retry after any lost response spends no more money. */
export class OrderPayer {
  /** Payments that the server may have debited. It debits a repeated `orderId` only once. */
  private readonly pendingPaymentByKey = new Map<string, Payment>();

  constructor(private readonly purchases: StorePurchases) {}

  /** Returns false if the user cancels at the store. */
  async payOrder(order: CheckoutOrder, shownQuote: Quote): Promise<boolean> {
    let payment = this.pendingPaymentByKey.get(order.key);
    if (!payment) {
      if (!(await this.buyMissingBalance(order, shownQuote))) return false;
      payment = { orderId: randomUUID(), expectedTotalCents: shownQuote.totalCents };
      this.pendingPaymentByKey.set(order.key, payment);
    }

    try {
      await order.submitOrder(payment);
    } catch (error) {
      if (isPermanentRejection(error)) this.pendingPaymentByKey.delete(order.key);
      throw error;
    }
    this.pendingPaymentByKey.delete(order.key);
    return true;
  }

  private async buyMissingBalance(order: CheckoutOrder, shownQuote: Quote): Promise<boolean> {
    if (shownQuote.productIds.length === 0) return true;

    // The purchase of an interrupted attempt may already cover the order.
    await this.purchases.restorePurchases();
    const { totalCents, storeChargeCents, productIds } = await order.fetchQuote();
    if (totalCents !== shownQuote.totalCents || storeChargeCents > shownQuote.storeChargeCents) {
      throw new ApiError(409, 'price_changed');
    }
    for (const productId of productIds) {
      if (!(await this.purchases.buyProduct(productId))) return false;
    }
    return true;
  }
}
