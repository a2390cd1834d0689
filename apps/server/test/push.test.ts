import { randomUUID } from 'node:crypto';
import { createRow, editRow, HOUR, plusTime, toChange } from '@crewlark/core';
import { beforeAll, expect, it } from 'vitest';
import { createTeam } from './support/people';
import { useServer } from './support/server';

const server = useServer();
let owner, manager, ana;
beforeAll(async () => void ({ owner, manager, ana } = await createTeam(server)));

const hoursAgo = (hours) => plusTime(server.now(), -hours * HOUR);
const editsOf = (...steps) => toChange(randomUUID(), server.now(), steps).edits;
const statuses = ({ results }) => results.map((result) => result.error?.code ?? result.status);

it('fills in defaults, and answers with a pull where since is sent', async () => {
  const { cursor } = await manager.pull();
  const id = randomUUID();
  const reply = await manager.push(editsOf(createRow('task', id, { title: ' Fix sink ' })), cursor);
  expect(reply.changes.task).toMatchObject([
    {
      id,
      title: 'Fix sink',
      status: 'todo',
      priority: 'normal',
      createdBy: manager.id,
      deadline: null,
    },
  ]);
  expect(reply.cursor > cursor).toBe(true);
});

it('keeps both edits of different fields, and the later edit of one field', async () => {
  const id = await manager.create('task', { title: 'First' }, hoursAgo(5));
  await owner.edit('task', id, { title: 'Later' }, hoursAgo(1));
  await manager.edit('task', id, { title: 'Earlier', priority: 'high' }, hoursAgo(2));
  expect(await owner.get('task', id)).toMatchObject({ title: 'Later', priority: 'high' });
});

it('counts a time in the future as now', async () => {
  const id = await manager.create('task', { title: 'First' });
  await manager.edit('task', id, { title: 'From a fast clock' }, hoursAgo(-24));
  await owner.edit('task', id, { title: 'Really later' });
  expect((await owner.get('task', id)).title).toBe('Really later');
});

it('refuses a skipped state by name, and applies the changes around it', async () => {
  const id = await manager.create('task', { title: 'Mop', assigneeId: ana.id });
  const reply = await manager.push([
    ...editsOf(editRow('task', id, { priority: 'low' })),
    ...editsOf(editRow('task', id, { bonusPoints: 50, status: 'done' })),
    ...editsOf(editRow('task', id, { description: 'Twice' })),
  ]);
  expect(statuses(reply)).toEqual(['applied', 'invalid_transition', 'applied']);
  expect(reply.results[1].error.message).toContain('"Mop"');
  expect(await owner.get('task', id)).toMatchObject({
    priority: 'low',
    bonusPoints: 0,
    description: 'Twice',
    status: 'todo',
  });
});

it('gives a repeated change its first result and does nothing, even in parallel', async () => {
  const id = await manager.create('task', {
    title: 'Bins',
    repeatRule: 'daily',
    deadline: hoursAgo(-1),
  });
  const edits = editsOf(editRow('task', id, { skip: true }));
  const replies = await Promise.all([1, 2, 3].map(() => manager.push(edits)));
  expect(replies.flatMap(statuses)).toEqual(['applied', 'applied', 'applied']);
  expect((await owner.get('task', id)).postponeCount).toBe(1);

  const tooSoon = editsOf(editRow('task', id, { status: 'done' }));
  const first = await manager.push(tooSoon);
  await manager.edit('task', id, { status: 'in_progress' });
  expect(await manager.push(tooSoon)).toEqual(first);
});

it('applies a whole offline day in one push', async () => {
  const [id, item] = [randomUUID(), randomUUID()];
  const reply = await ana.push([
    ...editsOf(
      createRow('task', id, { title: 'Mine' }),
      createRow('checklistItem', item, { taskId: id, text: 'A' }),
    ),
    ...editsOf(editRow('task', id, { status: 'in_progress' })),
    ...editsOf(editRow('checklistItem', item, { done: true })),
    ...editsOf(editRow('task', id, { status: 'done' })),
  ]);
  expect(statuses(reply)).toEqual(['applied', 'applied', 'applied', 'applied']);
  expect((await owner.get('task', id)).status).toBe('done');
});

it('refuses malformed changes one by one', async () => {
  const id = await manager.create('task', { title: 'Sound' });
  const edit = (patch) => ({ ...editsOf(editRow('task', id, { title: 'Kept' }))[0], ...patch });
  const reply = await manager.push([
    null,
    edit({ changeId: 'one' }),
    edit({ entity: 'account' }),
    edit({ field: 'constructor' }),
    edit({ value: 'nul \0' }),
    edit({ value: undefined }),
    edit({ at: 'yesterday' }),
    edit({ field: 'deadline', value: '9999-12-31T00:00:00Z' }),
    edit({ field: 'postponeCount', value: 0 }),
    edit({ id: randomUUID() }),
    edit({}),
  ]);
  expect(statuses(reply)).toEqual([
    ...Array(8).fill('invalid'),
    'forbidden',
    'not_found',
    'applied',
  ]);
});

it('refuses alone a change that breaks a constraint', async () => {
  await server.runtime.pool.query(`ALTER TABLE task ADD CHECK (title <> 'Unstorable')`);
  server.runtime.log.silent = true;
  const titles = ['Before', 'Unstorable', 'After'];
  const reply = await manager.push(
    titles.flatMap((title) => editsOf(createRow('task', randomUUID(), { title }))),
  );
  server.runtime.log.silent = false;
  expect(statuses(reply)).toEqual(['applied', 'invalid', 'applied']);
});

it('answers 413 past the limits, and 400 to a body that is no queue', async () => {
  const send = async (body) => (await manager.call('post', '/sync').type('json').send(body)).status;
  expect(await send({ edits: Array(2001).fill({}) })).toBe(413);
  expect(await send({ edits: ['x'.repeat(2_100_000)] })).toBe(413);
  expect(await send({ edits: {} })).toBe(400);
  expect(await send({ edits: [], since: 'Monday' })).toBe(400);
  expect(await send('{"edits": [')).toBe(400);
});
