import { moveByDays, successorId } from '@crewlark/core';
import { expect, getButton, getDeadline, getLink, test, ZONE } from './support';

test('Repeat', async ({ team: { manager, employee }, device }) => {
  const deadline = getDeadline(1, '12:00');
  const taskId = await manager.create('task', {
    title: 'Check the fridges',
    assigneeId: employee.id,
    repeatRule: 'daily',
    deadline,
  });
  await manager.create('checklistItem', { taskId, text: 'Note the temperature' });
  const page = await device(employee, { path: `/tasks/${taskId}` });

  await page.getByRole('checkbox', { name: 'Note the temperature' }).check();
  await getButton(page, 'Complete').click();
  await getLink(page, 'Next round').click();

  await expect(page.getByRole('group', { name: 'Status: To do' })).toBeVisible();
  await expect(page.getByRole('checkbox', { name: 'Note the temperature' })).not.toBeChecked();
  await expect
    .poll(() => manager.row('task', successorId(taskId)))
    .toMatchObject({ status: 'todo', deadline: moveByDays(deadline, 1, ZONE) });
});
