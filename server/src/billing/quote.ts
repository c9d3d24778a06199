import type { Balances } from './account-queries.ts';
import { CENTS_PER_DOLLAR, listBalanceProductIds } from './products.ts';
import type { Charge, Plan, Quote } from './schemas.ts';

export function calculateBillableMinutes(durationSec: number): number {
  return Math.max(1, Math.ceil(durationSec / 60));
}

/** Applies credit minutes, then the balance, and rounds the rest up to whole store dollars. */
export function calculateQuote(
  kind: Charge['kind'],
  minutes: number,
  plan: Plan,
  balances: Balances,
): Quote {
  const ratePerMin = kind === 'translate' ? plan.translateRatePerMin : plan.transcribeRatePerMin;
  const freeMinutesUsed = kind === 'credit' ? 0 : Math.min(minutes, balances.creditMinutes);
  const billableMinutes = minutes - freeMinutesUsed;
  const totalCents = billableMinutes * ratePerMin;
  const balanceUsedCents = Math.min(totalCents, balances.balanceCents);
  const shortfallCents = totalCents - balanceUsedCents;
  const storeDollars = Math.ceil(shortfallCents / CENTS_PER_DOLLAR);
  const storeChargeCents = storeDollars * CENTS_PER_DOLLAR;
  return {
    minutes,
    freeMinutesUsed,
    billableMinutes,
    planName: plan.name,
    ratePerMin,
    totalCents,
    balanceUsedCents,
    storeChargeCents,
    remainderCents: storeChargeCents - shortfallCents,
    productIds: listBalanceProductIds(storeDollars),
  };
}
