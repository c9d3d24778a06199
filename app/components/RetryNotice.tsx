import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../hooks/useConnectivity.ts';
import { getErrorMessage } from '../locales/errorMessages.ts';
import { Notice } from './Notice.tsx';

/** Explains why one part of a screen did not load. Renders nothing while `error` is null. */
export function RetryNotice({
  error,
  onRetry,
}: {
  error: unknown;
  onRetry: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  if (!error) return null;
  if (!isOnline) return <Notice tone="info" message={t('common.loadsWhenOnline')} />;
  const action = { label: t('common.retry'), onPress: onRetry };
  return <Notice tone="warning" message={getErrorMessage(error)} action={action} />;
}
