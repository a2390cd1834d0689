import type { Shift, ShiftFields } from '../entities/shift';
import type { Calendar } from '../entities/workspace';
import type { Snapshot } from '../rows/snapshot';
import { isWorked } from '../rules/shifts/state';
import { findOverlap, isSameSpan, sharesTime, type Span, spanFault } from '../rules/shifts/times';
import { type Day, plusDays } from '../time/days';
import { dayOf, moveByDays } from '../time/zoned';
import { dayOffOn } from './presence';
import { startingIn, weekSpan } from './week';

type Copy = Omit<ShiftFields, 'coverById'>;

type Obstacle =
  { why: 'left' | 'declined' | 'day_off' | 'clock_change' } | { why: 'overlap'; clash: Span };

export type SkippedCopy = Obstacle & { sourceId: string; copy: Copy };

export interface WeekCopy {
  copies: Copy[];
  skipped: SkippedCopy[];
  /** How many are there already, as after an earlier copy. */
  alreadyPlanned: number;
}

interface Target {
  /** Any day of the week to fill. */
  day: Day;
  calendar: Calendar;
  overDaysOff?: boolean;
}

/** What "Copy last week" would add, at the same wall-clock times, and what it would leave out. */
export function planWeekCopy(rows: Snapshot, { day, calendar, overDaysOff }: Target): WeekCopy {
  const zone = calendar.timezone;
  const plan: WeekCopy = { copies: [], skipped: [], alreadyPlanned: 0 };

  function obstacleTo(source: Shift, copy: Copy): Obstacle | undefined {
    if (!rows.get('member', copy.memberId)?.active) return { why: 'left' };
    if (!isWorked(source)) return { why: 'declined' };
    if (spanFault(copy)) return { why: 'clock_change' };
    // A clock change can push two copies into each other.
    const clash =
      findOverlap(rows, copy) ??
      plan.copies.find((other) => other.memberId === copy.memberId && sharesTime(other, copy));
    if (clash) return { why: 'overlap', clash };
    const isOff = !overDaysOff && dayOffOn(rows, copy.memberId, dayOf(copy.startAt, zone));
    return isOff ? { why: 'day_off' } : undefined;
  }

  for (const source of startingIn(rows.all('shift'), weekSpan(plusDays(day, -7), calendar))) {
    const copy = {
      memberId: source.memberId,
      groupId: source.groupId,
      note: source.note,
      startAt: moveByDays(source.startAt, 7, zone),
      endAt: moveByDays(source.endAt, 7, zone),
    };
    const obstacle = obstacleTo(source, copy);
    if (!obstacle) plan.copies.push(copy);
    else if (obstacle.why === 'overlap' && isSameSpan(obstacle.clash, copy)) plan.alreadyPlanned++;
    else plan.skipped.push({ ...obstacle, sourceId: source.id, copy });
  }
  return plan;
}
