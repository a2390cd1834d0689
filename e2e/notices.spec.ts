import { expect, test } from './support';

const assignTask = (team, title) =>
  team.manager.create('task', { title, assigneeId: team.employee.id });

test('a notice reaches the bell live and opens its task', async ({ team, device }) => {
  const page = await device(team.employee);
  const taskId = await assignTask(team, 'Mop the floor');

  await page.getByRole('link', { name: 'Notices, 1' }).click();
  await expect(page).toBeAccessible();
  await page.getByRole('link', { name: 'Maya assigned you a task' }).click();

  await expect(page).toHaveURL(`/tasks/${taskId}`);
  await expect.poll(() => team.employee.rows('notice')).toMatchObject([{ read: true }]);
});

test('the link in an urgent e-mail opens the task', async ({ team, device, server }) => {
  const { manager, employee } = team;
  const taskId = await assignTask(team, 'Mop the floor');
  await employee.create('activity', { taskId, kind: 'stuck', text: 'No soap' });
  const findMail = async () =>
    (await server.mail()).find(
      ({ to, subject }) => to === manager.email && subject.includes('No soap'),
    );
  await expect.poll(findMail).toBeDefined();

  const [path] = (await findMail()).text.match(/\/notices\?open=\S+/);
  const page = await device(manager, { path });

  await expect(page).toHaveURL(`/tasks/${taskId}`);
  await expect.poll(() => manager.rows('notice')).toMatchObject([{ read: true }]);
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page).toHaveURL('/notices');
});
