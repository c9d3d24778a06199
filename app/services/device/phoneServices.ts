import AsyncStorage from '@react-native-async-storage/async-storage';
import { authBrowser } from './authBrowser.ts';
import type { DeviceServices } from './DeviceServices.ts';
import { networkMonitor } from './networkMonitor.ts';
import { phoneFiles } from './phoneFiles.ts';
import { secureStorage } from './secureStorage.ts';

/** The services that need only the phone, and no account with a store or with Firebase. */
export type PhoneServices = Omit<DeviceServices, 'defaultServerUrl' | 'billing' | 'crashReporter'>;

export const phoneServices: PhoneServices = {
  storage: AsyncStorage,
  secureStorage,
  files: phoneFiles,
  network: networkMonitor,
  authBrowser,
};
