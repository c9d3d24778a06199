import { createContext } from 'react';
import type { StoreApi } from 'zustand/vanilla';
import type { DeviceServices } from '../services/device/DeviceServices.ts';
import type { SessionState } from './sessionStore.ts';

/** The services and stores that exist whether or not a user is signed in. */
export interface AppScope {
  device: DeviceServices;
  sessionStore: StoreApi<SessionState>;
}

export const AppScopeContext = createContext<AppScope | null>(null);
