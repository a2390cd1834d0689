import { randomUUID } from 'node:crypto';
import { createRow, DAY, dayOf, HOUR, plusTime, toChange } from '@crewlark/core';
import { beforeEach, describe, expect, it } from 'vitest';
import { finishShifts } from '../src/jobs/finishShifts';
import { createTeam } from './support/people';
import { useServer } from './support/server';

const server = useServer();
let owner, manager, ana, ben, start;

beforeEach(async () => {
  ({ owner, manager, ana, ben } = await createTeam(server));
  start = server.now();
});

/** A shift between so many hours from now. */
const hours = (person, from, to) => ({
  memberId: person.id,
  startAt: plusTime(start, from * HOUR),
  endAt: plusTime(start, to * HOUR),
});
const newShift = (...when) => createRow('shift', randomUUID(), hours(...when));
const plan = (...when) => manager.create('shift', hours(...when));
const ids = (rows = []) => rows.map(({ id }) => id).sort();

describe('overlap', () => {
  it('lets one of two racing managers win, and names their shift to the other', async () => {
    for (let day = 24; day <= 120; day += 24) {
      const steps = [newShift(ana, day, day + 8), newShift(ana, day + 7, day + 11)];
      const results = await Promise.all([manager.attempt(steps[0]), owner.attempt(steps[1])]);
      const winner = results.findIndex(({ status }) => status === 'applied');
      expect(results[1 - winner].error).toMatchObject({
        code: 'shift_overlap',
        details: { shift: { id: steps[winner].id } },
      });
    }
    expect(await manager.all('shift')).toHaveLength(5);
  });

  it('is refused by the database itself, unless the shift is declined', async () => {
    await plan(ana, 24, 32);
    const id = await plan(ben, 31, 35);
    const giveToAna = (status) =>
      server.runtime.pool.query('UPDATE shift SET member_id = $1, status = $2 WHERE id = $3', [
        ana.id,
        status,
        id,
      ]);
    await expect(giveToAna('planned')).rejects.toMatchObject({ constraint: 'no_overlap' });
    await expect(giveToAna('declined')).resolves.toMatchObject({ rowCount: 1 });
  });

  it('drops only the clashing shift of several that arrive together', async () => {
    await plan(ana, 50, 52);
    const edits = [24, 48, 72].flatMap(
      (from) => toChange(randomUUID(), start, [newShift(ana, from, from + 8)]).edits,
    );
    const { results } = await manager.push(edits);
    expect(results.map(({ status }) => status)).toEqual(['applied', 'refused', 'applied']);
  });
});

describe('an employee’s view', () => {
  it('has a colleague’s shift only while it needs cover', async () => {
    const id = await plan(ana, 24, 32);
    const before = await ben.pull();
    expect(ids(before.changes.shift)).toEqual([]);

    await ana.edit('shift', id, { status: 'swap_requested' });
    const asked = await ben.pull(before.cursor);
    expect(ids(asked.changes.shift)).toEqual([id]);

    await manager.edit('shift', id, { status: 'planned' });
    expect((await ben.pull(asked.cursor)).removed.shift).toEqual([id]);
  });

  it('loses a shift that is reassigned', async () => {
    const id = await plan(ana, 24, 32);
    const { cursor } = await ana.pull();
    await manager.edit('shift', id, { memberId: ben.id });
    expect((await ana.pull(cursor)).removed.shift).toEqual([id]);
  });

  it('has every shift once the rota is shared, but nobody else’s days off', async () => {
    const id = await plan(ana, 24, 32);
    const dayOff = await ana.create('dayOff', { startDay: '2099-01-05', endDay: '2099-01-06' });
    const { cursor } = await ben.pull();
    await owner.edit('workspace', owner.workspaceId, { shareRota: true });
    expect(ids((await ben.pull(cursor)).changes.shift)).toEqual([id]);
    expect(await ben.all('dayOff')).toEqual([]);
    expect(ids(await manager.all('dayOff'))).toEqual([dayOff]);
  });
});

describe('GET /rota/:day', () => {
  it('gives each role its view of a week that devices no longer hold', async () => {
    start = plusTime(start, -70 * DAY);
    const day = dayOf(start, 'Europe/Berlin');
    const [anas, bens] = [await plan(ana, 0, 8), await plan(ben, 0, 8)];
    await plan(ana, 8 * 24, 8 * 24 + 8);
    await manager.create('dayOff', { memberId: ben.id, startDay: day, endDay: day });
    const rota = async (person) => (await person.call('get', `/rota/${day}`).expect(200)).body;

    expect(await manager.all('shift')).toEqual([]);
    const whole = await rota(manager);
    expect(ids(whole.shifts)).toEqual([anas, bens].sort());
    expect(whole.daysOff).toMatchObject([{ startDay: day, endDay: day }]);
    expect(await rota(ana)).toMatchObject({ shifts: [hours(ana, 0, 8)], daysOff: [] });
    expect(await rota((await createTeam(server)).owner)).toEqual({ shifts: [], daysOff: [] });
  });

  it('refuses a day that is not one', () => manager.call('get', '/rota/2027-02-30').expect(400));
});

it('finishes the shifts that have ended, and no others', async () => {
  const shifts = [
    await plan(ana, 1, 2),
    await plan(ana, 2, 3),
    await plan(ben, 1, 2),
    await plan(ben, 2, 9),
  ];
  await ana.edit('shift', shifts[1], { status: 'swap_requested' });
  await ben.edit('shift', shifts[2], { status: 'declined' });
  server.travelBy(4 * HOUR);
  await finishShifts(server.runtime);

  await manager.refresh();
  const rows = await manager.all('shift');
  const statuses = shifts.map((id) => rows.find((row) => row.id === id).status);
  expect(statuses).toEqual(['done', 'done', 'declined', 'planned']);
});
