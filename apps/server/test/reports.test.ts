import { randomUUID } from 'node:crypto';
import { createRow, shiftSpan } from '@crewlark/core';
import { beforeAll, describe, expect, it } from 'vitest';
import { createTeam } from './support/people';
import { newJpeg, startedTask, upload } from './support/proof';
import { useServer } from './support/server';

const server = useServer();
// Berlin moves from +01:00 to +02:00 on Sunday 28 March, at 02:00.
const week = { from: '2027-03-22', to: '2027-03-28' };
const zeroCounts = { onTime: 0, noDeadline: 0, late: 0, overdue: 0, rejected: 0 };
let manager, ana, ben;

async function setClock(instant) {
  server.travelTo(instant);
  await Promise.all([manager, ana, ben].map((person) => person.refresh()));
}

const assignTask = (title, assignee, deadline) =>
  manager.create('task', { title, assigneeId: assignee?.id, deadline });

async function completeTask(person, taskId, instant) {
  await setClock(instant);
  await person.edit('task', taskId, { status: 'in_progress' });
  await person.edit('task', taskId, { status: 'done' });
}

async function submitProof(person, taskId, instant) {
  await setClock(instant);
  await upload(person, taskId, [await newJpeg()]).expect(200);
}

const planShift = (person, day, start, end) =>
  manager.create('shift', {
    memberId: person.id,
    ...shiftSpan(day, { start, end }, 'Europe/Berlin'),
  });

const requestReport = (path, query, person = manager) =>
  person.call('get', `/reports/${path}`).query({ ...week, ...query });

async function listEventTitles(query) {
  const { body } = await requestReport('events', query).expect(200);
  return body.events.map(({ title }) => title);
}

beforeAll(async () => {
  server.travelTo('2027-03-20T09:00+01:00');
  ({ manager, ana, ben } = await createTeam(server));

  await planShift(ana, '2027-03-21', '22:00', '06:00');
  await planShift(ana, '2027-03-22', '09:00', '16:30');
  await planShift(ana, '2027-03-27', '22:00', '06:00');
  await planShift(ben, '2027-03-28', '20:00', '04:00');
  const declinedShiftId = await planShift(ben, '2027-03-24', '09:00', '17:00');
  await ben.edit('shift', declinedShiftId, { status: 'declined' });

  const previousWeek = await assignTask('Previous week', ana, '2027-03-22T12:00:00+01:00');
  const firstMinutes = await assignTask('First minutes', ana, '2027-03-22T12:00:00+01:00');
  const dayLate = await assignTask('A day late', ana, '2027-03-22T12:00:00+01:00');
  const undated = await assignTask('Undated', ben, null);
  const lastMinutes = await assignTask('Last minutes', ana, '2027-03-28T23:59:00+02:00');
  const nextWeek = await assignTask('Next week', ana, '2027-03-28T23:59:00+02:00');
  await assignTask('Forgotten', ben, '2027-03-26T10:00:00+01:00');
  await assignTask('Unassigned', null, '2027-03-26T11:00:00+01:00');
  await assignTask('Not due yet', ben, '2027-03-30T10:00:00+02:00');
  const cancelled = await assignTask('Cancelled', ben, '2027-03-26T10:00:00+01:00');
  await manager.edit('task', cancelled, { status: 'cancelled' });
  const personal = await ana.create('task', { title: 'Personal' });
  const deadline = '2027-03-25T18:00:00+01:00';
  const redone = await startedTask(manager, ben, { title: 'Redone', deadline });
  const inReview = await startedTask(manager, ana, { title: 'In review', deadline });

  await completeTask(ana, previousWeek, '2027-03-21T23:50+01:00');
  await completeTask(ana, firstMinutes, '2027-03-22T00:10+01:00');
  await completeTask(ana, dayLate, '2027-03-23T09:00+01:00');
  await completeTask(ben, undated, '2027-03-23T10:00+01:00');
  await completeTask(ana, personal, '2027-03-23T11:00+01:00');
  await submitProof(ben, redone, '2027-03-24T15:00+01:00');
  await manager.edit('task', redone, { status: 'rejected', reviewComment: 'Still dirty' });
  await ben.edit('task', redone, { status: 'in_progress' });
  await submitProof(ben, redone, '2027-03-25T15:00+01:00');
  await submitProof(ana, inReview, '2027-03-25T16:00+01:00');
  await completeTask(ana, lastMinutes, '2027-03-28T23:50+02:00');
  await completeTask(ana, nextWeek, '2027-03-29T00:10+02:00');
  await manager.edit('task', redone, { status: 'done' });
});

describe('GET /reports/summary', () => {
  it('counts each outcome on its day in the workspace time zone', async () => {
    const { body } = await requestReport('summary').expect(200);
    expect(body.days).toEqual([
      { ...zeroCounts, day: '2027-03-22', onTime: 1 },
      { ...zeroCounts, day: '2027-03-23', late: 1, noDeadline: 1 },
      { ...zeroCounts, day: '2027-03-24', rejected: 1 },
      { ...zeroCounts, day: '2027-03-25', onTime: 1 },
      { ...zeroCounts, day: '2027-03-26', overdue: 2 },
      { ...zeroCounts, day: '2027-03-27' },
      { ...zeroCounts, day: '2027-03-28', onTime: 1 },
    ]);
  });

  it('totals outcomes and elapsed shift time per member', async () => {
    const { body } = await requestReport('summary').expect(200);
    expect(new Set(body.members)).toEqual(
      new Set([
        // 7.5 hours on Monday, and 7 in the night of the clock change.
        { ...zeroCounts, memberId: ana.id, onTime: 2, late: 1, plannedMs: 14.5 * 3_600_000 },
        {
          memberId: ben.id,
          onTime: 1,
          noDeadline: 1,
          late: 0,
          overdue: 1,
          rejected: 1,
          plannedMs: 8 * 3_600_000,
        },
        { ...zeroCounts, memberId: null, overdue: 1, plannedMs: 0 },
      ]),
    );
  });

  it('excludes other workspaces', async () => {
    const { owner } = await createTeam(server);
    const { body } = await requestReport('summary', {}, owner).expect(200);
    expect(body.members).toEqual([]);
  });
});

describe('GET /reports/events', () => {
  it.each([
    ['done', ['Last minutes', 'Redone', 'Undated', 'A day late', 'First minutes']],
    ['late', ['A day late']],
    ['overdue', ['Unassigned', 'Forgotten']],
  ])('lists the events of kind %s, latest first', async (kind, expected) => {
    expect(await listEventTitles({ kind })).toEqual(expected);
  });

  it('omits rejections unless kind asks for them', async () => {
    expect(await listEventTitles({ from: '2027-03-24', to: '2027-03-24' })).toEqual([]);
  });

  it('filters by member', async () => {
    expect(await listEventTitles({ kind: 'done', memberId: ben.id })).toEqual([
      'Redone',
      'Undated',
    ]);
  });

  it('filters by the absence of an assignee', async () => {
    expect(await listEventTitles({ memberId: 'unassigned' })).toEqual(['Unassigned']);
  });

  it('does not count a future deadline as overdue', async () => {
    expect(await listEventTitles({ from: '2027-03-30', to: '2027-03-30' })).toEqual([]);
  });

  it('returns each event on exactly one page', async () => {
    const { owner } = await createTeam(server);
    const taskIds = Array.from({ length: 101 }, () => randomUUID());
    const fields = { title: 'Overdue', deadline: '2027-03-26T10:00:00Z' };
    await owner.do(taskIds.map((id) => createRow('task', id, fields)));

    const { body: firstPage } = await requestReport('events', {}, owner);
    const { body: lastPage } = await requestReport('events', { page: firstPage.nextPage }, owner);
    const listedIds = [...firstPage.events, ...lastPage.events].map(({ taskId }) => taskId);
    expect(listedIds.sort()).toEqual(taskIds.sort());
    expect(lastPage.nextPage).toBeNull();
  });

  it('keeps a rejection and its comment after the task is approved', async () => {
    const { body } = await requestReport('events', { kind: 'rejected' }).expect(200);
    expect(body.events).toMatchObject([{ title: 'Redone', comment: 'Still dirty' }]);
  });
});

it('exports the done and open tasks of the range with their timing', async () => {
  const { text } = await requestReport('tasks.csv').expect(200);
  expect(
    text
      .trim()
      .split('\r\n')
      .map((line) => line.replaceAll('"', '')),
  ).toEqual([
    'Date,Task,Person,Group,Client,Status,Timing,Deadline,Finished,Postponements,Rejections',
    '2027-03-22,First minutes,Ana,,,Done,On time,2027-03-22T12:00+01:00,2027-03-22T00:10+01:00,0,0',
    '2027-03-23,A day late,Ana,,,Done,Late,2027-03-22T12:00+01:00,2027-03-23T09:00+01:00,0,0',
    '2027-03-23,Undated,Ben,,,Done,No deadline,,2027-03-23T10:00+01:00,0,0',
    '2027-03-25,Redone,Ben,,,Done,On time,2027-03-25T18:00+01:00,2027-03-25T15:00+01:00,0,1',
    '2027-03-25,In review,Ana,,,In review,On time,2027-03-25T18:00+01:00,2027-03-25T16:00+01:00,0,0',
    '2027-03-26,Forgotten,Ben,,,To do,Overdue,2027-03-26T10:00+01:00,,0,0',
    '2027-03-26,Unassigned,,,,To do,Overdue,2027-03-26T11:00+01:00,,0,0',
    '2027-03-28,Last minutes,Ana,,,Done,On time,2027-03-28T23:59+02:00,2027-03-28T23:50+02:00,0,0',
  ]);
});

describe.each(['summary', 'events', 'tasks.csv', 'hours.csv', 'points.csv'])('%s', (path) => {
  it('responds 403 to an employee', () => requestReport(path, {}, ana).expect(403));

  it.each([
    ['a missing day', { to: undefined }],
    ['an impossible day', { from: '2027-02-30' }],
    ['a reversed range', { to: '2027-03-21' }],
  ])('responds 400 to %s', (_, query) => requestReport(path, query).expect(400));
});

it.each([
  ['summary', 400],
  ['events', 400],
  ['tasks.csv', 200],
])('%s responds %i to a range of 367 days', (path, expectedStatus) =>
  requestReport(path, { from: '2027-01-01', to: '2028-01-02' }).expect(expectedStatus),
);
