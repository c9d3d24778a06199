import { LinearGradient } from 'expo-linear-gradient';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { CONTROL_HEIGHT, ICON_SIZE, RADIUS, SPACING } from '../constants/layout.ts';
import { createThemedStyles, useColors } from '../hooks/useTheme.ts';
import { AppText } from './AppText.tsx';
import { Touchable } from './Touchable.tsx';

const LABEL_STYLES = {
  primary: { variant: 'heading', color: 'onAccent' },
  disabledPrimary: { variant: 'heading', color: 'secondaryText' },
  secondary: { variant: 'heading', color: 'accentText' },
  text: { variant: 'bodyStrong', color: 'accentText' },
  quiet: { variant: 'label', color: 'accentText' },
  destructive: { variant: 'bodyStrong', color: 'errorText' },
} as const;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: Exclude<keyof typeof LABEL_STYLES, 'disabledPrimary'>;
  icon?: LucideIcon;
  isLoading?: boolean;
  isDisabled?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon: Icon,
  isLoading,
  isDisabled,
}: ButtonProps): ReactNode {
  const colors = useColors();
  const styles = useStyles();
  const appearance = variant === 'primary' && isDisabled ? 'disabledPrimary' : variant;
  const contentColor = colors[LABEL_STYLES[appearance].color];
  return (
    <Touchable
      label={label}
      aria-busy={isLoading}
      disabled={isDisabled}
      onPress={() => {
        if (!isLoading) onPress();
      }}
      style={[styles.button, styles[appearance]]}
    >
      {appearance === 'primary' && (
        <LinearGradient
          colors={colors.accentGradient}
          start={[0, 0]}
          end={[1, 1]}
          style={[StyleSheet.absoluteFill, styles.gradient]}
        />
      )}
      <View style={styles.content}>
        {isLoading && <ActivityIndicator color={contentColor} />}
        {Icon && !isLoading && <Icon size={ICON_SIZE} color={contentColor} />}
        <AppText {...LABEL_STYLES[appearance]} isCentered style={styles.label}>
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: { justifyContent: 'center', borderRadius: RADIUS.button, paddingHorizontal: SPACING.md },
  primary: {
    minHeight: CONTROL_HEIGHT,
    paddingHorizontal: SPACING.xl,
    boxShadow: `0 4px 10px ${colors.accentShadow}`,
  },
  // Not dimmed, because its label can be an instruction, such as "Choose a language".
  disabledPrimary: {
    minHeight: CONTROL_HEIGHT,
    paddingHorizontal: SPACING.xl,
    backgroundColor: colors.border,
    opacity: 1,
  },
  secondary: {
    minHeight: CONTROL_HEIGHT,
    paddingHorizontal: SPACING.xl,
    borderWidth: 2,
    borderColor: colors.accent,
    backgroundColor: colors.card,
  },
  text: {},
  quiet: {},
  destructive: {},
  gradient: { borderRadius: RADIUS.button },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
  },
  label: { flexShrink: 1 },
}));
