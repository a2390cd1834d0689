import { beforeEach, expect, it } from 'vitest';
import { editRow, finishShift, shiftsToCover } from '../../index';
import { plan } from '../../test/shifts';
import { berlin, createTeam } from '../../test/team';

let team, owner, manager, ana, ben, id;
const shift = () => team.get('shift', id);
const toCover = () => shiftsToCover(team.all('shift'), team.now).map((row) => row.id);

beforeEach(() => {
  ({ owner, manager, ana, ben } = team = createTeam());
  id = plan(team, ana, '01-11 09:00-17:00');
});

it('leaves a swap with its member until it is approved, and then tells both', () => {
  ana.edit('shift', id, { status: 'swap_requested', coverById: ben.id });
  expect(shift()).toMatchObject({ memberId: ana.id, status: 'swap_requested' });
  expect([owner, manager, ben, ana].map((person) => person.heard('swap_asked'))).toEqual([
    1, 1, 1, 0,
  ]);

  manager.edit('shift', id, { memberId: ben.id });
  expect(shift()).toMatchObject({ memberId: ben.id, status: 'planned', coverById: null });
  expect([ana.heard('swap_approved'), ben.heard('shift_added')]).toEqual([1, 1]);
  expect(toCover()).toEqual([]);
});

it('notifies the new member of a reassigned shift separately from their other shifts', () => {
  plan(team, ben, '01-12 09:00-17:00');
  manager.edit('shift', id, { memberId: ben.id });
  expect(ben.heard('shift_added')).toBe(2);
});

it('tells a colleague who is suggested later', () => {
  ana.edit('shift', id, { status: 'swap_requested' });
  ana.edit('shift', id, { coverById: ben.id });
  expect(ben.heard('swap_asked')).toBe(1);
});

it('makes a refused swap planned, and drops its offers', () => {
  ana.edit('shift', id, { status: 'swap_requested' });
  ben.edit('shift', id, { offerCover: true });
  expect([manager.heard('cover_offered'), ana.heard('cover_offered')]).toEqual([1, 1]);
  manager.edit('shift', id, { status: 'planned' });
  expect(shift()).toMatchObject({ memberId: ana.id, coverOfferIds: [] });
  expect(ana.heard('swap_refused')).toBe(1);
});

it('takes offers only from colleagues who are free, and lets them withdraw', () => {
  const offer = editRow('shift', id, { offerCover: true });
  expect(manager.refusal(offer)).toBe('covered');
  ana.edit('shift', id, { status: 'swap_requested' });
  expect(ana.refusal(offer)).toBe('own_cover');
  ben.do(offer);
  ben.edit('shift', id, { offerCover: false });
  expect(shift()).toMatchObject({ coverById: null, coverOfferIds: [] });
  plan(team, ben, '01-11 16:00-20:00');
  expect(ben.refusal(offer)).toBe('shift_overlap');
});

it('keeps a declined shift under Needs cover until it is reassigned', () => {
  ana.edit('shift', id, { status: 'declined' });
  expect(manager.heard('shift_declined')).toBe(1);
  expect(ana.refusal(editRow('shift', id, { status: 'planned' }))).toBe('role');
  expect(toCover()).toEqual([id]);
  manager.edit('shift', id, { memberId: ben.id });
  expect(toCover()).toEqual([]);
});

it('needs cover for someone who has left, even after the shift is moved', () => {
  owner.edit('member', ana.id, { active: false });
  manager.edit('shift', id, { endAt: berlin('01-11 18:00') });
  expect(toCover()).toEqual([id]);
});

it('finishes a shift only by its ending', () => {
  expect(manager.refusal(editRow('shift', id, { status: 'done' }))).toBe('skipped_state');
  team.run(null, (tx) => finishShift(tx, id));
  expect(shift().status).toBe('planned');
  team.now = berlin('01-11 17:00');
  team.run(null, (tx) => finishShift(tx, id));
  expect(shift().status).toBe('done');
  expect(ana.refusal(editRow('shift', id, { status: 'declined' }))).toBe('skipped_state');
});
