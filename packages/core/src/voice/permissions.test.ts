import { describe, expect, test } from 'vitest';
import { editRow } from '../changes/steps';
import { berlin, createTeam } from '../test/team';
import { isActionAllowed } from './permissions';

const friday = berlin('01-08 12:00');

const isAllowedForAna = (team, action) =>
  isActionAllowed(team, team.get('member', team.ana.id), action);

function createTasks(team) {
  const { manager, ana, ben } = team;
  const groupId = manager.create('group', { name: 'Kitchen', memberIds: [ana.id, ben.id] });
  const createTask = (assigneeId) => manager.create('task', { title: 'Mop', groupId, assigneeId });
  const taken = createTask(null);
  ana.edit('task', taken, { take: true });
  return {
    taken,
    assigned: createTask(ana.id),
    unassigned: createTask(null),
    foreign: createTask(ben.id),
    personal: ana.create('task', { title: 'Buy gloves' }),
  };
}

describe.each(['assigned', 'taken', 'unassigned', 'foreign', 'personal'])(
  'on an employee’s %s task, `allowed` agrees with the rules',
  (taskKind) => {
    test.each([
      ['rename', 'task.update', () => ({ title: 'Sweep' })],
      ['add points', 'task.update', () => ({ bonusPoints: 10 })],
      ['take', 'task.update', (team) => ({ assigneeId: team.ana.id })],
      ['put back', 'task.update', () => ({ assigneeId: null })],
      ['reassign', 'task.update', (team) => ({ assigneeId: team.manager.id })],
      ['postpone', 'task.postpone', () => ({ deadline: friday })],
      ['start', 'task.status', () => ({ status: 'in_progress' })],
      ['cancel', 'task.status', () => ({ status: 'cancelled' })],
      ['reject', 'task.status', () => ({ status: 'rejected' })],
    ])('%s', (_name, type, getFields) => {
      const team = createTeam();
      const taskId = createTasks(team)[taskKind];
      const fields = getFields(team);
      const allowed = isAllowedForAna(team, { type, fields: { taskId, ...fields } });

      const edit = type === 'task.postpone' ? { postponedTo: friday } : fields;
      const outcome = team.ana.attempt(editRow('task', taskId, edit));
      expect(allowed).toBe(outcome.error?.code !== 'forbidden');
    });
  },
);

test.each(['request.create', 'request.update', 'shift.create', 'shift.delete', 'group.delete'])(
  'an employee is not allowed %s',
  (type) => {
    expect(isAllowedForAna(createTeam(), { type, fields: {} })).toBe(false);
  },
);

test('an employee may not decline a colleague’s shift', () => {
  const team = createTeam();
  const span = { startAt: friday, endAt: berlin('01-08 18:00') };
  const shiftId = team.manager.create('shift', { memberId: team.ben.id, ...span });
  expect(isAllowedForAna(team, { type: 'shift.decline', fields: { shiftId } })).toBe(false);
});

test('an ambiguous action is allowed if one of its choices is', () => {
  const team = createTeam();
  const { assigned, foreign } = createTasks(team);
  const choices = { taskId: [{ id: foreign }, { id: assigned }] };
  expect(isAllowedForAna(team, { type: 'task.postpone', fields: {}, choices })).toBe(true);
});

test('an employee may not create a task for either of two colleagues', () => {
  const team = createTeam();
  const choices = { assigneeId: [{ id: team.ben.id }, { id: team.manager.id }] };
  const action = { type: 'task.create', fields: { title: 'Mop' }, choices };
  expect(isAllowedForAna(team, action)).toBe(false);
});
