import type { UseQueryResult } from '@tanstack/react-query';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import type { Tone } from '../../../app/constants/colors.ts';
import { getErrorMessage } from '../../../app/locales/errorMessages.ts';
import { Button } from './Button.tsx';

interface NoticeProps {
  tone: Tone;
  message: string;
  action?: { label: string; onClick(): void };
}

export function Notice({ tone, message, action }: NoticeProps): ReactNode {
  return (
    <div className={`notice ${tone}`}>
      <div role={tone === 'error' ? 'alert' : 'status'} className="grow">
        {message}
      </div>
      {action && <Button variant="link" {...action} />}
    </div>
  );
}

export function ErrorNotice({ error }: { error: Error | null }): ReactNode {
  return error && <Notice tone="error" message={getErrorMessage(error)} />;
}

/** Shows that `query` is loading or has failed, and nothing once it has succeeded. */
export function QueryStatus({
  query,
}: {
  query: Pick<UseQueryResult, 'isPending' | 'error'> & { refetch(): unknown };
}): ReactNode {
  if (query.isPending) return <div className="loading muted">{t('common.loading')}…</div>;
  if (!query.error) return null;
  const action = { label: t('common.retry'), onClick: () => query.refetch() };
  return <Notice tone="error" message={getErrorMessage(query.error)} action={action} />;
}
