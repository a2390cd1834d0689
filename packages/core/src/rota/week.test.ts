import { beforeEach, expect, it } from 'vitest';
import {
  countWorkingMembers,
  currentOrNextShift,
  HOUR,
  isWeekHeld,
  rotaOf,
  shiftsAt,
} from '../index';
import { calendar, giveDayOff, plan } from '../test/shifts';
import { berlin, createTeam } from '../test/team';

let team, ana, ben;
beforeEach(() => void ({ ana, ben } = team = createTeam()));

const rota = (view = {}) =>
  rotaOf(
    { shifts: team.all('shift'), daysOff: team.all('dayOff') },
    { day: '2027-01-11', calendar, members: team.all('member'), ...view },
  );
const lineOf = (person, view) => rota(view).lines.find(({ memberId }) => memberId === person.id);
const ids = (rows) => rows.map(({ id }) => id);

it.each([
  [1, '2027-01-04', '2027-01-10'],
  [0, '2027-01-10', '2027-01-16'],
  [6, '2027-01-09', '2027-01-15'],
])('starts the week of Sunday 10 January on weekday %i', (weekStartsOn, first, last) => {
  const { days } = rota({ day: '2027-01-10', calendar: { ...calendar, weekStartsOn } });
  expect([days[0], days[6]]).toEqual([first, last]);
});

it('shows both parts of a split shift in one cell, and a night on the day it starts', () => {
  const [evening, morning, night] = [
    '01-11 18:00-21:00',
    '01-11 00:30-09:00',
    '01-17 22:00-06:00',
  ].map((when) => plan(team, ana, when));
  const { cells, worked } = lineOf(ana);
  expect(cells.map((cell) => ids(cell.shifts))).toEqual([
    [morning, evening],
    [],
    [],
    [],
    [],
    [],
    [night],
  ]);
  expect(worked).toBe(19.5 * HOUR);
  expect(rota({ day: '2027-01-18' }).worked).toBe(0);
});

it('shows the shifts of someone who left, without counting their hours', () => {
  plan(team, ana, '01-11 09:00-17:00');
  team.owner.edit('member', ana.id, { active: false });
  expect(lineOf(ana).worked).toBe(0);
  expect(lineOf(ana, { day: '2027-01-18' })).toBeUndefined();
});

it('marks days off that are approved or asked for', () => {
  ana.create('dayOff', { startDay: '2027-01-09', endDay: '2027-01-12' });
  giveDayOff(team, ana, '2027-01-12');
  expect(
    lineOf(ana)
      .cells.slice(0, 3)
      .map((cell) => cell.dayOff),
  ).toEqual(['requested', 'approved', undefined]);
});

it('keeps a group’s members, and whoever helps out in it', () => {
  const groupId = team.manager.create('group', { name: 'Bar', memberIds: [ana.id] });
  plan(team, ben, '01-11 09:00-17:00', { groupId });
  const { lines } = rota({ group: team.get('group', groupId) });
  expect(lines.map((line) => line.memberId)).toEqual([ana.id, ben.id]);
});

it('holds a week only while none of it has aged out', () => {
  expect(isWeekHeld('2027-01-04', calendar, berlin('02-07 12:00'))).toBe(true);
  expect(isWeekHeld('2027-01-10', calendar, berlin('02-08 12:00'))).toBe(false);
});

it('takes the end of a night shift as current, not the same day’s next shift', () => {
  const night = plan(team, ana, '01-11 18:00-07:00');
  const next = plan(team, ana, '01-12 14:00-20:00');
  const shiftAt = (when) => currentOrNextShift(team.all('shift'), ana.id, berlin(when))?.id;
  expect(['01-12 06:30', '01-12 07:00', '01-12 20:00'].map(shiftAt)).toEqual([
    night,
    next,
    undefined,
  ]);
  expect(ids(shiftsAt(team, berlin('01-12 06:30')))).toEqual([night]);
  expect(shiftsAt(team, berlin('01-12 07:00'))).toEqual([]);
  expect(ids(shiftsAt(team, berlin('01-12 14:00')))).toEqual([next]);
});

it('counts a member with a split shift once in the headcount', () => {
  plan(team, ana, '01-11 06:00-09:00');
  plan(team, ana, '01-11 18:00-21:00');
  expect(countWorkingMembers(rota(), '2027-01-11')).toBe(1);
});

it('excludes declined shifts from the headcount', () => {
  ben.edit('shift', plan(team, ben, '01-11 09:00-17:00'), { status: 'declined' });
  expect(countWorkingMembers(rota(), '2027-01-11')).toBe(0);
});
