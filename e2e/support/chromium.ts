import type { LaunchOptions } from '@playwright/test';
import which from 'which';

const usualNames = [
  // It builds no browser window for each context, and so needs much less CPU time.
  'chromium-headless-shell',
  'chromium',
  'chromium-browser',
  'google-chrome',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
];

function findChromium(): string {
  const names = process.env.CHROMIUM_PATH ? [process.env.CHROMIUM_PATH] : usualNames;
  const found = names.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!found) throw new Error('Chromium was not found. Put it on PATH, or set CHROMIUM_PATH.');
  return found;
}

export const launchOptions = (): LaunchOptions => ({
  executablePath: findChromium(),
  args: [
    // Gives every device a camera and a microphone. The headless shell has no prompt to allow them.
    '--use-fake-device-for-media-stream',
    '--use-fake-ui-for-media-stream',
    '--disable-gpu',
    '--disable-quic',
  ],
});
