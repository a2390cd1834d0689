import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createRow, DAY, editRow, entities, toChange } from '@crewlark/core';
import { io } from 'socket.io-client';
import { describe, expect, it } from 'vitest';
import { purge } from '../src/jobs/purge';
import { createTeam } from './support/people';
import { useServer } from './support/server';

const server = useServer();

const ids = (rows = []) => rows.map((row) => row.id).sort();

describe('what an employee receives', () => {
  it('is their tasks, their groups’, the relatives of those, and linked requests', async () => {
    const { manager, ana, ben } = await createTeam(server);
    const task = (fields) => manager.create('task', { title: 'Task', ...fields });
    const groupId = await manager.create('group', { name: 'Kitchen', addMember: ana.id });
    const requestId = await manager.create('clientRequest', { clientName: 'Seen' });
    await manager.create('clientRequest', { clientName: 'Unseen' });
    await manager.create('template', { title: 'Opening' });
    const own = await task({ assigneeId: ana.id, requestId });
    const parent = await task({ assigneeId: ben.id });
    const seen = [
      own,
      parent,
      await task({ groupId }),
      await task({ parentTaskId: own, assigneeId: ben.id }),
      await task({ parentTaskId: parent, assigneeId: ana.id }),
    ];
    await task({ parentTaskId: parent, assigneeId: ben.id });
    await task({});
    await ben.edit('member', ben.id, { pushToken: 'private' });

    const { changes } = await ana.pull();
    expect(ids(changes.task)).toEqual(seen.sort());
    expect(changes.activity.map((entry) => entry.taskId).sort()).toEqual(seen);
    expect(ids(changes.clientRequest)).toEqual([requestId]);
    expect(changes.notice.every((notice) => notice.memberId === ana.id)).toBe(true);
    expect([changes.template, changes.invite]).toEqual([undefined, undefined]);
    expect(JSON.stringify(changes)).not.toMatch(/private|@/);
  });

  it('includes only their own notification settings', async () => {
    const { ana, ben } = await createTeam(server);
    const settings = { mutedNotices: ['task_assigned'], mailNotices: false };
    await ben.edit('member', ben.id, settings);
    const pullBenAs = async (viewer) =>
      (await viewer.pull()).changes.member.find(({ id }) => id === ben.id);

    expect(await pullBenAs(ben)).toMatchObject(settings);
    expect(await pullBenAs(ana)).toMatchObject({ mutedNotices: [], mailNotices: true });
  });

  it('follows a reassignment, with the task’s checklist and request', async () => {
    const { manager, ana, ben } = await createTeam(server);
    const requestId = await manager.create('clientRequest', { clientName: 'Client' });
    const taskId = await manager.create('task', { title: 'Task', assigneeId: ana.id, requestId });
    const itemId = await manager.create('checklistItem', { taskId, text: 'Step' });
    const { cursor } = await ana.pull();
    await manager.edit('task', taskId, { assigneeId: ben.id });

    const family = { task: [taskId], checklistItem: [itemId], clientRequest: [requestId] };
    const [lost, gained] = [await ana.pull(cursor), await ben.pull(cursor)];
    expect(lost.removed).toMatchObject(family);
    expect(lost.changes).toEqual({ notice: [expect.objectContaining({ read: true })] });
    for (const [entity, expected] of Object.entries(family))
      expect(ids(gained.changes[entity])).toEqual(expected);
  });

  it('starts afresh when their groups, role or the shared rota change', async () => {
    const { owner, manager, ana, ben } = await createTeam(server);
    const resets = async (change) => {
      const { cursor } = await owner.pull();
      await change();
      return Promise.all(
        [manager, ana, ben].map(async (person) => (await person.pull(cursor)).reset),
      );
    };
    expect(await resets(() => owner.create('group', { name: 'Bar', memberIds: [ana.id] }))).toEqual(
      [false, true, false],
    );
    expect(
      await resets(() => owner.edit('workspace', owner.workspaceId, { shareRota: true })),
    ).toEqual([false, true, true]);
    expect(await resets(() => owner.edit('member', manager.id, { role: 'employee' }))).toEqual([
      true,
      false,
      false,
    ]);
  });
});

it('sends rows exactly as their schemas describe them', async () => {
  const { owner, ana } = await createTeam(server);
  await owner.create('task', {
    title: 'T',
    deadline: '2030-01-01T10:00:00+02:00',
    repeatRule: 'daily',
    repeatDays: [1, 3],
  });
  await owner.create('template', {
    title: 'T',
    checklist: ['a "b", {c}'],
    subtasks: [{ title: 'S' }],
  });
  await owner.create('shift', {
    memberId: ana.id,
    startAt: '2030-01-01T08:00:00Z',
    endAt: '2030-01-01T12:00:00Z',
  });
  await owner.create('pointsEntry', { memberId: ana.id, amount: 5, reason: 'Thanks' });
  await ana.create('dayOff', { startDay: '2030-02-01', endDay: '2030-02-03' });
  const { changes } = await owner.pull();
  expect(Object.keys(changes)).toHaveLength(12);
  for (const [entity, rows] of Object.entries(changes)) {
    expect(rows).toStrictEqual(rows.map((row) => entities[entity].row.parse(row)));
  }
});

it('reports deletions, and resets a device that is older than their purge', async () => {
  const { manager } = await createTeam(server);
  const taskId = await manager.create('task', { title: 'Brief' });
  const { cursor } = await manager.pull();
  await manager.remove('task', taskId);
  expect(await manager.pull(cursor)).toMatchObject({ reset: false, removed: { task: [taskId] } });

  server.travelBy(61 * DAY);
  await purge(server.runtime);
  await manager.refresh();
  expect((await manager.pull(cursor)).reset).toBe(true);
});

it('leaves out what closed over 30 days ago, unless open work still counts it', async () => {
  const { manager } = await createTeam(server);
  const requestId = await manager.create('clientRequest', { clientName: 'Client' });
  const open = await manager.create('task', { title: 'Open' });
  const closed = (fields) =>
    manager.create('task', { title: 'Closed', status: 'cancelled', ...fields });
  const counted = [await closed({ parentTaskId: open }), await closed({ requestId })];
  await closed({});
  server.travelBy(31 * DAY);
  await manager.refresh();
  expect(ids(await manager.all('task'))).toEqual([open, ...counted].sort());
});

it('pages both kinds of pull, and brings a row edited meanwhile with the next', async () => {
  const { manager } = await createTeam(server);
  const { cursor: before } = await manager.pull();
  const taskIds = Array.from({ length: 2700 }, () => randomUUID()).sort();
  for (let from = 0; from < taskIds.length; from += 900) {
    const steps = taskIds
      .slice(from, from + 900)
      .map((id) => createRow('task', id, { title: 'Bulk' }));
    await manager.do(steps);
  }
  for (const { pages, changes } of [await manager.pull(), await manager.pull(before)]) {
    expect(pages.map((page) => page.cursor)).toEqual([pages[0].cursor, pages[0].cursor]);
    expect(Object.values(pages[0].changes).flat()).toHaveLength(5000);
    expect(ids(changes.task)).toEqual(taskIds);
    expect(changes.activity.map((entry) => entry.taskId).sort()).toEqual(taskIds);
  }

  const first = (await manager.call('get', '/sync')).body;
  await manager.edit('task', taskIds[0], { title: 'Meanwhile' });
  const last = (await manager.call('get', '/sync').query({ page: first.next })).body;
  expect((await manager.pull(last.cursor)).changes.task).toMatchObject([{ title: 'Meanwhile' }]);
});

it('ends a page at 5 MB in both kinds of pull', async () => {
  const { manager } = await createTeam(server);
  const { cursor } = await manager.pull();
  const oneMegabyte = Array(50).fill({ title: 'A', checklist: Array(100).fill('x'.repeat(200)) });
  for (let index = 0; index < 8; index++)
    await manager.create('template', { title: 'Large', subtasks: oneMegabyte });

  for (const since of [undefined, cursor]) {
    const { pages } = await manager.pull(since);
    expect(pages.map(({ changes }) => changes.template.length)).toEqual([6, 2]);
  }
});

it('misses nothing while four people write at once', async () => {
  const { owner, manager, ana, ben } = await createTeam(server);
  let { cursor } = await owner.pull();
  let written;
  const writers = [owner, manager, ana, ben].map(async (person) => {
    const made = [];
    while (made.length < 25) made.push(await person.create('task', { title: 'Race' }));
    return made;
  });
  const done = Promise.all(writers).then((lists) => (written = lists.flat()));
  const received = [];
  const catchUp = async () => {
    const pulled = await owner.pull(cursor);
    cursor = pulled.cursor;
    received.push(...ids(pulled.changes.task));
  };
  while (!written) await catchUp();
  await done;
  await catchUp();
  expect(received.sort()).toEqual(written.sort());
});

it('resets a cursor from the future, and refuses one that is none', async () => {
  const { owner } = await createTeam(server);
  expect((await owner.pull('2190-01-01T00:00:00.000000Z')).reset).toBe(true);
  expect((await owner.call('get', '/sync?since=soon')).status).toBe(400);
  expect((await owner.call('get', '/sync?page=2')).status).toBe(400);
});

it('accepts a time with a UTC offset as `since`', async () => {
  const { owner } = await createTeam(server);
  const since = server.now().replace('Z', '999+00:00');
  server.travelBy(1000);
  const taskId = await owner.create('task', { title: 'Mop' });
  expect(ids((await owner.pull(since)).changes.task)).toEqual([taskId]);
});

it('nudges members over the socket, and nobody else', async () => {
  const [{ manager, ana }, other] = [await createTeam(server), await createTeam(server)];
  const connect = ({ token }) =>
    io(server.url, {
      transports: ['websocket'],
      auth: { token, workspaceId: ana.workspaceId },
      reconnection: false,
    });
  const [member, outsider] = [connect(ana), connect(other.owner)];
  const [[refusal]] = await Promise.all([once(outsider, 'connect_error'), once(member, 'connect')]);
  expect(refusal.message).toBe('no_access');

  const nudge = once(member, 'changed');
  await manager.push(
    toChange(randomUUID(), server.now(), [editRow('member', manager.id, { displayName: 'M' })])
      .edits,
  );
  expect(await nudge).toEqual([]);
  member.close();
});
