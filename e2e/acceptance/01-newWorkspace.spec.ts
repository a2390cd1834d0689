import { expect, getButton, getVisibleText, newEmail, test } from './support';

test('New workspace', async ({ device }) => {
  const page = await device({ email: newEmail() });
  await page.getByRole('link', { name: 'Create a workspace' }).click();
  await page.getByLabel('Workspace name').fill('Cafe A');
  await page.getByLabel('Your name').fill('Olivia Hart');
  await getButton(page, 'Create workspace').click();

  await expect(getVisibleText(page, 'No open tasks')).toBeVisible();
  await expect(page.getByText(/^No shift/).first()).toBeVisible();
  await page.getByRole('navigation').getByRole('link', { name: 'More' }).click();
  await expect(getVisibleText(page, 'Owner · Cafe A')).toBeVisible();
});
