import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { currentPasswordSchema } from '../../config/accountSchemas.ts';
import { useAuthentication, type PendingGoogleLink } from '../../hooks/useAuthentication.ts';
import { useSubmitForm } from '../../hooks/useSubmitForm.ts';
import type { AuthNavigation } from '../../navigation/authRouteParams.ts';
import { Button } from '../Button.tsx';
import { PasswordField } from './CredentialFields.tsx';
import { FormDialog } from './FormDialog.tsx';

const formSchema = z.object({ password: currentPasswordSchema });

export function LinkGoogleDialog({
  link,
  onClose,
}: {
  link: PendingGoogleLink;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation<AuthNavigation>();
  const { linkGoogleAccount } = useAuthentication();
  const form = useSubmitForm(formSchema, { password: '' }, ({ password }) =>
    linkGoogleAccount(link, password),
  );

  const openPasswordReset = (): void => {
    onClose();
    navigation.navigate('ForgotPassword', { email: link.email });
  };

  return (
    <FormDialog
      title={t('auth.linkTitle')}
      message={t('auth.linkMessage', { email: link.email })}
      form={form}
      submitLabel={t('auth.link')}
      onClose={onClose}
    >
      <PasswordField
        autoFocus
        control={form.control}
        name="password"
        label={t('auth.linkPassword')}
        onSubmitEditing={form.submitForm}
      />
      <Button label={t('auth.forgotPassword')} variant="text" onPress={openPasswordReset} />
    </FormDialog>
  );
}
