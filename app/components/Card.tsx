import type { ComponentProps, ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { RADIUS, SPACING } from '../constants/layout.ts';
import { createThemedStyles } from '../hooks/useTheme.ts';
import { Touchable } from './Touchable.tsx';

export function Card({ style, ...props }: ViewProps): ReactNode {
  const styles = useStyles();
  return <View {...props} style={[styles.card, style]} />;
}

interface SelectableCardProps extends ComponentProps<typeof Touchable> {
  role: 'radio' | 'checkbox';
  isSelected: boolean;
}

export function SelectableCard({ isSelected, style, ...props }: SelectableCardProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      {...props}
      aria-checked={isSelected}
      style={[styles.card, styles.selectable, isSelected && styles.selected, style]}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    padding: SPACING.lg,
    borderRadius: RADIUS.card,
    backgroundColor: colors.card,
    boxShadow: `0 2px 8px ${colors.shadow}`,
  },
  selectable: { padding: SPACING.md, borderWidth: 2, borderColor: colors.card },
  selected: { borderColor: colors.accent, backgroundColor: colors.accentTint },
}));
