import { test as baseTest, type BrowserContext, type Page } from '@playwright/test';
import { SERVER_URL_KEY, SESSION_KEY } from '../../app/stores/sessionStore.ts';
import {
  TestServer,
  type TestProjectOptions,
  type TestUser,
} from '../../tests/support/TestServer.ts';
import {
  startTestServerProcess,
  type TestServerOptions,
} from '../../tests/support/testServerProcess.ts';

export { expect } from '@playwright/test';

interface TestFixtures {
  /** Opens the app on a new device, signed in as `user` if one is given. */
  openApp: (user?: TestUser) => Promise<Page>;
  /** Creates a user with a ready project, and opens that project on a new device. */
  openNewProject: (
    options?: TestProjectOptions,
  ) => Promise<{ page: Page; owner: TestUser; projectId: string }>;
}

interface WorkerFixtures {
  /** Set with `test.use` at the top of a file. */
  serverOptions: TestServerOptions;
  server: TestServer;
}

export const test = baseTest.extend<TestFixtures, WorkerFixtures>({
  serverOptions: [{}, { scope: 'worker', option: true }],

  server: [
    async ({ serverOptions }, provide) => {
      const serverProcess = await startTestServerProcess(serverOptions);
      await provide(new TestServer(serverProcess.url));
      await serverProcess.stop();
    },
    { scope: 'worker' },
  ],

  openApp: async ({ browser, server }, provide) => {
    const contexts: BrowserContext[] = [];
    await provide(async (user) => {
      const origin = process.env.APP_URL ?? '';
      const localStorage = [{ name: SERVER_URL_KEY, value: server.url }];
      if (user) localStorage.push({ name: SESSION_KEY, value: JSON.stringify(user.session) });
      const context = await browser.newContext({
        storageState: { cookies: [], origins: [{ origin, localStorage }] },
      });
      contexts.push(context);
      const page = await context.newPage();
      await page.goto(origin);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
  },

  openNewProject: ({ server, openApp }, provide) =>
    provide(async (options) => {
      const owner = await server.createUser();
      const projectId = await server.createReadyProject(owner, options);
      const page = await openApp(owner);
      await openProject(page);
      return { page, owner, projectId };
    }),
});

/** Opens a project from the Projects screen. A project card's label starts with its title. */
export async function openProject(page: Page, title = 'Harbour interview'): Promise<void> {
  await page.getByRole('button', { name: new RegExp(`^${title},`) }).click();
  await page.getByRole('timer').waitFor();
}
