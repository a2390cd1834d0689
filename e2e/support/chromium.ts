import type { LaunchOptions } from '@playwright/test';
import which from 'which';

const usualNames = [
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
  // Gives every device a camera and a microphone.
  args: ['--use-fake-device-for-media-stream', '--disable-gpu', '--disable-quic'],
});
