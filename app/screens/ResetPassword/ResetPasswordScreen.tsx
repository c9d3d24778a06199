import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { AuthLayout } from '../../components/auth/AuthLayout.tsx';
import { CodeField, NewPasswordField } from '../../components/auth/CredentialFields.tsx';
import { ResendCodeButton } from '../../components/auth/ResendCodeButton.tsx';
import { Button } from '../../components/Button.tsx';
import { ErrorNotice } from '../../components/Notice.tsx';
import { showToast } from '../../components/toasts.ts';
import { emailCodeSchema, newPasswordSchema } from '../../config/accountSchemas.ts';
import { useAuthentication } from '../../hooks/useAuthentication.ts';
import { useSubmitForm } from '../../hooks/useSubmitForm.ts';
import type { AuthScreenProps } from '../../navigation/authRouteParams.ts';

const formSchema = z.object({ code: emailCodeSchema, password: newPasswordSchema });

export function ResetPasswordScreen({ route }: AuthScreenProps<'ResetPassword'>): ReactNode {
  const { email } = route.params;
  const { t } = useTranslation();
  const { requestPasswordReset, resetPassword } = useAuthentication();
  const form = useSubmitForm(formSchema, { code: '', password: '' }, async (values) => {
    await resetPassword({ ...values, email });
    showToast('success', t('auth.passwordChanged'));
  });

  return (
    <AuthLayout
      title={t('auth.resetTitle')}
      subtitle={t('auth.resetSubtitle', { email })}
      footer={<ResendCodeButton onResend={() => requestPasswordReset(email)} />}
    >
      <CodeField control={form.control} name="code" {...form.getNextFieldProps('password')} />
      <NewPasswordField
        control={form.control}
        name="password"
        label={t('auth.newPassword')}
        onSubmitEditing={form.submitForm}
      />
      <ErrorNotice error={form.submitError} />
      <Button
        label={t('auth.savePassword')}
        isLoading={form.isSubmitting}
        onPress={form.submitForm}
      />
    </AuthLayout>
  );
}
