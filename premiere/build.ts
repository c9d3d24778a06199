/** `npm run build:premiere`: writes the plugin directory and its .ccx package, which is a ZIP file. */
import { zipSync } from 'fflate';
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { resolve } from 'node:path';
import { bundlePanel } from './bundle.ts';

const PLUGIN_DIRECTORY = resolve(__dirname, 'dist/plugin');
const PACKAGE_PATH = resolve(__dirname, 'dist/Cuefinch.ccx');

async function buildPackage(): Promise<void> {
  await bundlePanel({
    entryPath: 'src/main.ts',
    outputDirectory: PLUGIN_DIRECTORY,
    defaultServerUrl: process.env.EXPO_PUBLIC_SERVER_URL ?? null,
  });
  const entries = readdirSync(PLUGIN_DIRECTORY).map((name) => [
    name,
    readFileSync(resolve(PLUGIN_DIRECTORY, name)),
  ]);
  writeFileSync(PACKAGE_PATH, zipSync(Object.fromEntries(entries)));
  console.log(`Wrote ${PACKAGE_PATH}`);
}

void buildPackage();
