/** Runs the panel's dev entry, and holds what a user does in it. */
import type { Locator, Page } from '@playwright/test';
import Ajv from 'ajv';
import addFormats from 'ajv-formats';
import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { SESSION_KEY } from '../../app/stores/sessionStore.ts';
import {
  createFakeHostState,
  type FakeClipOptions,
  type FakeHostState,
} from '../../premiere/dev/FakeHostState.ts';
import { servePanel } from '../../premiere/dev/servePanel.ts';
import { PASSWORD } from '../../tests/support/passwordUsers.ts';
import type { TestUser } from '../../tests/support/TestServer.ts';
import { expect, test as appTest } from './fixtures.ts';
import { getButton } from './transcriptActions.ts';

/** Browser globals that UXP's reference does not list. They are deleted before the panel starts. */
const MISSING_UXP_GLOBALS = [
  'TextDecoder',
  'TextEncoder',
  'structuredClone',
  'queueMicrotask',
  'MessageChannel',
  'MutationObserver',
  'FileReader',
  'HTMLIFrameElement',
];

interface PanelOptions {
  /** The panel starts signed in as this user. */
  user?: TestUser;
  /** Defaults to Interview.mp4. */
  clips?: FakeClipOptions[];
  /** The file that every clip plays. Defaults to a 20-second video. */
  mediaPath?: string;
}

export const test = appTest.extend<
  { openPanel: (options?: PanelOptions) => Promise<Page> },
  { panelUrl: string }
>({
  panelUrl: [
    async ({ server }, provide, { project, workerIndex }) => {
      const outputDirectory = resolve(project.outputDir, `premiere-panel-${workerIndex}`);
      const panelServer = await servePanel({
        port: 0,
        outputDirectory,
        defaultServerUrl: server.url,
      });
      await provide(panelServer.url);
      panelServer.stop();
    },
    { scope: 'worker' },
  ],

  openPanel: async ({ page, server, panelUrl }, provide) => {
    await provide(async ({ user, clips = [{ name: 'Interview.mp4' }], mediaPath } = {}) => {
      const path = mediaPath ?? (await server.getMediaPath({ hasVideo: true }));
      await page.route(`${panelUrl}/Footage/**`, (route) => route.fulfill({ path }));
      await page.addInitScript((state) => (window.fakeHost = state), createFakeHostState(clips));
      await page.addInitScript(
        (names) => names.forEach((name) => Reflect.deleteProperty(window, name)),
        MISSING_UXP_GLOBALS,
      );
      if (user) {
        const entry = { key: SESSION_KEY, value: encodeURIComponent(JSON.stringify(user.session)) };
        await page.addInitScript(({ key, value }) => localStorage.setItem(key, value), entry);
      }
      await page.goto(panelUrl);
      return page;
    });
  },
});

export function getHostState(panel: Page): Promise<FakeHostState> {
  return panel.evaluate(() => window.fakeHost);
}

export function getProjectRow(panel: Page, title: string): Locator {
  return panel.getByRole('button', { name: new RegExp(`^${title} `) });
}

export async function signIn(panel: Page, email: string): Promise<void> {
  await panel.getByLabel('Email').fill(email);
  await panel.getByLabel('Password').fill(PASSWORD);
  await getButton(panel, 'Sign in').click();
}

/** Takes the selected clips to Checkout, in English. */
export async function openCheckout(panel: Page): Promise<void> {
  await getButton(panel, 'Transcribe selected clips').click();
  await panel.getByLabel('Spoken language').selectOption('English');
  await panel.getByRole('button', { name: /^Continue with/ }).click();
  await panel.getByText(/^Length/).waitFor();
}

export async function transcribeSelection(panel: Page): Promise<void> {
  await openCheckout(panel);
  await getButton(panel, 'Start transcription').click();
}

/** Waits until the project is ready, then opens it. */
export async function openTranscript(panel: Page, title = 'Harbour interview'): Promise<void> {
  await getProjectRow(panel, title).filter({ hasText: 'Ready' }).click();
  await panel.getByRole('paragraph').first().waitFor();
}

const SUCCESS_TEXT_BY_BUTTON = {
  Transcript: 'is on the clip',
  Markers: 'from this project',
  Captions: 'is in your bin',
};

export async function sendToPremiere(
  panel: Page,
  buttonName: keyof typeof SUCCESS_TEXT_BY_BUTTON,
): Promise<void> {
  await getButton(panel, buttonName).click();
  await expect(panel.getByRole('status')).toContainText(SUCCESS_TEXT_BY_BUTTON[buttonName]);
}

export function listSchemaErrors(referenceDataDirectory: string, transcript: unknown) {
  const schemaPath = join(
    referenceDataDirectory,
    'interchange/schemas/premiere-transcript.schema.json',
  );
  const ajv = addFormats(new Ajv({ strict: false }));
  ajv.validate(JSON.parse(readFileSync(schemaPath, 'utf8')), transcript);
  return ajv.errors ?? [];
}

export function buyProduct({ id: userId, api }: TestUser, productId: string) {
  const proof = JSON.stringify({ transactionId: randomUUID(), userId, purchasedAtMs: Date.now() });
  return api.post('/purchases', { body: { store: 'fake', productId, proof } });
}
