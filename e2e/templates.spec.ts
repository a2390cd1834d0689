import { timeOf } from '@crewlark/core';
import { expect, getButton, selectMenuItem, test, ZONE } from './support';

test('a starter set is previewed, added once and assigned', async ({
  team: { manager, employee },
  device,
}) => {
  const page = await device(manager, { path: '/templates' });
  await expect(page.getByText('No templates yet')).toBeVisible();
  await page.getByRole('button', { name: 'Café' }).click();
  await expect(page.getByText('Dial in the grinder and taste a shot')).toBeVisible();
  await expect(page).toBeAccessible();
  await page.getByRole('checkbox', { name: 'Take in a delivery' }).click();
  await getButton(page, 'Add 4 templates').click();

  await page.getByRole('button', { name: '4 of 5 added' }).click();
  await getButton(page, 'Add 1 template').click();
  await expect.poll(() => manager.rows('template')).toHaveLength(5);

  await page.getByRole('searchbox').fill('CAFE backflush');
  await expect(page.getByRole('link', { name: /^Use / })).toHaveCount(1);
  await page.getByRole('link', { name: 'Use Close the café' }).click();
  await getButton(page, employee.name).click();
  await getButton(page, 'Save').click();

  await expect.poll(() => employee.rows('checklistItem')).toHaveLength(7);
  const [task] = await employee.rows('task');
  expect(task).toMatchObject({ repeatRule: 'daily', photoRequired: true });
  expect(timeOf(task.deadline, ZONE)).toBe('19:00');
});

test('a template is created, edited, applied in the task form and deleted', async ({
  team: { manager },
  device,
}) => {
  const page = await device(manager, { path: '/templates/edit' });
  await page.getByRole('textbox', { name: 'Title' }).fill('Plumbing');
  await getButton(page, 'Checklist').click();
  await page.keyboard.insertText('Shut the valve');
  await getButton(page, 'Save').click();

  await selectMenuItem(page, 'Edit', 'More actions for Plumbing');
  await getButton(page, 'Subtasks').click();
  await page.keyboard.insertText('Buy seals');
  await getButton(page, 'Save').click();
  await expect
    .poll(() => manager.rows('template'))
    .toMatchObject([{ checklist: ['Shut the valve'], subtasks: [{ title: 'Buy seals' }] }]);

  await page.goto('/tasks/edit');
  await page.getByRole('textbox', { name: 'Title' }).fill('Fix sink');
  await getButton(page, 'Start from a template').click();
  await page.getByRole('radio', { name: 'Plumbing' }).click();
  await expect(page.getByRole('textbox', { name: 'Subtask 1' })).toHaveValue('Buy seals');
  await expect(page.getByRole('textbox', { name: 'Title' })).toHaveValue('Fix sink');
  await getButton(page, 'Save').click();
  await expect
    .poll(() => manager.rows('checklistItem'))
    .toMatchObject([{ text: 'Shut the valve' }]);

  await page.goto('/templates');
  await selectMenuItem(page, 'Delete', 'More actions for Plumbing');
  await getButton(page, 'Delete template').click();
  await expect.poll(() => manager.rows('template')).toEqual([]);
});
