import { expect, getButton, test } from './support';

test('Checklist block', async ({ team: { manager, employee }, device }) => {
  const taskId = await manager.create('task', { title: 'Close up', assigneeId: employee.id });
  await manager.create('checklistItem', { taskId, text: 'Count the till', done: true });
  await manager.create('checklistItem', { taskId, text: 'Lock the door' });
  const page = await device(employee, { path: `/tasks/${taskId}` });

  await getButton(page, 'Complete').click();

  const blockerList = page.getByRole('alert').filter({ hasText: 'Finish this first' });
  await expect(blockerList.getByRole('button')).toHaveAccessibleName('Lock the door');
  await expect(page.getByRole('group', { name: 'Status: To do' })).toBeVisible();
  await expect(page).toBeAccessible();

  await page.getByRole('checkbox', { name: 'Lock the door' }).check();
  await expect(blockerList).toBeHidden();
  await getButton(page, 'Complete').click();
  await expect(page.getByRole('group', { name: 'Status: Done' })).toBeVisible();
});
