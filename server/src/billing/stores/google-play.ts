import { z } from 'zod';
import { ApiError } from '../../http/api-error.ts';
import { getBalanceProductCents } from '../products.ts';
import type { Receipt } from '../schemas.ts';
import { createGooglePlayClient, type GooglePlayAccess } from './google-play-client.ts';
import type { PurchaseReference, PurchaseReport, Store } from './store.ts';

const PURCHASE_STATES = { purchased: 0, pending: 2 };
const TEST_PURCHASE_TYPE = 0;
const VOIDED_TYPE_WITH_SUBSCRIPTIONS = '1';
const ENTITLED_SUBSCRIPTION_STATES = [
  'SUBSCRIPTION_STATE_ACTIVE',
  'SUBSCRIPTION_STATE_IN_GRACE_PERIOD',
  'SUBSCRIPTION_STATE_CANCELED',
];
/** A token becomes a URL path segment, so it must hold no separator and cannot be "..". */
const PURCHASE_TOKEN_PATTERN = /^\w[\w.-]*$/;

const consumableSchema = z.object({
  purchaseState: z.int(),
  purchaseType: z.int().optional(),
  quantity: z.int().positive().default(1),
  obfuscatedExternalAccountId: z.uuid(),
});

const subscriptionSchema = z.object({
  subscriptionState: z.string(),
  linkedPurchaseToken: z.string().optional(),
  testPurchase: z.object({}).optional(),
  externalAccountIdentifiers: z.object({ obfuscatedExternalAccountId: z.uuid() }),
  lineItems: z
    .array(
      z.object({
        productId: z.string(),
        expiryTime: z.string().optional(),
        latestSuccessfulOrderId: z.string().optional(),
      }),
    )
    .min(1),
});

const voidedPageSchema = z.object({
  voidedPurchases: z
    .array(z.object({ purchaseToken: z.string(), orderId: z.string().optional() }))
    .default([]),
  tokenPagination: z.object({ nextPageToken: z.string().optional() }).default({}),
});

function createPendingError(): ApiError {
  return new ApiError(409, 'purchase_pending', 'Google Play has not received the payment yet');
}

export function createGooglePlayStore(
  access: GooglePlayAccess,
  testUserIds: readonly string[],
): Store {
  const sendRequest = createGooglePlayClient(access);

  /** A consumable's transaction id is its purchase token. */
  async function fetchConsumable(productId: string, token: string): Promise<PurchaseReport | null> {
    const response = await sendRequest('GET', `/products/${productId}/tokens/${token}`);
    const purchase = consumableSchema.safeParse(response).data;
    if (purchase?.purchaseState === PURCHASE_STATES.pending) throw createPendingError();
    if (purchase?.purchaseState !== PURCHASE_STATES.purchased) return null;

    const { obfuscatedExternalAccountId: userId, quantity, purchaseType } = purchase;
    if (purchaseType === TEST_PURCHASE_TYPE && !testUserIds.includes(userId)) return null;
    return {
      transactionId: token,
      productId,
      userId,
      quantity,
      isRefunded: false,
      reportedAt: new Date(),
    };
  }

  /** A subscription's id is its purchase token, and each period's transaction id is an order id. */
  async function fetchSubscription(token: string): Promise<PurchaseReport | null> {
    const reportedAt = new Date();
    const response = await sendRequest('GET', `/subscriptionsv2/tokens/${token}`);
    const purchase = subscriptionSchema.safeParse(response).data;
    if (!purchase) return null;
    if (purchase.subscriptionState === 'SUBSCRIPTION_STATE_PENDING') throw createPendingError();

    const userId = purchase.externalAccountIdentifiers.obfuscatedExternalAccountId;
    const [{ productId, expiryTime, latestSuccessfulOrderId: transactionId }] = purchase.lineItems;
    if (!transactionId || !expiryTime) return null;
    if (purchase.testPurchase && !testUserIds.includes(userId)) return null;

    const periodEnd = new Date(expiryTime);
    const isEntitled = ENTITLED_SUBSCRIPTION_STATES.includes(purchase.subscriptionState);
    const expiresAt = isEntitled || periodEnd < reportedAt ? periodEnd : reportedAt;
    const subscription = { id: token, expiresAt, replacedId: purchase.linkedPurchaseToken };
    return {
      transactionId,
      productId,
      userId,
      quantity: 1,
      isRefunded: false,
      reportedAt,
      subscription,
    };
  }

  async function verifyReceipt({ productId, proof }: Receipt): Promise<PurchaseReport | null> {
    if (!PURCHASE_TOKEN_PATTERN.test(proof)) return null;
    const isConsumable = getBalanceProductCents(productId) !== null;
    return isConsumable ? fetchConsumable(productId, proof) : fetchSubscription(proof);
  }

  async function acknowledgePurchase({
    productId,
    transactionId,
    subscriptionId,
  }: PurchaseReference): Promise<void> {
    const path = subscriptionId
      ? `/subscriptions/${productId}/tokens/${subscriptionId}:acknowledge`
      : `/products/${productId}/tokens/${transactionId}:consume`;
    await sendRequest('POST', path);
  }

  /** Google does not say which kind a voided purchase is, so both of its ids are returned. */
  async function listVoidedTransactionIds(): Promise<string[]> {
    const transactionIds: string[] = [];
    const query = new URLSearchParams({ type: VOIDED_TYPE_WITH_SUBSCRIPTIONS });
    for (;;) {
      const response = await sendRequest('GET', `/voidedpurchases?${query.toString()}`);
      const { voidedPurchases, tokenPagination } = voidedPageSchema.parse(response);
      for (const { purchaseToken, orderId } of voidedPurchases) {
        transactionIds.push(purchaseToken);
        if (orderId) transactionIds.push(orderId);
      }
      if (!tokenPagination.nextPageToken) return transactionIds;
      query.set('token', tokenPagination.nextPageToken);
    }
  }

  return {
    name: 'google_play',
    verifyReceipt,
    api: { acknowledgePurchase, fetchSubscription, listVoidedTransactionIds },
  };
}
