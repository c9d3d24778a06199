import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText.tsx';
import { Mascot } from '../../components/Mascot.tsx';
import { Touchable } from '../../components/Touchable.tsx';
import { SPACING } from '../../constants/layout.ts';
import { MAX_BAR_FONT_SCALE } from '../../constants/typography.ts';
import { useHasBilling, useUser } from '../../hooks/useUser.ts';

export function ProjectsHeader(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { displayName, creditMinutes } = useUser();
  const hasBilling = useHasBilling();
  const greeting = t('projects.greeting', { name: displayName.split(' ')[0] });
  const credit = t('projects.credit', { minutes: creditMinutes });
  return (
    <View style={styles.header}>
      <Mascot size={40} />
      <AppText role="heading" variant="title" color="accent" allowFontScaling={false}>
        {t('common.appName')}
      </AppText>
      <Touchable
        label={hasBilling ? `${greeting}, ${credit}` : greeting}
        onPress={() => navigation.navigate('Tabs', { screen: 'Account' })}
        style={styles.account}
      >
        <AppText variant="bodyStrong" numberOfLines={1} maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
          {greeting}
        </AppText>
        {hasBilling && (
          <AppText variant="captionStrong" color="accentText">
            {credit}
          </AppText>
        )}
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  account: { flex: 1, alignItems: 'flex-end', justifyContent: 'center' },
});
