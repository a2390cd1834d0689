import type { DayOff } from '../entities/dayOff';
import type { Shift } from '../entities/shift';
import type { Rows } from '../rows/rows';
import { isWorked, needsCover } from '../rules/shifts/state';
import { byStart, shiftsDuring } from '../rules/shifts/times';
import { type Day, plusDays } from '../time/days';
import { type Instant, plusTime } from '../time/instants';
import { dayStart } from '../time/zoned';

/** Who works at that instant: the shifts under way, at most one for each member. */
export const shiftsAt = (rows: Rows, instant: Instant): Shift[] =>
  shiftsDuring(rows, { startAt: instant, endAt: plusTime(instant, 1) });

export const shiftAt = (rows: Rows, memberId: string, instant: Instant): Shift | undefined =>
  shiftsAt(rows, instant).find((shift) => shift.memberId === memberId);

export const includesDay = ({ startDay, endDay }: DayOff, day: Day): boolean =>
  startDay <= day && day <= endDay;

/** The member's approved days off that include `day`. */
export const dayOffOn = (rows: Rows, memberId: string, day: Day): DayOff | undefined =>
  rows
    .list('memberDaysOff', memberId)
    .find((dayOff) => dayOff.status === 'approved' && includesDay(dayOff, day));

/** Whether `memberId` has a shift that starts on `day`, else an approved day off, else neither. */
export function getAvailability(
  rows: Rows,
  { memberId, day, zone }: { memberId: string; day: Day; zone: string },
): 'working' | 'dayOff' | 'free' {
  const startAt = dayStart(day, zone);
  const shifts = shiftsDuring(rows, { startAt, endAt: dayStart(plusDays(day, 1), zone) });
  if (shifts.some((shift) => shift.memberId === memberId && shift.startAt >= startAt)) {
    return 'working';
  }
  return dayOffOn(rows, memberId, day) ? 'dayOff' : 'free';
}

/** The shifts that a member is working or has yet to work, earliest first. */
export const upcomingShifts = (shifts: readonly Shift[], memberId: string, now: Instant): Shift[] =>
  shifts
    .filter((shift) => shift.memberId === memberId && shift.endAt > now && isWorked(shift))
    .sort(byStart);

export const currentOrNextShift = (
  shifts: readonly Shift[],
  memberId: string,
  now: Instant,
): Shift | undefined => upcomingShifts(shifts, memberId, now)[0];

/** Swap requests and declined shifts that someone could still take, earliest first. */
export const shiftsToCover = (shifts: readonly Shift[], now: Instant): Shift[] =>
  shifts.filter((shift) => needsCover(shift) && shift.endAt > now).sort(byStart);
