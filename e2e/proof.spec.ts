import { expect, goOffline, goOnline, restart, test } from './support';
import { createPhotoTask, givePhoto, newPicture, sendProof } from './support/photos';

test('proof submitted offline survives a restart and is uploaded once', async ({
  team,
  device,
}) => {
  const taskId = await createPhotoTask(team);
  const page = await device(team.employee, { path: `/proof/${taskId}`, serviceWorkers: 'allow' });
  const uploadStatuses = [];
  page.on('response', (response) => {
    if (response.url().endsWith(`/tasks/${taskId}/photos`)) uploadStatuses.push(response.status());
  });

  await goOffline(page);
  await givePhoto(page, 'Take photo');
  await givePhoto(page, 'Add another photo');
  await page.getByRole('button', { name: 'Send 2 photos' }).click();
  await expect(page.getByText('Your proof is saved')).toBeVisible();

  await restart(page, `/tasks/${taskId}`);
  await expect(page.getByText('Waiting for upload').last()).toBeVisible();
  await expect(page.getByRole('button', { name: 'Photo 2 of 2' }).locator('img')).toBeVisible();

  await goOnline(page);
  await expect(page.getByText('AI check: Pass')).toBeVisible();
  await restart(page, `/tasks/${taskId}`);
  await expect(page.getByText('AI check: Pass')).toBeVisible();
  await expect(page.getByText('Waiting for upload')).toHaveCount(0);
  expect(uploadStatuses).toEqual([200]);
  expect(await team.manager.rows('proofPhoto')).toHaveLength(2);
});

test('a 4032 × 3024 photo with EXIF orientation 6 is stored upright at 1200 × 1600', async ({
  team,
  device,
}) => {
  const page = await device(team.employee, { path: `/proof/${await createPhotoTask(team)}` });
  const jpeg = await newPicture(4032, 3024).withMetadata({ orientation: 6 }).jpeg().toBuffer();

  await givePhoto(page, 'Take photo', jpeg);
  const preview = page.getByRole('button', { name: 'Photo 1 of 1' }).locator('img');
  await expect(preview).toHaveJSProperty('naturalHeight', 1600);
  await page.getByRole('button', { name: 'Send photo' }).click();

  await expect
    .poll(() => team.manager.rows('proofPhoto'))
    .toMatchObject([{ width: 1200, height: 1600 }]);
});

test('a 413 response shows the reason and keeps the photo', async ({
  team,
  device,
  allowConsoleError,
}) => {
  allowConsoleError(/413/);
  const taskId = await createPhotoTask(team);
  const page = await device(team.employee, { path: `/proof/${taskId}` });
  await page.route('**/tasks/*/photos', (route) => route.fulfill({ status: 413 }));

  await givePhoto(page, 'Take photo');
  await page.getByRole('button', { name: 'Send photo' }).click();

  await expect(page.getByText('The photos are too large for the server.')).toBeVisible();
  await page.getByRole('button', { name: 'Try again' }).click();
  await expect(page.getByRole('button', { name: 'Send photo' })).toBeVisible();
  expect(await team.manager.row('task', taskId)).toMatchObject({ status: 'in_progress' });
});

test('a failed check shows "Not checked" until a retry succeeds', async ({
  team,
  device,
  models,
  allowConsoleError,
}) => {
  allowConsoleError(/502/);
  models.verdict = new Error('Out of memory');
  const page = await device(team.employee, { path: `/proof/${await createPhotoTask(team)}` });
  await givePhoto(page, 'Take photo');
  await page.getByRole('button', { name: 'Send photo' }).click();
  await expect(page.getByText('Not checked')).toBeVisible();

  models.verdict = { verdict: 'unsure', confidence: 0.4, reason: 'The photo is dark.' };
  await page.getByRole('button', { name: 'Retry check' }).click();

  await expect(page.getByText('AI check: Unsure')).toBeVisible();
});

test('a rejection requires a comment, which the assignee sees on the task', async ({
  team,
  device,
}) => {
  const taskId = await createPhotoTask(team);
  await sendProof(team.employee, taskId);
  const managerPage = await device(team.manager, { path: '/review' });

  await managerPage.getByRole('button', { name: 'Reject Scrub the sink' }).click();
  await managerPage.getByRole('button', { name: 'Reject and send back' }).click();
  await expect(managerPage.getByText('This is required')).toBeVisible();
  await managerPage.getByLabel('What needs to change?').fill('The drain is still stained.');
  await managerPage.getByRole('button', { name: 'Reject and send back' }).click();

  const employeePage = await device(team.employee, { path: `/tasks/${taskId}` });
  const comments = employeePage.getByText('The drain is still stained.').filter({ visible: true });
  await expect(comments.first()).toBeInViewport();
});
