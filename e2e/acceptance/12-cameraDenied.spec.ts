import { expect, test } from './support';
import { createPhotoTask, givePhoto } from '../support/photos';

test('the photo library is offered if the camera permission is denied', async ({
  team,
  device,
}) => {
  const taskId = await createPhotoTask(team);
  await team.employee.edit('task', taskId, { status: 'in_progress' });
  const page = await device(team.employee, { path: `/tasks/${taskId}`, permissions: [] });

  await page.getByRole('button', { name: 'Submit proof' }).click();
  await expect(page.getByText('The camera is off for Crewlark')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Take photo' })).toBeHidden();
  await expect(page).toBeAccessible();

  expect(await givePhoto(page, 'Choose from library')).toBe('library');
  await page.getByRole('button', { name: 'Send photo' }).click();
  await expect.poll(() => team.manager.rows('proofPhoto')).toMatchObject([{ source: 'library' }]);
});
