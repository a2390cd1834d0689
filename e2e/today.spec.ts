import { DAY, HOUR, plusTime } from '@crewlark/core';
import { expect, getVisibleText, restart, test } from './support';

const getInstantIn = (offsetMs) => plusTime(new Date().toISOString(), offsetMs);
const getRegion = (page, name) => page.getByRole('region', { name });

test('an employee completes a simple task in two taps from Today', async ({ team, device }) => {
  const { manager, employee } = team;
  const taskId = await manager.create('task', { title: 'Mop the floor', assigneeId: employee.id });
  const page = await device(employee);

  await getRegion(page, 'My tasks').getByRole('link', { name: 'Mop the floor' }).click();
  await page.getByRole('button', { name: 'Complete', exact: true }).click();

  await expect.poll(() => manager.row('task', taskId)).toMatchObject({ status: 'done' });
});

test('a group task is on Today for each member until one takes it', async ({ team, device }) => {
  const { manager, employee, colleague, groups } = team;
  await manager.edit('group', groups.kitchen, { memberIds: [employee.id, colleague.id] });
  await manager.create('task', { title: 'Descale the kettle', groupId: groups.kitchen });
  const [employeePage, colleaguePage] = await Promise.all([device(employee), device(colleague)]);
  await expect(getRegion(colleaguePage, 'Up for grabs')).toContainText('Descale the kettle');

  await getRegion(employeePage, 'Up for grabs').getByText('Take it').click();

  await expect(getRegion(employeePage, 'My tasks')).toContainText('Descale the kettle');
  await expect(getVisibleText(colleaguePage, 'Descale the kettle')).toBeHidden();
});

test("each of a manager's counts opens its list", async ({ team, device }) => {
  const { manager, employee } = team;
  await manager.create('task', {
    title: 'Mop the floor',
    assigneeId: employee.id,
    deadline: getInstantIn(-HOUR),
  });
  await manager.create('clientRequest', { clientName: 'Harbour Offices' });
  const page = await device(manager);
  await expect(getRegion(page, 'Needs attention')).toContainText('Mop the floor');
  await expect(page).toBeAccessible();

  for (const [name, expectedPath] of [
    ['Overdue: 1', '/tasks?overdue=true'],
    ['New requests: 1', '/requests?status=new'],
    ['To review: 0', '/review'],
  ]) {
    await page.getByRole('link', { name }).click();
    await expect(page).toHaveURL(expectedPath);
    await page.goBack();
  }
});

test("the board shows a member's progress live", async ({ team, device }) => {
  const { manager, employee } = team;
  const taskId = await manager.create('task', { title: 'Mop the floor', assigneeId: employee.id });
  const page = await device(manager);
  await page.getByRole('link', { name: 'Open board' }).click();
  const card = page.getByRole('group', { name: 'Jonas' });
  await expect(card).toContainText('0 of 1');

  for (const status of ['in_progress', 'done']) await employee.edit('task', taskId, { status });

  await expect(card).toContainText('1 of 1');
  await expect(page).toBeAccessible();
});

test('a manager assigns a task from the board', async ({ team, device }) => {
  await team.manager.create('task', { title: 'Mop the floor' });
  const page = await device(team.manager, { path: '/board', size: 'wide' });

  await page.getByRole('button', { name: 'Assign Mop the floor' }).click();
  await page.getByRole('radio', { name: team.colleague.name }).click();

  await expect(page.getByRole('group', { name: 'Anna' })).toContainText('Mop the floor');
});

test("the owner's getting-started card tracks progress until dismissed", async ({
  team,
  device,
}) => {
  const { owner } = team;
  const page = await device(owner);
  const card = getRegion(page, 'Get your team started');
  await expect(card).toContainText('1 of 3 steps done');
  await owner.create('shift', {
    memberId: owner.id,
    startAt: getInstantIn(2 * DAY),
    endAt: getInstantIn(2 * DAY + HOUR),
  });
  await expect(card).toContainText('2 of 3 steps done');

  await card.getByRole('button', { name: 'Dismiss' }).click();
  await restart(page);

  await expect(getVisibleText(page, 'No open tasks')).toBeVisible();
  await expect(card).toBeHidden();
});
