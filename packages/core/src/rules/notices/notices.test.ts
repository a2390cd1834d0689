import { beforeEach, describe, expect, it } from 'vitest';
import { plan } from '../../test/shifts';
import { berlin, createTeam } from '../../test/team';
import { createReminder } from './reminders';

let team, owner, manager, ana, ben;
beforeEach(() => {
  team = createTeam();
  ({ owner, manager, ana, ben } = team);
});

const getUnreadKinds = (member) =>
  member
    .notices()
    .filter(({ read }) => !read)
    .map(({ kind }) => kind)
    .sort();

describe('obsolete task notices', () => {
  let taskId;
  beforeEach(() => {
    const deadline = berlin('01-04 08:30');
    taskId = manager.create('task', { title: 'Mop', assigneeId: ana.id, deadline });
    team.run(null, (tx) => createReminder(tx, taskId));
  });

  it('starting marks the assignment read', () => {
    ana.edit('task', taskId, { status: 'in_progress' });
    expect(getUnreadKinds(ana)).toEqual(['task_due_soon']);
  });

  it("starting on the assignee's behalf marks nothing read", () => {
    manager.edit('task', taskId, { status: 'in_progress' });
    expect(getUnreadKinds(ana)).toEqual(['task_assigned', 'task_due_soon']);
  });

  it('rescheduling marks the reminder read', () => {
    manager.edit('task', taskId, { deadline: berlin('01-06 12:00') });
    expect(getUnreadKinds(ana)).toEqual(['task_assigned']);
  });

  it('cancelling marks both read', () => {
    manager.edit('task', taskId, { status: 'cancelled' });
    expect(getUnreadKinds(ana)).toEqual([]);
  });

  it('reassigning leaves an unread notice only for the new assignee', () => {
    manager.edit('task', taskId, { assigneeId: ben.id });
    expect([ana, ben].map(getUnreadKinds)).toEqual([[], ['task_assigned']]);
  });
});

it('closing a request marks its notice read for every manager', () => {
  const requestId = manager.create('clientRequest', { clientName: 'Harbour Offices' });
  ana.complete(manager.create('task', { title: 'Fix sink', assigneeId: ana.id, requestId }));
  expect(getUnreadKinds(owner)).toEqual(['request_ready']);
  manager.edit('clientRequest', requestId, { status: 'done' });
  expect(getUnreadKinds(owner)).toEqual([]);
});

it("an urgent new shift is not aggregated with the week's other shifts", () => {
  for (const day of ['01-04', '01-06', '01-07']) plan(team, ana, `${day} 18:00-22:00`);
  const notices = ana.notices();
  expect(notices.filter(({ urgent }) => urgent)).toMatchObject([
    { details: { startAt: berlin('01-04 18:00') } },
  ]);
  expect(notices.filter(({ urgent }) => !urgent)).toMatchObject([{ details: { count: 2 } }]);
});
