import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { SubmitForm } from '../../hooks/useSubmitForm.ts';
import { AppDialog } from '../AppDialog.tsx';
import { AppText } from '../AppText.tsx';
import { ErrorNotice } from '../Notice.tsx';

interface FormDialogProps<Values extends FieldValues> {
  title: string;
  message: string;
  form: SubmitForm<Values>;
  submitLabel: string;
  isDestructive?: boolean;
  onClose: () => void;
  children: ReactNode;
}

export function FormDialog<Values extends FieldValues>({
  title,
  message,
  form,
  submitLabel,
  isDestructive,
  onClose,
  children,
}: FormDialogProps<Values>): ReactNode {
  const { t } = useTranslation();
  return (
    <AppDialog
      title={title}
      onDismiss={form.isDirty ? undefined : onClose}
      actions={[
        { label: t('common.cancel'), onPress: onClose },
        {
          label: submitLabel,
          variant: isDestructive ? 'destructive' : 'text',
          isLoading: form.isSubmitting,
          onPress: form.submitForm,
        },
      ]}
    >
      <AppText color="secondaryText">{message}</AppText>
      <ErrorNotice error={form.submitError} />
      {children}
    </AppDialog>
  );
}
