import { randomUUID } from 'node:crypto';
import { createRow, DAY, editRow, toChange, toInstant } from '@crewlark/core';
import { expect, goOffline, goOnline, test } from './support';

const client = {
  clientName: 'Café Lumière',
  clientPhone: '+44 20 7946 0788',
  address: '52 Mill Lane',
};

test.beforeEach(async ({ team }) => {
  const requestId = randomUUID();
  const longAgo = toInstant(Date.now() - 90 * DAY);
  const { edits } = toChange(randomUUID(), longAgo, [
    createRow('clientRequest', requestId, { ...client, description: 'House blend' }),
    createRow('task', randomUUID(), { title: 'Grind the beans', requestId, status: 'cancelled' }),
    editRow('clientRequest', requestId, { status: 'done' }),
  ]);
  await team.manager.request('POST', '/sync', { edits });
});

test('search works offline, and online reaches and opens older records', async ({
  team,
  device,
}) => {
  await team.manager.create('task', { title: 'Ring Café Lumière' });
  const page = await device(team.manager, { path: '/search', serviceWorkers: 'allow' });
  await page.getByRole('searchbox').waitFor();

  await goOffline(page);
  await page.getByRole('searchbox').fill('lumiere cafe');
  await expect(page.getByRole('link', { name: 'Ring Café Lumière' })).toBeVisible();
  await expect(page.getByText('Older records need a connection')).toBeVisible();

  await goOnline(page);
  await page.getByRole('link', { name: 'House blend' }).click();
  await page.getByRole('link', { name: 'Grind the beans' }).click();
  await expect(page.getByRole('heading', { name: 'Grind the beans' })).toBeVisible();
});

test('the form completes a client from long ago, whose history is a tap away', async ({
  team,
  device,
}) => {
  const page = await device(team.manager, { path: '/requests/edit' });
  await page.getByRole('textbox', { name: 'Client name' }).fill('lumi');
  await page.getByRole('button', { name: client.clientName }).click();
  await page.getByRole('button', { name: 'Save request' }).click();
  await expect.poll(() => team.manager.rows('clientRequest')).toMatchObject([client]);

  await page.getByRole('link', { name: '1 earlier request from this client' }).click();
  await expect(page.getByRole('link', { name: 'House blend' })).toBeVisible();
  await page.getByRole('button', { name: 'New request' }).click();
  await expect(page.getByRole('textbox', { name: 'Address' })).toHaveValue(client.address);
});
