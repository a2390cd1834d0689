import type { DayOff } from '../entities/dayOff';
import type { Shift } from '../entities/shift';
import type { Task } from '../entities/task';
import type { Calendar } from '../entities/workspace';
import type { Rows } from '../rows/rows';
import type { Snapshot } from '../rows/snapshot';
import { shiftsDuring } from '../rules/shifts/times';
import { awaitsWork, byDeadline } from '../rules/tasks/state';
import { plusDays } from '../time/days';
import type { Instant } from '../time/instants';
import { dayDeadline, dayOf, dayStart } from '../time/zoned';
import { dayOffOn, upcomingShifts } from './presence';
import { startingIn, weekSpan, workedTime } from './week';

export interface Substitute {
  memberId: string;
  standing: 'offered' | 'suggested' | undefined;
  /** The shift of their own that rules them out. */
  clash: Shift | undefined;
  isOff: boolean;
  /** In that week, in milliseconds. */
  worked: number;
}

function standingOf({ coverOfferIds, coverById }: Shift, memberId: string): Substitute['standing'] {
  if (coverOfferIds.includes(memberId)) return 'offered';
  return coverById === memberId ? 'suggested' : undefined;
}

function rankOf({ clash, standing, isOff }: Substitute): number {
  if (clash) return 4;
  if (standing === 'offered') return 0;
  if (isOff) return 3;
  return standing === 'suggested' ? 1 : 2;
}

/** Everyone else, the best choice first: who offered, then who is free and has the fewest hours. */
export function substitutesFor(rows: Snapshot, shift: Shift, calendar: Calendar): Substitute[] {
  const day = dayOf(shift.startAt, calendar.timezone);
  const thatWeek = startingIn(rows.all('shift'), weekSpan(day, calendar));
  const meanwhile = shiftsDuring(rows, shift);
  return rows
    .all('member')
    .filter(({ id, active }) => active && id !== shift.memberId)
    .sort((a, b) => a.displayName.localeCompare(b.displayName))
    .map(({ id }) => ({
      memberId: id,
      standing: standingOf(shift, id),
      clash: meanwhile.find((other) => other.memberId === id),
      isOff: dayOffOn(rows, id, day) !== undefined,
      worked: workedTime(thatWeek.filter((other) => other.memberId === id)),
    }))
    .sort((a, b) => rankOf(a) - rankOf(b) || a.worked - b.worked);
}

/** The team's tasks that its member has due during a shift, or on its day at no set hour. */
export function tasksDueDuring(rows: Rows, shift: Shift, zone: string): Task[] {
  const thatDay = dayDeadline(dayOf(shift.startAt, zone), zone);
  const isDue = (deadline: Instant): boolean =>
    deadline === thatDay || (shift.startAt <= deadline && deadline <= shift.endAt);
  return rows
    .list('openMemberTasks', shift.memberId)
    .filter((task) => awaitsWork(task) && !task.personal && task.deadline && isDue(task.deadline))
    .sort(byDeadline);
}

/** The shifts still ahead that stand in the way of someone's days off. */
export const shiftsOnDaysOff = (
  shifts: readonly Shift[],
  { memberId, startDay, endDay }: DayOff,
  { zone, now }: { zone: string; now: Instant },
): Shift[] =>
  startingIn(upcomingShifts(shifts, memberId, now), {
    startAt: dayStart(startDay, zone),
    endAt: dayStart(plusDays(endDay, 1), zone),
  });
