import { dayDeadline, dayOf, plusDays } from '@crewlark/core';
import { expect, test, ZONE } from './support';
import { holdToTalk } from '../support/voice';

test('a spoken task is proposed, and exists only after Confirm', async ({
  team,
  device,
  models,
}) => {
  models.transcript = 'Create task clean terrace for tomorrow';
  const page = await device(team.manager);
  await page.getByRole('link', { name: 'Voice command' }).click();
  const parseRequest = page.waitForRequest('**/voice/parse');
  await holdToTalk(page);

  await expect(page.getByText('“Create task clean terrace for tomorrow”')).toBeVisible();
  const card = page.getByRole('group', { name: 'Create task' });
  await expect(card.getByRole('heading')).toHaveText('Clean terrace');
  await expect(card).toContainText('DeadlineTomorrow');
  await expect(page).toBeAccessible();
  expect(await team.manager.rows('task')).toEqual([]);

  await card.getByRole('button', { name: 'Confirm' }).click();
  await expect(page.getByText('Task created')).toBeVisible();
  const { spokenAt } = (await parseRequest).postDataJSON();
  const deadline = dayDeadline(plusDays(dayOf(spokenAt, ZONE), 1), ZONE);
  await expect
    .poll(() => team.manager.rows('task'))
    .toMatchObject([{ title: 'Clean terrace', deadline }]);
  expect(await team.manager.rows('voiceCommand')).toMatchObject([{ status: 'confirmed' }]);
});
