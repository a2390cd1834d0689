import { expect, type Page } from '@playwright/test';

export async function typeCommand(page: Page, transcript: string): Promise<void> {
  await page.getByLabel('Type a command').fill(transcript);
  await page.getByRole('button', { name: 'Send command' }).click();
}

export const waitForOneSecondOfAudio = (page: Page): Promise<void> =>
  expect(page.getByRole('timer')).toContainText(/0:(?!00)\d\d \/ 1:00/);

/** Holds the microphone button until Chromium's fake device has been recorded for a second. */
export async function holdToTalk(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Hold to talk' }).hover();
  await page.mouse.down();
  await waitForOneSecondOfAudio(page);
  await page.mouse.up();
}
