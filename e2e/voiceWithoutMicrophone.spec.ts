import { expect, getButton, test } from './support';
import { launchOptions } from './support/chromium';
import { typeCommand } from './support/voice';

const options = launchOptions();
test.use({
  launchOptions: { ...options, args: [...options.args, '--use-fake-ui-for-media-stream=deny'] },
});

test('a denied microphone is explained, and typing still works', async ({ team, device }) => {
  const page = await device(team.employee, { path: '/voice', permissions: [] });
  await getButton(page, 'Hold to talk').click();
  await expect(page.getByText('The microphone is off for Crewlark')).toBeVisible();

  await typeCommand(page, 'Remind me to buy gloves');
  await expect(page.getByRole('heading', { name: 'Buy gloves' })).toBeVisible();
});
