import { dayOf, instantAt, plusDays } from '@crewlark/core';
import { expect, test, ZONE } from './support';

const inDays = (days: number, time: string) =>
  instantAt(plusDays(dayOf(new Date().toISOString(), ZONE), days), time, ZONE);

const sink = {
  clientName: 'Harbour Offices',
  clientPhone: '+44 20 7946 0123',
  description: 'Fix sink',
};

test('a request is assigned in four taps, done on a second device, and closed', async ({
  team,
  device,
}) => {
  const id = await team.manager.create('clientRequest', sink);
  const [office, phone] = await Promise.all([
    device(team.manager, { path: '/requests' }),
    device(team.employee, { path: '/tasks' }),
  ]);

  const input = await office.evaluateHandle(() => {
    const counts = { pointerdown: 0, keydown: 0 };
    for (const type of Object.keys(counts)) addEventListener(type, () => counts[type]++, true);
    return counts;
  });
  await office.getByRole('link', { name: 'Harbour Offices' }).click();
  await office.getByRole('link', { name: 'Create task from request' }).click();
  await office.getByRole('button', { name: team.employee.name }).click();
  await office.getByRole('button', { name: 'Save', exact: true }).click();
  await expect(office.getByRole('progressbar', { name: '0 of 1 done' })).toBeVisible();
  await expect(office.getByRole('button', { name: 'Mark done' })).toBeHidden();
  expect(await input.jsonValue()).toEqual({ pointerdown: 4, keydown: 0 });

  await expect(phone.getByRole('link', { name: 'Fix sink' })).toBeVisible();
  await phone.goto(`/requests/${id}`);
  await expect(phone.getByRole('heading', { name: 'Linked tasks' })).toBeVisible();
  await expect(phone.getByRole('link', { name: 'Call' })).toHaveAttribute(
    'href',
    'tel:+442079460123',
  );
  await expect(phone.getByRole('button')).toHaveAccessibleName('Back');
  await expect(phone.getByRole('link', { name: 'Create task' })).toBeHidden();
  await phone.getByRole('link', { name: 'Fix sink' }).click();
  await phone.getByRole('button', { name: 'Complete', exact: true }).click();

  await office.getByRole('button', { name: 'Mark done' }).click();
  await expect.poll(() => team.owner.row('clientRequest', id)).toMatchObject({ status: 'done' });
  await expect(office).toBeAccessible();
  await office.getByRole('button', { name: 'Reopen request' }).click();
  await expect
    .poll(() => team.owner.row('clientRequest', id))
    .toMatchObject({ status: 'in_progress' });
});

test('linked tasks follow a request to a new date, and to its end', async ({
  team: { manager },
  device,
}) => {
  const requestId = await manager.create('clientRequest', { ...sink, dueAt: inDays(5, '18:00') });
  const wrong = await manager.create('task', { title: 'Order milk', requestId });
  const seals = await manager.create('task', { title: 'Buy seals', deadline: inDays(5, '09:00') });
  const page = await device(manager, { path: `/requests?selected=${requestId}`, size: 'wide' });
  const choose = async (name: string) => {
    await page.getByRole('button', { name: 'More actions' }).click();
    await page.getByRole('menuitem', { name }).click();
  };

  await page.getByRole('button', { name: 'Link or unlink tasks' }).click();
  await page.getByRole('checkbox', { name: 'Order milk' }).uncheck();
  await page.getByRole('checkbox', { name: 'Buy seals' }).check();
  await page.getByRole('button', { name: 'Done', exact: true }).click();

  await choose('Edit request');
  await page.getByRole('radio', { name: 'Tomorrow' }).click();
  await page.getByRole('button', { name: 'Save request' }).click();
  await page.getByRole('button', { name: 'Move the task too' }).click();
  await expect
    .poll(() => manager.row('task', seals))
    .toMatchObject({ requestId, deadline: inDays(1, '09:00') });

  await choose('Delete request');
  await page.getByRole('button', { name: 'Cancel the task' }).click();
  await expect(page.getByText('No requests yet')).toBeVisible();
  await expect.poll(() => manager.row('task', seals)).toMatchObject({ status: 'cancelled' });
  expect(await manager.row('task', wrong)).toMatchObject({ status: 'todo', requestId: null });
});
