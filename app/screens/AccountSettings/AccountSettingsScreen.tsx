import Lock from 'lucide-react-native/icons/lock';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card.tsx';
import { ActionRow } from '../../components/ListRow.tsx';
import { Notice } from '../../components/Notice.tsx';
import { ScrollScreen } from '../../components/Screen.tsx';
import { SectionTitle } from '../../components/SectionTitle.tsx';
import { TextPromptDialog } from '../../components/TextPromptDialog.tsx';
import { displayNameSchema } from '../../config/accountSchemas.ts';
import { SPACING } from '../../constants/layout.ts';
import { useIsOnline } from '../../hooks/useConnectivity.ts';
import { useUser } from '../../hooks/useUser.ts';
import { ChangePasswordDialog } from './ChangePasswordDialog.tsx';
import { DeleteAccountDialog } from './DeleteAccountDialog.tsx';
import { SessionList } from './SessionList.tsx';
import { useAccountActions } from './useAccountSettings.ts';

export function AccountSettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const { renameUser } = useAccountActions();
  const user = useUser();
  const isOnline = useIsOnline();
  const [openDialog, setOpenDialog] = useState<'name' | 'password' | 'deletion' | null>(null);
  const closeDialog = (): void => setOpenDialog(null);

  return (
    <ScrollScreen title={t('account.settings')}>
      <Card style={styles.rows}>
        <ActionRow
          label={t('account.changeName')}
          description={user.displayName}
          icon={Pencil}
          isDisabled={!isOnline}
          onPress={() => setOpenDialog('name')}
        />
        {user.hasPassword && (
          <ActionRow
            label={t('account.changePassword')}
            icon={Lock}
            isDisabled={!isOnline}
            onPress={() => setOpenDialog('password')}
          />
        )}
      </Card>
      {!user.hasPassword && <Notice tone="info" message={t('account.noPassword')} />}

      <SectionTitle>{t('account.sessions')}</SectionTitle>
      <SessionList />

      <SectionTitle>{t('account.yourData')}</SectionTitle>
      <Card style={styles.rows}>
        <ActionRow
          label={t('account.deleteAccount')}
          description={t('account.deleteSummary')}
          icon={Trash}
          isDestructive
          isDisabled={!isOnline}
          onPress={() => setOpenDialog('deletion')}
        />
      </Card>

      {openDialog === 'name' && (
        <TextPromptDialog
          title={t('account.changeName')}
          field={{ label: t('auth.name'), autoComplete: 'name', autoCapitalize: 'words' }}
          initialText={user.displayName}
          schema={displayNameSchema}
          onSubmit={renameUser}
          onClose={closeDialog}
        />
      )}
      {openDialog === 'password' && <ChangePasswordDialog onClose={closeDialog} />}
      {openDialog === 'deletion' && <DeleteAccountDialog onClose={closeDialog} />}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  rows: { paddingVertical: SPACING.sm },
});
