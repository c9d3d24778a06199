/** Generates the native projects from app.config.ts, which needs neither platform's SDK. */
import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';

const SOURCE_DIRECTORY = resolve(__dirname, '../..');
const outputDirectory = mkdtempSync(join(tmpdir(), 'cuefinch-prebuild-'));

function readOutputFile(path: string) {
  return readFileSync(join(outputDirectory, path), 'utf8');
}

function readNetworkConfig(sourceSet: string) {
  return readOutputFile(`android/app/src/${sourceSet}/res/xml/network_security_config.xml`);
}

beforeAll(() => {
  for (const path of ['app.config.ts', 'package.json', 'plugins', 'app/assets']) {
    cpSync(join(SOURCE_DIRECTORY, path), join(outputDirectory, path), { recursive: true });
  }
  symlinkSync(join(SOURCE_DIRECTORY, 'node_modules'), join(outputDirectory, 'node_modules'));
  const templatePath = join(SOURCE_DIRECTORY, 'node_modules/expo/template.tgz');
  execFileSync('npx', ['expo', 'prebuild', '--no-install', '--template', templatePath], {
    cwd: outputDirectory,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: 'pipe',
  });
});

afterAll(() => rmSync(outputDirectory, { recursive: true }));

describe('iOS', () => {
  it('excludes the documents directory from backups', () => {
    expect(readOutputFile('ios/Cuefinch/AppDelegate.swift')).toContain(
      'isExcludedFromBackup = true',
    );
  });

  it('describes only the permissions that the app uses', () => {
    expect(readOutputFile('ios/Cuefinch/Info.plist').match(/\w+UsageDescription/g)).toEqual([
      'NSLocalNetworkUsageDescription',
      'NSPhotoLibraryUsageDescription',
    ]);
  });
});

describe('Android', () => {
  it('uses the network security configuration', () => {
    expect(readOutputFile('android/app/src/main/AndroidManifest.xml')).toContain(
      'android:networkSecurityConfig="@xml/network_security_config"',
    );
  });

  it("trusts the phone's installed certificate authorities", () => {
    expect(readNetworkConfig('main')).toContain('<certificates src="user" />');
  });

  it('refuses cleartext in a release build', () => {
    expect(readNetworkConfig('main')).toContain('cleartextTrafficPermitted="false"');
  });

  it('allows cleartext in a debug build', () => {
    expect(readNetworkConfig('debug')).toContain('cleartextTrafficPermitted="true"');
  });

  it("raises AsyncStorage's size limit", () => {
    expect(readOutputFile('android/gradle.properties')).toContain(
      'AsyncStorage_db_size_in_MB=1024',
    );
  });
});
