export const billing = {
  creditApplied: 'Free credit applied',
  billableMinutes: 'Billable minutes',
  planRate: '{{planName}} rate',
  perMinute: '{{price}} / min',
  total: 'Total',
  balanceApplied: 'From your balance',
  storeCharge: 'Charged by the store',
  remainder: 'Kept for your next order',
  currencyNote: 'Prices are in US dollars. The store may convert them and add tax.',
  pay: 'Pay {{price}}',
  purchasesUnavailable:
    'Purchases aren’t available in this version. You can still use your credit.',

  plansTitle: 'Minutes and plans',
  buyMinutes: 'Buy minutes',
  minutesUnit: 'min',
  creditLength: 'Credit that never expires',
  payFromBalance: 'Pay from your balance',
  minutesAdded: '{{minutes}} minutes added',
  comparePlans: 'Compare plans',
  perMonth: 'a month',
  noMonthlyFee: 'No monthly fee',
  includedMinutes: '{{minutes}} minutes every month',
  transcriptionRate: 'Transcription at {{rate}}',
  translationRate: 'Translation at {{rate}}',
  currentPlan: 'Your plan',
  subscribe: 'Get {{planName}}',
  subscribed: 'You’re now on {{planName}}',
  subscriptionTerms:
    '{{planName}} renews at {{price}} a month until you cancel it in the store. Unused minutes roll over.',
  manageSubscription: 'Manage subscription',
};

export const billingErrors = {
  price_changed: 'The total has changed. Check it, then pay again.',
  insufficient_balance: 'Your balance has changed. Check the total, then pay again.',
  invalid_receipt: 'The store didn’t confirm that purchase.',
  purchase_pending: 'The store is still waiting for your payment. It’s added once it has arrived.',
  store_unavailable:
    'The server can’t check purchases right now. Yours is saved, and will be added later.',
};
