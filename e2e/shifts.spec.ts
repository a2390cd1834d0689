import { dayOf, instantAt, plusDays, shiftSpan, weekStartOf } from '@crewlark/core';
import { expect, getLink, getVisibleText, selectMenuItem, test, ZONE } from './support';

const monday = weekStartOf(plusDays(dayOf(new Date().toISOString(), ZONE), 14), 1);
const nineToFive = (day) => shiftSpan(day, { start: '09:00', end: '17:00' }, ZONE);
const press = (page, name) => page.getByRole('button', { name }).click();

test('a swap goes from request to approval on two devices', async ({ team, device }) => {
  const { manager, employee, colleague } = team;
  const id = await manager.create('shift', { memberId: employee.id, ...nineToFive(monday) });
  const deadline = instantAt(monday, '12:00', ZONE);
  const taskId = await manager.create('task', {
    title: 'Restock',
    assigneeId: employee.id,
    deadline,
  });
  const [jonas, maya] = await Promise.all([
    device(employee, { path: `/shifts?week=${monday}` }),
    device(manager, { path: '/shifts' }),
  ]);

  await jonas.getByRole('link', { name: '09:00 – 17:00' }).click();
  await press(jonas, 'Request swap');
  await press(jonas, 'Suggest a colleague');
  await jonas.getByRole('radio', { name: colleague.name }).click();
  await press(jonas, 'Send request');
  await expect(jonas.getByText('Suggested: Anna')).toBeVisible();
  await jonas.goBack();

  await maya.getByRole('link', { name: '1 shift needs cover' }).click();
  await maya.getByRole('link', { name: 'Someone else' }).click();
  await expect(maya.getByRole('radio', { name: colleague.name })).toBeChecked();
  await expect(maya).toBeAccessible();
  expect(await manager.row('shift', id)).toMatchObject({ memberId: employee.id });
  await press(maya, 'Approve swap');
  await press(maya, 'Move task');

  await expect(getVisibleText(jonas, 'No shifts this week')).toBeVisible();
  await expect
    .poll(() => colleague.row('task', taskId))
    .toMatchObject({ assigneeId: colleague.id });
  expect(await colleague.row('shift', id)).toMatchObject({
    memberId: colleague.id,
    status: 'planned',
  });
});

test('a week is planned from an empty cell, copied and confirmed', async ({ team, device }) => {
  const page = await device(team.manager, { path: `/shifts?week=${monday}` });
  await press(page, 'Add a shift for Jonas, Mon');
  await page.getByRole('radio', { name: '07:00–15:00' }).click();
  await page.getByRole('checkbox', { name: /^Tue/ }).click();
  await press(page, 'Save 2 shifts');
  await expect(page.getByText('16 h planned')).toBeVisible();
  await expect(page).toBeAccessible();

  await press(page, 'Next week');
  await press(page, 'Copy last week');
  await press(page, 'Copy 2 shifts');
  await expect(page.getByRole('link', { name: /^Jonas, .*07:00 – 15:00, Planned/ })).toHaveCount(2);

  const jonas = await device(team.employee, { path: `/shifts?week=${plusDays(monday, 7)}` });
  await press(jonas, 'Confirm all 2 shifts');
  await expect(page.getByRole('link', { name: /^Jonas, .*Confirmed/ })).toHaveCount(2);
});

test('a week older than the local copy is fetched from the server', async ({ team, device }) => {
  const day = plusDays(monday, -91);
  await team.manager.create('shift', { memberId: team.employee.id, ...nineToFive(day) });
  const page = await device(team.manager, { path: `/shifts?week=${day}` });
  await expect(page.getByText('8 h planned')).toBeVisible();
});

test('selecting a person prefills the times of their latest shift', async ({ team, device }) => {
  const span = shiftSpan(monday, { start: '06:15', end: '11:45' }, ZONE);
  await team.manager.create('shift', { memberId: team.employee.id, ...span });
  await team.manager.create('shift', { memberId: team.colleague.id, ...nineToFive(monday) });
  const page = await device(team.manager, { path: `/shifts/edit?memberId=${team.colleague.id}` });
  await expect(page.getByLabel('Start', { exact: true })).toHaveValue('09:00');

  await press(page, 'Person');
  await page.getByRole('radio', { name: team.employee.name }).click();
  await expect(page.getByLabel('Start', { exact: true })).toHaveValue('06:15');
});

test('deleting a shift can be undone', async ({ team, device }) => {
  await team.manager.create('shift', { memberId: team.employee.id, ...nineToFive(monday) });
  const page = await device(team.manager, { path: `/shifts?week=${monday}` });
  await getLink(page, /^Jonas, /).click();
  await selectMenuItem(page, 'Delete shift');
  await expect(page.getByText('0 h planned')).toBeVisible();

  await press(page, 'Undo');
  await expect(page.getByText('8 h planned')).toBeVisible();
});
