import './config/i18n.ts';
import { QueryClientProvider } from '@tanstack/react-query';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { CrashFallback } from './components/CrashFallback.tsx';
import { ToastHost } from './components/ToastHost.tsx';
import { createQueryClient } from './config/queryClient.ts';
import { createThemedStyles } from './hooks/useTheme.ts';
import { RootNavigator } from './navigation/RootNavigator.tsx';
import type { DeviceServices } from './services/device/DeviceServices.ts';
import { AppScopeContext } from './stores/appScope.ts';
import { createSessionStore } from './stores/sessionStore.ts';

void SplashScreen.preventAutoHideAsync();

export function App({ device }: { device: DeviceServices }): ReactNode {
  const styles = useStyles();
  const [queryClient] = useState(createQueryClient);
  const [appScope] = useState(() => ({ device, sessionStore: createSessionStore(device) }));
  const { recordError } = device.crashReporter;

  useEffect(() => {
    appScope.sessionStore.getState().restoreSession().catch(recordError);
    return () => queryClient.clear();
  }, [appScope, queryClient, recordError]);

  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <AppScopeContext value={appScope}>
            <QueryClientProvider client={queryClient}>
              <ErrorBoundary
                FallbackComponent={CrashFallback}
                onError={(error) => recordError(error)}
              >
                <RootNavigator />
              </ErrorBoundary>
            </QueryClientProvider>
          </AppScopeContext>
          <ToastHost />
          <StatusBar style="auto" />
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  root: { flex: 1, backgroundColor: colors.background },
}));
