import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RADIUS, SPACING } from '../constants/layout.ts';
import { createThemedStyles } from '../hooks/useTheme.ts';

/** `stepNumber` counts from 1. */
export function StepBar({
  stepNumber,
  stepCount,
}: {
  stepNumber: number;
  stepCount: number;
}): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View accessible aria-label={t('common.step', { stepNumber, stepCount })} style={styles.bar}>
      {Array.from({ length: stepCount }, (_, index) => (
        <View key={index} style={[styles.step, index < stepNumber && styles.reachedStep]} />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: { flexDirection: 'row', gap: SPACING.sm, marginBottom: SPACING.xs },
  step: { flex: 1, height: 5, borderRadius: RADIUS.pill, backgroundColor: colors.track },
  reachedStep: { backgroundColor: colors.accent },
}));
