import type { Language } from '@crewlark/core';
import type { Browser, BrowserContextOptions, Page } from '@playwright/test';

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

/** A device with nothing stored on it, by default a phone that allows camera and microphone. */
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
  return context.newPage();
}

/** Airplane mode, once a build's service worker holds the files that the app needs to start. */
export async function goOffline(page: Page): Promise<void> {
  await page.evaluate(async () => {
    const isBuild = document.querySelector('script[src^="/_expo/static/"]');
    if (isBuild) await navigator.serviceWorker.ready;
  });
  await page.context().setOffline(true);
}

export const goOnline = (page: Page): Promise<void> => page.context().setOffline(false);

/** Closes the app and opens it again. Only what it stored survives. */
export async function restart(page: Page, path = '/'): Promise<void> {
  // The app stores what it has pulled a moment later, sooner than a person could close it.
  await page.evaluate(() => new Promise((resolve) => setTimeout(resolve, 1000)));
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
