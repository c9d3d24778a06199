import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { ExpoConfig } from 'expo/config';
import { AndroidConfig, withAndroidManifest, withDangerousMod } from 'expo/config-plugins';

const RESOURCE_NAME = 'network_security_config';
/** The resource overrides `usesCleartextTraffic`, with which debug builds reach the dev servers. */
const ALLOWS_CLEARTEXT_BY_SOURCE_SET = { main: false, debug: true, debugOptimized: true };

function buildResource(allowsCleartext: boolean): string {
  return `<?xml version="1.0" encoding="utf-8"?>
<network-security-config>
  <base-config cleartextTrafficPermitted="${allowsCleartext}">
    <trust-anchors>
      <certificates src="system" />
      <certificates src="user" />
    </trust-anchors>
  </base-config>
</network-security-config>
`;
}

async function writeResources(androidDirectory: string): Promise<void> {
  for (const [sourceSet, allowsCleartext] of Object.entries(ALLOWS_CLEARTEXT_BY_SOURCE_SET)) {
    const outputDirectory = join(androidDirectory, 'app/src', sourceSet, 'res/xml');
    await mkdir(outputDirectory, { recursive: true });
    await writeFile(join(outputDirectory, `${RESOURCE_NAME}.xml`), buildResource(allowsCleartext));
  }
}

/**
 * Makes Android trust the certificate authorities installed on the phone, as iOS does, so that an
 * on-premise server can have a certificate from its company's own authority.
 */
export default function withUserCertificates(expoConfig: ExpoConfig): ExpoConfig {
  const configWithResources = withDangerousMod(expoConfig, [
    'android',
    async (config) => {
      await writeResources(config.modRequest.platformProjectRoot);
      return config;
    },
  ]);
  return withAndroidManifest(configWithResources, (config) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(config.modResults);
    application.$['android:networkSecurityConfig'] = `@xml/${RESOURCE_NAME}`;
    return config;
  });
}
