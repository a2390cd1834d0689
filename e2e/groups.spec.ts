import { expect, getButton, getLink, selectMenuItem, test } from './support';

test('a group is created, renamed and given other members', async ({
  team: { manager, employee, colleague },
  device,
}) => {
  const page = await device(manager, { path: '/groups' });
  const nameInput = page.getByRole('textbox', { name: 'Name' });
  await getButton(page, 'New group').click();
  await nameInput.fill(' kitchen');
  await page.getByRole('checkbox', { name: 'Jonas' }).click();
  await getButton(page, 'Create group').click();
  await expect(page.getByText('Another group has this name')).toBeVisible();
  await nameInput.fill('Bar');
  await getButton(page, 'Create group').click();

  await getLink(page, 'Bar 1 person').click();
  await selectMenuItem(page, 'Rename group');
  await nameInput.fill('Terrace');
  await nameInput.press('Enter');
  await getButton(page, 'Choose members').click();
  await page.getByRole('checkbox', { name: employee.name }).uncheck();
  await page.getByRole('checkbox', { name: colleague.name }).check();
  await getButton(page, 'Done').click();
  await expect(page).toBeAccessible();

  await expect
    .poll(() => manager.rows('group'))
    .toContainEqual(expect.objectContaining({ name: 'Terrace', memberIds: [colleague.id] }));
});

test('a group can be deleted only after its open task is closed', async ({
  team: { manager, groups },
  device,
}) => {
  await manager.create('task', { title: 'Descale the kettle', groupId: groups.kitchen });
  const page = await device(manager, { path: `/groups/${groups.kitchen}` });
  await selectMenuItem(page, 'Delete group');
  const dialog = page.getByRole('dialog', { name: 'Kitchen still has an open task' });
  await getLink(dialog, 'Descale the kettle').click();
  await expect(page.getByRole('heading', { name: 'Descale the kettle' })).toBeVisible();
  await selectMenuItem(page, 'Cancel task');
  await getButton(page, 'Back').click();

  await selectMenuItem(page, 'Delete group');
  await getButton(page, 'Delete group').click();
  await expect(getLink(page, 'Floor')).toBeVisible();
  await expect.poll(() => manager.row('group', groups.kitchen)).toBeUndefined();
});

test('groups are read-only for an employee', async ({ team, device }) => {
  const page = await device(team.employee, { path: '/groups', size: 'wide' });
  await getLink(page, 'Kitchen').click();
  await expect(page.getByRole('heading', { name: 'Members' })).toBeVisible();
  await expect(
    page.getByRole('button', { name: /New group|More actions|Choose members/ }),
  ).toHaveCount(0);
});
