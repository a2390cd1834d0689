import { describe, expect, it } from 'vitest';
import { formatNotice, getNoticeTopics, languages, noticeKinds } from '../index';

const createFormatter = (language) => ({
  language,
  deadline: (instant) => instant.slice(0, 16),
  dayAndTime: (instant) => instant.slice(0, 16),
  time: (instant) => instant.slice(11, 16),
  dayRange: (from, to) => `${from}/${to}`,
});

const formatInEnglish = (kind, details, actorName = 'Maya') =>
  formatNotice({ kind, details }, actorName, createFormatter('en'));

describe('formatNotice', () => {
  it('has a distinct title for every kind and language', () => {
    const titles = languages.flatMap((language) =>
      noticeKinds.map(
        (kind) => formatNotice({ kind, details: {} }, 'Maya', createFormatter(language)).title,
      ),
    );
    expect(new Set(titles).size).toBe(languages.length * noticeKinds.length);
  });

  it.each([
    ['points_awarded', 1, 'Maya gave you 1 point'],
    ['points_awarded', -5, 'Maya deducted 5 points'],
    ['proof_approved', 15, 'Your proof was approved (+15 points)'],
    ['proof_approved', 0, 'Your proof was approved'],
    ['task_postponed', 3, 'Maya postponed a task (3 times now)'],
    ['shift_added', 4, 'You have 4 new shifts'],
  ])('formats the title of %s with count %i', (kind, count, expected) => {
    expect(formatInEnglish(kind, { count }).title).toBe(expected);
  });

  it('uses Spanish quotation marks in Spanish', () => {
    const notice = { kind: 'task_commented', details: { text: 'Sin jabón' } };
    expect(formatNotice(notice, 'Maya', createFormatter('es')).body).toBe('«Sin jabón»');
  });

  const shift = {
    startAt: '2027-01-05T08:00:00Z',
    endAt: '2027-01-05T16:00:00Z',
    startDay: '2027-01-04',
  };

  it.each([
    ['task_commented', { title: 'Mop', text: 'No\n\nsoap' }, 'Mop · “No soap”'],
    ['task_overdue', { title: 'Mop', deadline: shift.endAt }, 'Mop · 2027-01-05T16:00'],
    ['shift_added', { ...shift, count: 1 }, '2027-01-05T08:00 – 16:00'],
    ['shift_added', { ...shift, count: 3 }, '2027-01-04/2027-01-10'],
    ['days_off_asked', { startDay: '2027-02-01', endDay: '2027-02-03' }, '2027-02-01/2027-02-03'],
  ])('formats the body of %s', (kind, details, expected) => {
    expect(formatInEnglish(kind, details).body).toBe(expected);
  });

  it('uses a fallback name for a deleted actor', () => {
    expect(formatInEnglish('task_commented', {}, null).title).toBe('Someone commented');
  });
});

describe('getNoticeTopics', () => {
  const getKinds = (role) => getNoticeTopics({ role }).flatMap(({ kinds }) => kinds);

  it('lists every kind once for a manager', () => {
    expect(getKinds('manager').toSorted()).toEqual(noticeKinds.toSorted());
  });

  it('omits manager-only kinds for an employee', () => {
    expect(getKinds('employee')).not.toContain('proof_waiting');
  });
});
