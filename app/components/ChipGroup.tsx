import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { RADIUS, SPACING } from '../constants/layout.ts';
import { createThemedStyles } from '../hooks/useTheme.ts';
import { AppText } from './AppText.tsx';
import { Touchable } from './Touchable.tsx';

interface ChipGroupProps<Value> {
  options: readonly { value: Value; label: string }[];
  selectedValue: Value;
  onSelect: (value: Value) => void;
  /** Extends the scrolling area over the screen's horizontal padding. */
  isFullBleed?: boolean;
}

/** A horizontally scrolling choice of one option. */
export function ChipGroup<Value>({
  options,
  selectedValue,
  onSelect,
  isFullBleed,
}: ChipGroupProps<Value>): ReactNode {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={[styles.group, isFullBleed && styles.fullBleedGroup]}
      contentContainerStyle={[styles.row, isFullBleed && styles.fullBleedRow]}
    >
      {options.map(({ value, label }) => {
        const isSelected = value === selectedValue;
        return (
          <Touchable
            key={label}
            role="radio"
            label={label}
            aria-checked={isSelected}
            onPress={() => onSelect(value)}
            style={styles.target}
          >
            <View style={[styles.chip, isSelected && styles.selectedChip]}>
              <AppText variant="label" color={isSelected ? 'accentText' : 'text'} isCentered>
                {label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  group: { flexGrow: 0, flexShrink: 0 },
  fullBleedGroup: { marginHorizontal: -SPACING.lg },
  row: { gap: SPACING.sm },
  fullBleedRow: { paddingHorizontal: SPACING.lg },
  target: { justifyContent: 'center' },
  chip: {
    paddingHorizontal: SPACING.md,
    paddingVertical: 6,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  selectedChip: { borderColor: colors.accent, backgroundColor: colors.accentTint },
}));
