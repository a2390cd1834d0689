import { expect, test } from './support';
import { createPhotoTask, givePhoto } from '../support/photos';

test('a submitted photo moves the task to review, with its verdict in the queue', async ({
  team,
  device,
  models,
}) => {
  const reason = 'The basin is free of stains.';
  models.verdict = { verdict: 'pass', confidence: 0.92, reason };
  const taskId = await createPhotoTask(team);
  await team.employee.edit('task', taskId, { status: 'in_progress' });

  const employeePage = await device(team.employee, { path: `/tasks/${taskId}` });
  await employeePage.getByRole('button', { name: 'Submit proof' }).click();
  expect(await givePhoto(employeePage, 'Take photo')).toBe('camera');
  await employeePage.getByRole('button', { name: 'Send photo' }).click();
  await expect(employeePage.getByText(reason).last()).toBeVisible();
  expect(await team.manager.row('task', taskId)).toMatchObject({ status: 'review' });

  const managerPage = await device(team.manager, { path: '/review' });
  await expect(managerPage.getByRole('heading', { name: 'Scrub the sink' })).toBeVisible();
  await expect(
    managerPage.getByRole('button', { name: 'Photo 1 of 1' }).locator('img'),
  ).toBeVisible();
  await expect(managerPage.getByText('AI check: Pass')).toBeVisible();
  await expect(managerPage.getByText('92%')).toBeVisible();
  await expect(managerPage.getByText(reason)).toBeVisible();
  await expect(managerPage).toBeAccessible();
});
