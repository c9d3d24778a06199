import { useMotify } from 'moti/author';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type ViewStyle } from 'react-native';
import Animated from 'react-native-reanimated';
import { RADIUS, SPACING } from '../constants/layout.ts';
import { createThemedStyles } from '../hooks/useTheme.ts';
import { Card } from './Card.tsx';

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
  const pulse = useMotify<ViewStyle>({
    from: { opacity: 0.4 },
    animate: { opacity: 1 },
    transition: { type: 'timing', duration: 700, loop: true },
  });
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[styles.list, pulse.style]}
    >
      {Array.from({ length: rowCount }, (_, index) => (
        <Card key={index} style={[styles.row, { height: rowHeight }]}>
          <View style={[styles.line, styles.titleLine]} />
          <View style={styles.line} />
        </Card>
      ))}
    </Animated.View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  list: { gap: SPACING.md },
  row: { justifyContent: 'center', gap: SPACING.md },
  line: { width: '40%', height: 10, borderRadius: RADIUS.pill, backgroundColor: colors.track },
  titleLine: { width: '65%', height: 14 },
}));
