import { useMutation, useQueryClient } from '@tanstack/react-query';
import ExternalLink from 'lucide-react-native/icons/external-link';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionRow } from '../../components/ListRow.tsx';
import { showErrorToast, showToast } from '../../components/toasts.ts';
import { QUERY_KEYS } from '../../config/queryClient.ts';
import { useIsOnline } from '../../hooks/useConnectivity.ts';
import { useStorePurchases, useSubscriptionManagement } from '../../hooks/useStorePurchases.ts';

export function StoreActions(): ReactNode {
  const { t } = useTranslation();
  const purchases = useStorePurchases();
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const openSubscriptionPage = useSubscriptionManagement();
  const restoration = useMutation({
    mutationFn: () => purchases.restorePurchases(),
    onSuccess: (acceptedCount) =>
      acceptedCount > 0
        ? showToast('success', t('account.purchasesRestored'))
        : showToast('info', t('account.nothingToRestore')),
    onError: showErrorToast,
    onSettled: () => queryClient.invalidateQueries({ queryKey: QUERY_KEYS.user }),
  });

  return (
    <>
      <ActionRow
        label={t('billing.manageSubscription')}
        icon={ExternalLink}
        isDisabled={!isOnline}
        onPress={openSubscriptionPage}
      />
      <ActionRow
        label={t('account.restorePurchases')}
        icon={RotateCcw}
        isDisabled={!isOnline}
        isLoading={restoration.isPending}
        onPress={restoration.mutate}
      />
    </>
  );
}
