import { useMutation } from '@tanstack/react-query';
import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Platform } from 'react-native';
import { CONTROL_HEIGHT, ICON_SIZE, RADIUS, SPACING } from '../../constants/layout.ts';
import { useAuthentication } from '../../hooks/useAuthentication.ts';
import { useServerInfo } from '../../hooks/useServerInfo.ts';
import { createThemedStyles, useColors } from '../../hooks/useTheme.ts';
import { AppText } from '../AppText.tsx';
import { ErrorNotice } from '../Notice.tsx';
import { Touchable } from '../Touchable.tsx';
import { LinkGoogleDialog } from './LinkGoogleDialog.tsx';

/** Renders nothing unless the server offers Google sign-in on this platform. */
export function GoogleSignIn(): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const styles = useStyles();
  const serverInfo = useServerInfo().data;
  const signIn = useMutation({ mutationFn: useAuthentication().signInWithGoogle });
  if (!serverInfo?.googleSignInPlatforms.includes(Platform.OS)) return null;

  return (
    <>
      <Touchable
        label={t('auth.continueWithGoogle')}
        disabled={signIn.isPending}
        onPress={() => signIn.mutate()}
        style={styles.button}
      >
        {signIn.isPending ? (
          <ActivityIndicator color={colors.text} />
        ) : (
          <Image
            source={require('../../assets/images/google-logo.svg')}
            alt=""
            style={styles.logo}
          />
        )}
        <AppText variant="bodyStrong">{t('auth.continueWithGoogle')}</AppText>
      </Touchable>
      <ErrorNotice error={signIn.error} />
      {signIn.data && <LinkGoogleDialog link={signIn.data} onClose={signIn.reset} />}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.md,
    minHeight: CONTROL_HEIGHT,
    borderRadius: RADIUS.button,
    borderWidth: 1,
    borderColor: colors.inputBorder,
  },
  logo: { width: ICON_SIZE, height: ICON_SIZE },
}));
