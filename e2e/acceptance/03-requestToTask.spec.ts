import { expect, test } from './support';

test('Request to task', async ({ team, device }) => {
  const page = await device(team.manager, { path: '/requests' });
  await page.getByRole('link', { name: 'New request' }).click();
  await page.getByRole('textbox', { name: 'Client name' }).fill('Harbour Offices');
  await page.getByRole('textbox', { name: 'Description' }).fill('Fix sink\nSecond floor');
  await page.getByRole('radio', { name: 'Tomorrow' }).click();
  await page.getByRole('button', { name: 'Save request' }).click();

  await page.getByRole('link', { name: 'Create task from request' }).click();
  await expect(page.getByRole('textbox', { name: 'Title' })).toHaveValue('Fix sink');
  await page.getByRole('button', { name: 'Save', exact: true }).click();

  await page.getByRole('link', { name: 'Fix sink' }).click();
  await expect.poll(() => team.manager.rows('task')).toHaveLength(1);
  const {
    task: [task],
    clientRequest: [request],
  } = await team.manager.pull();
  expect(task).toMatchObject({
    requestId: request.id,
    description: 'Fix sink\nSecond floor',
    deadline: request.dueAt,
  });
  expect(request.status).toBe('in_progress');
  await page.getByRole('link', { name: 'Harbour Offices' }).click();
  await expect(page).toHaveURL(`/requests/${request.id}`);
});
