import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADIUS, SPACING } from '../constants/layout.ts';
import { MAX_BAR_FONT_SCALE } from '../constants/typography.ts';
import { createThemedStyles, useColors } from '../hooks/useTheme.ts';
import { AppText } from './AppText.tsx';
import { Touchable } from './Touchable.tsx';

/** The rounded bar that holds the tabs or a screen's main actions. */
export function BottomBar({ children }: { children: ReactNode }): ReactNode {
  const insets = useSafeAreaInsets();
  const styles = useStyles();
  return (
    <View style={[styles.bar, { paddingBottom: Math.max(insets.bottom, SPACING.sm) }]}>
      {children}
    </View>
  );
}

interface BottomBarItemProps {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  isDisabled?: boolean;
  /** Set for a tab, and absent for an action. */
  isSelected?: boolean;
}

export function BottomBarItem({
  icon: Icon,
  label,
  onPress,
  isDisabled,
  isSelected,
}: BottomBarItemProps): ReactNode {
  const colors = useColors();
  const styles = useStyles();
  const tabLabelColor = isSelected ? 'accentText' : 'secondaryText';
  const isTab = isSelected !== undefined;
  return (
    <Touchable
      role={isTab ? 'tab' : 'button'}
      label={label}
      aria-selected={isSelected}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={styles.item}
    >
      <Icon size={24} color={isTab && !isSelected ? colors.secondaryText : colors.accent} />
      <AppText
        variant="captionStrong"
        color={isTab ? tabLabelColor : 'text'}
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    paddingTop: SPACING.sm,
    borderTopLeftRadius: RADIUS.bar,
    borderTopRightRadius: RADIUS.bar,
    backgroundColor: colors.card,
    boxShadow: `0 -2px 12px ${colors.shadow}`,
  },
  item: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 2, minHeight: 48 },
}));
