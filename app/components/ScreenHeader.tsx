import { useNavigation } from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING } from '../constants/layout.ts';
import { MAX_BAR_FONT_SCALE } from '../constants/typography.ts';
import { createThemedStyles } from '../hooks/useTheme.ts';
import { AppText } from './AppText.tsx';
import { IconButton } from './IconButton.tsx';

export function ScreenHeader({
  title,
  actions,
}: {
  title: string;
  actions?: ReactNode;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const styles = useStyles();
  return (
    <View style={[styles.header, { paddingTop: insets.top + SPACING.xs }]}>
      <IconButton
        icon={ArrowLeft}
        label={t('common.back')}
        color="accent"
        onPress={navigation.goBack}
      />
      <AppText
        role="heading"
        variant="heading"
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        style={styles.title}
      >
        {title}
      </AppText>
      {actions}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: SPACING.xs,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: colors.border,
    backgroundColor: colors.card,
  },
  title: { flex: 1, marginHorizontal: SPACING.xs },
}));
