import { expect, getButton, newEmail, selectMenuItem, signIn, test } from './support';
import { readDeviceStorage } from './support/deviceStorage';

const readStoredText = async (page) => Object.values(await readDeviceStorage(page)).join('\n');

const createInvite = (team) => team.owner.request('POST', '/invites', { role: 'employee' });

test('a copied invite link fills in its code after sign-in', async ({ team, device, server }) => {
  const { code } = await createInvite(team);
  const ownerPage = await device(team.owner, { path: '/team/invites' });
  await getButton(ownerPage, 'Copy link').click();
  await expect(ownerPage.getByText('Link copied')).toBeVisible();
  const link = await ownerPage.evaluate(() => navigator.clipboard.readText());

  const page = await device(undefined, { path: link });
  await signIn(page, server, newEmail());
  await expect(page.getByLabel('Invite code')).toHaveValue(code);
});

test('a join that fails with a server error can be retried', async ({
  team,
  device,
  allowConsoleError,
}) => {
  allowConsoleError(/500/);
  const { code } = await createInvite(team);
  const page = await device({ email: newEmail() }, { path: `/join/${code}` });
  const response = { status: 500, json: { error: { code: 'server_error' } } };
  await page.route('**/workspaces/join', (route) => route.fulfill(response), { times: 1 });
  await page.getByLabel('Your name').fill('Nia Bello');
  await getButton(page, 'Join').click();
  await expect(page.getByRole('alert')).toContainText('went wrong on the server. Try again');

  await getButton(page, 'Join').click();
  await expect(page.getByRole('navigation')).toBeVisible();
});

test('a deactivated member’s open app loses access and clears its copy', async ({
  team,
  device,
  allowConsoleError,
}) => {
  allowConsoleError(/403/);
  await team.manager.create('task', { title: 'Count the till', assigneeId: team.employee.id });
  const employeePage = await device(team.employee);
  await expect.poll(() => readStoredText(employeePage)).toContain('Count the till');

  const ownerPage = await device(team.owner, { path: `/team/${team.employee.id}` });
  await selectMenuItem(ownerPage, 'Deactivate');
  await expect(ownerPage.getByText('1 open task becomes unassigned.')).toBeVisible();
  await getButton(ownerPage, 'Deactivate').click();

  await expect(employeePage.getByText('You no longer have access to Cafe Aurora')).toBeVisible();
  await expect.poll(() => readStoredText(employeePage)).not.toMatch(/Count the till|Maya Reyes/);
});

test('a promoted member’s open app gains the manager’s screens', async ({ team, device }) => {
  const employeePage = await device(team.employee);
  const ownerPage = await device(team.owner, { path: `/team/${team.employee.id}` });
  await selectMenuItem(ownerPage, 'Change role');
  await ownerPage.getByRole('radio', { name: 'Manager' }).click();

  await expect(employeePage.getByRole('navigation').getByText('Requests')).toBeVisible();
});
