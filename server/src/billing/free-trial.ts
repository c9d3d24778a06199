import { FREE_TRIAL_MINUTES } from '../../../core/limits.ts';
import type { Transaction } from '../database/database.ts';
import { markFreeTrialGranted, postLedgerEntry } from './account-queries.ts';

export async function grantFreeTrial(transaction: Transaction, userId: string): Promise<void> {
  if (!(await markFreeTrialGranted(transaction, userId))) return;
  await postLedgerEntry(transaction, {
    userId,
    kind: 'free_trial',
    creditMinutes: FREE_TRIAL_MINUTES,
  });
}
