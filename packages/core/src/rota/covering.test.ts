import { beforeEach, expect, it } from 'vitest';
import { HOUR, shiftsOnDaysOff, substitutesFor, tasksDueDuring } from '../index';
import { calendar, giveDayOff, plan } from '../test/shifts';
import { berlin, createTeam } from '../test/team';

let team, owner, manager, ana, ben, id;
beforeEach(() => {
  ({ owner, manager, ana, ben } = team = createTeam());
  id = plan(team, ana, '01-11 09:00-17:00');
});

it('puts who offered first, then who is free with the fewest hours', () => {
  const [cara, dan] = ['Cara', 'Dan'].map((name) => team.hire(name, 'employee'));
  ana.edit('shift', id, { status: 'swap_requested', coverById: ben.id });
  const busy = plan(team, ben, '01-11 16:00-20:00');
  giveDayOff(team, cara, '2027-01-11');
  plan(team, dan, '01-12 09:00-17:00');
  owner.edit('shift', id, { offerCover: true });

  expect(substitutesFor(team.rows, team.get('shift', id), calendar)).toMatchObject([
    { memberId: owner.id, standing: 'offered' },
    { memberId: manager.id, worked: 0 },
    { memberId: dan.id, worked: 8 * HOUR },
    { memberId: cara.id, isOff: true },
    { memberId: ben.id, standing: 'suggested', clash: { id: busy } },
  ]);
});

it('finds the tasks that would follow a shift', () => {
  const task = (title, due, assigneeId = ana.id) =>
    manager.create('task', { title, assigneeId, deadline: berlin(due) });
  task('During', '01-11 17:00');
  task('That day', '01-11 23:59');
  task('After', '01-11 18:00');
  task('Ben’s', '01-11 12:00', ben.id);
  ana.complete(task('Done', '01-11 12:00'));
  ana.create('task', { title: 'Personal', deadline: berlin('01-11 12:00') });

  const due = tasksDueDuring(team, team.get('shift', id), calendar.timezone);
  expect(due.map(({ title }) => title)).toEqual(['During', 'That day']);
});

it('finds the shifts on someone’s days off', () => {
  plan(team, ana, '01-12 00:00-06:00');
  const dayOff = team.get('dayOff', giveDayOff(team, ana, '2027-01-11'));
  const clashes = shiftsOnDaysOff(team.all('shift'), dayOff, {
    zone: calendar.timezone,
    now: team.now,
  });
  expect(clashes).toMatchObject([{ id }]);
});
