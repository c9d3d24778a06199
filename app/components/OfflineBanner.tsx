import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SPACING } from '../constants/layout.ts';
import { useIsOnline } from '../hooks/useConnectivity.ts';
import { createThemedStyles, useColors } from '../hooks/useTheme.ts';
import { AppText } from './AppText.tsx';

export function OfflineBanner(): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const styles = useStyles();
  if (useIsOnline()) return null;
  return (
    <View aria-live="polite" style={styles.banner}>
      <WifiOff size={14} color={colors.warningText} />
      <AppText variant="captionStrong" color="warningText">
        {t('common.offline')}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    padding: SPACING.xs,
    backgroundColor: colors.warningTint,
  },
}));
