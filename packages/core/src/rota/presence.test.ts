import { expect, it } from 'vitest';
import { calendar, giveDayOff, plan } from '../test/shifts';
import { createTeam } from '../test/team';
import { getAvailability } from './presence';

it.each([
  ['the day a night shift starts', '2027-01-11', 'working'],
  ['the day a night shift ends', '2027-01-12', 'free'],
  ['an approved day off', '2027-01-13', 'dayOff'],
  ['the day of a colleague’s shift', '2027-01-14', 'free'],
])('reports the availability on %s (%s) as %s', (_, day, expected) => {
  const team = createTeam();
  plan(team, team.ana, '01-11 22:00-06:00');
  giveDayOff(team, team.ana, '2027-01-13');
  plan(team, team.ben, '01-14 09:00-17:00');

  const query = { memberId: team.ana.id, day, zone: calendar.timezone };
  expect(getAvailability(team.rows, query)).toBe(expected);
});
