import { MotiView } from 'moti';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RADIUS, SPACING } from '../constants/layout.ts';
import { createThemedStyles } from '../hooks/useTheme.ts';

/** Pulsing placeholders for cards that are loading. */
export function Skeleton({
  rowCount = 3,
  rowHeight = 88,
}: {
  rowCount?: number;
  rowHeight?: number;
}): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <MotiView
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      from={{ opacity: 0.4 }}
      animate={{ opacity: 1 }}
      transition={{ type: 'timing', duration: 700, loop: true }}
      style={styles.list}
    >
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} style={[styles.row, { height: rowHeight }]} />
      ))}
    </MotiView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  list: { gap: SPACING.md },
  row: { borderRadius: RADIUS.card, backgroundColor: colors.border },
}));
