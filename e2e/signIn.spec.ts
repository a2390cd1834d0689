import { expect, getVisibleText, goOffline, newEmail, restart, signIn, test } from './support';

test('a newcomer signs in with the code from the mail', async ({ device, server, request }) => {
  const email = newEmail();
  const page = await device();
  await page.getByLabel('E-mail').fill(` ${email.toUpperCase()} `);
  await expect(page).toBeAccessible();
  await page.getByRole('button', { name: 'Send code' }).click();
  await expect(page.getByText(`We sent six digits to ${email}.`)).toBeVisible();

  const mail = (await server.mail()).find(({ to }) => to === email);
  const [code] = mail.subject.match(/\d{6}/);
  expect(mail.text).toContain(code);
  const [, mark] = mail.html.match(/<img[^>]* src="([^"]+)"/);
  expect((await request.get(mark)).headers()).toMatchObject({
    'content-type': 'image/png',
    'cross-origin-resource-policy': 'cross-origin',
  });

  await page.getByLabel('Code', { exact: true }).fill(code);
  await expect(page.getByRole('heading', { name: 'Welcome to Crewlark' })).toBeVisible();
});

test('a member stays signed in after a restart with no network', async ({
  device,
  server,
  team,
}) => {
  const page = await device(undefined, { serviceWorkers: 'allow' });
  await signIn(page, server, team.manager.email);
  await page.getByRole('navigation').waitFor();
  await goOffline(page);
  await restart(page, '/more');

  await expect(getVisibleText(page, team.manager.name)).toBeVisible();
  await expect(getVisibleText(page, 'Manager · Cafe Aurora')).toBeVisible();
});
