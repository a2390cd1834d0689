import { beforeEach, describe, expect, it } from 'vitest';
import { confirmShift, deleteRow, editRow, HOUR, shiftLength } from '../../index';
import { newShift, plan, span } from '../../test/shifts';
import { berlin, createTeam } from '../../test/team';

let team, manager, ana, ben;
beforeEach(() => void ({ manager, ana, ben } = team = createTeam()));

describe('times', () => {
  it('reads an end before the start as the next day', () => {
    const shift = team.get('shift', plan(team, ana, '01-11 19:00-09:00'));
    expect(shift.endAt).toBe(berlin('01-12 09:00'));
    expect(shiftLength(shift)).toBe(14 * HOUR);
  });

  it.each([
    ['01-11 19:00-11:00', undefined],
    ['01-11 19:00-11:01', 'shift_too_long'],
    ['01-11 09:00-09:00', 'ends_before_start'],
    // The 16 hours are elapsed time, on the nights when the clocks change too.
    ['03-27 19:00-12:00', undefined],
    ['10-30 19:00-11:00', 'shift_too_long'],
  ])('%s gives %s', (when, reason) => {
    expect(manager.refusal(newShift(ana, when))).toBe(reason);
  });

  it('takes wall times in the workspace’s zone', () => {
    expect(span('07-05 09:00-17:00').startAt).toBe('2027-07-05T07:00:00.000Z');
  });
});

describe('overlap', () => {
  it('names the shift that is in the way, and lets shifts touch', () => {
    plan(team, ana, '01-11 07:00-11:00');
    const id = plan(team, ana, '01-11 13:00-17:00');
    expect(manager.attempt(newShift(ana, '01-11 16:00-19:00')).error).toMatchObject({
      code: 'shift_overlap',
      details: { shift: { id, ...span('01-11 13:00-17:00') } },
    });
    expect(manager.refusal(newShift(ana, '01-11 11:00-13:00'))).toBeUndefined();
  });

  it.each([
    ['01-11 09:00-17:00', '01-11 16:00-20:00', 'shift_overlap'],
    ['01-11 01:00-06:00', '01-11 21:00-03:00', undefined],
    ['01-11 06:00-09:00', '01-11 18:00-21:00', undefined],
    ['01-11 19:00-11:00', '01-12 10:59-12:00', 'shift_overlap'],
    ['01-12 02:00-03:00', '01-11 22:00-06:00', 'shift_overlap'],
  ])('%s and then %s gives %s', (first, second, reason) => {
    plan(team, ana, first);
    expect(manager.refusal(newShift(ana, second))).toBe(reason);
    expect(manager.refusal(newShift(ben, second))).toBeUndefined();
  });

  it('ignores a declined shift until it is given back', () => {
    const id = plan(team, ana, '01-11 09:00-17:00');
    ana.edit('shift', id, { status: 'declined' });
    plan(team, ana, '01-11 12:00-20:00');
    expect(manager.refusal(editRow('shift', id, { status: 'planned' }))).toBe('shift_overlap');
  });

  it('is checked when a shift is reassigned without a request', () => {
    const id = plan(team, ana, '01-11 09:00-17:00');
    const bens = plan(team, ben, '01-11 16:00-20:00');
    const toBen = editRow('shift', id, { memberId: ben.id });
    expect(manager.refusal(toBen)).toBe('shift_overlap');
    manager.do([toBen, editRow('shift', bens, { memberId: ana.id })]);
    expect(team.get('shift', id).memberId).toBe(ben.id);
  });
});

describe('changes', () => {
  it('makes a moved shift planned again, and tells its member', () => {
    const id = plan(team, ana, '01-11 09:00-17:00');
    ana.do(confirmShift(team.get('shift', id)));
    manager.edit('shift', id, { note: 'Opens up' });
    expect(team.get('shift', id).status).toBe('confirmed');
    manager.edit('shift', id, span('01-11 10:00-17:00'));
    expect(team.get('shift', id).status).toBe('planned');
    expect(ana.heard('shift_changed')).toBe(1);
  });

  it('refuses a confirmation of times that have since moved', () => {
    const id = plan(team, ana, '01-11 09:00-17:00');
    const offline = confirmShift(team.get('shift', id));
    manager.edit('shift', id, span('01-11 06:00-14:00'));
    expect(ana.refusal(offline)).toBe('shift_moved');
  });

  it('marks as urgent only news of the next 24 hours', () => {
    manager.edit('shift', plan(team, ana, '01-04 18:00-22:00'), span('01-08 18:00-22:00'));
    manager.remove('shift', plan(team, ana, '01-11 18:00-22:00'));
    const urgency = Object.fromEntries(ana.notices().map(({ kind, urgent }) => [kind, urgent]));
    expect(urgency).toMatchObject({ shift_changed: true, shift_removed: false });
  });

  it('leaves planning to managers', () => {
    const id = plan(team, ana, '01-11 09:00-17:00');
    expect(ana.refusal(newShift(ana, '01-12 09:00-17:00'))).toBe('role');
    expect(ana.refusal(editRow('shift', id, span('01-11 10:00-17:00')))).toBe('role');
    expect(ana.refusal(editRow('shift', id, { memberId: ben.id }))).toBe('role');
    expect(ana.refusal(deleteRow('shift', id))).toBe('role');
    expect(ben.refusal(editRow('shift', id, { status: 'declined' }))).toBe('gone');
  });
});
