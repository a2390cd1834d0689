import type { Page } from '@playwright/test';
import { createSession } from './account';
import { openWithStoredItems } from './deviceStorage';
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

/** Serializes a slice as redux-persist does: a JSON object whose values are JSON strings. */
const serializeSlice = (slice: object): string =>
  JSON.stringify(
    Object.fromEntries(Object.entries(slice).map(([key, value]) => [key, JSON.stringify(value)])),
  );

/** Opens `path` on a new device that has stored a session for `email`, as after a sign-in. */
export async function openSignedIn(
  page: Page,
  site: Site,
  email: string,
  path: string,
): Promise<void> {
  const { token, refreshToken, ...account } = await createSession(site, email);
  const capabilities = await (await fetch(`${site.apiUrl}/capabilities`)).json();
  await openWithStoredItems(page, path, {
    'crewlark.tokens': JSON.stringify({ userId: account.user.id, token, refreshToken }),
    'crewlark.session': serializeSlice({ account, capabilities }),
  });
}
