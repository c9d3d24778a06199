import LogOut from 'lucide-react-native/icons/log-out';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../../components/ConfirmDialog.tsx';
import { ActionRow } from '../../components/ListRow.tsx';
import { usePendingEditCount } from '../../hooks/useProjectEditing.ts';
import { useSignOut } from '../../hooks/useSignOut.ts';

export function SignOutRow(): ReactNode {
  const { t } = useTranslation();
  const signOut = useSignOut();
  const pendingEditCount = usePendingEditCount();
  const [isConfirming, setIsConfirming] = useState(false);
  const hasPendingEdits = pendingEditCount > 0;
  return (
    <>
      <ActionRow label={t('account.signOut')} icon={LogOut} onPress={() => setIsConfirming(true)} />
      {isConfirming && (
        <ConfirmDialog
          title={t('account.signOutTitle')}
          message={
            hasPendingEdits
              ? t('account.signOutUnsynced', { count: pendingEditCount })
              : t('account.signOutMessage')
          }
          confirmLabel={t(hasPendingEdits ? 'account.signOutAnyway' : 'account.signOutConfirm')}
          isDestructive={hasPendingEdits}
          onConfirm={signOut}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
