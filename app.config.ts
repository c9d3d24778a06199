import type { ExpoConfig } from 'expo/config';

const APPLICATION_ID = 'app.cuefinch';
const ICON_BACKGROUND_COLOR = '#FFF1E4';

const sharingPlugin: [string, object] = [
  'expo-sharing',
  {
    ios: {
      enabled: true,
      activationRule: { supportsMovieWithMaxCount: 20, supportsFileWithMaxCount: 20 },
    },
    android: {
      enabled: true,
      singleShareMimeTypes: [
        'video/*',
        'audio/*',
        'text/xml',
        'application/xml',
        'application/zip',
      ],
      multipleShareMimeTypes: ['video/*', 'audio/*'],
    },
  },
];

const GOOGLE_SERVICES_JSON = process.env.GOOGLE_SERVICES_JSON;
const GOOGLE_SERVICES_PLIST = process.env.GOOGLE_SERVICES_PLIST;

/** These plugins need a Firebase project's files, which a development build can do without. */
const crashlyticsPlugins: ExpoConfig['plugins'] =
  GOOGLE_SERVICES_JSON || GOOGLE_SERVICES_PLIST
    ? ['@react-native-firebase/app', '@react-native-firebase/crashlytics']
    : [];

const config: ExpoConfig = {
  name: 'Cuefinch',
  slug: 'cuefinch',
  scheme: 'cuefinch',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './app/assets/images/icon.png',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    googleServicesFile: GOOGLE_SERVICES_PLIST,
    infoPlist: {
      NSLocalNetworkUsageDescription: 'Cuefinch connects to your company’s server on this network.',
    },
  },
  android: {
    package: APPLICATION_ID,
    googleServicesFile: GOOGLE_SERVICES_JSON,
    allowBackup: false,
    blockedPermissions: ['android.permission.SYSTEM_ALERT_WINDOW'],
    adaptiveIcon: {
      foregroundImage: './app/assets/images/adaptive-icon.png',
      backgroundColor: ICON_BACKGROUND_COLOR,
    },
  },
  plugins: [
    'expo-document-picker',
    'expo-font',
    'expo-image',
    ['expo-secure-store', { faceIDPermission: false }],
    'expo-video',
    'expo-web-browser',
    [
      'expo-splash-screen',
      {
        image: './app/assets/images/mascot.png',
        imageWidth: 160,
        backgroundColor: ICON_BACKGROUND_COLOR,
        dark: { backgroundColor: '#151718' },
      },
    ],
    [
      'expo-image-picker',
      {
        photosPermission: 'Cuefinch opens the videos that you choose to transcribe.',
        cameraPermission: false,
        microphonePermission: false,
      },
    ],
    [
      'expo-build-properties',
      { ios: { useFrameworks: 'static', forceStaticLinking: ['RNFBApp', 'RNFBCrashlytics'] } },
    ],
    sharingPlugin,
    ...crashlyticsPlugins,
    './plugins/withAsyncStorageSize.ts',
    './plugins/withBackupExclusion.ts',
    './plugins/withFirebaseCocoaPods.ts',
    './plugins/withUserCertificates.ts',
  ],
};

export default config;
