import { beforeEach, describe, expect, it } from 'vitest';
import {
  concernsIn,
  getActiveTask,
  getPendingOnboardingSteps,
  leadingConcerns,
  summarizeTeamDay,
  tasksToTake,
  teamDay,
} from '../index';
import { plan } from '../test/shifts';
import { berlin, createTeam } from '../test/team';

let team, manager, ana, ben;
beforeEach(() => {
  team = createTeam(berlin('01-04 08:00'));
  ({ manager, ana, ben } = team);
});

const createTask = (title, deadline, fields) =>
  manager.create('task', {
    title,
    deadline: deadline && berlin(deadline),
    assigneeId: ana.id,
    ...fields,
  });
const getTitles = (tasks) => tasks.map(({ title }) => title);

describe('tasksToTake', () => {
  let groupId;
  beforeEach(() => {
    groupId = manager.create('group', { name: 'Kitchen', memberIds: [ana.id, ben.id] });
  });

  const getAvailableTitles = ({ id }) =>
    getTitles(
      tasksToTake(team.all('task'), { memberId: id, groups: team.all('group'), now: team.now }),
    );

  it('lists an unassigned group task for each member of the group only', () => {
    createTask('Mop', null, { groupId, assigneeId: null });
    expect([ana, ben, manager].map(getAvailableTitles)).toEqual([['Mop'], ['Mop'], []]);
  });

  it('omits a task that was taken', () => {
    ana.edit('task', createTask('Mop', null, { groupId, assigneeId: null }), { take: true });
    expect(getAvailableTitles(ben)).toEqual([]);
  });

  it('omits the next instance of a repeat until it opens', () => {
    ana.complete(
      createTask('Mop', '01-04 12:00', { groupId, assigneeId: null, repeatRule: 'daily' }),
    );
    expect(getAvailableTitles(ben)).toEqual([]);
    team.now = berlin('01-04 12:01');
    expect(getAvailableTitles(ben)).toEqual(['Mop']);
  });
});

describe('concernsIn', () => {
  const getConcerns = () =>
    concernsIn({ tasks: team.all('task'), requests: team.all('clientRequest') }, team.now);
  const formatConcerns = (concerns = getConcerns()) =>
    concerns.map(({ reason, title }) => `${reason}: ${title}`);
  const createRequest = (clientName, dueAt) =>
    manager.create('clientRequest', { clientName, dueAt: berlin(dueAt) });

  it('lists overdue tasks, oldest deadline first', () => {
    createTask('Mop', '01-04 07:00');
    createTask('Dust', '01-03 07:00');
    createTask('Sweep', '01-04 09:00');
    expect(formatConcerns()).toEqual(['overdue: Dust', 'overdue: Mop']);
  });

  it('omits a task that was completed before its deadline', () => {
    ana.complete(createTask('Mop', '01-04 17:00'));
    team.now = berlin('01-04 17:01');
    expect(formatConcerns()).toEqual([]);
  });

  it("omits an employee's personal task", () => {
    ana.create('task', { title: 'Call home', assigneeId: ana.id, deadline: berlin('01-04 07:00') });
    expect(formatConcerns()).toEqual([]);
  });

  it('lists a task once, under its highest-priority reason', () => {
    ana.create('activity', {
      taskId: createTask('Mop', '01-04 07:00'),
      kind: 'stuck',
      text: 'No soap',
    });
    expect(formatConcerns()).toEqual(['stuck: Mop']);
  });

  it('lists an unassigned task, but not an unassigned subtask', () => {
    const parentTaskId = createTask('Mop', null, { assigneeId: null });
    createTask('Fill bucket', null, { assigneeId: null, parentTaskId });
    expect(formatConcerns()).toEqual(['unassigned: Mop']);
  });

  it('lists a task from its third postponement', () => {
    const taskId = createTask('Mop', '01-04 12:00');
    const postponeTask = (deadline) => ana.edit('task', taskId, { postponedTo: berlin(deadline) });
    ['01-05 12:00', '01-06 12:00'].forEach(postponeTask);
    expect(formatConcerns()).toEqual([]);
    postponeTask('01-07 12:00');
    expect(formatConcerns()).toEqual(['postponed: Mop']);
  });

  it('lists requests due within two days that have no task', () => {
    createRequest('Near', '01-06 08:00');
    createRequest('Far', '01-06 08:01');
    createTask('Fix sink', null, { requestId: createRequest('Planned', '01-05 08:00') });
    expect(formatConcerns()).toEqual(['unplanned: Near']);
  });

  it('lists a request whose tasks are all done', () => {
    ana.complete(
      createTask('Fix sink', null, { requestId: createRequest('Harbour', '01-20 08:00') }),
    );
    expect(formatConcerns()).toEqual(['ready: Harbour']);
  });

  it('leadingConcerns keeps one of each reason before a second of any', () => {
    ['01-01', '01-02', '01-03'].forEach((day) => createTask(day, `${day} 07:00`));
    createTask('Mop', null, { assigneeId: null });
    expect(formatConcerns(leadingConcerns(getConcerns(), 3))).toEqual([
      'overdue: 01-01',
      'overdue: 01-02',
      'unassigned: Mop',
    ]);
  });
});

describe('teamDay', () => {
  function getTeamDay(day = '2027-01-04') {
    const [members, tasks, shifts, daysOff] = ['member', 'task', 'shift', 'dayOff'].map(team.all);
    return teamDay(
      { members, tasks, shifts, daysOff },
      { day, zone: 'Europe/Berlin', now: team.now },
    );
  }
  const getMemberDay = ({ id }, day) =>
    getTeamDay(day).people.find(({ memberId }) => memberId === id);

  it("includes overdue, started and undated tasks in today's", () => {
    createTask('Undated', null);
    createTask('Tomorrow', '01-05 00:00');
    createTask('Today', '01-04 23:59');
    createTask('Overdue', '01-02 12:00');
    ana.edit('task', createTask('Started', '01-08 12:00'), { status: 'in_progress' });
    expect(getTitles(getMemberDay(ana).tasks)).toEqual(['Overdue', 'Today', 'Started', 'Undated']);
  });

  it('includes only the tasks due on another day, in the workspace time zone', () => {
    createTask('Undated', null);
    createTask('Today', '01-04 23:59');
    createTask('Tomorrow', '01-05 00:00');
    expect(getTitles(getMemberDay(ana, '2027-01-05').tasks)).toEqual(['Tomorrow']);
  });

  it('counts completed tasks as progress and ignores cancelled ones', () => {
    ana.complete(createTask('Done', '01-04 09:00'));
    createTask('Open', '01-04 12:00');
    manager.edit('task', createTask('Cancelled', '01-04 12:00'), { status: 'cancelled' });
    expect(getMemberDay(ana)).toMatchObject({
      finished: 1,
      tasks: [{ title: 'Open' }, { title: 'Done' }],
    });
  });

  it('reports the most recently started task as current', () => {
    ana.edit('task', createTask('First', '01-04 10:00'), { status: 'in_progress' });
    team.now = berlin('01-04 09:00');
    ana.edit('task', createTask('Second', '01-04 12:00'), { status: 'in_progress' });
    expect(getMemberDay(ana).current.title).toBe('Second');
  });

  it('lists unassigned tasks separately', () => {
    createTask('Mop', '01-04 12:00', { assigneeId: null });
    expect(getTitles(getTeamDay().unassigned)).toEqual(['Mop']);
  });

  it.each([
    ['01-04 08:59', 'expected'],
    ['01-04 09:00', 'working'],
    ['01-04 17:00', 'finished'],
  ])('at %s reports attendance for a 09:00-17:00 shift as %s', (now, expected) => {
    plan(team, ana, '01-04 09:00-17:00');
    team.now = berlin(now);
    expect(getMemberDay(ana).attendance).toBe(expected);
  });

  it('reports an overnight shift as working after midnight', () => {
    plan(team, ana, '01-04 20:00-04:00');
    team.now = berlin('01-05 01:00');
    expect(getMemberDay(ana, '2027-01-05').attendance).toBe('working');
  });

  it('reports a day off only once it is approved', () => {
    const day = '2027-01-06';
    const dayOffId = ana.create('dayOff', { memberId: ana.id, startDay: day, endDay: day });
    expect(getMemberDay(ana, day).attendance).toBe('noShift');
    manager.edit('dayOff', dayOffId, { status: 'approved' });
    expect(getMemberDay(ana, day).attendance).toBe('dayOff');
  });

  it('summarizeTeamDay counts assigned and unassigned tasks', () => {
    ana.complete(createTask('Done', '01-04 09:00'));
    ana.edit('task', createTask('Started', '01-04 12:00'), { status: 'in_progress' });
    createTask('Overdue', '01-04 07:00', { assigneeId: null });
    expect(summarizeTeamDay(getTeamDay(), team.now)).toEqual({
      taskCount: 3,
      finishedCount: 1,
      inProgressCount: 1,
      overdueCount: 1,
    });
  });

  it.each([
    ['08:30', '08:45', 'Mop'],
    ['10:00', '16:00', 'Mop'],
    ['10:00', '17:30', undefined],
    ['17:15', '17:30', 'Mop'],
  ])(
    'getActiveTask for a 09:00-17:00 shift, started %s, at %s returns %s',
    (startTime, time, expected) => {
      plan(team, ana, '01-04 09:00-17:00');
      team.now = berlin(`01-04 ${startTime}`);
      ana.edit('task', createTask('Mop', null), { status: 'in_progress' });
      team.now = berlin(`01-04 ${time}`);
      const clock = { dayStartAt: berlin('01-04 00:00'), now: team.now };
      expect(getActiveTask(getMemberDay(ana), clock)?.title).toBe(expected);
    },
  );

  it('sorts members on shift first', () => {
    plan(team, ben, '01-04 07:00-15:00');
    expect(getTeamDay().people[0].memberId).toBe(ben.id);
  });
});

describe('getPendingOnboardingSteps', () => {
  const getSteps = ({ id }) =>
    getPendingOnboardingSteps(team.rows, team.get('member', id), team.now);

  it('lists the steps that the owner has not done', () => {
    expect(getSteps(team.owner)).toEqual(['task', 'shift']);
    createTask('Mop', null);
    expect(getSteps(team.owner)).toEqual(['shift']);
  });

  it('lists none for a manager', () => {
    expect(getSteps(manager)).toEqual([]);
  });

  it('lists none once the workspace is over 30 days old', () => {
    team.now = berlin('02-04 08:00');
    expect(getSteps(team.owner)).toEqual([]);
  });
});
