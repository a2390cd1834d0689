import { DAY, HOUR, isOverdue, plusTime } from '@crewlark/core';
import supertest from 'supertest';
import { beforeEach, describe, expect, it } from 'vitest';
import { createTeam } from './support/people';
import { newJpeg, startedTask, upload } from './support/proof';
import { useServer } from './support/server';

const server = useServer();
let owner, manager, ana, ben;
beforeEach(async () => {
  ({ owner, manager, ana, ben } = await createTeam(server));
});

const awardPoints = (member, amount) =>
  manager.create('pointsEntry', { memberId: member.id, amount, reason: 'Test' });

describe('GET /points', () => {
  let entry;
  beforeEach(async () => {
    entry = await ana.get('pointsEntry', await awardPoints(ana, 20));
    await awardPoints(ben, 5);
  });

  const getStatement = (caller, overrides) =>
    caller.call('get', '/points').query({ memberId: ana.id, month: entry.month, ...overrides });

  it('returns one member’s entries of a month that has left the sync window', async () => {
    server.travelBy(36 * DAY);
    await Promise.all([ana.refresh(), manager.refresh()]);
    expect(await ana.all('pointsEntry')).toEqual([]);
    await awardPoints(ana, 7);
    await getStatement(ana).expect(200, { entries: [entry] });
  });

  it('lets a manager read any member’s entries', async () => {
    expect((await getStatement(manager).expect(200)).body.entries).toEqual([entry]);
  });

  it('returns 403 if an employee requests another member', async () => {
    expect((await getStatement(ben).expect(403)).body.error.code).toBe('forbidden');
  });

  it('returns no entries from another workspace', async () => {
    const otherTeam = await createTeam(server);
    expect((await getStatement(otherTeam.owner).expect(200)).body.entries).toEqual([]);
  });

  it('returns 401 without a token', async () => {
    expect((await supertest(server.url).get('/points')).status).toBe(401);
  });

  it.each([{ month: '2027-13' }, { month: undefined }, { memberId: 'ana' }])(
    'returns 400 for %o',
    async (overrides) => {
      expect((await getStatement(ana, overrides).expect(400)).body.error.code).toBe('invalid');
    },
  );
});

it('keeps approved late work done, paid 7 points and not overdue across repeated syncs', async () => {
  const taskId = await startedTask(manager, ana, { deadline: plusTime(server.now(), -HOUR) });
  await upload(ana, taskId, [await newJpeg()]).expect(200);
  await manager.edit('task', taskId, { status: 'done' });

  for (const { changes } of [await ana.pull(), await ana.pull()]) {
    expect(changes.task).toMatchObject([{ status: 'done' }]);
    expect(changes.pointsEntry).toMatchObject([{ kind: 'late', amount: 7 }]);
    expect(isOverdue(changes.task[0], server.now())).toBe(false);
  }
});

it('applies an edited bonus rule only to later payouts', async () => {
  const taskFields = { photoRequired: false, deadline: plusTime(server.now(), DAY) };
  const completeTask = async () =>
    ana.edit('task', await startedTask(manager, ana, taskFields), { status: 'done' });
  const [rule] = await owner.all('bonusRule');

  await completeTask();
  await owner.edit('bonusRule', rule.id, { pointsOnTime: 8 });
  await completeTask();

  expect((await ana.all('pointsEntry')).map(({ amount }) => amount).sort()).toEqual([15, 18]);
});
