import { byOrder, instantAt } from '@crewlark/core';
import { expect, getButton, getDeadline, test, ZONE } from './support';

const getRadio = (scope, name) => scope.getByRole('radio', { name });
const getTextbox = (scope, name) => scope.getByRole('textbox', { name, exact: true });
const fetchChecklist = async (person) => (await person.rows('checklistItem')).sort(byOrder);

async function pasteText(page, text) {
  await page.evaluate((value) => navigator.clipboard.writeText(value), text);
  await page.keyboard.press('ControlOrMeta+V');
}

test('a manager fills in every field', async ({ team, device }) => {
  const { manager, employee, colleague } = team;
  const requestId = await manager.create('clientRequest', { clientName: 'Harbour Offices' });
  const page = await device(manager, { path: '/tasks/edit' });

  await getTextbox(page, 'Title').fill('Lunch order');
  await getRadio(page, 'Tomorrow').click();
  await page.getByLabel('Time', { exact: true }).fill('11:30');
  await page.getByLabel('Date', { exact: true }).fill('2091-03-05');
  await getButton(page, employee.name).click();
  await getButton(page, 'Description').click();
  await page.keyboard.insertText('For twelve');
  await getButton(page, 'Group').click();
  await getRadio(page, 'Kitchen').click();
  await getButton(page, 'Priority').click();
  await getRadio(page, 'High').click();
  await getButton(page, 'Photo proof').click();
  await getButton(page, 'Bonus points').click();
  await getButton(page, 'Increase Bonus points').click();
  await getButton(page, 'Linked request').click();
  await getButton(page, 'Linked request: No request').click();
  await getRadio(page, 'Harbour Offices').click();

  await getButton(page, 'Repeat').click();
  await getRadio(page, 'Chosen days').click();
  for (const name of ['Tue', 'Thu']) await page.getByRole('checkbox', { name }).click();
  await getButton(page, 'Increase Weeks apart').click();
  await expect(page.getByText('Mon, Wed, Fri, every 2 weeks')).toBeVisible();

  await getButton(page, 'Checklist').click();
  await pasteText(page, '1. Soup\r\n- Bread\r\n\r\n• Salad');
  await page.keyboard.type('Tea\nJam');
  await getButton(page, 'Remove Bread').click();
  await getTextbox(page, 'Item 1').fill('Leek soup');
  await getButton(page, 'Reorder').click();
  await getButton(page, 'Move Tea up').click();

  await getButton(page, 'Subtasks').click();
  await page.keyboard.type('Pack\n');
  await getButton(page, 'Assignee of Pack: Jonas').click();
  await getRadio(page, colleague.name).click();
  await getButton(page, 'Deadline of Pack: No date').click();
  await getRadio(page.getByRole('dialog'), 'Tomorrow').click();
  await getButton(page, 'Done').click();
  await expect(page).toBeAccessible();
  await getButton(page, 'Save').click();

  await expect.poll(() => manager.rows('task')).toHaveLength(2);
  const [task, subtask] = (await manager.rows('task')).sort((a, b) =>
    a.title.localeCompare(b.title),
  );
  expect(task).toMatchObject({
    title: 'Lunch order',
    description: 'For twelve',
    deadline: instantAt('2091-03-05', '11:30', ZONE),
    assigneeId: employee.id,
    groupId: team.groups.kitchen,
    priority: 'high',
    photoRequired: true,
    bonusPoints: 10,
    requestId,
    repeatRule: 'daily',
    repeatEvery: 2,
    repeatDays: [1, 3, 5],
  });
  expect(subtask).toMatchObject({
    parentTaskId: task.id,
    assigneeId: colleague.id,
    deadline: getDeadline(1),
  });
  const items = await fetchChecklist(manager);
  expect(items.map(({ text }) => text)).toEqual(['Leek soup', 'Tea', 'Salad', 'Jam']);
});

test('"Save and add another" keeps the request, assignee and deadline', async ({
  team: { manager, employee },
  device,
}) => {
  const dueAt = getDeadline(1);
  const requestId = await manager.create('clientRequest', {
    clientName: 'Ito',
    description: 'Fix sink',
    dueAt,
  });
  const page = await device(manager, { path: `/requests/${requestId}` });

  await page.getByRole('link', { name: 'Create task from request' }).click();
  await getButton(page, employee.name).click();
  await getButton(page, 'Save and add another').click();
  await expect(getTextbox(page, 'Title')).toBeFocused();
  await page.keyboard.insertText('Send the invoice');
  await getButton(page, 'Save').click();

  await expect(page).toHaveURL(new RegExp(`/requests/${requestId}`));
  const assigned = { requestId, assigneeId: employee.id, deadline: dueAt };
  await expect.poll(() => employee.rows('task')).toMatchObject([assigned, assigned]);
});

test('saving an edit preserves concurrent changes to other fields', async ({
  team: { owner, manager, employee },
  device,
}) => {
  const taskId = await manager.create('task', { title: 'Close up', assigneeId: employee.id });
  const itemId = await manager.create('checklistItem', { taskId, text: 'Till' });
  const page = await device(manager, { path: `/tasks/edit/${taskId}` });
  await getTextbox(page, 'Title').fill('Close the bar');
  await getTextbox(page, 'Item 1').fill('Cash up');

  await owner.edit('task', taskId, { priority: 'high' });
  await employee.edit('checklistItem', itemId, { done: true });
  await getButton(page, 'Save').click();

  await expect.poll(() => fetchChecklist(manager)).toMatchObject([{ text: 'Cash up', done: true }]);
  expect(await manager.row('task', taskId)).toMatchObject({
    title: 'Close the bar',
    priority: 'high',
  });
});

test('input survives a validation error, a refused save and Back', async ({
  team: { owner, manager, employee },
  device,
}) => {
  const page = await device(manager, { path: '/tasks/edit' });
  await getButton(page, employee.name).click();
  await getButton(page, 'Checklist').click();
  await pasteText(page, Array.from({ length: 102 }, (_, index) => `Shelf ${index + 1}`).join('\n'));
  await getButton(page, 'Save').click();
  await expect(page.getByText('This is required')).toBeVisible();
  await expect(page.getByText('A checklist holds 100 items')).toBeVisible();
  await expect(getTextbox(page, 'Add an item')).toHaveValue('Shelf 101\nShelf 102');

  await getTextbox(page, 'Add an item').clear();
  await getTextbox(page, 'Title').fill('Stocktake');
  await owner.edit('member', employee.id, { active: false });
  await expect(page.getByText('Jonas is no longer on the team')).toBeVisible();
  await getButton(page, 'Save').click();
  await expect(page.getByText('That person is not on the team.')).toBeVisible();
  await getButton(page, 'Back').click();
  await getButton(page, 'Keep editing').click();

  await getButton(page, manager.name).click();
  await getButton(page, 'Save').click();
  await expect.poll(() => fetchChecklist(manager)).toHaveLength(100);
});

test('an employee’s own task has only personal fields', async ({ team: { employee }, device }) => {
  const page = await device(employee, { path: '/tasks/edit' });
  const detailTiles = page.getByRole('group', { name: 'Add details' }).getByRole('button');
  await expect(detailTiles).toHaveText([/Description/, /Checklist/, /Priority/, /Repeat/]);
  await expect(page.getByRole('group', { name: 'Assignee' })).toBeHidden();

  await getTextbox(page, 'Title').fill('Wash my apron');
  await getButton(page, 'Repeat').click();
  await getRadio(page, 'Weekly').click();
  await expect(getRadio(page, 'Today')).toBeChecked();
  await getButton(page, 'Save').click();
  await expect
    .poll(() => employee.rows('task'))
    .toMatchObject([{ personal: true, repeatRule: 'weekly' }]);
});
