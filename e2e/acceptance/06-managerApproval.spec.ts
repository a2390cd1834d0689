import { expect, test } from './support';
import { createPhotoTask, sendProof } from '../support/photos';

test('approving on-time proof completes the task and pays 15 points', async ({ team, device }) => {
  const taskId = await createPhotoTask(team);
  await sendProof(team.employee, taskId);
  const employeePage = await device(team.employee, { path: '/bonuses' });
  const managerPage = await device(team.manager, { path: '/review' });

  await managerPage.getByRole('button', { name: 'Approve Scrub the sink' }).click();

  await expect(managerPage.getByText('Nothing to review')).toBeVisible();
  await expect(employeePage.getByRole('link', { name: 'Rank 1, Jonas, 15 points' })).toBeVisible();
  expect(await team.manager.row('task', taskId)).toMatchObject({ status: 'done' });
  expect(await team.manager.row('member', team.employee.id)).toMatchObject({ points: 15 });
  await expect(employeePage).toBeAccessible();
});
