import { StackActions, useNavigation } from '@react-navigation/native';
import LogOut from 'lucide-react-native/icons/log-out';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button.tsx';
import { ConfirmDialog } from '../../components/ConfirmDialog.tsx';
import { showToast } from '../../components/toasts.ts';
import { useIsOnline } from '../../hooks/useConnectivity.ts';
import { useMemberActions } from '../../hooks/useMembers.ts';
import { useProject } from '../../hooks/useOpenProject.ts';

export function LeaveProjectButton({ membershipId }: { membershipId: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { title, ownerName } = useProject();
  const isOnline = useIsOnline();
  const { leaveProject } = useMemberActions();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button
        variant="destructive"
        icon={LogOut}
        label={t('members.leave')}
        isDisabled={!isOnline}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          title={t('members.leaveTitle', { title })}
          message={t('members.leaveMessage', { ownerName })}
          confirmLabel={t('members.leaveConfirm')}
          isDestructive
          onConfirm={async () => {
            await leaveProject(membershipId);
            navigation.dispatch(StackActions.popToTop());
            showToast('success', t('members.left', { title }));
          }}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
