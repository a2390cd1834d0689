import { randomUUID } from 'node:crypto';
import { createRow, DAY, entities } from '@crewlark/core';
import supertest from 'supertest';
import { beforeAll, describe, expect, it } from 'vitest';
import { createTeam } from './support/people';
import { useServer } from './support/server';

const server = useServer();
const decomposed = 'Café Lumière'.normalize('NFD');
const old = {};
let manager, ana, ben, stranger;

beforeAll(async () => {
  ({ manager, ana, ben } = await createTeam(server));
  const request = (fields) => manager.create('clientRequest', { status: 'done', ...fields });
  const task = (title, fields) => manager.create('task', { title, ...fields });

  await request({
    clientName: 'Café Lumière',
    clientPhone: '+44 20 7946 0123',
    address: 'Mill Lane',
  });
  await request({ clientName: decomposed });
  old.request = await request({ clientName: 'Салон Весна' });
  old.sink = await task('Mend basin', { requestId: old.request, assigneeId: ana.id });
  old.seals = await task('Buy seals', { parentTaskId: old.sink });
  old.invoice = await task('Invoice the sink', { requestId: old.request });
  await manager.create('checklistItem', { taskId: old.sink, text: 'Shut off the water' });
  await manager.edit('task', old.sink, { title: 'Fix sink' });
  await manager.edit('clientRequest', old.request, { status: 'cancelled', linkedTasks: 'cancel' });

  const titles = [
    'Take 10% off',
    'Rename price_list',
    'Back up C:\\till',
    ...Array(25).fill('Mop'),
  ];
  await manager.do(
    titles.map((title) => createRow('task', randomUUID(), { title, status: 'cancelled' })),
  );

  server.travelBy(31 * DAY);
  await Promise.all([manager, ana, ben].map((person) => person.refresh()));
  await task('Fix the other sink');
  stranger = (await createTeam(server)).owner;
});

const get = async (person, path, query) =>
  (await person.call('get', `/records/${path}`).query(query).expect(200)).body;

async function found(person, q, entity) {
  const { requests, tasks } = await get(person, 'search', { q, entity });
  return [...requests, ...tasks].map((row) => row.title ?? row.clientName).sort();
}

const ids = (rows) => rows.map(({ id }) => id).sort();

describe('searching older records', () => {
  it.each([
    ['cafe lumiere', [decomposed, 'Café Lumière']],
    [decomposed.toUpperCase(), [decomposed, 'Café Lumière']],
    ['салон', ['Салон Весна']],
    ['lane  LUMI', ['Café Lumière']],
    ['(020) 7946-0123', ['Café Lumière']],
    ['sink fix', ['Fix sink']],
    ['basin', []],
    ['%', ['Take 10% off']],
    ['_', ['Rename price_list']],
    ['\\', ['Back up C:\\till']],
    ['  ', []],
  ])('“%s” finds %j', async (q, names) => {
    expect(await found(manager, q)).toEqual(names);
  });

  it('keeps to each member’s view', async () => {
    expect(await found(manager, 'sink')).toEqual(['Fix sink', 'Invoice the sink']);
    expect(await found(ana, 'sink')).toEqual(['Fix sink']);
    expect(await found(ana, 'салон')).toEqual(['Салон Весна']);
    expect(await found(ben, 'салон')).toEqual([]);
    expect(await found(stranger, 'sink')).toEqual([]);
  });

  it('can keep to tasks or to requests', async () => {
    expect(await found(manager, 'ill', 'task')).toEqual(['Back up C:\\till']);
    expect(await found(manager, 'ill', 'clientRequest')).toEqual(['Café Lumière']);
  });

  it('gives every match once, a page at a time', async () => {
    const first = await get(manager, 'search', { q: 'mop' });
    const last = await get(manager, 'search', { q: 'mop', page: first.nextPage });
    expect([first.tasks.length, last.tasks.length, last.nextPage]).toEqual([20, 5, null]);
    expect(new Set(ids([...first.tasks, ...last.tasks])).size).toBe(25);
  });

  it.each([
    'search',
    `search?q=${'a'.repeat(201)}`,
    'search?q=%00',
    'search?q=a&page=-1',
    'client?name=',
    'task/1',
    `member/${'0'.repeat(32)}`,
  ])('refuses the malformed call %#', (path) =>
    manager.call('get', `/records/${path}`).expect(400),
  );

  it('needs a sign-in', () => supertest(server.url).get('/records/search?q=sink').expect(401));
});

describe('older clients', () => {
  it('are found by part of their name, with their phone and address', async () => {
    const { requests } = await get(manager, 'clients', { q: 'lumie' });
    expect(requests.map(({ address }) => address)).toEqual([null, 'Mill Lane']);
    expect((await get(manager, 'clients', { q: 'mill' })).requests).toEqual([]);
    expect((await get(ana, 'clients', { q: 'lumie' })).requests).toEqual([]);
  });

  it('have one history, however the name was spelt', async () => {
    expect((await get(manager, 'client', { name: 'CAFE  lumiere' })).requests).toHaveLength(2);
    expect((await get(manager, 'client', { name: 'cafe' })).requests).toEqual([]);
    expect((await get(ana, 'client', { name: 'cafe lumiere' })).requests).toEqual([]);
  });
});

describe('opening an older record', () => {
  it('brings a task’s subtasks, checklist, history and request as a pull would', async () => {
    const { rows } = await get(ana, `task/${old.sink}`);
    expect(ids(rows.task)).toEqual([old.sink, old.seals].sort());
    expect(ids(rows.clientRequest)).toEqual([old.request]);
    for (const entity of ['task', 'clientRequest', 'checklistItem', 'activity']) {
      expect(entities[entity].row.parse(rows[entity][0])).toEqual(rows[entity][0]);
    }
  });

  it('brings those of a request’s tasks that the member may see', async () => {
    const family = async (person) => (await get(person, `clientRequest/${old.request}`)).rows;
    expect(ids((await family(manager)).task)).toEqual([old.sink, old.seals, old.invoice].sort());
    const { task, activity } = await family(ana);
    expect(ids(task)).toEqual([old.sink, old.seals].sort());
    expect(activity.map(({ taskId }) => taskId)).not.toContain(old.invoice);
  });

  it('answers alike for what is hidden and what never was', async () => {
    const replies = await Promise.all([
      get(ben, `task/${old.sink}`),
      get(ben, `clientRequest/${old.request}`),
      get(stranger, `task/${old.sink}`),
      get(manager, `task/${randomUUID()}`),
    ]);
    expect(replies.flatMap(({ rows }) => Object.values(rows).flat())).toEqual([]);
  });
});
