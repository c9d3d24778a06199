import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { NewPasswordField, PasswordField } from '../../components/auth/CredentialFields.tsx';
import { FormDialog } from '../../components/auth/FormDialog.tsx';
import { showToast } from '../../components/toasts.ts';
import { currentPasswordSchema, newPasswordSchema } from '../../config/accountSchemas.ts';
import { useSubmitForm } from '../../hooks/useSubmitForm.ts';
import { useAccountActions } from './useAccountSettings.ts';

const formSchema = z.object({
  currentPassword: currentPasswordSchema,
  newPassword: newPasswordSchema,
});

export function ChangePasswordDialog({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const { changePassword } = useAccountActions();
  const form = useSubmitForm(
    formSchema,
    { currentPassword: '', newPassword: '' },
    async (values) => {
      await changePassword(values);
      showToast('success', t('auth.passwordChanged'));
      onClose();
    },
  );

  return (
    <FormDialog
      title={t('account.changePassword')}
      message={t('account.changePasswordMessage')}
      form={form}
      submitLabel={t('common.save')}
      onClose={onClose}
    >
      <PasswordField
        autoFocus
        control={form.control}
        name="currentPassword"
        label={t('account.currentPassword')}
        {...form.getNextFieldProps('newPassword')}
      />
      <NewPasswordField
        control={form.control}
        name="newPassword"
        label={t('auth.newPassword')}
        onSubmitEditing={form.submitForm}
      />
    </FormDialog>
  );
}
