import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText.tsx';
import { IconButton } from '../../../components/IconButton.tsx';
import { RADIUS, SPACING } from '../../../constants/layout.ts';
import { createThemedStyles } from '../../../hooks/useTheme.ts';

interface StepperRowProps {
  label: string;
  value: number;
  range: { min: number; max: number };
  onChange: (value: number) => void;
}

export function StepperRow({ label, value, range, onChange }: StepperRowProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <AppText style={styles.label}>{label}</AppText>
      <View style={styles.stepper}>
        <IconButton
          icon={Minus}
          color="accent"
          label={t('subtitles.style.decrease', { label })}
          isDisabled={value <= range.min}
          onPress={() => onChange(value - 1)}
        />
        <AppText variant="bodyStrong" aria-live="polite" isCentered style={styles.value}>
          {value}
        </AppText>
        <IconButton
          icon={Plus}
          color="accent"
          label={t('subtitles.style.increase', { label })}
          isDisabled={value >= range.max}
          onPress={() => onChange(value + 1)}
        />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  label: { flex: 1 },
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADIUS.input,
    borderWidth: 1,
    borderColor: colors.border,
  },
  value: { minWidth: SPACING.xl },
}));
