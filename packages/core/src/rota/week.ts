import type { DayOff } from '../entities/dayOff';
import type { Group } from '../entities/group';
import type { Member } from '../entities/member';
import type { Shift } from '../entities/shift';
import type { Calendar } from '../entities/workspace';
import { groupBy } from '../rows/groupBy';
import { windowAt } from '../rows/window';
import { isWorked } from '../rules/shifts/state';
import { byStart, shiftLength, type Span } from '../rules/shifts/times';
import { type Day, plusDays, weekOf, weekStartOf } from '../time/days';
import type { Instant } from '../time/instants';
import { dayStart } from '../time/zoned';
import { includesDay } from './presence';

/** What a week is drawn from: a device's own rows, or the answer to `GET /rota/:day`. */
export interface RotaRows {
  shifts: readonly Shift[];
  daysOff: readonly DayOff[];
}

export interface RotaCell {
  day: Day;
  /** Those that start on the day, earliest first. */
  shifts: Shift[];
  dayOff: 'approved' | 'requested' | undefined;
}

export interface RotaLine {
  memberId: string;
  cells: RotaCell[];
  /** In milliseconds. */
  worked: number;
}

export interface Rota {
  days: Day[];
  lines: RotaLine[];
  worked: number;
}

export function weekSpan(day: Day, { timezone, weekStartsOn }: Calendar): Span {
  const first = weekStartOf(day, weekStartsOn);
  return { startAt: dayStart(first, timezone), endAt: dayStart(plusDays(first, 7), timezone) };
}

/** Whether a device's copy has every shift of the week that holds `day`. */
export const isWeekHeld = (day: Day, calendar: Calendar, now: Instant): boolean =>
  weekSpan(day, calendar).startAt >= windowAt(now).rotaSince;

/** A shift belongs, with all its hours, to the day and the week in which it starts. */
export const startingIn = (shifts: readonly Shift[], { startAt, endAt }: Span): Shift[] =>
  shifts.filter((shift) => startAt <= shift.startAt && shift.startAt < endAt).sort(byStart);

export const workedTime = (shifts: readonly Shift[]): number =>
  shifts.filter(isWorked).reduce((total, shift) => total + shiftLength(shift), 0);

const dayOffStatus = (daysOff: readonly DayOff[], day: Day): RotaCell['dayOff'] =>
  (['approved', 'requested'] as const).find((status) =>
    daysOff.some((dayOff) => dayOff.status === status && includesDay(dayOff, day)),
  );

interface View {
  /** Any day of the week. */
  day: Day;
  calendar: Calendar;
  /** In the order of the lines. Someone who has left gets one only for their shifts. */
  members: readonly Member[];
  /** Keeps its members and whoever works for it, with all their shifts, so that nobody looks free. */
  group?: Group;
}

export function rotaOf(rows: RotaRows, { day, calendar, members, group }: View): Rota {
  const days = weekOf(day, calendar.weekStartsOn);
  const week = weekSpan(day, calendar);
  const starts = days.map((date) => ({ date, startAt: dayStart(date, calendar.timezone) }));
  const spans = starts.map((start, i) => ({
    ...start,
    endAt: starts[i + 1]?.startAt ?? week.endAt,
  }));
  const shiftsByMember = groupBy(startingIn(rows.shifts, week), (shift) => shift.memberId);
  const daysOffByMember = groupBy(rows.daysOff, (dayOff) => dayOff.memberId);

  const lines = members.flatMap(({ id, active }): RotaLine[] => {
    const shifts = shiftsByMember.get(id) ?? [];
    const isShown = group
      ? group.memberIds.includes(id) || shifts.some((shift) => shift.groupId === group.id)
      : active || shifts.length > 0;
    if (!isShown) return [];
    const cells = spans.map((span) => ({
      day: span.date,
      shifts: startingIn(shifts, span),
      dayOff: dayOffStatus(daysOffByMember.get(id) ?? [], span.date),
    }));
    return [{ memberId: id, cells, worked: workedTime(shifts) }];
  });
  return { days, lines, worked: lines.reduce((total, line) => total + line.worked, 0) };
}

/** The number of members in `rota` with a shift that starts on `day` and is not declined. */
export const countWorkingMembers = (rota: Rota, day: Day): number =>
  rota.lines.filter(({ cells }) =>
    cells.some((cell) => cell.day === day && cell.shifts.some(isWorked)),
  ).length;
