import { t } from 'i18next';
import { Platform } from 'react-native';
import type { BillingService } from './BillingService.ts';

const APP_STORE_SUBSCRIPTIONS_URL = 'https://apps.apple.com/account/subscriptions';
const GOOGLE_PLAY_SUBSCRIPTIONS_URL = 'https://play.google.com/store/account/subscriptions';

/** The release entry's billing. The app links no billing library, so every purchase is refused. */
export const storeBilling: BillingService = {
  purchase: async () => ({ status: 'refused', message: t('billing.purchasesUnavailable') }),
  restore: async () => [],
  async finish() {},
  manageUrl: () =>
    Platform.OS === 'ios' ? APP_STORE_SUBSCRIPTIONS_URL : GOOGLE_PLAY_SUBSCRIPTIONS_URL,
};
