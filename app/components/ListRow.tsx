import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ActivityIndicator, Pressable, StyleSheet, View } from 'react-native';
import { Switch } from 'react-native-paper';
import { ICON_SIZE, SPACING } from '../constants/layout.ts';
import { useColors } from '../hooks/useTheme.ts';
import { AppText } from './AppText.tsx';
import { Touchable } from './Touchable.tsx';

interface RowTextProps {
  label: string;
  description?: string;
  isDestructive?: boolean;
}

function RowText({ label, description, isDestructive }: RowTextProps): ReactNode {
  return (
    <View style={styles.text}>
      <AppText color={isDestructive ? 'errorText' : 'text'}>{label}</AppText>
      {description ? (
        <AppText variant="caption" color="secondaryText">
          {description}
        </AppText>
      ) : null}
    </View>
  );
}

interface ActionRowProps extends RowTextProps {
  icon: LucideIcon;
  onPress: () => void;
  isLoading?: boolean;
  isDisabled?: boolean;
}

export function ActionRow({
  icon: Icon,
  onPress,
  isLoading,
  isDisabled,
  ...textProps
}: ActionRowProps): ReactNode {
  const colors = useColors();
  const color = textProps.isDestructive ? colors.error : colors.accent;
  return (
    <Touchable
      label={textProps.label}
      accessibilityHint={textProps.description}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={styles.row}
    >
      <RowText {...textProps} />
      {isLoading ? <ActivityIndicator color={color} /> : <Icon size={ICON_SIZE} color={color} />}
    </Touchable>
  );
}

interface SwitchRowProps extends RowTextProps {
  value: boolean;
  onValueChange: (value: boolean) => void;
}

/** The whole row toggles the switch, which is smaller than a touch target. */
export function SwitchRow({ value, onValueChange, ...textProps }: SwitchRowProps): ReactNode {
  return (
    <Pressable accessible={false} onPress={() => onValueChange(!value)} style={styles.row}>
      <RowText {...textProps} />
      <Switch aria-label={textProps.label} value={value} onValueChange={onValueChange} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: 48,
    paddingVertical: SPACING.xs,
  },
  text: { flex: 1 },
});
