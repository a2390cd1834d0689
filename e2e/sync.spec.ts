import { DAY, HOUR } from '@crewlark/core';
import { expect, getLink, goOffline, goOnline, restart, test } from './support';

test('offline edits from two tabs both reach the server', async ({
  team: { manager, employee },
  device,
}) => {
  const taskId = await manager.create('task', { title: 'Close up', assigneeId: employee.id });
  for (const text of ['Mop', 'Lock']) await manager.create('checklistItem', { taskId, text });
  const firstTab = await device(employee, { path: `/tasks/${taskId}`, serviceWorkers: 'allow' });
  const secondTab = await firstTab.context().newPage();
  await secondTab.goto(`/tasks/${taskId}`);
  for (const tab of [firstTab, secondTab])
    await tab.getByRole('checkbox', { name: 'Mop' }).waitFor();

  await goOffline(firstTab);
  await firstTab.getByRole('checkbox', { name: 'Mop' }).check();
  await secondTab.getByRole('checkbox', { name: 'Lock' }).check();
  await restart(secondTab);
  await firstTab.close();
  await goOnline(secondTab);

  await expect
    .poll(() => manager.rows('checklistItem'))
    .toMatchObject([{ done: true }, { done: true }]);
});

test("a device whose clock is two days slow marks overdue tasks by the server's clock", async ({
  team: { manager, employee },
  device,
}) => {
  const deadline = new Date(Date.now() - HOUR).toISOString();
  await manager.create('task', { title: 'Descale', assigneeId: employee.id, deadline });
  const page = await device(employee);
  await page.clock.setSystemTime(Date.now() - 2 * DAY);
  await page.goto('/tasks');

  await expect(getLink(page, 'Descale')).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Overdue' })).toBeVisible();
});
