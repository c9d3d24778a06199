import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../constants/layout.ts';
import { usePendingEditCount } from '../hooks/useProjectEditing.ts';
import { useColors } from '../hooks/useTheme.ts';
import { AppText } from './AppText.tsx';

/** An edit that syncs promptly never shows the indicator. */
const APPEARANCE_DELAY_MS = 800;

function PendingEditCount({ count }: { count: number }): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const [isVisible, setIsVisible] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsVisible(true), APPEARANCE_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);
  if (!isVisible) return null;
  return (
    <View accessible aria-label={t('sync.unsyncedEdits', { count })} style={styles.indicator}>
      <CloudUpload size={16} color={colors.secondaryText} />
      <AppText variant="captionStrong" color="secondaryText">
        {count}
      </AppText>
    </View>
  );
}

/** Shows how many of the project's edits have not reached the server. */
export function SyncIndicator({ projectId }: { projectId: string }): ReactNode {
  const count = usePendingEditCount(projectId);
  return count > 0 ? <PendingEditCount count={count} /> : null;
}

const styles = StyleSheet.create({
  indicator: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
});
