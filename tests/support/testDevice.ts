import type { DeviceServices } from '../../app/services/device/DeviceServices.ts';
import { createFakeReceipt, fakeBilling } from '../../dev/fakeBilling.ts';
import { FakeFileService } from './FakeFileService.ts';
import { MemoryStorage } from './MemoryStorage.ts';

export interface TestDevice extends DeviceServices {
  storage: MemoryStorage;
  files: FakeFileService;
  /** Changes what the network monitor reports. Call it inside `act`. */
  setOnline(isOnline: boolean): void;
}

/** Returns in-memory device services whose store approves every purchase. */
export function createTestDevice(overrides: Partial<TestDevice> = {}): TestDevice {
  let isOnline = true;
  let networkListener: ((isOnline: boolean) => void) | undefined;
  return {
    defaultServerUrl: process.env.TEST_SERVER_URL ?? null,
    storage: new MemoryStorage(),
    secureStorage: new MemoryStorage(),
    files: new FakeFileService(),
    network: {
      subscribe(listener) {
        networkListener = listener;
        listener(isOnline);
        return () => (networkListener = undefined);
      },
    },
    setOnline(value) {
      isOnline = value;
      networkListener?.(value);
    },
    authBrowser: { openAuthSession: async () => null },
    billing: {
      ...fakeBilling,
      purchase: async (productId, userId) => ({
        status: 'approved',
        receipt: createFakeReceipt(productId, userId),
      }),
    },
    crashReporter: { setCollectionEnabled() {}, setUserId() {}, recordError: console.error },
    ...overrides,
  };
}
