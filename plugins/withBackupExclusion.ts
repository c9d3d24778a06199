import type { ExpoConfig } from 'expo/config';
import { CodeGenerator, withAppDelegate } from 'expo/config-plugins';

const SWIFT_SOURCE = `    var documentsUrl = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0]
    var resourceValues = URLResourceValues()
    resourceValues.isExcludedFromBackup = true
    try? documentsUrl.setResourceValues(resourceValues)`;

/** Keeps the documents directory, which holds users' media, out of iCloud backups. */
export default function withBackupExclusion(expoConfig: ExpoConfig): ExpoConfig {
  return withAppDelegate(expoConfig, (config) => {
    config.modResults.contents = CodeGenerator.mergeContents({
      tag: 'backup-exclusion',
      src: config.modResults.contents,
      newSrc: SWIFT_SOURCE,
      anchor: /return super\.application\(application, didFinishLaunchingWithOptions/,
      offset: 0,
      comment: '//',
    }).contents;
    return config;
  });
}
