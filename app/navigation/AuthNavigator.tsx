import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { useSessionStore } from '../hooks/useScopes.ts';
import { ForgotPasswordScreen } from '../screens/ForgotPassword/ForgotPasswordScreen.tsx';
import { LandingScreen } from '../screens/Landing/LandingScreen.tsx';
import { ResetPasswordScreen } from '../screens/ResetPassword/ResetPasswordScreen.tsx';
import { ServerScreen } from '../screens/Server/ServerScreen.tsx';
import { SignInScreen } from '../screens/SignIn/SignInScreen.tsx';
import { SignUpScreen } from '../screens/SignUp/SignUpScreen.tsx';
import type { SessionState } from '../stores/sessionStore.ts';
import type { AuthStackParams } from './authRouteParams.ts';

const Stack = createNativeStackNavigator<AuthStackParams>();

function selectInitialRouteName({ serverUrl, expiredEmail }: SessionState): keyof AuthStackParams {
  if (!serverUrl) return 'Server';
  return expiredEmail ? 'SignIn' : 'Landing';
}

export function AuthNavigator(): ReactNode {
  const initialRouteName = useSessionStore(selectInitialRouteName);
  return (
    <Stack.Navigator initialRouteName={initialRouteName} screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Landing" component={LandingScreen} />
      <Stack.Screen name="SignIn" component={SignInScreen} />
      <Stack.Screen name="SignUp" component={SignUpScreen} />
      <Stack.Screen name="ForgotPassword" component={ForgotPasswordScreen} />
      <Stack.Screen name="ResetPassword" component={ResetPasswordScreen} />
      <Stack.Screen name="Server" component={ServerScreen} />
    </Stack.Navigator>
  );
}
