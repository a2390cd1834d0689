import { randomUUID } from 'node:crypto';
import { beforeEach, expect, it } from 'vitest';
import { createRow, dayOffOn, deleteRow, editRow } from '../../index';
import { createTeam } from '../../test/team';

const days = { startDay: '2027-01-11', endDay: '2027-01-12' };
let team, manager, ana, ben, id;
beforeEach(() => {
  ({ manager, ana, ben } = team = createTeam());
  id = ana.create('dayOff', days);
});

it('counts days off once a manager approves them, the last day included', () => {
  expect(manager.heard('days_off_asked')).toBe(1);
  expect(dayOffOn(team, ana.id, '2027-01-12')).toBeUndefined();
  manager.edit('dayOff', id, { status: 'approved' });
  expect(ana.heard('days_off_approved')).toBe(1);
  expect(dayOffOn(team, ana.id, '2027-01-12').id).toBe(id);
  expect(dayOffOn(team, ana.id, '2027-01-13')).toBeUndefined();
});

it('lets employees neither approve nor act for others', () => {
  expect(ana.refusal(editRow('dayOff', id, { status: 'approved' }))).toBe('role');
  expect(ana.refusal(createRow('dayOff', randomUUID(), { ...days, status: 'approved' }))).toBe(
    'role',
  );
  expect(ana.refusal(createRow('dayOff', randomUUID(), { ...days, memberId: ben.id }))).toBe(
    'role',
  );
  expect(ben.refusal(deleteRow('dayOff', id))).toBe('gone');
});

it('asks again when an employee moves approved days', () => {
  manager.edit('dayOff', id, { status: 'approved' });
  ana.edit('dayOff', id, { endDay: '2027-01-20' });
  expect(team.get('dayOff', id).status).toBe('requested');
});

it('tells the member when a manager moves or cancels their days', () => {
  manager.edit('dayOff', id, { status: 'approved' });
  manager.edit('dayOff', id, { endDay: '2027-01-11' });
  manager.remove('dayOff', id);
  expect([ana.heard('days_off_approved'), ana.heard('days_off_declined')]).toEqual([2, 1]);
});

it.each([
  ['2027-01-10', 'ends_before_start'],
  ['2028-01-12', 'too_many_days_off'],
])('refuses a last day of %s', (endDay, reason) => {
  expect(ana.refusal(editRow('dayOff', id, { endDay }))).toBe(reason);
});
