import { expect, getButton, newEmail, test } from './support';

async function joinWithCode(page, code, name) {
  await page.getByRole('link', { name: 'Join a workspace' }).click();
  await page.getByLabel('Invite code').fill(code);
  await page.getByLabel('Your name').fill(name);
  await getButton(page, 'Join').click();
}

test('Invite', async ({ team, device, allowConsoleError }) => {
  allowConsoleError(/409/);
  const ownerPage = await device(team.owner, { path: '/team' });
  await getButton(ownerPage, 'Invite someone').click();
  await ownerPage.getByRole('radio', { name: 'Employee' }).click();
  await getButton(ownerPage, 'Create invite').click();
  const code = await ownerPage.getByText(/^\w{4}-\w{4}$/).innerText();
  await getButton(ownerPage, 'Back').click();

  const memberPage = await device({ email: newEmail() });
  await joinWithCode(memberPage, code, 'Nia Bello');
  await expect(memberPage.getByRole('navigation')).toBeVisible();
  await expect(ownerPage.getByRole('link', { name: 'Nia Bello' })).toContainText('Employee');

  const thirdPage = await device({ email: newEmail() });
  await joinWithCode(thirdPage, code, 'Theo Sandberg');
  await expect(thirdPage.getByRole('alert')).toContainText('That invite has already been used.');
});
