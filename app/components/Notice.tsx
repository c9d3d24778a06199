import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Tone } from '../constants/colors.ts';
import { ICON_SIZE, RADIUS, SPACING } from '../constants/layout.ts';
import { useColors } from '../hooks/useTheme.ts';
import { getErrorMessage } from '../locales/errorMessages.ts';
import { AppText } from './AppText.tsx';
import { Button, type ButtonProps } from './Button.tsx';
import { Mascot } from './Mascot.tsx';

const ICON_BY_TONE = {
  success: CircleCheck,
  error: CircleAlert,
  warning: TriangleAlert,
  info: Info,
};

interface NoticeProps {
  /** The accent tone is a tip from the mascot. */
  tone: Tone;
  message: string;
  action?: Omit<ButtonProps, 'variant'>;
}

export function Notice({ tone, message, action }: NoticeProps): ReactNode {
  const colors = useColors();
  const Icon = tone === 'accent' ? null : ICON_BY_TONE[tone];
  return (
    <View style={[styles.notice, { backgroundColor: colors[`${tone}Tint`] }]}>
      {Icon ? <Icon size={ICON_SIZE} color={colors[`${tone}Text`]} /> : <Mascot size={52} />}
      <AppText
        role={tone === 'error' ? 'alert' : undefined}
        variant="caption"
        style={styles.message}
      >
        {message}
      </AppText>
      {action && <Button {...action} variant="text" />}
    </View>
  );
}

/** Explains a failed action. Renders nothing while `error` is null. */
export function ErrorNotice({ error }: { error: unknown }): ReactNode {
  return error ? <Notice tone="error" message={getErrorMessage(error)} /> : null;
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.card,
  },
  message: { flex: 1, paddingVertical: SPACING.xs, fontSize: 14, lineHeight: 20 },
});
