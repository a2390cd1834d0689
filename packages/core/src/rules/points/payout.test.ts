import { randomUUID } from 'node:crypto';
import { beforeEach, expect, it } from 'vitest';
import { createRow, deleteRow, draftSteps, duplicateDraft, editRow } from '../../index';
import { berlin, createTeam } from '../../test/team';

let team, owner, manager, ana;
beforeEach(() => {
  team = createTeam();
  ({ owner, manager, ana } = team);
});

const noon = berlin('01-04 12:00');
const assign = (fields) =>
  manager.create('task', {
    title: 'Mop',
    assigneeId: ana.id,
    bonusPoints: 10,
    deadline: noon,
    ...fields,
  });
const award = (memberId, amount, reason = 'Why') =>
  createRow('pointsEntry', randomUUID(), { memberId, amount, reason });

it.each([
  ['on time', noon, '01-04 12:00', 15],
  ['late', noon, '01-04 12:01', 7],
  ['without a deadline', null, '01-04 12:01', 10],
])('pays a task finished %s', (_, deadline, finished, points) => {
  const id = assign({ deadline });
  team.now = berlin(finished);
  ana.complete(id);
  expect(team.all('pointsEntry')).toMatchObject([{ memberId: ana.id, taskId: id, amount: points }]);
  expect(team.all('monthTotal')).toMatchObject([{ month: '2027-01', points }]);
});

it('judges offline work by when it was done, and counts it in the month it arrives', () => {
  const id = assign();
  team.now = berlin('02-01 00:30');
  ana.complete(id, berlin('01-04 11:00'));
  expect(team.all('pointsEntry')).toMatchObject([{ amount: 15, month: '2027-02' }]);
});

it('does not believe a finish from before the task existed', () => {
  team.now = berlin('01-04 13:00');
  ana.complete(assign(), berlin('01-04 11:00'));
  expect(ana.points()).toBe(7);
});

it('pays nothing for cancelling or postponing', () => {
  manager.edit('task', assign(), { status: 'cancelled' });
  ana.edit('task', assign(), { postponedTo: berlin('01-05 12:00') });
  expect(team.all('pointsEntry')).toEqual([]);
});

it('trims a loss so that the month is a true sum and never below 0', () => {
  manager.do(award(ana.id, 50));
  team.now = berlin('02-02 09:00');
  for (const amount of [2, -5, -1]) manager.do(award(ana.id, amount));
  expect(team.all('pointsEntry').map(({ amount }) => amount)).toEqual([50, 2, -2, 0]);
  expect(team.all('monthTotal').map(({ points }) => points)).toEqual([50, 0]);
  expect(ana.points()).toBe(50);
});

it('takes an award only from a manager, with a reason, and for oneself only from the owner', () => {
  expect(ana.refusal(award(ana.id, 5))).toBe('role');
  expect(manager.refusal(award(manager.id, 5))).toBe('own_award');
  expect(manager.refusal(award(ana.id, 5, ' '))).toBe('malformed');
  owner.do(award(owner.id, 5));
  const [{ id }] = team.all('pointsEntry');
  expect(owner.refusal(editRow('pointsEntry', id, { amount: 9 }))).toBe('read_only');
  expect(owner.refusal(deleteRow('pointsEntry', id))).toBe('read_only');
});

it('reverses a mistaken completion with a duplicate task and a deduction', () => {
  const taskId = assign();
  ana.complete(taskId);

  const context = { now: team.now, zone: 'Europe/Berlin', newId: randomUUID };
  const duplicate = duplicateDraft(team, team.get('task', taskId), context);
  manager.do(draftSteps(team, duplicate));
  manager.do(award(ana.id, -15, 'Not done'));

  expect(team.get('task', taskId).status).toBe('done');
  expect(team.get('task', duplicate.id).status).toBe('todo');
  expect(team.all('pointsEntry')).toMatchObject([
    { amount: 15 },
    { amount: -15, reason: 'Not done' },
  ]);
});
