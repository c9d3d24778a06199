import type { LucideIcon } from 'lucide-react-native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type LayoutChangeEvent } from 'react-native';
import { AppText } from '../../components/AppText.tsx';
import { Card } from '../../components/Card.tsx';
import { Touchable } from '../../components/Touchable.tsx';
import { ICON_SIZE, SPACING } from '../../constants/layout.ts';
import { createThemedStyles, useColors } from '../../hooks/useTheme.ts';
import type { Destination } from './destinations.ts';

interface DestinationCardProps {
  destination: Destination;
  icon: LucideIcon;
  isSelected: boolean;
  onSelect: () => void;
  /** Receives the card's offset in its parent after a press has expanded it. */
  onExpanded: (offsetY: number) => void;
  /** Shown while the card is selected. */
  children: ReactNode;
}

export function DestinationCard({
  destination,
  icon: Icon,
  isSelected,
  onSelect,
  onExpanded,
  children,
}: DestinationCardProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const styles = useStyles();
  const name = t(`fileExport.destinations.${destination.id}.name`);
  const summary = t(`fileExport.destinations.${destination.id}.summary`);
  const isExpandingRef = useRef(false);

  const handlePress = (): void => {
    if (isSelected) return;
    isExpandingRef.current = true;
    onSelect();
  };
  const handleLayout = ({ nativeEvent }: LayoutChangeEvent): void => {
    if (isExpandingRef.current) onExpanded(nativeEvent.layout.y);
    isExpandingRef.current = false;
  };

  return (
    <Card onLayout={handleLayout} style={[styles.card, isSelected && styles.selectedCard]}>
      <Touchable
        role="radio"
        label={name}
        accessibilityHint={summary}
        aria-checked={isSelected}
        onPress={handlePress}
        style={styles.header}
      >
        <Icon size={ICON_SIZE} color={colors.accent} />
        <View style={styles.text}>
          <AppText variant="bodyStrong">{name}</AppText>
          <AppText variant="caption" color="secondaryText">
            {summary}
          </AppText>
        </View>
        {isSelected && <CircleCheck size={ICON_SIZE} color={colors.accent} />}
      </Touchable>
      {isSelected && <View style={styles.details}>{children}</View>}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { padding: 0, borderWidth: 2, borderColor: colors.card },
  selectedCard: { borderColor: colors.accent },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, padding: SPACING.md },
  text: { flex: 1 },
  details: {
    marginHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
}));
