import type { Page } from '@playwright/test';
import { catchCode, type Site } from './site';

/** Signs in through the screens. It finds the fields by their purpose, so any language will do. */
export async function signIn(page: Page, site: Site, email: string): Promise<void> {
  if (!page.url().startsWith(site.url)) await page.goto(site.url);
  const emailField = page.locator('input[autocomplete="email"]');
  const codeField = page.locator('input[autocomplete="one-time-code"]');
  await emailField.fill(email);
  await codeField.fill(await catchCode(site, email, () => emailField.press('Enter')));
  await codeField.waitFor({ state: 'detached' });
}
