import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, type ReactNode } from 'react';
import { PaperProvider } from 'react-native-paper';
import { DARK_THEMES, LIGHT_THEMES } from '../config/themes.ts';
import { FONT_ASSETS } from '../constants/typography.ts';
import { useConnectivityTracking } from '../hooks/useConnectivity.ts';
import { useCrashReporting } from '../hooks/useCrashReporting.ts';
import { useSessionStore } from '../hooks/useScopes.ts';
import { useIsDarkMode } from '../hooks/useTheme.ts';
import { AccountProvider } from './AccountProvider.tsx';
import { AuthNavigator } from './AuthNavigator.tsx';
import { MainNavigator } from './MainNavigator.tsx';
import { useInvitationLinkListener } from './useInvitationLinks.ts';

export const navigationRef = createNavigationContainerRef();

/** Paper's portal host is inside the navigation container, so that dialogs can navigate. */
function ThemedNavigation({ children }: { children: ReactNode }): ReactNode {
  const themes = useIsDarkMode() ? DARK_THEMES : LIGHT_THEMES;
  return (
    <NavigationContainer ref={navigationRef} theme={themes.navigation}>
      <PaperProvider theme={themes.paper}>{children}</PaperProvider>
    </NavigationContainer>
  );
}

export function RootNavigator(): ReactNode {
  useConnectivityTracking();
  useCrashReporting();
  useInvitationLinkListener();
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const session = useSessionStore((state) => state.session);
  const isSessionRestored = useSessionStore((state) => state.isRestored);
  const isReady = isSessionRestored && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  if (!session) {
    return (
      <ThemedNavigation>
        <AuthNavigator />
      </ThemedNavigation>
    );
  }
  return (
    <AccountProvider key={session.token} session={session}>
      <ThemedNavigation>
        <MainNavigator />
      </ThemedNavigation>
    </AccountProvider>
  );
}
