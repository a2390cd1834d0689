import { randomUUID } from 'node:crypto';
import { readdir } from 'node:fs/promises';
import { createRow, DAY, entityNames, HOUR, MINUTE, plusTime } from '@crewlark/core';
import { describe, expect, it, vi } from 'vitest';
import { schedule } from '../src/jobs/schedule';
import { sweepPhotos } from '../src/jobs/sweepPhotos';
import { createTeam, hire, signIn } from './support/people';
import { newJpeg, startedTask, storedFiles, upload } from './support/proof';
import { useServer } from './support/server';

const server = useServer();

/** Scans every table of every schema, and returns those with a row that contains `text`. */
async function findTablesContaining(text) {
  const { pool } = server.runtime;
  const { rows: tables } = await pool.query(
    `SELECT tablename AS name, format('%I.%I', schemaname, tablename) AS identifier FROM pg_tables
     WHERE schemaname NOT IN ('pg_catalog', 'information_schema') ORDER BY tablename`,
  );
  const names = [];
  for (const { name, identifier } of tables) {
    const { rowCount } = await pool.query(`SELECT FROM ${identifier} t WHERE t::text ILIKE $1`, [
      `%${text}%`,
    ]);
    if (rowCount > 0) names.push(name);
  }
  return names;
}

async function createTaskHistory(manager, employee) {
  const groupId = await manager.create('group', { name: 'Bar', memberIds: [employee.id] });
  const requestId = await manager.create('clientRequest', { clientName: 'Harbour Offices' });
  const taskId = await startedTask(manager, employee, { groupId, requestId });
  const itemId = await manager.create('checklistItem', { taskId, text: 'Fill the bucket' });
  await employee.edit('checklistItem', itemId, { done: true });
  await employee.create('activity', { taskId, kind: 'stuck', text: 'No soap left' });
  await upload(employee, taskId, [await newJpeg()]).expect(200);
  await manager.edit('task', taskId, { status: 'done' });
  await startedTask(manager, employee, { deadline: plusTime(server.now(), MINUTE) });
  await manager.create('template', { title: 'Open up' });
  await manager.remove('task', await manager.create('task', { title: 'Tombstone' }));
}

async function createShiftHistory(manager, employee) {
  const startAt = plusTime(server.now(), DAY);
  const shift = { memberId: employee.id, startAt, endAt: plusTime(startAt, 8 * HOUR) };
  await employee.edit('shift', await manager.create('shift', shift), { status: 'swap_requested' });
  // The overlap stores a change receipt with an error that refers to the employee.
  await manager.attempt(createRow('shift', randomUUID(), shift));
  const day = plusTime(startAt, 7 * DAY).slice(0, 10);
  await employee.create('dayOff', { memberId: employee.id, startDay: day, endDay: day });
}

/** Creates a workspace with rows of every entity, which involve an employee named `displayName`. */
async function createPopulatedWorkspace(displayName = 'Cleo Marsh') {
  const { owner, manager } = await createTeam(server);
  const employee = await hire(owner, 'employee', displayName);
  await createTaskHistory(manager, employee);
  await createShiftHistory(manager, employee);
  for (const speaker of [owner, manager, employee]) {
    const transcript = `Create task clean terrace for ${displayName}`;
    await speaker.call('post', '/voice/parse').send({ transcript, language: 'en' }).expect(200);
  }
  server.travelBy(11 * MINUTE);
  for (const job of Object.values(schedule)) await job.run(server.runtime);

  const { changes } = await owner.pull();
  expect(Object.keys(changes).sort()).toEqual(entityNames.toSorted());
  return { owner, manager, employee };
}

const deleteWorkspace = (member) => member.call('delete', `/workspaces/${member.workspaceId}`);

describe('deleting a workspace', () => {
  it('leaves none of its rows in any table', async () => {
    const { owner } = await createPopulatedWorkspace();
    expect(await findTablesContaining(owner.workspaceId)).toEqual(
      expect.arrayContaining(['change_receipt', 'tombstone']),
    );
    await deleteWorkspace(owner).expect(204);
    expect(await findTablesContaining(owner.workspaceId)).toEqual([]);
  });

  it('leaves nothing of it in the photo directory', async () => {
    const { owner } = await createPopulatedWorkspace();
    const [{ fileRef }] = await owner.all('proofPhoto');
    const listEntries = async () =>
      (await readdir(server.photoDir, { recursive: true })).filter(
        (entry) => entry.includes(owner.workspaceId) || entry.includes(fileRef),
      );
    expect(await listEntries()).toHaveLength(3);
    await deleteWorkspace(owner).expect(204);
    expect(await listEntries()).toEqual([]);
  });

  it('leaves its files to the sweep job if their removal fails', async () => {
    const { owner } = await createPopulatedWorkspace();
    vi.spyOn(server.runtime.photos, 'removeWorkspace').mockRejectedValueOnce(new Error('EIO'));
    vi.spyOn(server.runtime.log, 'error').mockReturnValueOnce(undefined);
    await deleteWorkspace(owner).expect(204);

    server.travelBy(2 * HOUR);
    await sweepPhotos(server.runtime);
    expect(await storedFiles(owner)).toEqual([]);
    expect(await findTablesContaining(owner.workspaceId)).toEqual([]);
  });

  it('does not affect another workspace', async () => {
    const { owner: otherOwner } = await createPopulatedWorkspace();
    const { changes: expectedRows } = await otherOwner.pull();
    await deleteWorkspace((await createTeam(server)).owner).expect(204);
    expect((await otherOwner.pull()).changes).toEqual(expectedRows);
    expect(await storedFiles(otherOwner)).toHaveLength(2);
  });

  it('is forbidden to a manager', async () => {
    const { manager } = await createTeam(server);
    expect((await deleteWorkspace(manager)).body.error.code).toBe('forbidden');
  });
});

describe('deleting an account', () => {
  it('leaves its address, name and user id in no table', async () => {
    const { employee } = await createPopulatedWorkspace('Rosalind Quintero');
    const scanIdentifiers = () =>
      Promise.all(
        [employee.email, 'Rosalind', 'Quintero', employee.user.id].map(findTablesContaining),
      );
    expect(await scanIdentifiers()).not.toContainEqual([]);
    await employee.call('delete', '/me').expect(204);
    expect(await scanIdentifiers()).toEqual([[], [], [], []]);
  });

  it('erases its name from a workspace in which it is deactivated', async () => {
    const { owner } = await createTeam(server);
    const employee = await hire(owner, 'employee', 'Thaddeus');
    await owner.edit('member', employee.id, { active: false });
    await employee.call('delete', '/me').expect(204);
    expect(await findTablesContaining('Thaddeus')).toEqual([]);
  });

  it('removes its name from other members’ replicas on their next pull', async () => {
    const { manager, employee } = await createPopulatedWorkspace();
    const before = await manager.pull();
    await employee.call('delete', '/me').expect(204);
    const { changes, removed } = await manager.pull(before.cursor);
    expect(changes.member).toMatchObject([{ id: employee.id, displayName: 'Former member' }]);
    expect(removed.voiceCommand).toContain(before.changes.voiceCommand[0].id);
  });

  it('ends its other sessions', async () => {
    const user = await signIn(server);
    const otherSession = await signIn(server, user.email);
    await user.call('delete', '/me').expect(204);
    expect((await otherSession.call('get', '/me')).status).toBe(401);
  });

  it('leaves the tasks that it created editable and cancellable', async () => {
    const { owner, manager } = await createTeam(server);
    const taskId = await manager.create('task', { title: 'Mop' });
    await manager.call('delete', '/me').expect(204);
    await owner.edit('task', taskId, { title: 'Sweep' });
    await owner.edit('task', taskId, { status: 'cancelled' });
    expect(await owner.get('task', taskId)).toMatchObject({ title: 'Sweep', status: 'cancelled' });
  });

  it('is refused while it owns a workspace', async () => {
    const { owner } = await createTeam(server);
    expect((await owner.call('delete', '/me').expect(409)).body.error).toMatchObject({
      code: 'owns_workspace',
      details: { workspaces: ['Corner Café'] },
    });
  });
});
