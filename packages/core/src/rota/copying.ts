import type { Group } from '../entities/group';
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

type SkipReason =
  { why: 'left' | 'declined' | 'day_off' | 'clock_change' } | { why: 'overlap'; clash: Span };

export type SkippedCopy = SkipReason & { sourceId: string; copy: Copy };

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
  /** Copies only the shifts that belong to this group. */
  group?: Group;
  overDaysOff?: boolean;
}

/** A shift without a `groupId` belongs to the groups of its member. */
const belongsToGroup = ({ groupId, memberId }: Shift, group: Group): boolean =>
  groupId ? groupId === group.id : group.memberIds.includes(memberId);

/** Plans copies of the previous week's shifts into the week of `day`, at the same local times. */
export function planWeekCopy(
  rows: Snapshot,
  { day, calendar, group, overDaysOff }: Target,
): WeekCopy {
  const zone = calendar.timezone;
  const plan: WeekCopy = { copies: [], skipped: [], alreadyPlanned: 0 };
  const declinedShifts = rows.all('shift').filter((shift) => !isWorked(shift));

  function findSkipReason(source: Shift, copy: Copy): SkipReason | undefined {
    if (!rows.get('member', copy.memberId)?.active) return { why: 'left' };
    const overlapsCopy = (other: Copy): boolean =>
      other.memberId === copy.memberId && sharesTime(other, copy);
    if (!isWorked(source) || declinedShifts.some(overlapsCopy)) return { why: 'declined' };
    if (spanFault(copy)) return { why: 'clock_change' };
    // A daylight saving transition can make two copies overlap.
    const overlap = findOverlap(rows, copy) ?? plan.copies.find(overlapsCopy);
    if (overlap) return { why: 'overlap', clash: overlap };
    const isOff = !overDaysOff && dayOffOn(rows, copy.memberId, dayOf(copy.startAt, zone));
    return isOff ? { why: 'day_off' } : undefined;
  }

  for (const source of startingIn(rows.all('shift'), weekSpan(plusDays(day, -7), calendar))) {
    if (group && !belongsToGroup(source, group)) continue;
    const copy = {
      memberId: source.memberId,
      groupId: source.groupId,
      note: source.note,
      startAt: moveByDays(source.startAt, 7, zone),
      endAt: moveByDays(source.endAt, 7, zone),
    };
    const skipReason = findSkipReason(source, copy);
    if (!skipReason) plan.copies.push(copy);
    else if (skipReason.why === 'overlap' && isSameSpan(skipReason.clash, copy))
      plan.alreadyPlanned++;
    else plan.skipped.push({ ...skipReason, sourceId: source.id, copy });
  }
  return plan;
}
