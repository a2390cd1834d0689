import { beforeEach, expect, it } from 'vitest';
import { checkShiftEntry, timeOf, usualTimes } from '../index';
import { calendar, giveDayOff, plan, span } from '../test/shifts';
import { createTeam } from '../test/team';

const zone = calendar.timezone;
let team, ana;
beforeEach(() => void ({ ana } = team = createTeam()));

const usual = () =>
  usualTimes(team.all('shift'), (at) => timeOf(at, zone)).map(
    ({ start, end }) => `${start}-${end}`,
  );
const check = (entry, editing) =>
  checkShiftEntry(team, { memberId: ana.id, ...entry }, { zone, editing });

it('offers starter times until the team has three of its own', () => {
  plan(team, ana, '01-11 10:00-18:00');
  plan(team, ana, '07-12 10:00-18:00');
  expect(usual()).toEqual(['10:00-18:00', '09:00-17:00', '07:00-15:00', '14:00-22:00']);
  plan(team, ana, '07-13 18:00-02:00');
  plan(team, ana, '07-14 06:00-09:00');
  expect(usual()).toEqual(['10:00-18:00', '06:00-09:00', '18:00-02:00']);
});

it('checks every day of an entry', () => {
  const id = plan(team, ana, '01-13 09:00-17:00');
  giveDayOff(team, ana, '2027-01-12');
  expect(check({ days: ['2027-01-13', '2027-01-12'], start: '16:00', end: '20:00' })).toMatchObject(
    {
      spans: [span('01-12 16:00-20:00'), span('01-13 16:00-20:00')],
      unfit: undefined,
      clash: { id },
      daysOff: ['2027-01-12'],
    },
  );
});

it('leaves untouched times as they are, in the hour that happens twice', () => {
  const secondHalfPastTwo = '2027-10-31T01:30:00.000Z';
  const shift = team.get(
    'shift',
    plan(team, ana, '10-30 20:00-02:30', { endAt: secondHalfPastTwo }),
  );
  expect(check({ days: ['2027-10-30'], start: '20:00', end: '02:30' }, shift)).toMatchObject({
    spans: [{ endAt: secondHalfPastTwo }],
    clash: undefined,
  });
});
