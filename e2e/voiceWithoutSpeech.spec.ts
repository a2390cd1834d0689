import { expect, test } from './support';
import { typeCommand } from './support/voice';

test.use({ settings: { SPEECH_URL: undefined } });

test('without a speech server, the screen offers only typing', async ({ team, device }) => {
  const page = await device(team.employee, { path: '/voice' });
  await expect(page.getByText('Speech isn’t set up on your server')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Hold to talk' })).toHaveCount(0);

  await typeCommand(page, 'Remind me to buy gloves');
  await expect(page.getByRole('heading', { name: 'Buy gloves' })).toBeVisible();
});
