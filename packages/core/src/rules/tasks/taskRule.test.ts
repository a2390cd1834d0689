import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { createRow, deleteRow, editRow, postponedDeadline } from '../../index';
import { berlin, createTeam } from '../../test/team';

let team, owner, manager, ana, ben;
beforeEach(() => {
  team = createTeam();
  ({ owner, manager, ana, ben } = team);
});

const assign = (fields) => manager.create('task', { title: 'Mop', assigneeId: ana.id, ...fields });
const task = (id) => team.get('task', id);
const set = (id, fields) => editRow('task', id, fields);
const newTask = (fields) => createRow('task', randomUUID(), { title: 'New', ...fields });

describe('status', () => {
  it.each(['done', 'review', 'rejected'])('cannot jump from todo to %s', (status) => {
    expect(manager.attempt(set(assign(), { status })).error).toMatchObject({
      code: 'invalid_transition',
      details: { title: 'Mop', from: 'todo', to: status },
    });
  });

  it('is blocked by unticked items and open subtasks, which are listed', () => {
    const id = assign({ status: 'in_progress' });
    manager.create('checklistItem', { taskId: id, text: 'Ticked', done: true });
    const item = manager.create('checklistItem', { taskId: id, text: 'Rinse' });
    const subtask = assign({ title: 'Bucket', parentTaskId: id });
    assign({ parentTaskId: id, status: 'cancelled' });
    expect(ana.attempt(set(id, { status: 'done' })).error).toMatchObject({
      code: 'blocked',
      details: {
        items: [
          { id: item, text: 'Rinse' },
          { id: subtask, text: 'Bucket' },
        ],
      },
    });
  });

  it('needs a photo where one is required', () => {
    const id = assign({ photoRequired: true, status: 'in_progress' });
    expect(ana.refusal(set(id, { status: 'done' }))).toBe('photo_needed');
    expect(ana.refusal(set(id, { status: 'review' }))).toBe('skipped_state');
  });

  it('shows in the history when a manager moved it for the assignee', () => {
    const id = assign({ bonusPoints: 10 });
    manager.complete(id);
    expect(team.history(id).find(({ kind }) => kind === 'completed')).toMatchObject({
      createdBy: manager.id,
      details: { onBehalfOf: ana.id },
    });
    expect([ana.points(), manager.points()]).toEqual([10, 0]);
  });

  it('leaves a closed task open to comments only', () => {
    const id = assign();
    const item = manager.create('checklistItem', { taskId: id, text: 'A', done: true });
    ana.complete(id);
    expect(manager.refusal(set(id, { title: 'Other' }))).toBe('closed');
    expect(ana.refusal(editRow('checklistItem', item, { done: false }))).toBe('closed');
    expect(manager.refusal(set(id, { status: 'cancelled' }))).toBe('skipped_state');
    ana.create('activity', { taskId: id, text: 'All dry' });
    expect(manager.heard('task_commented')).toBe(1);
  });
});

describe('a group’s task', () => {
  const forGroup = () =>
    assign({
      assigneeId: null,
      groupId: manager.create('group', { name: 'Bar', memberIds: [ana.id, ben.id] }),
    });

  it('goes to the first who takes it, and the other is told', () => {
    const id = forGroup();
    ana.edit('task', id, { status: 'in_progress' });
    for (const claim of [{ take: true }, { assigneeId: ben.id }, { status: 'in_progress' }]) {
      expect(ben.attempt(set(id, claim)).error.details).toMatchObject({
        reason: 'taken',
        assigneeId: ana.id,
      });
    }
    expect(manager.refusal(set(id, { take: true }))).toBe('taken');
  });

  it('can be put back only where it was taken', () => {
    const id = forGroup();
    ana.edit('task', id, { take: true });
    ana.edit('task', id, { assigneeId: null });
    manager.edit('task', id, { assigneeId: ana.id });
    expect(ana.refusal(set(id, { assigneeId: null }))).toBe('role');
  });

  it('keeps its group from being deleted until it is closed', () => {
    const id = forGroup();
    const removal = deleteRow('group', task(id).groupId);
    expect(manager.attempt(removal).error).toMatchObject({
      code: 'group_in_use',
      details: { items: [{ id, text: 'Mop' }] },
    });
    ana.complete(id);
    manager.do(removal);
    expect(task(id).groupId).toBeNull();
  });
});

describe('a personal task', () => {
  it('is its author’s, and earns nothing', () => {
    const id = ana.create('task', {
      title: 'Mine',
      deadline: berlin('01-04 18:00'),
      bonusPoints: 0,
    });
    ana.edit('task', id, { title: 'Still mine' });
    ana.complete(id);
    expect(task(id)).toMatchObject({ personal: true, assigneeId: ana.id, status: 'done' });
    expect(team.all('pointsEntry')).toEqual([]);
  });

  it('has no points, photo or other assignee', () => {
    const id = ana.create('task', { title: 'Mine' });
    for (const fields of [{ bonusPoints: 5 }, { photoRequired: true }, { assigneeId: ben.id }]) {
      expect([ana.refusal(newTask(fields)), ana.refusal(set(id, fields))]).toEqual([
        'role',
        'role',
      ]);
    }
  });

  it('is unknown to colleagues, title and all', () => {
    const id = ana.create('task', { title: 'Secret' });
    const { error } = ben.attempt(set(id, { priority: 'high' }));
    expect(error.code).toBe('not_found');
    expect(JSON.stringify(error)).not.toContain('Secret');
  });
});

describe('subtasks', () => {
  it('are one level deep, and never their own parent', () => {
    const [parent, other] = [assign(), assign()];
    const child = assign({ parentTaskId: parent });
    expect(manager.refusal(newTask({ parentTaskId: child }))).toBe('subtask_depth');
    expect(manager.refusal(set(parent, { parentTaskId: other }))).toBe('subtask_depth');
    expect(manager.refusal(set(other, { parentTaskId: other }))).toBe('subtask_depth');
  });

  it('are cancelled or deleted with their parent while open', () => {
    const parent = assign();
    const [open, done] = [assign({ parentTaskId: parent }), assign({ parentTaskId: parent })];
    ana.complete(done);
    const before = team.rows;
    manager.edit('task', parent, { status: 'cancelled' });
    expect([task(open).status, task(done).status]).toEqual(['cancelled', 'done']);

    team.rows = before;
    manager.remove('task', parent);
    expect(team.all('task')).toMatchObject([{ id: done, parentTaskId: null }]);
    expect(
      new Set([...team.all('activity'), ...team.all('notice')].map((row) => row.taskId)),
    ).toEqual(new Set([done]));
  });

  it('and checklist items stop at their limits', () => {
    const taskId = assign();
    const item = () => createRow('checklistItem', randomUUID(), { taskId, text: 'Step' });
    const subtask = () => newTask({ parentTaskId: taskId });
    manager.do([...Array.from({ length: 100 }, item), ...Array.from({ length: 50 }, subtask)]);
    expect([manager.refusal(item()), manager.refusal(subtask())]).toEqual([
      'too_many_items',
      'too_many_subtasks',
    ]);
  });
});

describe('postponing', () => {
  const postpone = (person, id, to) => person.edit('task', id, { postponedTo: berlin(to) });

  it('counts from the deadline or else from today, by the wall clock', () => {
    const today = { now: berlin('01-04 08:00'), zone: 'Europe/Berlin' };
    expect(postponedDeadline({ deadline: berlin('03-27 09:00') }, 'day', today)).toBe(
      berlin('03-28 09:00'),
    );
    expect(postponedDeadline({ deadline: null }, 'week', today)).toBe(berlin('01-11 23:59'));
    expect(postponedDeadline({ deadline: null }, 'hour', today)).toBe(berlin('01-04 09:00'));
  });

  it('tells the managers from the third time on', () => {
    const id = assign({ deadline: berlin('01-05 09:00') });
    const told = ['01-06', '01-07', '01-08', '01-09'].map((day) => {
      postpone(ana, id, `${day} 09:00`);
      return owner.heard('task_postponed');
    });
    expect(told).toEqual([0, 0, 1, 2]);
    expect(task(id).postponeCount).toBe(4);
  });

  it('tells them at once of an overdue task, or one moved past its request’s date', () => {
    postpone(ana, assign({ deadline: berlin('01-03 09:00') }), '01-05 09:00');
    const requestId = manager.create('clientRequest', {
      clientName: 'Client',
      dueAt: berlin('01-06 12:00'),
    });
    postpone(ana, assign({ requestId, deadline: berlin('01-06 09:00') }), '01-07 09:00');
    expect(manager.heard('task_postponed')).toBe(2);
  });

  it('goes only forward, and gives way to a deadline that was set later', () => {
    const id = assign({ deadline: berlin('01-05 09:00') });
    expect(ana.refusal(set(id, { postponedTo: berlin('01-05 08:00') }))).toBe('not_later');
    team.now = berlin('01-04 12:00');
    manager.edit('task', id, { deadline: berlin('01-04 17:00') });
    ana.edit('task', id, { postponedTo: berlin('01-06 09:00') }, berlin('01-04 10:00'));
    expect(task(id).deadline).toBe(berlin('01-04 17:00'));
  });
});

describe('notices', () => {
  it('go to the assignee and not the assigner, unless that kind is off', () => {
    ben.edit('member', ben.id, { mutedNotices: ['task_assigned'] });
    for (const person of [ana, ben, manager]) assign({ assigneeId: person.id });
    expect(team.all('notice')).toMatchObject([
      { memberId: ana.id, kind: 'task_assigned', read: false },
    ]);
  });

  it('alert managers at once to "I can’t finish this", which stands until the task moves on', () => {
    const taskId = assign();
    ana.create('activity', { taskId, kind: 'stuck', text: 'No mop' });
    expect(owner.notices()).toMatchObject([
      { kind: 'task_stuck', urgent: true, details: { text: 'No mop' } },
    ]);
    expect(task(taskId).stuckAt).toBe(team.now);
    manager.edit('task', taskId, { assigneeId: ben.id });
    expect(task(taskId).stuckAt).toBeNull();
  });
});
