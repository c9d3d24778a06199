import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { defineConfig } from '@playwright/test';

const BROWSER_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** Returns undefined if none is installed; Playwright then uses a browser that it downloaded. */
function findChromiumPath(): string | undefined {
  const directories = process.env.PATH?.split(delimiter) ?? [];
  const candidates = BROWSER_NAMES.flatMap((name) =>
    directories.map((directory: string) => join(directory, name)),
  );
  return process.env.CHROMIUM_PATH ?? candidates.find((path) => existsSync(path));
}

export default defineConfig({
  testDir: 'e2e',
  globalSetup: './e2e/support/serveWebBuild.ts',
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 180_000,
  expect: { timeout: 30_000 },
  use: {
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromiumPath() },
  },
});
