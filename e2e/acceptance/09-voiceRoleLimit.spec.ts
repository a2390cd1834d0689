import { expect, test } from './support';
import { waitForOneSecondOfAudio } from '../support/voice';

test('an employee cannot delete a group by voice', async ({ team, device, models }) => {
  models.transcript = 'Delete group kitchen';
  const page = await device(team.employee, { path: '/voice' });
  await page.getByRole('button', { name: 'Hold to talk' }).dispatchEvent('click');
  await waitForOneSecondOfAudio(page);
  await page.getByRole('button', { name: 'Finish recording' }).click();

  const card = page.getByRole('group', { name: 'Delete group' });
  await expect(card.getByRole('alert')).toContainText('Not allowed for your role');
  await expect(card.getByRole('button')).toHaveCount(0);
  await expect(page).toBeAccessible();
  expect(await team.owner.row('group', team.groups.kitchen)).toMatchObject({ name: 'Kitchen' });
});
