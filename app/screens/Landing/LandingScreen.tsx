import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { FREE_TRIAL_MINUTES } from '../../../core/limits.ts';
import { AppText } from '../../components/AppText.tsx';
import { Button } from '../../components/Button.tsx';
import { FadeIn } from '../../components/FadeIn.tsx';
import { Mascot } from '../../components/Mascot.tsx';
import { OfflineBanner } from '../../components/OfflineBanner.tsx';
import { RetryNotice } from '../../components/RetryNotice.tsx';
import { SPACING } from '../../constants/layout.ts';
import { useIsOnline } from '../../hooks/useConnectivity.ts';
import { useServerInfo } from '../../hooks/useServerInfo.ts';
import { useColors } from '../../hooks/useTheme.ts';
import type { AuthScreenProps } from '../../navigation/authRouteParams.ts';

const MASCOT_HEIGHT_RATIO = 0.26;

export function LandingScreen({ navigation }: AuthScreenProps<'Landing'>): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const { height } = useWindowDimensions();
  const isOnline = useIsOnline();
  const serverInfo = useServerInfo();
  const signUpLabel =
    serverInfo.data?.edition === 'hosted'
      ? t('auth.getFreeMinutes', { minutes: FREE_TRIAL_MINUTES })
      : t('auth.openSignUp');

  return (
    <LinearGradient colors={colors.landingGradient} style={styles.screen}>
      <SafeAreaView style={styles.screen}>
        <OfflineBanner />
        <ScrollView contentContainerStyle={styles.content}>
          <FadeIn style={styles.introduction}>
            <Mascot size={height * MASCOT_HEIGHT_RATIO} />
            <AppText role="heading" variant="display" isCentered>
              {`${t('auth.welcome')}\n`}
              <AppText variant="display" color="accent">
                {t('common.appName')}
              </AppText>
            </AppText>
            <AppText isCentered>
              {`${t('auth.tagline')}\n`}
              <AppText variant="bodyStrong" color="accentText">
                {t('auth.taglineEmphasis')}
              </AppText>
            </AppText>
          </FadeIn>
          {isOnline && <RetryNotice error={serverInfo.error} onRetry={serverInfo.refetch} />}
          <Button label={signUpLabel} onPress={() => navigation.navigate('SignUp')} />
          <Button
            label={t('auth.signIn')}
            variant="secondary"
            onPress={() => navigation.navigate('SignIn')}
          />
        </ScrollView>
      </SafeAreaView>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: {
    flexGrow: 1,
    gap: SPACING.md,
    paddingHorizontal: SPACING.xl,
    paddingVertical: SPACING.xxl,
  },
  introduction: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.lg },
});
