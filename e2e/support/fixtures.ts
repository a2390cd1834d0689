import { test as base, expect as baseExpect, type Page } from '@playwright/test';
import { accessibilityFaults } from './accessibility';
import { type DeviceOptions, newDevice, onConsoleError } from './device';
import { waitForStoredCopy } from './deviceStorage';
import { waitForStableDate } from './midnight';
import type { ModelScript } from './models';
import { type Server, startServer } from './server';
import { openSignedIn, signIn } from './signIn';
import { createTeam, type Team, ZONE } from './team';

interface TestFixtures {
  /** Whether `device` signs in through the screens, or stores a session from the API. */
  signInMethod: 'screens' | 'api';
  /** Ensures that "today" is the same date from a test's start to its end. */
  stableDate: undefined;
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
  signInMethod: 'api',
  // Installing the service worker downloads the app again, and it hides requests from `page.route`.
  serviceWorkers: 'block',

  server: [
    async ({ settings }, use) => {
      const server = await startServer(settings);
      await use(server);
      await server.stop();
    },
    { scope: 'worker' },
  ],

  stableDate: [
    async ({}, use) => {
      await waitForStableDate();
      await use(undefined);
    },
    { auto: true, timeout: 0 },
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

  device: async ({ browser, server, consoleErrors, signInMethod, serviceWorkers }, use) => {
    const pages: Page[] = [];
    await use(async (person, { path = '/', ...options } = {}) => {
      const page = await newDevice(browser, {
        baseURL: server.url,
        timezoneId: ZONE,
        serviceWorkers,
        ...options,
      });
      pages.push(page);
      onConsoleError(page, (text) => consoleErrors.seen.push(text));
      if (person && signInMethod === 'api') {
        await openSignedIn(page, server, person.email, path);
      } else {
        await page.goto(path);
        if (person) await signIn(page, server, person.email);
      }
      await baseExpect(page.locator('#root')).not.toBeEmpty();
      if (person?.id) await waitForStoredCopy(page);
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
