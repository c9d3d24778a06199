import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { EmailField, PasswordField } from '../../components/auth/CredentialFields.tsx';
import { FormDialog } from '../../components/auth/FormDialog.tsx';
import { Notice } from '../../components/Notice.tsx';
import { showToast } from '../../components/toasts.ts';
import { currentPasswordSchema } from '../../config/accountSchemas.ts';
import { useSubmitForm } from '../../hooks/useSubmitForm.ts';
import { useHasBilling, useUser } from '../../hooks/useUser.ts';
import { useAccountActions } from './useAccountSettings.ts';

/** The user confirms with their password or, if they have none, by typing their email. */
export function DeleteAccountDialog({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const { deleteAccount } = useAccountActions();
  const { email, hasPassword, plan } = useUser();
  const hasBilling = useHasBilling();

  const ownEmailSchema = z
    .string()
    .refine((text) => text.trim().toLowerCase() === email, t('account.emailMismatch', { email }));
  const formSchema = z.object({
    confirmation: hasPassword ? currentPasswordSchema : ownEmailSchema,
  });
  const form = useSubmitForm(formSchema, { confirmation: '' }, async ({ confirmation }) => {
    await deleteAccount(hasPassword ? confirmation : undefined);
    showToast('success', t('account.accountDeleted'));
  });

  const ConfirmationField = hasPassword ? PasswordField : EmailField;
  return (
    <FormDialog
      title={t('account.deleteTitle')}
      message={t(hasBilling ? 'account.deleteMessageWithCredit' : 'account.deleteMessage')}
      form={form}
      submitLabel={t('account.deleteConfirm')}
      isDestructive
      onClose={onClose}
    >
      {plan.kind === 'subscription' && (
        <Notice tone="warning" message={t('account.deleteSubscriptionWarning')} />
      )}
      <ConfirmationField
        control={form.control}
        name="confirmation"
        hint={t('account.deleteHint')}
      />
    </FormDialog>
  );
}
