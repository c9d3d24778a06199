import type { ExpoConfig } from 'expo/config';
import { withPodfile } from 'expo/config-plugins';

const FLAG = '$RNFirebaseDisableSPM = true';

/** Static frameworks need this flag even in a build that leaves out Firebase's plugins. */
export default function withFirebaseCocoaPods(expoConfig: ExpoConfig): ExpoConfig {
  return withPodfile(expoConfig, (config) => {
    const podfile = config.modResults;
    if (!podfile.contents.includes(FLAG)) podfile.contents = `${FLAG}\n${podfile.contents}`;
    return config;
  });
}
