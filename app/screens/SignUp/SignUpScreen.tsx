import User from 'lucide-react-native/icons/user';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { FREE_TRIAL_MINUTES } from '../../../core/limits.ts';
import { AuthLayout } from '../../components/auth/AuthLayout.tsx';
import { EmailField, NewPasswordField } from '../../components/auth/CredentialFields.tsx';
import { GoogleSignIn } from '../../components/auth/GoogleSignIn.tsx';
import { ServerLink } from '../../components/auth/ServerLink.tsx';
import { SignInVerificationDialog } from '../../components/auth/VerifyEmailDialog.tsx';
import { Button } from '../../components/Button.tsx';
import { FormTextField } from '../../components/FormTextField.tsx';
import { ErrorNotice } from '../../components/Notice.tsx';
import { displayNameSchema, newPasswordSchema } from '../../config/accountSchemas.ts';
import { emailSchema } from '../../config/formSchemas.ts';
import { useAuthentication, type Credentials } from '../../hooks/useAuthentication.ts';
import { useServerInfo } from '../../hooks/useServerInfo.ts';
import { useSubmitForm } from '../../hooks/useSubmitForm.ts';
import type { AuthScreenProps } from '../../navigation/authRouteParams.ts';

const formSchema = z.object({
  displayName: displayNameSchema,
  email: emailSchema,
  password: newPasswordSchema,
});
const DEFAULT_VALUES = { displayName: '', email: '', password: '' };

export function SignUpScreen({ navigation }: AuthScreenProps<'SignUp'>): ReactNode {
  const { t } = useTranslation();
  const { signUp } = useAuthentication();
  const hasFreeTrial = useServerInfo().data?.edition === 'hosted';
  const [unverifiedAccount, setUnverifiedAccount] = useState<Credentials | null>(null);
  const form = useSubmitForm(formSchema, DEFAULT_VALUES, async (account) => {
    if ((await signUp(account)) === 'verificationRequired') setUnverifiedAccount(account);
  });

  return (
    <AuthLayout
      title={t('auth.signUpTitle')}
      subtitle={
        hasFreeTrial
          ? t('auth.freeTrialSubtitle', { minutes: FREE_TRIAL_MINUTES })
          : t('auth.signUpSubtitle')
      }
      footer={
        <>
          <Button
            label={t('auth.openSignIn')}
            variant="text"
            onPress={() => navigation.replace('SignIn')}
          />
          <ServerLink />
        </>
      }
    >
      <FormTextField
        control={form.control}
        name="displayName"
        label={t('auth.name')}
        icon={User}
        autoComplete="name"
        autoCapitalize="words"
        {...form.getNextFieldProps('email')}
      />
      <EmailField control={form.control} name="email" {...form.getNextFieldProps('password')} />
      <NewPasswordField control={form.control} name="password" onSubmitEditing={form.submitForm} />
      <ErrorNotice error={form.submitError} />
      <Button label={t('auth.signUp')} isLoading={form.isSubmitting} onPress={form.submitForm} />
      <GoogleSignIn />
      {unverifiedAccount && (
        <SignInVerificationDialog
          credentials={unverifiedAccount}
          onClose={() => setUnverifiedAccount(null)}
        />
      )}
    </AuthLayout>
  );
}
