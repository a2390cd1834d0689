import { readFile } from 'node:fs/promises';
import { expect, goOffline, goOnline, test } from './support';

// A past week, so that an open task due in it is overdue whenever the test runs.
const reportPath = '/insights?from=2025-03-10&to=2025-03-16';

const createOverdueTask = (team, title) =>
  team.manager.create('task', {
    title,
    assigneeId: team.employee.id,
    deadline: '2025-03-12T10:00:00Z',
  });

test('a chart column leads to its tasks', async ({ team, device }) => {
  const taskId = await createOverdueTask(team, 'Defrost the freezer');
  const page = await device(team.manager, { path: reportPath });
  const column = page.getByRole('link', { name: 'Wed 12 March 2025: 1 overdue' });
  await expect(column).toBeVisible();
  await expect(page).toBeAccessible();

  await column.click();
  await page.getByRole('link', { name: 'Defrost the freezer' }).click();
  await expect(page).toHaveURL(`/tasks/${taskId}`);
});

test('an open report follows changes made on other devices', async ({ team, device }) => {
  const page = await device(team.manager, { path: reportPath });
  await expect(page.getByText('Nothing to report')).toBeVisible();

  await createOverdueTask(team, 'Defrost the freezer');
  await expect(page.getByRole('link', { name: 'Overdue: 1' })).toBeVisible();
});

test('a report requested offline loads on reconnection', async ({ team, device }) => {
  await createOverdueTask(team, 'Defrost the freezer');
  const page = await device(team.manager, { path: reportPath, serviceWorkers: 'allow' });
  await expect(page.getByRole('link', { name: 'Overdue: 1' })).toBeVisible();

  await goOffline(page);
  await page.getByRole('tab', { name: 'Month' }).click();
  await expect(page.getByText('Reports need a connection')).toBeVisible();

  await goOnline(page);
  await expect(page.getByRole('link', { name: 'Overdue: 1' })).toBeVisible();
});

test('an export downloads as UTF-8 with a byte order mark', async ({ team, device }) => {
  await createOverdueTask(team, 'Limpiar el baño');
  const page = await device(team.manager, { path: reportPath });
  await page.getByRole('button', { name: 'Export' }).click();
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    page.getByRole('menuitem', { name: /^Tasks/ }).click(),
  ]);

  expect(download.suggestedFilename()).toBe('Tasks_2025-03-10_2025-03-16.csv');
  expect(await readFile(await download.path(), 'utf8')).toMatch(/^\ufeff"Date".*Limpiar el baño/s);
});
