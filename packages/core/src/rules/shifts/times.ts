import { refuse } from '../../changes/refusal';
import type { Shift } from '../../entities/shift';
import { limits } from '../../limits';
import type { Rows } from '../../rows/rows';
import { compareText } from '../../text/compare';
import { type Day, plusDays } from '../../time/days';
import { DAY, HOUR, plusTime, timeBetween } from '../../time/instants';
import { instantAt, type WallTime } from '../../time/zoned';
import { isWorked } from './state';

export type Span = Pick<Shift, 'startAt' | 'endAt'>;
export interface ShiftTimes {
  start: WallTime;
  end: WallTime;
}
type Booking = Span & { id?: string; memberId: string };

const LONGEST = limits.shiftHours * HOUR;

export const byStart = (a: Span, b: Span): number => compareText(a.startAt, b.startAt);

/** Elapsed milliseconds, so a night on which the clocks change is an hour shorter or longer. */
export const shiftLength = ({ startAt, endAt }: Span): number => timeBetween(startAt, endAt);

/** A shift as people give it. An end before the start means the next day. */
export const shiftSpan = (day: Day, { start, end }: ShiftTimes, zone: string): Span => ({
  startAt: instantAt(day, start, zone),
  endAt: instantAt(end < start ? plusDays(day, 1) : day, end, zone),
});

export function checkSpan({ startAt, endAt }: Span): void {
  if (endAt <= startAt) refuse('ends_before_start');
  if (timeBetween(startAt, endAt) > LONGEST) refuse('shift_too_long');
}

/** The worked shifts that share time with `span`, earliest first. Touching is not sharing. */
export function shiftsDuring(rows: Rows, { startAt, endAt }: Span): Shift[] {
  const firstMidnight = `${plusTime(startAt, -LONGEST).slice(0, 10)}T00:00:00.000Z`;
  const length = Math.ceil(timeBetween(firstMidnight, endAt) / DAY);
  return Array.from({ length }, (_, days) => plusTime(firstMidnight, days * DAY).slice(0, 10))
    .flatMap((utcDay) => rows.list('shiftsByUtcDay', utcDay))
    .filter((shift) => isWorked(shift) && shift.startAt < endAt && startAt < shift.endAt)
    .sort(byStart);
}

/** The member's first other shift that shares time with this one. */
export const findOverlap = (rows: Rows, booking: Booking): Shift | undefined =>
  shiftsDuring(rows, booking).find(
    (other) => other.memberId === booking.memberId && other.id !== booking.id,
  );

export function checkFree(rows: Rows, booking: Booking): void {
  const clash = findOverlap(rows, booking);
  if (!clash) return;
  const { id, memberId, startAt, endAt } = clash;
  refuse('shift_overlap', { shift: { id, memberId, startAt, endAt } });
}
