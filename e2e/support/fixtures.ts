import { test as base, expect as baseExpect, type Page } from '@playwright/test';
import { accessibilityFaults } from './accessibility';
import { type DeviceOptions, newDevice, onConsoleError } from './device';
import type { ModelScript } from './models';
import { type Server, startServer } from './server';
import { signIn } from './signIn';
import { createTeam, type Team, ZONE } from './team';

interface TestFixtures {
  team: Team;
  /** Opens the app on a device of its own, signed in as `person`, or fresh from the install. */
  device(
    person?: { email: string; id?: string },
    options?: DeviceOptions & { path?: string },
  ): Promise<Page>;
  /** Set its keys to choose what the AI answers. */
  models: ModelScript;
  /** Lets matching errors pass. Any other in a device's console fails the test. */
  allowConsoleError(pattern: RegExp): void;
  consoleErrors: { seen: string[]; allowed: RegExp[] };
}

interface WorkerFixtures {
  /** Replaces settings of the server, through `test.use`. Undefined takes one away. */
  settings: Record<string, string | undefined>;
  server: Server;
}

export const test = base.extend<TestFixtures, WorkerFixtures>({
  settings: [{}, { scope: 'worker', option: true }],

  server: [
    async ({ settings }, use) => {
      const server = await startServer(settings);
      await use(server);
      await server.stop();
    },
    { scope: 'worker' },
  ],

  team: async ({ server }, use) => use(await createTeam(server)),

  models: [({ server }, use) => use(server.models.newScript()), { auto: true }],

  consoleErrors: async ({}, use) => {
    const seen = [];
    const allowed = [];
    await use({ seen, allowed });
    const unexpected = seen.filter((text) => !allowed.some((pattern) => pattern.test(text)));
    baseExpect(unexpected, 'errors in the browser console').toEqual([]);
  },

  allowConsoleError: ({ consoleErrors }, use) =>
    use((pattern) => consoleErrors.allowed.push(pattern)),

  device: async ({ browser, server, consoleErrors }, use) => {
    const pages: Page[] = [];
    await use(async (person, { path = '/', ...options } = {}) => {
      const page = await newDevice(browser, { baseURL: server.url, timezoneId: ZONE, ...options });
      pages.push(page);
      onConsoleError(page, (text) => consoleErrors.seen.push(text));
      if (person) await signIn(page, server, person.email);
      // The tabs appear once a member's device has its first copy of the workspace.
      if (person?.id) await page.getByRole('navigation').waitFor();
      if (!person || path !== '/') await page.goto(path);
      return page;
    });
    await Promise.all(pages.map((page) => page.context().close()));
  },
});

export const expect = baseExpect.extend({
  async toBeAccessible(page: Page) {
    const faults = await accessibilityFaults(page);
    return { pass: faults.length === 0, message: () => faults.join('\n') || 'axe found no fault' };
  },
});
