import { randomUUID } from 'node:crypto';
import { noticeRow } from '@crewlark/core';
import { fireEvent, screen } from '@testing-library/react-native';
import { memberWith, NOW, press, receiveRows, renderApp, rowOf } from '../../../test/renderApp';
import { getNoticeLink } from './getNoticeLink';

const me = memberWith('owner', 'Olivia Hart');
const manager = memberWith('manager', 'Maya Reyes');

const createNotice = (fields) =>
  rowOf(noticeRow, {
    memberId: me.id,
    actorId: manager.id,
    kind: 'task_assigned',
    taskId: randomUUID(),
    details: { title: 'Mop' },
    ...fields,
  });

const renderWithNotices = (notices, options) =>
  renderApp({ me, rows: { member: [manager], notice: notices }, ...options });

describe('inbox', () => {
  it('marks one notice read', async () => {
    await renderWithNotices([createNotice(), createNotice({ kind: 'task_commented' })], {
      path: '/notices',
    });
    await press('button', 'Mark as read: Maya commented');
    await press('button', 'Back');
    expect(screen.getByRole('button', { name: 'Notices, 1' })).toBeOnTheScreen();
  });

  it('marks all notices read', async () => {
    await renderWithNotices([createNotice(), createNotice()], { path: '/notices' });
    await press('button', 'Mark all as read');
    expect(screen.queryByText('New')).toBeNull();
    expect(screen.getAllByText('Maya assigned you a task')).toHaveLength(2);
  });

  it('hides a kind that is turned off in the settings', async () => {
    await renderWithNotices([createNotice()], { path: '/notices' });
    await press('button', 'Choose your notices');
    fireEvent(screen.getByLabelText('A task is assigned to me'), 'valueChange', false);
    await press('button', 'Back');
    expect(screen.getByText('Nothing new')).toBeOnTheScreen();
  });
});

describe('NoticeWatcher', () => {
  let notifier;
  beforeEach(() => {
    notifier = { register: jest.fn().mockResolvedValue(null), show: jest.fn() };
  });

  it('shows only a newly synced notice, once', async () => {
    await renderWithNotices([createNotice({ kind: 'task_overdue' })], { notifier });
    const notice = createNotice();
    await receiveRows({ notice: [notice] });
    await receiveRows({ notice: [{ ...notice }] });
    expect(notifier.register).toHaveBeenCalledTimes(1);
    expect(notifier.show.mock.calls).toEqual([['Maya assigned you a task', 'Mop']]);
  });

  it('skips read and muted notices', async () => {
    await renderWithNotices([], { notifier, me: { ...me, mutedNotices: ['task_overdue'] } });
    await receiveRows({
      notice: [createNotice({ read: true }), createNotice({ kind: 'task_overdue' })],
    });
    expect(notifier.show).not.toHaveBeenCalled();
  });

  it('summarizes more than three notices', async () => {
    await renderWithNotices([], { notifier });
    await receiveRows({ notice: Array.from({ length: 4 }, () => createNotice()) });
    expect(notifier.show.mock.calls).toEqual([['4 new notices', 'Cafe Aurora']]);
  });
});

describe('getNoticeLink', () => {
  const nav = { link: (...route) => route };
  const format = { dayOf: (instant) => instant.slice(0, 10) };
  const startAt = '2027-03-17T08:00:00.000Z';

  it.each([
    ['task_overdue', { taskId: 'id' }, ['Task', { id: 'id' }]],
    ['request_ready', { requestId: 'id' }, ['Request', { id: 'id' }]],
    ['swap_asked', { shiftId: 'id' }, ['Shift', { id: 'id' }]],
    ['shift_removed', { shiftId: 'id', details: { startAt } }, ['Shifts', { week: '2027-03-17' }]],
    [
      'shift_added',
      { shiftId: 'id', details: { startAt, count: 2 } },
      ['Shifts', { week: '2027-03-17' }],
    ],
    ['days_off_approved', {}, ['DaysOff']],
    ['points_awarded', {}, ['Statement', { month: '2027-03' }]],
  ])('links %s to its subject', (kind, fields, expected) => {
    const notice = { kind, createdAt: NOW, details: {}, ...fields };
    expect(getNoticeLink(notice, nav, format)).toEqual(expected);
  });
});
