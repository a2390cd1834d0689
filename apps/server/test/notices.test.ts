import { DAY, HOUR, instantAt, MINUTE, plusDays, plusTime } from '@crewlark/core';
import pg from 'pg';
import { beforeEach, describe, expect, it, onTestFinished, vi } from 'vitest';
import { startMailbox } from '../../../e2e/support/mailbox';
import { createReminders } from '../src/jobs/createReminders';
import { mailNotices, startUrgentMailer } from '../src/jobs/mailNotices';
import { createSmtpMailer } from '../src/mail/smtpMailer';
import { createRuntime } from '../src/runtime';
import { createTeam } from './support/people';
import { useServer } from './support/server';

const server = useServer();
const TODAY = '2027-03-10';
const getInstant = (time, dayOffset = 0) =>
  instantAt(plusDays(TODAY, dayOffset), time, 'Europe/Berlin');

let owner, manager, ana;
beforeEach(async () => {
  server.travelTo(getInstant('15:00'));
  ({ owner, manager, ana } = await createTeam(server));
  server.mail.length = 0;
});

const assignTask = (fields) =>
  manager.create('task', { title: 'Mop', assigneeId: ana.id, ...fields });
const getMail = (person) => server.mail.filter(({ to }) => to === person.email);
const getSubjects = (person) => getMail(person).map(({ subject }) => subject);

async function getNoticeKinds(person) {
  await person.refresh();
  return (await person.all('notice')).map(({ kind }) => kind).sort();
}

function mailNoticesAfter(delayMs, runtime = server.runtime) {
  server.travelBy(delayMs);
  return mailNotices(runtime);
}

function createRemindersAt(time, dayOffset) {
  server.travelTo(getInstant(time, dayOffset));
  return createReminders(server.runtime);
}

/** A runtime with its own pool and event emitter, like that of a second server process. */
function createSecondRuntime() {
  const { settings } = server.runtime;
  const pool = new pg.Pool({ connectionString: settings.DATABASE_URL });
  onTestFinished(() => pool.end());
  return createRuntime(settings, server.runtime, pool);
}

describe('reminders', () => {
  it('creates one due-soon and one overdue notice', async () => {
    await assignTask({ deadline: getInstant('17:00') });
    await createRemindersAt('15:50');
    expect(await getNoticeKinds(ana)).toEqual(['task_assigned']);
    for (const time of ['16:01', '16:30', '17:01', '18:00']) await createRemindersAt(time);
    expect(await getNoticeKinds(ana)).toEqual(['task_assigned', 'task_due_soon', 'task_overdue']);
  });

  it('creates none for a task due at 17:00 and done at 15:00', async () => {
    const taskId = await assignTask({ deadline: getInstant('17:00') });
    for (const status of ['in_progress', 'done']) await ana.edit('task', taskId, { status });
    for (const time of ['16:30', '17:01']) await createRemindersAt(time);
    expect(await getNoticeKinds(ana)).toEqual(['task_assigned']);
  });

  it('creates another for a postponed deadline', async () => {
    const taskId = await assignTask({ deadline: getInstant('15:30') });
    await createRemindersAt('15:05');
    await ana.edit('task', taskId, { postponedTo: getInstant('18:00') });
    await createRemindersAt('17:30');
    expect(await getNoticeKinds(ana)).toEqual(['task_assigned', 'task_due_soon', 'task_due_soon']);
  });

  it('defers a date-only deadline until the next morning', async () => {
    await assignTask({ deadline: getInstant('23:59') });
    await createRemindersAt('23:30');
    await createRemindersAt('00:30', 1);
    expect(await getNoticeKinds(ana)).toEqual(['task_assigned']);
    await createRemindersAt('08:00', 1);
    expect(await getNoticeKinds(ana)).toEqual(['task_assigned', 'task_overdue']);
  });

  it('creates one notice when two servers run the job concurrently', async () => {
    await assignTask({ deadline: getInstant('15:30') });
    await Promise.all([createReminders(server.runtime), createReminders(createSecondRuntime())]);
    expect(await getNoticeKinds(ana)).toEqual(['task_assigned', 'task_due_soon']);
  });
});

describe('digest e-mail', () => {
  it('gives the assignee one unread notice and later one e-mail, and the assigner none', async () => {
    await assignTask({ deadline: getInstant('17:00') });
    expect(await ana.all('notice')).toMatchObject([{ kind: 'task_assigned', read: false }]);
    expect(await manager.all('notice')).toEqual([]);
    await mailNoticesAfter(10 * MINUTE);
    await mailNoticesAfter(2 * HOUR);
    expect(getSubjects(ana)).toEqual([
      expect.stringMatching(/^Max Manager assigned you a task: Mop · Wed,? 10 March, 17:00$/),
    ]);
    expect(getSubjects(manager)).toEqual([]);
  });

  it('is not sent in the first 10 minutes', async () => {
    await assignTask();
    await mailNoticesAfter(9 * MINUTE);
    expect(getMail(ana)).toEqual([]);
  });

  it('combines unread notices', async () => {
    await assignTask({ title: 'Mop' });
    await assignTask({ title: 'Dust' });
    await mailNoticesAfter(10 * MINUTE);
    expect(getMail(ana)).toMatchObject([
      { subject: '2 new notices in Corner Café', text: expect.stringMatching(/Dust.*Mop/s) },
    ]);
  });

  it('is sent at most once an hour', async () => {
    await assignTask();
    await mailNoticesAfter(10 * MINUTE);
    await assignTask();
    await mailNoticesAfter(58 * MINUTE);
    expect(getMail(ana)).toHaveLength(1);
    await mailNoticesAfter(2 * MINUTE);
    expect(getMail(ana)).toHaveLength(2);
  });

  it.each([
    [
      'the notice is read',
      async () => ana.edit('notice', (await ana.all('notice'))[0].id, { read: true }),
    ],
    ['e-mail is disabled', () => ana.edit('member', ana.id, { mailNotices: false })],
    ['the kind is muted', () => ana.edit('member', ana.id, { mutedNotices: ['task_assigned'] })],
    ['the member is deactivated', () => owner.edit('member', ana.id, { active: false })],
    ['the task is cancelled', (taskId) => manager.edit('task', taskId, { status: 'cancelled' })],
    ['the notice is two days old', () => server.travelBy(2 * DAY)],
  ])('is not sent once %s', async (_, applyChange) => {
    await applyChange(await assignTask());
    await mailNoticesAfter(10 * MINUTE);
    expect(getMail(ana)).toEqual([]);
  });

  it("uses the member's language", async () => {
    await ana.edit('member', ana.id, { language: 'es' });
    await assignTask();
    await mailNoticesAfter(10 * MINUTE);
    expect(getSubjects(ana)).toEqual(['Max Manager te asignó una tarea: Mop']);
  });

  it('is retried with a backoff after a failure', async () => {
    await assignTask();
    const mailer = { send: vi.fn().mockRejectedValue(new Error('SMTP connection refused')) };
    await mailNoticesAfter(10 * MINUTE, { ...server.runtime, mailer });
    await mailNoticesAfter(0);
    expect(getMail(ana)).toHaveLength(0);
    await mailNoticesAfter(MINUTE);
    expect(getMail(ana)).toHaveLength(1);
  });

  it('is sent once when two servers run the job concurrently', async () => {
    await assignTask();
    server.travelBy(10 * MINUTE);
    await Promise.all([mailNotices(server.runtime), mailNotices(createSecondRuntime())]);
    expect(getMail(ana)).toHaveLength(1);
  });

  it('delivers user text over SMTP as text, in the subject and in the HTML', async () => {
    const mailbox = await startMailbox();
    onTestFinished(mailbox.close);
    const mailer = createSmtpMailer({ ...server.runtime.settings, SMTP_URL: mailbox.url });
    await ana.create('activity', { taskId: await assignTask(), text: '<b>Café</b>\nSecond line' });
    await mailNoticesAfter(10 * MINUTE, { ...server.runtime, mailer });

    const mail = (await mailbox.read()).find(({ to }) => to === manager.email);
    expect(mail.subject).toBe('Ana commented: Mop · “<b>Café</b> Second line”');
    expect(mail.html).toContain('&lt;b&gt;Café&lt;/b&gt;');
  });
});

describe('urgent e-mail', () => {
  const reportStuck = (taskId) =>
    ana.create('activity', { taskId, kind: 'stuck', text: 'No soap' });

  function createShift(startAt) {
    return manager.create('shift', {
      memberId: ana.id,
      startAt,
      endAt: plusTime(startAt, 4 * HOUR),
    });
  }

  async function runWithUrgentMailer(applyChange) {
    const urgentMailer = startUrgentMailer(server.runtime);
    await applyChange();
    await urgentMailer.stop();
  }

  it('sends "I can\'t finish this" to the managers without waiting for the job', async () => {
    const taskId = await assignTask();
    await runWithUrgentMailer(() => reportStuck(taskId));
    const expected = ['Ana can’t finish a task: Mop · “No soap”'];
    expect([owner, manager, ana].map(getSubjects)).toEqual([expected, expected, []]);
  });

  it('is not repeated by the digest', async () => {
    const taskId = await assignTask();
    await runWithUrgentMailer(() => reportStuck(taskId));
    await mailNoticesAfter(10 * MINUTE);
    expect(getMail(manager)).toHaveLength(1);
  });

  it('ignores the hourly limit', async () => {
    await assignTask();
    await mailNoticesAfter(10 * MINUTE);
    await runWithUrgentMailer(() => createShift(getInstant('18:00')));
    expect(getMail(ana)).toHaveLength(2);
  });

  it.each([
    ['14:00', 1],
    ['16:00', 0],
  ])('for a shift moved to %s tomorrow sends %i at 15:00 today', async (time, expectedCount) => {
    const shiftId = await createShift(getInstant('17:00', 1));
    await runWithUrgentMailer(() =>
      manager.edit('shift', shiftId, { startAt: getInstant(time, 1) }),
    );
    expect(getMail(ana)).toHaveLength(expectedCount);
  });
});
