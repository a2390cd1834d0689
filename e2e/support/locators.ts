import type { Locator, Page } from '@playwright/test';

/** Locates the button in `scope` whose accessible name is exactly `name`. */
export const getButton = (scope: Page | Locator, name: string): Locator =>
  scope.getByRole('button', { name, exact: true });

/** Locates the links in `scope` whose accessible name contains `name`. */
export const getLink = (scope: Page | Locator, name: string | RegExp): Locator =>
  scope.getByRole('link', { name });

/** Opens the menu behind the button `menuName` and clicks its item `itemName`. */
export async function selectMenuItem(
  page: Page,
  itemName: string,
  menuName = 'More actions',
): Promise<void> {
  await getButton(page, menuName).click();
  await page.getByRole('menuitem', { name: itemName }).click();
}

/** Locates `text` on the visible screen only. Hidden tabs stay mounted, and may repeat it. */
export const getVisibleText = (page: Page, text: string): Locator =>
  page.getByText(text).filter({ visible: true });
