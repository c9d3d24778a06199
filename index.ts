import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from './app/App.tsx';
import { storeBilling } from './app/services/billing/storeBilling.ts';
import { crashReporter } from './app/services/device/crashReporter.ts';
import type { DeviceServices } from './app/services/device/DeviceServices.ts';
import { phoneServices } from './app/services/device/phoneServices.ts';

const device: DeviceServices = {
  ...phoneServices,
  defaultServerUrl: process.env.EXPO_PUBLIC_SERVER_URL ?? null,
  billing: storeBilling,
  crashReporter,
};

registerRootComponent(() => createElement(App, { device }));
