import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../hooks/useConnectivity.ts';
import { getErrorMessage } from '../locales/errorMessages.ts';
import { EmptyState } from './EmptyState.tsx';

export function ErrorState({ error, onRetry }: { error: unknown; onRetry: () => void }): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  return (
    <EmptyState
      title={t('common.loadFailed')}
      message={isOnline ? getErrorMessage(error) : t('common.loadsWhenOnline')}
      action={{ label: t('common.retry'), variant: 'secondary', onPress: onRetry }}
    />
  );
}
