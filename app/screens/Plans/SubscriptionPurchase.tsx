import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText.tsx';
import { Button } from '../../components/Button.tsx';
import { ErrorNotice } from '../../components/Notice.tsx';
import { useIsOnline } from '../../hooks/useConnectivity.ts';
import { useSubscriptionManagement } from '../../hooks/useStorePurchases.ts';
import { useUser } from '../../hooks/useUser.ts';
import { formatCents } from '../../locales/formatting.ts';
import type { Plan } from '../../services/api/schema.ts';
import { useSubscriptionPurchase } from './usePlans.ts';

interface SubscriptionPurchaseProps {
  plan: Plan;
  productId: string;
  onPurchased: (message: string) => void;
}

export function SubscriptionPurchase({
  plan,
  productId,
  onPurchased,
}: SubscriptionPurchaseProps): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const isSubscribed = useUser().planId === plan.id;
  const openSubscriptionPage = useSubscriptionManagement();

  const subscription = useSubscriptionPurchase(plan.id, productId, () =>
    onPurchased(t('billing.subscribed', { planName: plan.name })),
  );

  const textValues = { planName: plan.name, price: formatCents(plan.monthlyPriceCents) };
  return (
    <>
      <ErrorNotice error={subscription.error} />
      <Button
        label={isSubscribed ? t('billing.manageSubscription') : t('billing.subscribe', textValues)}
        variant="secondary"
        isDisabled={!isOnline}
        isLoading={subscription.isPending}
        onPress={isSubscribed ? openSubscriptionPage : subscription.mutate}
      />
      <AppText variant="caption" color="secondaryText" isCentered>
        {t('billing.subscriptionTerms', textValues)}
      </AppText>
    </>
  );
}
