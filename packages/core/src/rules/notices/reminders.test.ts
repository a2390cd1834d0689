import { beforeEach, describe, expect, it } from 'vitest';
import { berlin, createTeam } from '../../test/team';
import { createReminder, getReminderKind } from './reminders';

describe('getReminderKind', () => {
  it.each([
    ['01-04 17:00', '01-04 15:59', null],
    ['01-04 17:00', '01-04 16:00', 'task_due_soon'],
    ['01-04 17:00', '01-04 17:00', 'task_due_soon'],
    ['01-04 17:00', '01-04 17:01', 'task_overdue'],
    ['01-05 02:00', '01-05 01:30', 'task_due_soon'],
    ['01-04 23:59', '01-04 23:10', null],
    ['01-04 23:59', '01-05 07:59', null],
    ['01-04 23:59', '01-05 08:00', 'task_overdue'],
  ])('for deadline %s at %s returns %s', (deadline, now, expected) => {
    expect(getReminderKind(berlin(deadline), berlin(now), 'Europe/Berlin')).toBe(expected);
  });
});

describe('createReminder', () => {
  let team, owner, manager, ana, ben;
  beforeEach(() => {
    team = createTeam();
    ({ owner, manager, ana, ben } = team);
  });

  const createTask = (fields) =>
    manager.create('task', { title: 'Mop', deadline: berlin('01-04 17:00'), ...fields });
  const countNotices = (kind) => [owner, manager, ana, ben].map((member) => member.heard(kind));

  function createReminderAt(time, taskId) {
    team.now = berlin(time);
    team.run(null, (tx) => createReminder(tx, taskId));
  }

  it('notifies only the assignee', () => {
    createReminderAt('01-04 17:01', createTask({ assigneeId: ana.id }));
    expect(countNotices('task_overdue')).toEqual([0, 0, 1, 0]);
  });

  it('notifies the group of an unassigned task', () => {
    const groupId = manager.create('group', { name: 'Kitchen', memberIds: [ana.id, ben.id] });
    createReminderAt('01-04 16:30', createTask({ groupId }));
    expect(countNotices('task_due_soon')).toEqual([0, 0, 1, 1]);
  });

  it("notifies the parent's assignee of an unassigned subtask", () => {
    const parentTaskId = createTask({ assigneeId: ben.id, deadline: null });
    createReminderAt('01-04 16:30', createTask({ parentTaskId }));
    expect(countNotices('task_due_soon')).toEqual([0, 0, 0, 1]);
  });

  it('escalates an overdue task without assignee or group to the managers', () => {
    createReminderAt('01-04 17:01', createTask());
    expect(countNotices('task_overdue')).toEqual([1, 1, 0, 0]);
  });

  it('skips a member who muted the kind', () => {
    ana.edit('member', ana.id, { mutedNotices: ['task_overdue'] });
    createReminderAt('01-04 17:01', createTask({ assigneeId: ana.id }));
    expect(countNotices('task_overdue')).toEqual([0, 0, 0, 0]);
  });

  it('does not recreate a reminder that was read', () => {
    const taskId = createTask({ assigneeId: manager.id });
    createReminderAt('01-04 16:30', taskId);
    manager.edit('notice', manager.notices()[0].id, { read: true });
    createReminderAt('01-04 16:31', taskId);
    expect(manager.notices()).toMatchObject([{ kind: 'task_due_soon', read: true }]);
  });

  it('marks the due-soon notice read when the task becomes overdue', () => {
    const taskId = createTask({ assigneeId: manager.id });
    createReminderAt('01-04 16:30', taskId);
    createReminderAt('01-04 17:01', taskId);
    expect(manager.notices().filter(({ read }) => !read)).toMatchObject([{ kind: 'task_overdue' }]);
  });
});
