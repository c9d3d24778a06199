import Constants from 'expo-constants';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { App } from '../app/App.tsx';
import type { DeviceServices } from '../app/services/device/DeviceServices.ts';
import { phoneServices } from '../app/services/device/phoneServices.ts';
import { browserServices } from './browser/browserServices.ts';
import { preserveHiddenScreenLayout } from './browser/hiddenScreens.ts';
import { fakeBilling } from './fakeBilling.ts';
import { FakeStoreSheet } from './FakeStoreSheet.tsx';

const isBrowser = Platform.OS === 'web';
if (isBrowser) preserveHiddenScreenLayout();

/** The dev API runs on the computer that serves this bundle. */
function getDevServerUrl(): string {
  const hostname = isBrowser
    ? window.location.hostname
    : Constants.expoConfig?.hostUri?.split(':')[0];
  return `http://${hostname ?? 'localhost'}:${process.env.EXPO_PUBLIC_API_PORT ?? 4000}`;
}

const device: DeviceServices = {
  ...(isBrowser ? browserServices : phoneServices),
  defaultServerUrl: getDevServerUrl(),
  billing: fakeBilling,
  crashReporter: {
    setCollectionEnabled() {},
    setUserId() {},
    recordError: (error) => console.error(error),
  },
};

export function DevApp(): ReactNode {
  return (
    <>
      <App device={device} />
      <FakeStoreSheet />
    </>
  );
}
