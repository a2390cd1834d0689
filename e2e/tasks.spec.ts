import {
  expect,
  getButton,
  getLink,
  getVisibleText,
  goOffline,
  goOnline,
  restart,
  selectMenuItem,
  test,
} from './support';

/** Starts a touch near the right edge of `card`. Playwright's own touch API can only tap. */
async function startTouch(card) {
  const page = card.page();
  const session = await page.context().newCDPSession(page);
  await card.tap({ trial: true });
  const box = await card.boundingBox();
  const [x, y] = [box.x + box.width - 60, box.y + 20];
  const dispatchTouch = (type, ...touchPoints) =>
    session.send('Input.dispatchTouchEvent', { type, touchPoints });
  await dispatchTouch('touchStart', { x, y });
  return {
    moveLeft: (distance) => dispatchTouch('touchMove', { x: x - distance, y }),
    end: () => dispatchTouch('touchEnd'),
  };
}

test("offline work survives a restart and reaches the manager's open screen", async ({
  team: { manager, employee },
  device,
}) => {
  const taskId = await manager.create('task', { title: 'Close up', assigneeId: employee.id });
  await manager.create('checklistItem', { taskId, text: 'Lock the door' });
  const managerPage = await device(manager, { path: `/tasks/${taskId}` });
  const employeePage = await device(employee, { path: '/tasks', serviceWorkers: 'allow' });
  await getLink(employeePage, 'Close up').click();

  await goOffline(employeePage);
  await getButton(employeePage, 'Start').click();
  await employeePage.getByRole('checkbox', { name: 'Lock the door' }).check();
  await getButton(employeePage, 'Complete').click();
  await expect(employeePage.getByRole('group', { name: 'Status: Done' })).toBeVisible();
  await restart(employeePage, '/tasks');
  await expect(getLink(employeePage, 'Close up')).toContainText('Done');
  await expect(managerPage.getByRole('group', { name: 'Status: To do' })).toBeVisible();

  await goOnline(employeePage);
  await expect(managerPage.getByText('Jonas completed the task')).toBeVisible();
  await expect(managerPage.getByText('Jonas started the task')).toBeVisible();
  await expect(managerPage.getByRole('checkbox', { name: 'Lock the door Jonas' })).toBeChecked();
});

test('a swipe postpones a task by a day, and Undo reverts it', async ({ team, device }) => {
  await team.manager.create('task', { title: 'Descale', assigneeId: team.employee.id });
  const page = await device(team.employee, { path: '/tasks' });

  const touch = await startTouch(getLink(page, 'Descale'));
  for (const distance of [20, 60, 100, 160]) await touch.moveLeft(distance);
  await touch.end();
  await expect(getLink(page, 'Descale')).toContainText(/Tomorrow.*Postponed once/);

  await getButton(page, 'Undo').click();
  await expect(page.getByRole('heading', { name: 'No deadline' })).toBeVisible();
});

test('a bulk reassignment changes the open tasks and lists the closed one', async ({
  team: { manager, colleague },
  device,
}) => {
  await manager.create('task', { title: 'Sweep' });
  await manager.create('task', { title: 'Mop' });
  const closedTaskId = await manager.create('task', { title: 'Dust', status: 'in_progress' });
  await manager.edit('task', closedTaskId, { status: 'done' });
  const page = await device(manager, { path: '/tasks' });

  const touch = await startTouch(getLink(page, 'Sweep'));
  await expect(page.getByRole('checkbox', { name: 'Sweep' })).toBeChecked();
  await touch.end();
  await getButton(page, 'Select all').click();
  await expect(page).toBeAccessible();
  await getButton(page, 'Reassign').click();
  await page.getByRole('radio', { name: colleague.name }).click();
  await expect(page.getByRole('dialog', { name: '1 task was not changed' })).toContainText('Dust');
  await getButton(page, 'Got it').click();

  await getButton(page, 'Assignee').click();
  await page.getByRole('radio', { name: colleague.name }).click();
  await expect(getLink(page, /Sweep|Mop|Dust/)).toHaveText([/Sweep/, /Mop/]);
});

test('a checklist pasted into an existing task reaches its assignee', async ({
  team: { manager, employee },
  device,
}) => {
  const taskId = await manager.create('task', { title: 'Fix the sink', assigneeId: employee.id });
  const page = await device(manager, { path: `/tasks/${taskId}` });

  await getButton(page, 'Add checklist').click();
  await page.getByRole('dialog').getByRole('textbox').fill('Shut the valve\nChange the seal');
  await getButton(page, 'Save').click();

  await expect.poll(() => employee.rows('checklistItem')).toHaveLength(2);
});

test('deleting the task that is open beside the list closes its pane', async ({ team, device }) => {
  await team.manager.create('task', { title: 'Fix the sink' });
  const page = await device(team.manager, { path: '/tasks', size: 'wide' });
  await getLink(page, 'Fix the sink').click();

  await selectMenuItem(page, 'Delete');
  await getButton(page, 'Delete task').click();

  await expect(getVisibleText(page, 'No open tasks')).toBeVisible();
  await expect(page).toHaveURL('/tasks');
});
