import type { ExpoConfig } from 'expo/config';
import { withGradleProperties } from 'expo/config-plugins';

const PROPERTY_NAME = 'AsyncStorage_db_size_in_MB';
const SIZE_MB = 1024;

/** Android's default of 6 MB holds only one six-hour transcript. */
export default function withAsyncStorageSize(expoConfig: ExpoConfig): ExpoConfig {
  return withGradleProperties(expoConfig, (config) => {
    config.modResults = [
      ...config.modResults.filter((item) => item.type !== 'property' || item.key !== PROPERTY_NAME),
      { type: 'property', key: PROPERTY_NAME, value: String(SIZE_MB) },
    ];
    return config;
  });
}
