import { useMutation } from '@tanstack/react-query';
import Send from 'lucide-react-native/icons/send';
import UserMinus from 'lucide-react-native/icons/user-minus';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionMenu } from '../../components/ActionMenu.tsx';
import { ConfirmDialog } from '../../components/ConfirmDialog.tsx';
import { showErrorToast, showToast } from '../../components/toasts.ts';
import { useMemberActions } from '../../hooks/useMembers.ts';
import type { Membership } from '../../services/api/schema.ts';
import { ICON_BY_ROLE } from './RolePicker.tsx';

/** The owner's actions on another person's membership. */
export function MemberMenu({ member }: { member: Membership }): ReactNode {
  const { t } = useTranslation();
  const { changeRole, resendInvitation, removeMember } = useMemberActions();
  const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false);
  const name = member.displayName ?? member.inviteEmail;
  const otherRole = member.role === 'viewer' ? 'editor' : 'viewer';
  const removalKey = member.status === 'pending' ? 'withdraw' : 'revoke';

  const roleChange = useMutation({
    mutationFn: () => changeRole(member.id, otherRole),
    onError: showErrorToast,
  });
  const resending = useMutation({
    mutationFn: () => resendInvitation(member.id),
    onSuccess: () => showToast('success', t('members.resent')),
    onError: showErrorToast,
  });

  return (
    <>
      <ActionMenu
        label={t('members.memberActions', { name })}
        actions={[
          {
            icon: ICON_BY_ROLE[otherRole],
            label: t(`members.changeRole.${otherRole}`),
            onPress: roleChange.mutate,
          },
          member.status === 'pending' && {
            icon: Send,
            label: t('members.resend'),
            onPress: resending.mutate,
          },
          {
            icon: UserMinus,
            label: t(`members.${removalKey}`),
            isDestructive: true,
            onPress: () => setIsConfirmingRemoval(true),
          },
        ]}
      />
      {isConfirmingRemoval && (
        <ConfirmDialog
          title={t(`members.${removalKey}Title`, { name })}
          message={t(`members.${removalKey}Message`, { name })}
          confirmLabel={t(`members.${removalKey}`)}
          isDestructive
          onConfirm={() => removeMember(member.id)}
          onClose={() => setIsConfirmingRemoval(false)}
        />
      )}
    </>
  );
}
