import { devices } from '@playwright/test';
import { expect, getVisibleText, newEmail, signIn, test } from './support';

test('says why a sign-in did not work', async ({ device, allowConsoleError }) => {
  allowConsoleError(/401|ERR_FAILED/);
  const page = await device();
  const send = page.getByRole('button', { name: 'Send code' });

  await page.getByLabel('E-mail').fill('maya.example.test');
  await send.click();
  await expect(page.getByRole('alert')).toContainText('Enter an address like');

  await page.route('**/auth/request-code', (route) => route.abort(), { times: 1 });
  await page.getByLabel('E-mail').fill(newEmail());
  await send.click();
  await expect(page.getByRole('alert')).toContainText('Can’t reach the server. Try again');

  await send.click();
  await page.getByLabel('Code', { exact: true }).fill('000 000');
  await expect(page.getByRole('alert')).toContainText('That code is not right');
  await expect(page).toBeAccessible();
});

test('an invite link keeps its code through sign-in', async ({ device, server, team }) => {
  const { code } = await team.owner.request('POST', '/invites', { role: 'employee' });
  const page = await device(undefined, { path: `/join/${code}` });
  await signIn(page, server, newEmail());

  await expect(page.getByLabel('Invite code')).toHaveValue(code);
  await page.getByLabel('Your name').fill('Nia Bello');
  await page.getByRole('button', { name: 'Join' }).click();
  await page.getByRole('navigation').getByRole('link', { name: 'More' }).click();
  await expect(getVisibleText(page, 'Employee · Cafe Aurora')).toBeVisible();
});

test('an invite link in a phone’s browser links to the installed app', async ({ device }) => {
  const { userAgent } = devices['Pixel 7'];
  const page = await device(undefined, { path: '/join/FW4T39E7', userAgent });
  await expect(page.getByRole('link', { name: 'Open in the app' })).toHaveAttribute(
    'href',
    'crewlark://join/FW4T39E7',
  );
});

test('Back leads up from a screen that a link opened', async ({ device, team }) => {
  const page = await device(team.employee, { path: '/changes' });
  await expect(page).toHaveTitle('Changes · Crewlark');
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page).toHaveURL('/more');
});

test('the browser’s Back retraces the side bar', async ({ device, team }) => {
  const page = await device(team.manager, { size: 'wide' });
  for (const name of ['Team', 'Shifts', 'Tasks', 'Settings']) {
    await page.getByRole('navigation').getByRole('link', { name }).click();
    await expect(page).toHaveURL(`/${name.toLowerCase()}`);
  }
  for (const path of ['/tasks', '/shifts', '/team', '/']) {
    await page.goBack();
    await expect(page).toHaveURL(path);
  }
  await expect(page).toHaveTitle('Today · Crewlark');
});
