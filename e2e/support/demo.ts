import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { chromium, type Page } from '@playwright/test';
import getPort from 'get-port';
import { createScratchDatabase } from '../../dev/database';
import { demoPeople } from '../../dev/demo/people';
import { openAccount } from './account';
import { launchOptions } from './chromium';
import { type DeviceOptions, newDevice, onConsoleError } from './device';
import { findFreePort } from './ports';
import { startProgram } from './program';
import { signIn } from './signIn';
import type { Site } from './site';

// The first page waits for Metro to bundle the whole app.
const FIRST_BUNDLE_MS = 300_000;

/** `who` is a role, a demo person's key such as "anna", or an e-mail address. */
const emailOf = (who: string): string =>
  (demoPeople[who] ?? Object.values(demoPeople).find(({ role }) => role === who))?.email ?? who;

/** A browser on the demo café of the `npm run dev` that is running at `address`. */
export async function openDemo(address: string) {
  const { origin: url, hostname, port } = new URL(address);
  const apiUrl = `http://${hostname}:${Number(port) + 1}`;
  const site: Site = {
    url,
    apiUrl,
    mail: async () => (await fetch(`${apiUrl}/dev/mail.json`)).json(),
  };
  const browser = await chromium.launch(launchOptions());
  const errors: string[] = [];

  /** A device of its own for `who`. A "guest" is not signed in. */
  async function device(who: string, options: DeviceOptions = {}): Promise<Page> {
    const page = await newDevice(browser, { baseURL: url, ...options });
    page.setDefaultTimeout(20_000);
    page.setDefaultNavigationTimeout(FIRST_BUNDLE_MS);
    onConsoleError(page, (text) => errors.push(text));
    await page.goto('/');
    if (who !== 'guest') await signIn(page, site, emailOf(who));
    return page;
  }

  const account = (who: string) => openAccount(site, emailOf(who));
  return { ...site, errors, device, account, close: () => browser.close() };
}

export type Demo = Awaited<ReturnType<typeof openDemo>>;

async function findTwoAdjacentPorts(): Promise<number> {
  const first = await findFreePort();
  return (await getPort({ port: first + 1 })) === first + 1 ? first : findTwoAdjacentPorts();
}

/** The same, on a dev server of its own with a fresh demo, which `close` throws away. */
export async function startDemo(): Promise<Demo> {
  const database = await createScratchDatabase();
  const photos = await mkdtemp(path.join(tmpdir(), 'crewlark-demo-'));
  const port = await findTwoAdjacentPorts();
  const stop = await startProgram(['--import', 'tsx', 'dev/run.ts'], {
    cwd: path.join(import.meta.dirname, '../..'),
    env: {
      ...process.env,
      DATABASE_URL: database.url,
      PHOTO_DIR: photos,
      DEV_PORT: String(port),
      DEV_NETWORK: 'off',
    },
    ready: 'is running at',
    cleanUp: () => rm(photos, { recursive: true }).then(database.drop),
  });
  const demo = await openDemo(`http://127.0.0.1:${port}`);
  return { ...demo, close: () => demo.close().finally(stop) };
}
