import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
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
  if (!error) return null;
  const action = { label: t('common.retry'), onPress: onRetry };
  return <Notice tone="warning" message={getErrorMessage(error)} action={action} />;
}
