import LogOut from 'lucide-react-native/icons/log-out';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText.tsx';
import { Card } from '../../components/Card.tsx';
import { ConfirmDialog } from '../../components/ConfirmDialog.tsx';
import { IconButton } from '../../components/IconButton.tsx';
import { RetryNotice } from '../../components/RetryNotice.tsx';
import { Skeleton } from '../../components/Skeleton.tsx';
import { SPACING } from '../../constants/layout.ts';
import { formatRelativeTime } from '../../locales/formatting.ts';
import type { SessionSummary } from '../../services/api/schema.ts';
import { useAccountActions, useSessionList } from './useAccountSettings.ts';

interface SessionRowProps {
  session: SessionSummary;
  onRevoke: () => Promise<void>;
}

function SessionRow({ session, onRevoke }: SessionRowProps): ReactNode {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const deviceName = session.deviceName || t('account.unknownDevice');
  return (
    <View style={styles.row}>
      <View style={styles.description}>
        <AppText numberOfLines={1}>{deviceName}</AppText>
        {session.isCurrent ? (
          <AppText variant="caption" color="successText">
            {t('account.currentDevice')}
          </AppText>
        ) : (
          <AppText variant="caption" color="secondaryText">
            {t('account.lastUsed', { time: formatRelativeTime(session.lastUsedAt) })}
          </AppText>
        )}
      </View>
      {!session.isCurrent && (
        <IconButton
          icon={LogOut}
          color="accent"
          label={t('account.revokeSession', { deviceName })}
          onPress={() => setIsConfirming(true)}
        />
      )}
      {isConfirming && (
        <ConfirmDialog
          title={t('account.revokeTitle', { deviceName })}
          message={t('account.revokeMessage')}
          confirmLabel={t('account.signOutConfirm')}
          onConfirm={onRevoke}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </View>
  );
}

export function SessionList(): ReactNode {
  const sessions = useSessionList();
  const { revokeSession } = useAccountActions();

  if (sessions.isPending) return <Skeleton rowCount={1} rowHeight={72} />;
  if (sessions.isError) return <RetryNotice error={sessions.error} onRetry={sessions.refetch} />;
  return (
    <Card style={styles.card}>
      {sessions.data.map((session) => (
        <SessionRow key={session.id} session={session} onRevoke={() => revokeSession(session.id)} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md, paddingRight: SPACING.xs },
  row: { flexDirection: 'row', alignItems: 'center' },
  description: { flex: 1 },
});
