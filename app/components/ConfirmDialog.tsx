import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppDialog } from './AppDialog.tsx';
import { AppText } from './AppText.tsx';
import { ErrorNotice } from './Notice.tsx';

interface ConfirmDialogProps {
  title: string;
  message: string;
  confirmLabel: string;
  isDestructive?: boolean;
  /** The dialog closes when this resolves, and shows the error if it rejects. */
  onConfirm: () => unknown;
  onClose: () => void;
}

export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  isDestructive,
  onConfirm,
  onClose,
}: ConfirmDialogProps): ReactNode {
  const { t } = useTranslation();
  const confirmation = useMutation({
    mutationFn: async () => onConfirm(),
    onSuccess: () => onClose(),
  });
  return (
    <AppDialog
      title={title}
      onDismiss={onClose}
      actions={[
        { label: t('common.cancel'), onPress: onClose },
        {
          label: confirmLabel,
          variant: isDestructive ? 'destructive' : 'text',
          isLoading: confirmation.isPending,
          onPress: confirmation.mutate,
        },
      ]}
    >
      <AppText color="secondaryText">{message}</AppText>
      <ErrorNotice error={confirmation.error} />
    </AppDialog>
  );
}
