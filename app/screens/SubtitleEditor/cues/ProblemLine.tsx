import CircleAlert from 'lucide-react-native/icons/circle-alert';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText.tsx';
import { useColors } from '../../../hooks/useTheme.ts';
import type { ProblemMessage } from './cueProblems.ts';

const ICON_BY_SEVERITY = { error: CircleAlert, warning: TriangleAlert };

export const ProblemLine = memo(function ProblemLine({
  severity,
  text,
}: ProblemMessage): ReactNode {
  const colors = useColors();
  const Icon = ICON_BY_SEVERITY[severity];
  return (
    <View style={styles.line}>
      <Icon size={16} color={colors[`${severity}Text`]} />
      <AppText variant="captionStrong" color={`${severity}Text`} style={styles.text}>
        {text}
      </AppText>
    </View>
  );
});

const styles = StyleSheet.create({
  line: { flexDirection: 'row', gap: 6 },
  text: { flex: 1 },
});
