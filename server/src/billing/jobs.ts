import type { Job } from '../queue/job.ts';
import { acknowledgePurchasesJob } from './acknowledgement-job.ts';
import { listDueSubscriptionIds, saveVoidedPurchase } from './purchase-queries.ts';
import { applyPurchaseReport } from './purchases.ts';
import { settlePurchase } from './settlement.ts';

export const pollSubscriptionsJob: Job = {
  name: 'poll-subscriptions',
  cron: '*/10 * * * *',
  async run(_data, dependencies) {
    const { database, stores, logger } = dependencies;
    for (const store of stores) {
      if (!store.api) continue;
      for (const subscriptionId of await listDueSubscriptionIds(database, store.name)) {
        try {
          const report = await store.api.fetchSubscription(subscriptionId);
          if (report) await applyPurchaseReport(dependencies, store, report);
        } catch (error) {
          // One subscription must not delay the renewal of the others. The next run retries it.
          logger.warn({ err: error }, 'Subscription lookup failed');
        }
      }
    }
  },
};

export const pollVoidedPurchasesJob: Job = {
  name: 'poll-voided-purchases',
  cron: '41 3 * * *',
  async run(_data, { database, stores }) {
    for (const { name, api } of stores) {
      for (const transactionId of (await api?.listVoidedTransactionIds()) ?? []) {
        await database.runTransaction(async (transaction) =>
          settlePurchase(transaction, await saveVoidedPurchase(transaction, name, transactionId)),
        );
      }
    }
  },
};

export const billingJobs: Job[] = [
  acknowledgePurchasesJob,
  pollSubscriptionsJob,
  pollVoidedPurchasesJob,
];
