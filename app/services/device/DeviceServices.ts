import type { BillingService } from '../billing/BillingService.ts';
import type { StringStorage } from '../storage/KeyValueStorage.ts';
import type { AuthBrowser } from './authBrowser.ts';
import type { CrashReporter } from './crashReporter.ts';
import type { FileService } from './FileService.ts';
import type { NetworkMonitor } from './networkMonitor.ts';
import type { SecureStorage } from './secureStorage.ts';

/** Everything that the app needs from the device. An entry point passes it to `App`. */
export interface DeviceServices {
  /** The server to use until the user enters another. Null if the build names none. */
  defaultServerUrl: string | null;
  storage: StringStorage;
  secureStorage: SecureStorage;
  files: FileService;
  network: NetworkMonitor;
  authBrowser: AuthBrowser;
  billing: BillingService;
  crashReporter: CrashReporter;
}
