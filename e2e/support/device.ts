import type { Language } from '@crewlark/core';
import type { Browser, BrowserContext, BrowserContextOptions, Page } from '@playwright/test';
import { waitForStorageIdle } from './deviceStorage';

export const sizes = {
  narrow: { width: 320, height: 640 },
  phone: { width: 390, height: 844 },
  wide: { width: 1280, height: 800 },
};

export interface DeviceOptions extends BrowserContextOptions {
  size?: keyof typeof sizes;
  language?: Language;
}

// Both use the 24-hour clock.
const locales: Record<Language, string> = { en: 'en-GB', es: 'es-ES' };

const contextsWithoutServiceWorker = new WeakSet<BrowserContext>();

/** Opens a page in a new context, by default a phone that allows camera and microphone. */
export async function newDevice(browser: Browser, options: DeviceOptions): Promise<Page> {
  const { size = 'phone', language = 'en', ...others } = options;
  const context = await browser.newContext({
    viewport: sizes[size],
    isMobile: size !== 'wide',
    hasTouch: size !== 'wide',
    locale: locales[language],
    reducedMotion: 'reduce',
    permissions: ['camera', 'microphone', 'clipboard-read', 'clipboard-write'],
    ...others,
  });
  if (options.serviceWorkers === 'block') contextsWithoutServiceWorker.add(context);
  return context.newPage();
}

/** Disconnects the device, after a build's service worker has cached the app's files. */
export async function goOffline(page: Page): Promise<void> {
  if (contextsWithoutServiceWorker.has(page.context())) {
    throw new Error("goOffline requires a device with the option serviceWorkers: 'allow'.");
  }
  await page.waitForFunction(() => {
    const isBuild = document.querySelector('script[src^="/_expo/static/"]');
    return !isBuild || navigator.serviceWorker.controller;
  });
  await page.context().setOffline(true);
}

export const goOnline = (page: Page): Promise<void> => page.context().setOffline(false);

const sendToBackground = (page: Page): Promise<void> =>
  page.evaluate(() => {
    Object.defineProperty(document, 'visibilityState', { value: 'hidden' });
    document.dispatchEvent(new Event('visibilitychange'));
  });

/** Leaves the app, closes it and opens it at `path`. Only its stored state survives. */
export async function restart(page: Page, path = '/'): Promise<void> {
  await sendToBackground(page);
  await waitForStorageIdle(page);
  await page.goto('about:blank');
  await page.goto(path);
}

/** Waits for the app to draw, then for up to five seconds until it stops changing. */
export async function settle(page: Page): Promise<void> {
  await page.waitForFunction(() => document.getElementById('root').innerText);
  await page.waitForLoadState('networkidle');
  for (let look = 0; look < 20; look++) {
    const before = await page.innerHTML('body');
    await page.waitForTimeout(250);
    if ((await page.innerHTML('body')) === before) return;
  }
}

/** Reports what any tab of the device throws or logs as an error, but for being offline. */
export function onConsoleError(page: Page, report: (text: string) => void): void {
  page.context().on('weberror', (event) => report(event.error().stack || String(event.error())));
  page.context().on('console', (message) => {
    if (message.type() !== 'error' || message.text().includes('ERR_INTERNET_DISCONNECTED')) return;
    report(`${message.text()} (${message.location().url})`);
  });
}
