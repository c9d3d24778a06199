import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../Button.tsx';
import { ErrorNotice } from '../Notice.tsx';
import { showToast } from '../toasts.ts';

export function ResendCodeButton({ onResend }: { onResend: () => Promise<unknown> }): ReactNode {
  const { t } = useTranslation();
  const request = useMutation({
    mutationFn: () => onResend(),
    onSuccess: () => showToast('success', t('auth.codeResent')),
  });
  return (
    <>
      <ErrorNotice error={request.error} />
      <Button
        label={t('auth.resendCode')}
        variant="text"
        isLoading={request.isPending}
        onPress={request.mutate}
      />
    </>
  );
}
