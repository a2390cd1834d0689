import { randomUUID } from 'node:crypto';
import { createRow } from '@crewlark/core';
import { beforeEach, expect, it } from 'vitest';
import { createTeam } from '../../../server/test/support/people';
import { useServer } from '../../../server/test/support/server';
import { phoneOf } from './support/phone';

const server = useServer();
let manager;
beforeEach(async () => void ({ manager } = await createTeam(server)));

const newTask = (title, fields) => createRow('task', randomUUID(), { title, ...fields });
const titles = (tasks) => tasks.map(({ title }) => title).sort();

it('brings back over 3 MB of rows and five edits, in values under 500 kB', async () => {
  const description = '水🧹'.repeat(2400);
  for (let half = 0; half < 2; half++)
    await manager.do(Array.from({ length: 100 }, () => newTask('Long', { description })));
  const phone = await phoneOf(manager);
  phone.network.offline = true;
  for (const title of 'ABCDE') phone.commit(newTask(title));
  await phone.restart();

  expect(phone.state.outbox).toHaveLength(5);
  expect(
    phone.state.rows.all('task').filter((task) => task.description === description),
  ).toHaveLength(200);
  expect(
    Math.max(...[...phone.disk.values.values()].map((value) => Buffer.byteLength(value))),
  ).toBeLessThan(500_000);
});

it('keeps a sent change stored until the copy with its effect is', async () => {
  const phone = await phoneOf(manager);
  phone.disk.fails = (operation, key) => operation === 'write' && key.endsWith('manifest');
  phone.commit(newTask('Sent'));
  await phone.sync();
  await phone.putAway();
  expect(phone.state).toMatchObject({ outbox: [], storageFails: true });

  phone.network.offline = true;
  await phone.restart();
  expect(titles(phone.state.rows.all('task'))).toEqual(['Sent']);
});

it('overwrites nothing that it could not read, and still saves new edits', async () => {
  const phone = await phoneOf(manager);
  phone.network.offline = true;
  phone.commit(newTask('Before'));
  phone.disk.fails = (operation, key) => operation === 'read' && key?.includes('/outbox/');
  await phone.restart();
  phone.commit(newTask('After'));
  await phone.putAway();

  phone.disk.fails = () => false;
  phone.network.offline = false;
  await phone.restart();
  await phone.sync();
  expect(titles(await manager.all('task'))).toEqual(['After', 'Before']);
});

it('stays signed in after a start on which nothing could be read', async () => {
  const phone = await phoneOf(manager);
  await expect.poll(() => phone.disk.values.get('crewlark.session')).toContain(manager.email);
  phone.network.offline = true;
  phone.commit(newTask('Kept'));
  phone.disk.fails = (operation) => operation === 'read';
  await phone.restart();
  await phone.client.refresh();

  phone.disk.fails = () => false;
  await phone.restart();
  expect(titles(phone.state.rows.all('task'))).toEqual(['Kept']);
});

it('pulls a damaged copy again', async () => {
  await manager.do(newTask('Sound'));
  const phone = await phoneOf(manager);
  phone.disk.values.set(phone.storedKeys('copy')[0], '[{"id": "cut sho');
  await phone.restart();
  await phone.sync();
  expect(titles(phone.state.rows.all('task'))).toEqual(['Sound']);
  expect(phone.state.rows.all('workspace')).toHaveLength(1);
});

it('lets two tabs keep their own edits, and one send what the other left', async () => {
  const first = await phoneOf(manager);
  const second = await phoneOf(manager, { disk: first.disk });
  for (const [tab, title] of [
    [first, 'First'],
    [second, 'Second'],
  ]) {
    tab.network.offline = true;
    tab.commit(newTask(title));
    await tab.putAway();
  }
  expect(first.storedKeys('outbox')).toHaveLength(2);

  await first.kill();
  second.network.offline = false;
  second.emit('online');
  await second.sync();
  await second.putAway();
  expect(titles(await manager.all('task'))).toEqual(['First', 'Second']);
  expect(second.storedKeys('outbox')).toEqual([]);
});
