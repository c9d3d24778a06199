import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Tone } from '../constants/colors.ts';
import { RADIUS, SPACING } from '../constants/layout.ts';
import { useColors } from '../hooks/useTheme.ts';
import { AppText } from './AppText.tsx';

export function Badge({ label, tone }: { label: string; tone: Tone }): ReactNode {
  const colors = useColors();
  return (
    <View style={[styles.badge, { backgroundColor: colors[`${tone}Tint`] }]}>
      <AppText variant="captionStrong" color={`${tone}Text`}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { paddingHorizontal: SPACING.sm, paddingVertical: 3, borderRadius: RADIUS.pill },
});
