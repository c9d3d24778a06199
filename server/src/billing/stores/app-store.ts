import type { X509Certificate } from 'node:crypto';
import { z } from 'zod';
import { ApiError } from '../../http/api-error.ts';
import { verifySignedPayload } from './app-store-signature.ts';
import type { PurchaseReport, Store } from './store.ts';

interface AppStoreSettings {
  bundleId: string;
  rootCertificate: X509Certificate;
  /** The users whose sandbox purchases are credited. */
  testUserIds: readonly string[];
}

export const APP_STORE_NAME = 'app_store';
const ENDING_NOTIFICATION_TYPES = ['EXPIRED', 'GRACE_PERIOD_EXPIRED', 'REVOKE'];

const transactionSchema = z.object({
  bundleId: z.string(),
  productId: z.string(),
  transactionId: z.string(),
  originalTransactionId: z.string(),
  appAccountToken: z.uuid().toLowerCase(),
  environment: z.string(),
  quantity: z.int().positive(),
  purchaseDate: z.number(),
  expiresDate: z.number().optional(),
  revocationDate: z.number().optional(),
});
type StoreTransaction = z.infer<typeof transactionSchema>;

const renewalSchema = z.object({ gracePeriodExpiresDate: z.number() });

const notificationSchema = z.object({
  notificationType: z.string(),
  signedDate: z.number(),
  data: z
    .object({ signedTransactionInfo: z.string(), signedRenewalInfo: z.string() })
    .partial()
    .default({}),
});
type StoreNotification = z.infer<typeof notificationSchema>;

function convertToReport(transaction: StoreTransaction): PurchaseReport {
  const { transactionId, productId, quantity, expiresDate, revocationDate } = transaction;
  return {
    transactionId,
    productId,
    quantity,
    userId: transaction.appAccountToken,
    isRefunded: revocationDate !== undefined,
    // Not signedDate: a receipt that was signed again must not undo a notified grace period.
    reportedAt: new Date(revocationDate ?? transaction.purchaseDate),
    subscription: expiresDate
      ? { id: transaction.originalTransactionId, expiresAt: new Date(expiresDate) }
      : undefined,
  };
}

export function createAppStore({
  bundleId,
  rootCertificate,
  testUserIds,
}: AppStoreSettings): Store {
  async function readPayload<Payload>(
    schema: z.ZodType<Payload>,
    jws: string | undefined,
  ): Promise<Payload | undefined> {
    return jws ? schema.safeParse(await verifySignedPayload(jws, rootCertificate)).data : undefined;
  }

  async function readTransaction(jws: string | undefined): Promise<StoreTransaction | null> {
    const transaction = await readPayload(transactionSchema, jws);
    if (transaction?.bundleId !== bundleId) return null;
    const isAccepted =
      transaction.environment === 'Production' || testUserIds.includes(transaction.appAccountToken);
    return isAccepted ? transaction : null;
  }

  /** A notification can end a period early, or extend it by a billing grace period. */
  async function getNotifiedExpiryMs(
    { notificationType, signedDate, data }: StoreNotification,
    periodEndMs: number,
  ): Promise<number> {
    if (ENDING_NOTIFICATION_TYPES.includes(notificationType)) {
      return Math.min(periodEndMs, signedDate);
    }
    const renewal = await readPayload(renewalSchema, data.signedRenewalInfo);
    return Math.max(periodEndMs, renewal?.gracePeriodExpiresDate ?? 0);
  }

  return {
    name: APP_STORE_NAME,

    async verifyReceipt({ proof }) {
      const transaction = await readTransaction(proof);
      return transaction && convertToReport(transaction);
    },

    async verifyNotification(signedPayload) {
      const notification = await readPayload(notificationSchema, signedPayload);
      if (!notification) {
        throw new ApiError(422, 'invalid_notification', 'The App Store did not sign signedPayload');
      }
      const transaction = await readTransaction(notification.data.signedTransactionInfo);
      if (!transaction) return null;
      const expiresDate =
        transaction.expiresDate &&
        (await getNotifiedExpiryMs(notification, transaction.expiresDate));
      return {
        ...convertToReport({ ...transaction, expiresDate }),
        reportedAt: new Date(notification.signedDate),
      };
    },
  };
}
