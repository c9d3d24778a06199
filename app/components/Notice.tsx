import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, useWindowDimensions, View } from 'react-native';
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

/** The action moves below the icon and the message if it would leave them less than this. */
const MIN_CONTENT_WIDTH = 144;

interface NoticeProps {
  /** The accent tone is a tip from the mascot. */
  tone: Tone;
  message: string;
  action?: Omit<ButtonProps, 'variant'>;
}

export function Notice({ tone, message, action }: NoticeProps): ReactNode {
  const colors = useColors();
  const { fontScale } = useWindowDimensions();
  const Icon = tone === 'accent' ? null : ICON_BY_TONE[tone];

  // A phone's screen reader does not announce a view merely because its role is alert.
  useEffect(() => {
    if (tone === 'error') AccessibilityInfo.announceForAccessibility(message);
  }, [tone, message]);

  return (
    <View style={[styles.notice, { backgroundColor: colors[`${tone}Tint`] }]}>
      <View style={[styles.content, { flexBasis: MIN_CONTENT_WIDTH * fontScale }]}>
        {Icon ? <Icon size={ICON_SIZE} color={colors[`${tone}Text`]} /> : <Mascot size={52} />}
        <AppText
          role={tone === 'error' ? 'alert' : undefined}
          variant="caption"
          style={styles.message}
        >
          {message}
        </AppText>
      </View>
      {action && <Button {...action} variant="quiet" />}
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
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    borderRadius: RADIUS.card,
  },
  content: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  message: { flex: 1, paddingVertical: SPACING.xs, fontSize: 14, lineHeight: 20 },
});
