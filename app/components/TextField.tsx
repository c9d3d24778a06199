import type { LucideIcon } from 'lucide-react-native';
import { useState, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import {
  CONTROL_HEIGHT,
  ICON_SIZE,
  NO_OUTLINE_STYLE,
  RADIUS,
  SPACING,
} from '../constants/layout.ts';
import { TEXT_STYLES } from '../constants/typography.ts';
import { createThemedStyles, useColors } from '../hooks/useTheme.ts';
import { AppText } from './AppText.tsx';

export interface TextFieldProps extends TextInputProps {
  ref?: Ref<TextInput>;
  label: string;
  icon?: LucideIcon;
  hint?: string;
  errorMessage?: string;
  trailing?: ReactNode;
}

export function TextField({
  label,
  icon: Icon,
  hint,
  errorMessage,
  trailing,
  style,
  ...inputProps
}: TextFieldProps): ReactNode {
  const colors = useColors();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={styles.field}>
      <AppText variant="label">{label}</AppText>
      <View
        style={[
          styles.box,
          isFocused && styles.focusedBox,
          Boolean(errorMessage) && styles.invalidBox,
        ]}
      >
        {Icon && <Icon size={ICON_SIZE} color={colors.secondaryText} />}
        <TextInput
          aria-label={label}
          placeholderTextColor={colors.secondaryText}
          cursorColor={colors.accent}
          {...inputProps}
          onFocus={(event) => {
            setIsFocused(true);
            inputProps.onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            inputProps.onBlur?.(event);
          }}
          style={[styles.input, inputProps.multiline && styles.multilineInput, style]}
        />
        {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
      </View>
      {errorMessage ? (
        <AppText role="alert" variant="caption" color="errorText">
          {errorMessage}
        </AppText>
      ) : null}
      {hint && !errorMessage ? (
        <AppText variant="caption" color="secondaryText">
          {hint}
        </AppText>
      ) : null}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: { gap: SPACING.xs },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.input,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.card,
  },
  focusedBox: { borderColor: colors.accent, boxShadow: `0 0 0 3px ${colors.accentTint}` },
  invalidBox: { borderColor: colors.error },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: CONTROL_HEIGHT,
    fontSize: TEXT_STYLES.body.fontSize,
    color: colors.text,
    ...NO_OUTLINE_STYLE,
  },
  trailing: { marginHorizontal: -SPACING.sm },
  multilineInput: {
    minHeight: 96,
    maxHeight: 160,
    paddingVertical: SPACING.md,
    textAlignVertical: 'top',
  },
}));
