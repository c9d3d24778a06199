import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';
import { AuthLayout } from '../../components/auth/AuthLayout.tsx';
import { EmailField, PasswordField } from '../../components/auth/CredentialFields.tsx';
import { GoogleSignIn } from '../../components/auth/GoogleSignIn.tsx';
import { ServerLink } from '../../components/auth/ServerLink.tsx';
import { SignInVerificationDialog } from '../../components/auth/VerifyEmailDialog.tsx';
import { Button } from '../../components/Button.tsx';
import { ErrorNotice, Notice } from '../../components/Notice.tsx';
import { currentPasswordSchema } from '../../config/accountSchemas.ts';
import { emailSchema } from '../../config/formSchemas.ts';
import { SPACING } from '../../constants/layout.ts';
import { useAuthentication, type Credentials } from '../../hooks/useAuthentication.ts';
import { useSessionStore } from '../../hooks/useScopes.ts';
import { useSubmitForm } from '../../hooks/useSubmitForm.ts';
import type { AuthScreenProps } from '../../navigation/authRouteParams.ts';

const formSchema = z.object({ email: emailSchema, password: currentPasswordSchema });

export function SignInScreen({ navigation }: AuthScreenProps<'SignIn'>): ReactNode {
  const { t } = useTranslation();
  const { signIn } = useAuthentication();
  const expiredEmail = useSessionStore((state) => state.expiredEmail);
  const [unverifiedAccount, setUnverifiedAccount] = useState<Credentials | null>(null);
  const form = useSubmitForm(
    formSchema,
    { email: expiredEmail ?? '', password: '' },
    async (credentials) => {
      if ((await signIn(credentials)) === 'verificationRequired') setUnverifiedAccount(credentials);
    },
  );

  return (
    <AuthLayout
      title={t('auth.signInTitle')}
      subtitle={t('auth.signInSubtitle')}
      footer={
        <>
          <Button
            label={t('auth.openSignUp')}
            variant="text"
            onPress={() => navigation.replace('SignUp')}
          />
          <ServerLink />
        </>
      }
    >
      {expiredEmail !== null && <Notice tone="info" message={t('auth.sessionEnded')} />}
      <EmailField control={form.control} name="email" {...form.getNextFieldProps('password')} />
      <PasswordField control={form.control} name="password" onSubmitEditing={form.submitForm} />
      <View style={styles.passwordResetLink}>
        <Button
          label={t('auth.forgotPassword')}
          variant="quiet"
          onPress={() => navigation.navigate('ForgotPassword', { email: form.getValues().email })}
        />
      </View>
      <ErrorNotice error={form.submitError} />
      <Button label={t('auth.signIn')} isLoading={form.isSubmitting} onPress={form.submitForm} />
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

const styles = StyleSheet.create({
  passwordResetLink: { alignSelf: 'flex-end', margin: -SPACING.md, marginBottom: -SPACING.sm },
});
