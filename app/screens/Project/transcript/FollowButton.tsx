import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Touchable } from '../../../components/Touchable.tsx';
import { ICON_SIZE, RADIUS, SPACING } from '../../../constants/layout.ts';
import { createThemedStyles, useColors } from '../../../hooks/useTheme.ts';

export function FollowButton({ onPress }: { onPress: () => void }): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const styles = useStyles();
  return (
    <Touchable label={t('transcript.followPlayback')} onPress={onPress} style={styles.button}>
      <LocateFixed size={ICON_SIZE} color={colors.accent} />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    position: 'absolute',
    right: SPACING.lg,
    bottom: SPACING.lg,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
    boxShadow: `0 4px 12px ${colors.shadow}`,
  },
}));
