import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { MotiView } from 'moti';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACING } from '../constants/layout.ts';
import { usePendingEditCount } from '../hooks/useProjectEditing.ts';
import { useColors } from '../hooks/useTheme.ts';
import { AppText } from './AppText.tsx';

/** An edit that syncs promptly never shows the indicator. */
const APPEARANCE_DELAY_MS = 800;

/** Shows how many of the project's edits have not reached the server. */
export function SyncIndicator({ projectId }: { projectId: string }): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const count = usePendingEditCount(projectId);
  if (count === 0) return null;
  return (
    <MotiView
      accessible
      aria-label={t('sync.unsyncedEdits', { count })}
      from={{ opacity: 0 }}
      animate={{ opacity: 1 }}
      delay={APPEARANCE_DELAY_MS}
      style={styles.indicator}
    >
      <CloudUpload size={16} color={colors.secondaryText} />
      <AppText variant="captionStrong" color="secondaryText">
        {count}
      </AppText>
    </MotiView>
  );
}

const styles = StyleSheet.create({
  indicator: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
});
