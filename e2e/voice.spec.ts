import { expect, goOffline, goOnline, test } from './support';
import { holdToTalk, typeCommand } from './support/voice';

const path = '/voice';
const getButton = (page, name) => page.getByRole('button', { name, exact: true });

test('an ambiguous name and missing times are asked for', async ({ team, device }) => {
  const namesake = await team.add('Anna Silva');
  const page = await device(team.manager, { path });
  await typeCommand(page, 'Add a shift for Anna on 10 January 2040');
  await page.getByRole('radio', { name: 'Anna Silva' }).click();
  await expect(getButton(page, 'Confirm')).toBeDisabled();
  await expect(page).toBeAccessible();

  await expect(page.getByLabel('Which day?')).toHaveValue('2040-01-10');
  await page.getByLabel('From', { exact: true }).fill('22:00');
  await page.getByLabel('Until').fill('06:00');
  await getButton(page, 'Confirm').click();
  const span = { startAt: '2040-01-10T21:00:00.000Z', endAt: '2040-01-11T05:00:00.000Z' };
  await expect
    .poll(() => team.manager.rows('shift'))
    .toMatchObject([{ memberId: namesake.id, ...span }]);
});

test('saving the form that Edit opens confirms the card', async ({ team, device }) => {
  const page = await device(team.manager, { path });
  await typeCommand(page, 'Ask Jonas to clean the terrace');
  await getButton(page, 'Edit').click();
  const titleInput = page.getByRole('textbox', { name: 'Title' });
  await expect(titleInput).toHaveValue('Clean the terrace');
  await titleInput.fill('Sweep the terrace');
  await getButton(page, 'Save').click();

  await expect(page.getByRole('group', { name: 'Create task' })).toContainText(
    /Sweep the terrace.*Confirmed/,
  );
  await expect(getButton(page, 'Confirm')).toHaveCount(0);
  await expect
    .poll(() => team.manager.rows('task'))
    .toMatchObject([{ title: 'Sweep the terrace', assigneeId: team.employee.id }]);
});

test('each action of a sentence is confirmed or cancelled separately', async ({ team, device }) => {
  const page = await device(team.manager, { path });
  await typeCommand(page, 'Create task clean terrace and delete group floor');
  await getButton(page.getByRole('group', { name: 'Delete group' }), 'Cancel').click();
  await getButton(page, 'Confirm').click();

  await expect.poll(() => team.manager.rows('task')).toHaveLength(1);
  expect(await team.manager.rows('group')).toHaveLength(2);
});

test('a corrected transcript replaces the proposal', async ({ team, device }) => {
  const page = await device(team.manager, { path });
  await typeCommand(page, 'Create task clean Paris');
  await getButton(page, 'Correct the text').click();
  await page.getByLabel('What you said').fill('Create task clean terrace');
  await getButton(page, 'Use this text').click();
  await expect(page.getByRole('heading', { name: 'Clean terrace' })).toBeVisible();

  await getButton(page, 'Back to examples and recent commands').click();
  await expect(page.getByRole('button', { name: 'clean Paris' })).toContainText('Cancelled');
});

test('a recording made offline is sent by Retry', async ({ team, device }) => {
  const page = await device(team.manager, { path, serviceWorkers: 'allow' });
  await expect(getButton(page, 'Hold to talk')).toBeVisible();
  await goOffline(page);
  await holdToTalk(page);
  await expect(page.getByText('Can’t reach the server')).toBeVisible();

  await goOnline(page);
  await getButton(page, 'Try again').click();
  await expect(page.getByRole('heading', { name: 'Clean terrace' })).toBeVisible();
});

test('a transcript without a command shows the role’s examples', async ({
  team,
  device,
  models,
}) => {
  models.actions = { actions: [] };
  const page = await device(team.employee, { path });
  await typeCommand(page, 'Lovely weather');
  await expect(page.getByText('We didn’t find a command in that')).toBeVisible();
  await expect(page.getByRole('button', { name: 'swap my next shift' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Create a group' })).toHaveCount(0);
});
