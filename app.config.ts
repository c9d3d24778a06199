import type { ExpoConfig } from 'expo/config';
import { withGradleProperties, withPodfile } from 'expo/config-plugins';

const APPLICATION_ID = 'app.cuefinch';
const ICON_BACKGROUND_COLOR = '#FFF1E4';
/** Android's default of 6 MB holds only one six-hour transcript. */
const ASYNC_STORAGE_SIZE_MB = 1024;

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
  ios: { bundleIdentifier: APPLICATION_ID, googleServicesFile: GOOGLE_SERVICES_PLIST },
  android: {
    package: APPLICATION_ID,
    googleServicesFile: GOOGLE_SERVICES_JSON,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './app/assets/images/adaptive-icon.png',
      backgroundColor: ICON_BACKGROUND_COLOR,
    },
  },
  plugins: [
    'expo-document-picker',
    'expo-font',
    'expo-image',
    'expo-secure-store',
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
  ],
};

/** Static frameworks need this flag even in a build that leaves out Firebase's plugins. */
function withFirebaseCocoaPods(expoConfig: ExpoConfig): ExpoConfig {
  return withPodfile(expoConfig, (podfileConfig) => {
    const flag = '$RNFirebaseDisableSPM = true';
    const podfile = podfileConfig.modResults;
    if (!podfile.contents.includes(flag)) podfile.contents = `${flag}\n${podfile.contents}`;
    return podfileConfig;
  });
}

function withAsyncStorageSize(expoConfig: ExpoConfig): ExpoConfig {
  return withGradleProperties(expoConfig, (gradleConfig) => {
    const key = 'AsyncStorage_db_size_in_MB';
    gradleConfig.modResults = [
      ...gradleConfig.modResults.filter((item) => item.type !== 'property' || item.key !== key),
      { type: 'property', key, value: String(ASYNC_STORAGE_SIZE_MB) },
    ];
    return gradleConfig;
  });
}

export default withAsyncStorageSize(withFirebaseCocoaPods(config));
