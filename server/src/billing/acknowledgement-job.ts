import type { Job } from '../queue/job.ts';
import { listUnacknowledgedPurchases, markPurchaseAcknowledged } from './purchase-queries.ts';

/** Runs after each purchase, and on a schedule to retry the acknowledgements that failed. */
export const acknowledgePurchasesJob: Job = {
  name: 'acknowledge-purchases',
  cron: '23 * * * *',
  async run(_data, { database, stores, logger }) {
    for (const { name, api } of stores) {
      if (!api) continue;
      for (const purchase of await listUnacknowledgedPurchases(database, name)) {
        try {
          await api.acknowledgePurchase(purchase);
          await markPurchaseAcknowledged(database, purchase.id);
        } catch (error) {
          logger.warn({ err: error, purchaseId: purchase.id }, 'Purchase acknowledgement failed');
        }
      }
    }
  },
};
