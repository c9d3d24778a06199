import { getApps } from '@react-native-firebase/app';
import {
  deleteUnsentReports,
  getCrashlytics,
  recordError,
  setCrashlyticsCollectionEnabled,
  setUserId,
} from '@react-native-firebase/crashlytics';
import { redactError } from '../../../core/error-redaction.ts';

export interface CrashReporter {
  /** Collection starts off, as firebase.json sets, and keeps its state across launches. */
  setCollectionEnabled(isEnabled: boolean): void;
  setUserId(userId: string | null): void;
  recordError(error: unknown): void;
}

function createCrashlyticsReporter(): CrashReporter {
  const crashlytics = getCrashlytics();
  // getCrashlytics has installed a global handler, which would report an error's whole message.
  const reportUncaughtError = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) => reportUncaughtError(redactError(error), isFatal));

  return {
    setCollectionEnabled(isEnabled) {
      // Crashes are stored while collection is off, and would be sent as soon as it is on.
      if (!crashlytics.isCrashlyticsCollectionEnabled) void deleteUnsentReports(crashlytics);
      void setCrashlyticsCollectionEnabled(crashlytics, isEnabled);
    },
    setUserId: (userId) => void setUserId(crashlytics, userId ?? ''),
    recordError: (error) => recordError(crashlytics, redactError(error)),
  };
}

/** A build without a Firebase project's files has no Firebase app, and reports nothing. */
export const crashReporter: CrashReporter =
  getApps().length > 0
    ? createCrashlyticsReporter()
    : { setCollectionEnabled() {}, setUserId() {}, recordError() {} };
