import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { emailCodeSchema } from '../../config/accountSchemas.ts';
import { useAuthentication, type Credentials } from '../../hooks/useAuthentication.ts';
import { useSubmitForm } from '../../hooks/useSubmitForm.ts';
import { CodeField } from './CredentialFields.tsx';
import { FormDialog } from './FormDialog.tsx';
import { ResendCodeButton } from './ResendCodeButton.tsx';

const formSchema = z.object({ code: emailCodeSchema });

interface VerifyEmailDialogProps {
  email: string;
  onSubmit: (code: string) => Promise<unknown>;
  onResend: () => Promise<unknown>;
  onClose: () => void;
}

export function VerifyEmailDialog({
  email,
  onSubmit,
  onResend,
  onClose,
}: VerifyEmailDialogProps): ReactNode {
  const { t } = useTranslation();
  const form = useSubmitForm(formSchema, { code: '' }, ({ code }) => onSubmit(code));
  return (
    <FormDialog
      title={t('auth.verifyTitle')}
      message={t('auth.verifyMessage', { email })}
      form={form}
      submitLabel={t('auth.verify')}
      onClose={onClose}
    >
      <CodeField autoFocus control={form.control} name="code" onSubmitEditing={form.submitForm} />
      <ResendCodeButton onResend={onResend} />
    </FormDialog>
  );
}

/** Completes a sign-in that the server refused until the email is verified. */
export function SignInVerificationDialog({
  credentials,
  onClose,
}: {
  credentials: Credentials;
  onClose: () => void;
}): ReactNode {
  const { signIn } = useAuthentication();
  return (
    <VerifyEmailDialog
      email={credentials.email}
      onSubmit={(verificationCode) => signIn({ ...credentials, verificationCode })}
      onResend={() => signIn(credentials)}
      onClose={onClose}
    />
  );
}
