import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { AuthLayout } from '../../components/auth/AuthLayout.tsx';
import { EmailField } from '../../components/auth/CredentialFields.tsx';
import { Button } from '../../components/Button.tsx';
import { ErrorNotice } from '../../components/Notice.tsx';
import { emailSchema } from '../../config/formSchemas.ts';
import { useAuthentication } from '../../hooks/useAuthentication.ts';
import { useSubmitForm } from '../../hooks/useSubmitForm.ts';
import type { AuthScreenProps } from '../../navigation/authRouteParams.ts';

const formSchema = z.object({ email: emailSchema });

export function ForgotPasswordScreen({
  navigation,
  route,
}: AuthScreenProps<'ForgotPassword'>): ReactNode {
  const { t } = useTranslation();
  const { requestPasswordReset } = useAuthentication();
  const form = useSubmitForm(formSchema, route.params, async ({ email }) => {
    await requestPasswordReset(email);
    navigation.navigate('ResetPassword', { email });
  });

  return (
    <AuthLayout title={t('auth.forgotTitle')} subtitle={t('auth.forgotSubtitle')}>
      <EmailField autoFocus control={form.control} name="email" onSubmitEditing={form.submitForm} />
      <ErrorNotice error={form.submitError} />
      <Button label={t('auth.sendCode')} isLoading={form.isSubmitting} onPress={form.submitForm} />
    </AuthLayout>
  );
}
