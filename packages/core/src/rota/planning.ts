import type { Shift } from '../entities/shift';
import { groupBy } from '../rows/groupBy';
import type { Rows } from '../rows/rows';
import {
  byStart,
  findOverlap,
  shiftSpan,
  type ShiftTimes,
  type Span,
  spanFault,
} from '../rules/shifts/times';
import type { Day } from '../time/days';
import type { Instant } from '../time/instants';
import { dayOf, timeOf, type WallTime } from '../time/zoned';
import { dayOffOn } from './presence';

const MOST_USUAL = 6;
const LATEST_SHIFTS = 300;

const starterTimes: ShiftTimes[] = [
  { start: '09:00', end: '17:00' },
  { start: '07:00', end: '15:00' },
  { start: '14:00', end: '22:00' },
];

/** The times that the team has lately worked most, commonest first. A new team gets three. */
export function usualTimes(
  shifts: readonly Shift[],
  wallTimeOf: (instant: Instant) => WallTime,
): ShiftTimes[] {
  const worked = [...shifts]
    .sort(byStart)
    .slice(-LATEST_SHIFTS)
    .reverse()
    .map(({ startAt, endAt }) => ({ start: wallTimeOf(startAt), end: wallTimeOf(endAt) }));
  const keyOf = ({ start, end }: ShiftTimes): string => start + end;
  const starters = groupBy(worked, keyOf).size < starterTimes.length ? starterTimes : [];
  return [...groupBy([...worked, ...starters], keyOf).values()]
    .sort((a, b) => b.length - a.length)
    .flatMap((same) => same.slice(0, 1))
    .slice(0, MOST_USUAL);
}

export const latestShiftOf = (
  shifts: readonly Shift[],
  memberId: string | undefined,
): Shift | undefined =>
  shifts
    .filter((shift) => shift.memberId === memberId)
    .sort(byStart)
    .at(-1);

/** A shift as a form holds it: one person and one pair of times, on one day or several. */
export interface ShiftEntry extends ShiftTimes {
  memberId: string;
  days: readonly Day[];
}

export interface EntryCheck {
  spans: Span[];
  /** The first span that is empty or too long. */
  unfit: Span | undefined;
  clash: Shift | undefined;
  /** Worth a warning, and no reason to refuse. */
  daysOff: Day[];
}

/** What saving would run into. `editing` is the shift that the entry replaces. */
export function checkShiftEntry(
  rows: Rows,
  { memberId, days, ...times }: ShiftEntry,
  { zone, editing }: { zone: string; editing?: Shift },
): EntryCheck {
  // A wall time that happens twice cannot say which is meant, so untouched times are kept as stored.
  const isUntouched = (shift: Shift, day: Day): boolean =>
    dayOf(shift.startAt, zone) === day &&
    timeOf(shift.startAt, zone) === times.start &&
    timeOf(shift.endAt, zone) === times.end;
  const sorted = [...days].sort();
  const spans = sorted.map((day) =>
    editing && isUntouched(editing, day)
      ? { startAt: editing.startAt, endAt: editing.endAt }
      : shiftSpan(day, times, zone),
  );
  return {
    spans,
    unfit: spans.find(spanFault),
    clash: spans.flatMap(
      (span) => findOverlap(rows, { ...span, memberId, id: editing?.id }) ?? [],
    )[0],
    daysOff: sorted.filter((day) => dayOffOn(rows, memberId, day)),
  };
}
