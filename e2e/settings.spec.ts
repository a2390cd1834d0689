import { expect, getButton, getVisibleText, goOffline, goOnline, restart, test } from './support';

const pressRow = (page, name) => page.getByRole('button', { name }).click();
const getDialogButton = (page, name) => getButton(page.getByRole('dialog'), name);

test('the language persists on the device and applies to mail', async ({ team, device }) => {
  const { employee } = team;
  const page = await device(employee, { path: '/settings' });
  await page.getByRole('radio', { name: 'Español' }).click();
  await expect.poll(() => employee.row('member', employee.id)).toMatchObject({ language: 'es' });

  await restart(page, '/settings');
  await expect(page.getByRole('heading', { name: 'Ajustes' })).toBeVisible();
});

test('signing out warns of unsent changes, and cancelling keeps them', async ({ team, device }) => {
  const { employee } = team;
  const page = await device(employee, { path: '/settings', serviceWorkers: 'allow' });
  await pressRow(page, 'Change your name');
  await goOffline(page);
  await page.getByRole('textbox', { name: 'Your name' }).fill('Jonas Berg');
  await getButton(page, 'Save').click();

  await getButton(page, 'Sign out').click();
  await expect(page.getByText('1 change on this device has not been sent')).toBeVisible();
  await getButton(page, 'Cancel').click();
  await goOnline(page);
  await expect
    .poll(() => employee.row('member', employee.id))
    .toMatchObject({ displayName: 'Jonas Berg' });
});

test('deleting a workspace requires its name, then opens the remaining one', async ({
  team,
  device,
  allowConsoleError,
}) => {
  // The deletion triggers a pull, which can start before the deletion's response arrives.
  allowConsoleError(/403/);
  const page = await device(team.manager, { path: '/settings/workspaces' });
  await page.getByRole('link', { name: 'Create a workspace' }).click();
  await page.getByLabel('Workspace name').fill('Salón Luna');
  await getButton(page, 'Create workspace').click();
  await page.getByRole('navigation').getByRole('link', { name: 'More' }).click();
  await page.getByRole('link', { name: 'Settings' }).click();
  await page.getByRole('link', { name: 'Workspace settings' }).click();

  await pressRow(page, 'Delete workspace');
  await expect(getDialogButton(page, 'Delete workspace')).toBeDisabled();
  await page.getByLabel('Type “Salón Luna” to confirm').fill('salon luna ');
  await getDialogButton(page, 'Delete workspace').click();

  await page.getByRole('navigation').getByRole('link', { name: 'More' }).click();
  await expect(getVisibleText(page, 'Manager · Cafe Aurora')).toBeVisible();
});

test('a deleted account’s done task shows "Former member"', async ({
  team,
  device,
  allowConsoleError,
}) => {
  // The deletion triggers a pull, which can start before the deletion's response arrives.
  allowConsoleError(/401/);
  const { manager, employee } = team;
  const taskId = await manager.create('task', { title: 'Mop', assigneeId: employee.id });
  await employee.edit('task', taskId, { status: 'in_progress' });
  await employee.edit('task', taskId, { status: 'done' });
  const managerPage = await device(manager, { path: `/tasks/${taskId}` });
  await expect(managerPage.getByText('Jonas').last()).toBeVisible();

  const page = await device(employee, { path: '/settings' });
  await pressRow(page, 'Delete account');
  await getDialogButton(page, 'Delete account').click();

  await expect(page.getByRole('heading', { name: 'Sign in or sign up' })).toBeVisible();
  await expect(managerPage.getByText('Former member').last()).toBeVisible();
  await expect(managerPage.getByText('Jonas')).toHaveCount(0);
});
