import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { VerifyEmailDialog } from '../../components/auth/VerifyEmailDialog.tsx';
import { ErrorNotice, Notice } from '../../components/Notice.tsx';
import { showToast } from '../../components/toasts.ts';
import { useIsOnline } from '../../hooks/useConnectivity.ts';
import { useUser } from '../../hooks/useUser.ts';
import { useEmailVerification } from './useEmailVerification.ts';

export function EmailVerification(): ReactNode {
  const { t } = useTranslation();
  const { email } = useUser();
  const isOnline = useIsOnline();
  const { requestCode, verifyEmail } = useEmailVerification(() =>
    showToast('success', t('account.emailVerified')),
  );
  const codeRequest = useMutation({ mutationFn: requestCode });

  return (
    <>
      <Notice
        tone="info"
        message={t('account.verifyEmailPrompt')}
        action={{
          label: t('auth.sendCode'),
          isDisabled: !isOnline,
          isLoading: codeRequest.isPending,
          onPress: codeRequest.mutate,
        }}
      />
      <ErrorNotice error={codeRequest.error} />
      {codeRequest.isSuccess && (
        <VerifyEmailDialog
          email={email}
          onSubmit={verifyEmail}
          onResend={requestCode}
          onClose={codeRequest.reset}
        />
      )}
    </>
  );
}
