import { expect, getButton, getLink, goOffline, goOnline, selectMenuItem, test } from './support';

const SYNC_TIMEOUT_MS = 10_000;

test('Offline edit', async ({ team: { manager, employee }, device }) => {
  const taskId = await manager.create('task', { title: 'Mop the floor', assigneeId: employee.id });
  const managerPage = await device(manager, { path: `/tasks/${taskId}` });
  const employeePage = await device(employee, { path: '/tasks' });
  await expect(managerPage.getByRole('heading', { name: 'Mop the floor' })).toBeVisible();

  await goOffline(managerPage);
  await selectMenuItem(managerPage, 'Edit');
  await managerPage.getByRole('textbox', { name: 'Title' }).fill('Mop the kitchen');
  await getButton(managerPage, 'Save').click();
  await expect(managerPage.getByRole('heading', { name: 'Mop the kitchen' })).toBeVisible();
  await expect(getLink(employeePage, 'Mop the floor')).toBeVisible();

  await goOnline(managerPage);
  await expect(getLink(employeePage, 'Mop the kitchen')).toBeVisible({ timeout: SYNC_TIMEOUT_MS });
});
