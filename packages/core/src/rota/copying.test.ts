import { beforeEach, expect, it } from 'vitest';
import { planWeekCopy } from '../index';
import { calendar, giveDayOff, plan, span } from '../test/shifts';
import { createTeam } from '../test/team';

let team, ana, ben;
beforeEach(() => void ({ ana, ben } = team = createTeam()));
const copyInto = (day, others) => planWeekCopy(team.rows, { day, calendar, ...others });

it('keeps wall-clock times across a clock change', () => {
  plan(team, ana, '03-22 09:00-17:00', { note: 'Opens up' });
  plan(team, ana, '03-27 22:00-06:00');
  expect(copyInto('2027-03-29').copies).toMatchObject([
    { ...span('03-29 09:00-17:00'), note: 'Opens up' },
    span('04-03 22:00-06:00'),
  ]);
});

it('tells each person once, and adds nothing a second time', () => {
  for (const day of ['05', '06', '07']) plan(team, ana, `01-${day} 09:00-17:00`);
  for (const copy of copyInto('2027-01-11').copies) team.manager.create('shift', copy);
  const news = ana.notices().filter(({ details }) => details.startDay === '2027-01-11');
  expect(news).toMatchObject([{ kind: 'shift_added', details: { count: 3 } }]);
  expect(copyInto('2027-01-11')).toEqual({ copies: [], skipped: [], alreadyPlanned: 3 });
});

it('says why it skips each shift', () => {
  const cara = team.hire('Cara', 'employee');
  plan(team, cara, '01-05 09:00-17:00');
  team.owner.edit('member', cara.id, { active: false });
  ana.edit('shift', plan(team, ana, '01-06 09:00-17:00'), { status: 'declined' });
  plan(team, ana, '01-07 09:00-17:00');
  plan(team, ana, '01-14 16:00-20:00');
  plan(team, ben, '01-08 09:00-17:00');
  giveDayOff(team, ben, '2027-01-15');

  expect(copyInto('2027-01-11')).toMatchObject({
    copies: [],
    skipped: [
      { why: 'left' },
      { why: 'declined' },
      { why: 'overlap', clash: span('01-14 16:00-20:00') },
      { why: 'day_off' },
    ],
  });
  expect(copyInto('2027-01-11', { overDaysOff: true }).copies).toMatchObject([
    { memberId: ben.id },
  ]);
});

it('skips hours that the member has declined in the target week', () => {
  plan(team, ana, '01-05 09:00-17:00');
  ana.edit('shift', plan(team, ana, '01-12 09:00-17:00'), { status: 'declined' });
  expect(copyInto('2027-01-11')).toMatchObject({ copies: [], skipped: [{ why: 'declined' }] });
});

it('skips a night that a clock change makes too long', () => {
  plan(team, ana, '10-23 19:00-11:00');
  expect(copyInto('2027-10-25').skipped).toMatchObject([{ why: 'clock_change' }]);
});

it('copies only the shifts that belong to the given group', () => {
  const barId = team.manager.create('group', { name: 'Bar', memberIds: [ana.id] });
  const terraceId = team.manager.create('group', { name: 'Terrace', memberIds: [ana.id] });
  plan(team, ana, '01-05 09:00-17:00', { note: 'Member, no group' });
  plan(team, ana, '01-06 09:00-17:00', { note: 'Member, other group', groupId: terraceId });
  plan(team, ben, '01-07 09:00-17:00', { note: 'Non-member, this group', groupId: barId });
  plan(team, ben, '01-08 09:00-17:00', { note: 'Non-member, no group' });

  const { copies } = copyInto('2027-01-11', { group: team.get('group', barId) });
  expect(copies.map(({ note }) => note)).toEqual(['Member, no group', 'Non-member, this group']);
});
