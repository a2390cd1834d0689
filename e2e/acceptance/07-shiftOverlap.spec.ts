import { dayOf, plusDays, shiftSpan } from '@crewlark/core';
import { expect, goOffline, test, ZONE } from './support';

test('an overlapping shift is rejected with the conflict shown, offline too', async ({
  team,
  device,
}) => {
  const day = plusDays(dayOf(new Date().toISOString(), ZONE), 2);
  const memberId = team.employee.id;
  const id = await team.manager.create('shift', {
    memberId,
    ...shiftSpan(day, { start: '09:00', end: '17:00' }, ZONE),
  });

  // The device is an hour behind the workspace, whose times it still shows.
  const path = `/shifts/edit?memberId=${memberId}&day=${day}`;
  const page = await device(team.manager, { path, timezoneId: 'Europe/London' });
  await page.getByLabel('Start', { exact: true }).fill('16:00');
  await goOffline(page);
  await page.getByLabel('End', { exact: true }).fill('20:00');

  await expect(page.getByRole('alert')).toContainText(/Jonas already works .*09:00 – 17:00/);
  await expect(page.getByText('4 h · Times are in Madrid time')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Save shift' })).toBeDisabled();
  await expect(page).toBeAccessible();

  await page.getByRole('link', { name: 'Open that shift' }).click();
  await expect(page).toHaveURL(`/shifts/${id}`);
  expect(await team.manager.rows('shift')).toHaveLength(1);
});
