import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryResult } from '../../components/QueryResult.tsx';
import { ScrollScreen } from '../../components/Screen.tsx';
import { SectionTitle } from '../../components/SectionTitle.tsx';
import { showToast } from '../../components/toasts.ts';
import type { MainScreenProps } from '../../navigation/routeParams.ts';
import { CreditPurchase } from './CreditPurchase.tsx';
import { PlanCard } from './PlanCard.tsx';
import { usePlans } from './usePlans.ts';

export function PlansScreen({ navigation }: MainScreenProps<'Plans'>): ReactNode {
  const { t } = useTranslation();
  const plansQuery = usePlans();

  const finishPurchase = (message: string): void => {
    showToast('success', message);
    if (navigation.isFocused()) navigation.goBack();
  };

  return (
    <ScrollScreen title={t('billing.plansTitle')}>
      <QueryResult query={plansQuery}>
        {(plans) => (
          <>
            <SectionTitle>{t('billing.buyMinutes')}</SectionTitle>
            <CreditPurchase onPurchased={finishPurchase} />
            <SectionTitle>{t('billing.comparePlans')}</SectionTitle>
            {plans.map((plan) => (
              <PlanCard key={plan.id} plan={plan} onPurchased={finishPurchase} />
            ))}
          </>
        )}
      </QueryResult>
    </ScrollScreen>
  );
}
