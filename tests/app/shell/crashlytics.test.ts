import * as crashlytics from '@react-native-firebase/crashlytics';
import { crashReporter } from '../../../app/services/device/crashReporter.ts';

jest.mock('@react-native-firebase/app', () => ({ getApps: () => ['[DEFAULT]'] }));
jest.mock('@react-native-firebase/crashlytics', () => {
  const recordError = jest.fn();
  const instance = { isCrashlyticsCollectionEnabled: false };
  return {
    recordError,
    deleteUnsentReports: jest.fn(),
    setCrashlyticsCollectionEnabled: jest.fn(),
    getCrashlytics() {
      Reflect.get(globalThis, 'ErrorUtils').setGlobalHandler((error: Error) =>
        recordError(instance, error),
      );
      return instance;
    },
  };
});

function getReportedMessage() {
  return jest.mocked(crashlytics.recordError).mock.lastCall?.[1].message;
}

it('reports a recorded error without its message', () => {
  crashReporter.recordError(new RangeError('maya@example.test'));
  expect(getReportedMessage()).toBe('RangeError');
});

it('reports an uncaught error without its message', () => {
  ErrorUtils.getGlobalHandler()(new TypeError('maya@example.test'), true);
  expect(getReportedMessage()).toBe('TypeError');
});

it('deletes the crashes that were stored while collection was off', () => {
  crashReporter.setCollectionEnabled(true);
  expect(crashlytics.deleteUnsentReports).toHaveBeenCalled();
});
