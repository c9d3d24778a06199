import { useNavigation } from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { SafeAreaView } from 'react-native-safe-area-context';
import { SPACING } from '../../constants/layout.ts';
import { createThemedStyles } from '../../hooks/useTheme.ts';
import { AppText } from '../AppText.tsx';
import { Card } from '../Card.tsx';
import { FadeIn } from '../FadeIn.tsx';
import { IconButton } from '../IconButton.tsx';
import { Mascot } from '../Mascot.tsx';
import { OfflineBanner } from '../OfflineBanner.tsx';

/** Keeps the submit button below the last field visible above the keyboard. */
const KEYBOARD_CLEARANCE = 120;

interface AuthLayoutProps {
  title: string;
  subtitle: string;
  /** Links below the card. */
  footer?: ReactNode;
  children: ReactNode;
}

/** The frame of the signed-out forms: one card on a tinted background. */
export function AuthLayout({ title, subtitle, footer, children }: AuthLayoutProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();
  return (
    <SafeAreaView style={styles.screen}>
      <OfflineBanner />
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        {navigation.canGoBack() && (
          <View style={styles.backButton}>
            <IconButton
              icon={ArrowLeft}
              label={t('common.back')}
              color="accent"
              onPress={navigation.goBack}
            />
          </View>
        )}
        <FadeIn style={styles.body}>
          <Card style={styles.card}>
            <View style={styles.header}>
              <View style={styles.titles}>
                <AppText role="heading" variant="title">
                  {title}
                </AppText>
                <AppText color="secondaryText">{subtitle}</AppText>
              </View>
              <Mascot size={64} />
            </View>
            {children}
          </Card>
          {footer}
        </FadeIn>
      </KeyboardAwareScrollView>
    </SafeAreaView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.authBackground },
  content: { flexGrow: 1, padding: SPACING.xs },
  backButton: { alignSelf: 'flex-start' },
  body: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: SPACING.md,
    paddingBottom: SPACING.lg,
  },
  card: { gap: SPACING.md, marginBottom: SPACING.sm },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  titles: { flex: 1, gap: SPACING.xs },
}));
