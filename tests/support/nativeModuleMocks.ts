import { setUpTests } from 'react-native-reanimated';

setUpTests();

const MISSING_HERMES_INTL_NAMES = [
  'DisplayNames',
  'ListFormat',
  'PluralRules',
  'RelativeTimeFormat',
  'Segmenter',
];
for (const name of MISSING_HERMES_INTL_NAMES) Reflect.deleteProperty(Intl, name);

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-crypto', () => {
  const { createHash, randomBytes, randomUUID } = jest.requireActual('node:crypto');
  return {
    ...jest.requireActual('expo-crypto'),
    randomUUID,
    getRandomBytes: (byteCount: number) => new Uint8Array(randomBytes(byteCount)),
    digestStringAsync: async (algorithm: string, text: string, options = { encoding: 'hex' }) =>
      createHash(algorithm.replace('-', '')).update(text).digest(options.encoding),
  };
});
jest.mock('expo-video', () => {
  const { useMemo } = jest.requireActual('react');
  const { FakeVideoPlayer } = jest.requireActual('./FakeVideoPlayer.ts');
  return {
    useVideoPlayer: (sourceUri: string) =>
      useMemo(() => new FakeVideoPlayer(sourceUri), [sourceUri]),
    VideoView: 'VideoView',
  };
});
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 120 }),
}));
