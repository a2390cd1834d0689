import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, test } from 'vitest';
import { berlin, createTeam } from '../test/team';
import { buildActionSteps } from './actionSteps';
import { getLinkedTaskChange } from './linkedTasks';
import { applyAnswers } from './storedActions';

const tuesday = berlin('01-05 12:00');
const friday = berlin('01-08 12:00');
const morning = { startAt: berlin('01-05 08:00'), endAt: berlin('01-05 14:00') };

let team, ids;

beforeEach(() => {
  team = createTeam();
  const { manager, ana } = team;
  const requestId = manager.create('clientRequest', { clientName: 'Ms Wu', dueAt: tuesday });
  const task = { title: 'Mop', assigneeId: ana.id, deadline: tuesday, requestId };
  ids = {
    requestId,
    taskId: manager.create('task', task),
    shiftId: manager.create('shift', { memberId: ana.id, ...morning }),
    groupId: manager.create('group', { name: 'Kitchen', memberIds: [ana.id] }),
  };
});

/** Returns the refusal reason, or undefined if the action was applied. */
function confirmAction(person, action, { includeLinkedTasks = false } = {}) {
  const outcome = team.run(person.id, (tx) => [
    ...buildActionSteps(tx, action, randomUUID),
    ...(includeLinkedTasks ? getLinkedTaskChange(tx, action).steps : []),
  ]);
  return outcome.error?.details.reason ?? person.refusal(outcome.value);
}

const getTask = () => team.get('task', ids.taskId);

describe('a manager’s action', () => {
  test.each([
    ['task.create', 'task', () => ({ title: 'Dust', assigneeId: team.ben.id, bonusPoints: 5 })],
    ['request.create', 'clientRequest', () => ({ clientName: 'Mr Ito', dueAt: friday })],
    ['shift.create', 'shift', () => ({ memberId: team.ben.id, ...morning })],
    ['group.create', 'group', () => ({ name: 'Bar', memberIds: [team.ben.id] })],
  ])('%s creates the row', (type, entity, getFields) => {
    confirmAction(team.manager, { type, fields: getFields() });
    expect(team.all(entity)).toContainEqual(expect.objectContaining(getFields()));
  });

  test.each([
    ['task.update', 'task', 'taskId', { priority: 'high' }, { priority: 'high', title: 'Mop' }],
    [
      'task.postpone',
      'task',
      'taskId',
      { deadline: friday },
      { deadline: friday, postponeCount: 1 },
    ],
    ['task.status', 'task', 'taskId', { status: 'in_progress' }, { status: 'in_progress' }],
    ['task.status', 'task', 'taskId', { status: 'done' }, { status: 'done' }],
    ['task.status', 'task', 'taskId', { status: 'cancelled' }, { status: 'cancelled' }],
    ['request.update', 'clientRequest', 'requestId', { dueAt: friday }, { dueAt: friday }],
    ['shift.update', 'shift', 'shiftId', { endAt: tuesday }, { ...morning, endAt: tuesday }],
    ['shift.swap', 'shift', 'shiftId', {}, { status: 'swap_requested', coverById: null }],
    ['shift.decline', 'shift', 'shiftId', {}, { status: 'declined' }],
    ['group.rename', 'group', 'groupId', { name: 'Cooks' }, { name: 'Cooks' }],
  ])('%s edits the %s (%s, %j)', (type, entity, idField, fields, expected) => {
    confirmAction(team.manager, { type, fields: { [idField]: ids[idField], ...fields } });
    expect(team.get(entity, ids[idField])).toMatchObject(expected);
  });

  test.each([
    ['shift.delete', 'shift', 'shiftId'],
    ['group.delete', 'group', 'groupId'],
  ])('%s deletes the row', (type, entity, idField) => {
    confirmAction(team.manager, { type, fields: { [idField]: ids[idField] } });
    expect(team.all(entity)).toEqual([]);
  });

  test('group.addMember keeps the other members', () => {
    const fields = { groupId: ids.groupId, memberId: team.ben.id };
    confirmAction(team.manager, { type: 'group.addMember', fields });
    expect(team.get('group', ids.groupId).memberIds).toEqual([team.ana.id, team.ben.id]);
  });

  test('group.removeMember removes the member', () => {
    const fields = { groupId: ids.groupId, memberId: team.ana.id };
    confirmAction(team.manager, { type: 'group.removeMember', fields });
    expect(team.get('group', ids.groupId).memberIds).toEqual([]);
  });
});

describe('an employee’s action', () => {
  test('task.create makes a personal task', () => {
    confirmAction(team.ben, { type: 'task.create', fields: { title: 'Buy gloves' } });
    expect(team.list('openMemberTasks', team.ben.id)).toMatchObject([{ personal: true }]);
  });

  test('a task for a colleague is refused, not made personal', () => {
    const fields = { title: 'Buy gloves', assigneeId: team.ana.id };
    expect(confirmAction(team.ben, { type: 'task.create', fields })).toBe('role');
  });

  test('assigning a group’s task to oneself takes it', () => {
    const taskId = team.manager.create('task', { title: 'Peel', groupId: ids.groupId });
    confirmAction(team.ana, { type: 'task.update', fields: { taskId, assigneeId: team.ana.id } });
    expect(team.get('task', taskId)).toMatchObject({ assigneeId: team.ana.id, taken: true });
  });

  test('shift.create accepts a spoken day beside the answered times', () => {
    const fields = { memberId: team.ben.id, day: morning.startAt.slice(0, 10), ...morning };
    expect(confirmAction(team.manager, { type: 'shift.create', fields })).toBeUndefined();
  });

  test('shift.swap suggests the named colleague', () => {
    const fields = { shiftId: ids.shiftId, memberId: team.ben.id };
    confirmAction(team.ana, { type: 'shift.swap', fields });
    const expected = { memberId: team.ana.id, coverById: team.ben.id };
    expect(team.get('shift', ids.shiftId)).toMatchObject(expected);
  });
});

describe('checks against current data', () => {
  const completeTask = () =>
    confirmAction(team.ana, {
      type: 'task.status',
      fields: { taskId: ids.taskId, status: 'done' },
    });

  test('a deleted task is refused', () => {
    team.manager.remove('task', ids.taskId);
    expect(completeTask()).toBe('gone');
  });

  test('a reassigned task is refused', () => {
    team.manager.edit('task', ids.taskId, { assigneeId: team.ben.id });
    expect(completeTask()).toBe('role');
  });

  test('a task that needs a photo is not completed', () => {
    team.manager.edit('task', ids.taskId, { photoRequired: true });
    expect(completeTask()).toBe('photo_needed');
  });

  test('an overlapping shift is refused', () => {
    const fields = { memberId: team.ana.id, ...morning };
    expect(confirmAction(team.manager, { type: 'shift.create', fields })).toBe('shift_overlap');
  });

  test('a group name that differs only in letter case is refused', () => {
    const fields = { name: 'KITCHEN' };
    expect(confirmAction(team.manager, { type: 'group.create', fields })).toBe('name_taken');
  });
});

describe('questions', () => {
  test('an action with a missing field is refused', () => {
    const action = { type: 'task.postpone', fields: { taskId: ids.taskId }, missing: ['deadline'] };
    expect(confirmAction(team.manager, action)).toBe('malformed');
  });

  test('a selected choice supplies its own deadline', () => {
    const taskId = [
      { id: randomUUID(), fields: { deadline: berlin('01-20 12:00') } },
      { id: ids.taskId, fields: { deadline: friday } },
    ];
    const action = { type: 'task.postpone', fields: {}, choices: { taskId } };
    confirmAction(team.manager, applyAnswers(action, { taskId: ids.taskId }));
    expect(getTask().deadline).toBe(friday);
  });
});

describe('linked tasks', () => {
  const confirmWithTasks = (type, fields) =>
    confirmAction(team.manager, { type, fields }, { includeLinkedTasks: true });

  test('move with their request', () => {
    confirmWithTasks('request.update', { requestId: ids.requestId, dueAt: friday });
    expect(getTask().deadline).toBe(friday);
  });

  test('are cancelled with their request', () => {
    confirmWithTasks('request.update', { requestId: ids.requestId, status: 'cancelled' });
    expect(getTask().status).toBe('cancelled');
  });

  test('go to the new member of their shift', () => {
    confirmWithTasks('shift.update', { shiftId: ids.shiftId, memberId: team.ben.id });
    expect(getTask().assigneeId).toBe(team.ben.id);
  });
});
