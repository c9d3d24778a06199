import type { ReactNode } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { EmptyState } from './EmptyState.tsx';

/** Replaces a screen that has thrown. Resetting the boundary starts again from the first screen. */
export function CrashFallback({ resetErrorBoundary }: FallbackProps): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState
      title={t('common.crashTitle')}
      message={t('common.crashMessage')}
      action={{ label: t('common.crashAction'), onPress: resetErrorBoundary }}
    />
  );
}
