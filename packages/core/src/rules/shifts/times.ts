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

export function spanFault(span: Span): 'ends_before_start' | 'shift_too_long' | undefined {
  if (span.endAt <= span.startAt) return 'ends_before_start';
  return shiftLength(span) > LONGEST ? 'shift_too_long' : undefined;
}

export function checkSpan(span: Span): void {
  const fault = spanFault(span);
  if (fault) refuse(fault);
}

export const isSameSpan = (a: Span, b: Span): boolean =>
  a.startAt === b.startAt && a.endAt === b.endAt;

/** Touching is not sharing. */
export const sharesTime = (a: Span, b: Span): boolean => a.startAt < b.endAt && b.startAt < a.endAt;

/** The worked shifts that share time with a span, earliest first. */
export function shiftsDuring(rows: Rows, span: Span): Shift[] {
  const firstMidnight = `${plusTime(span.startAt, -LONGEST).slice(0, 10)}T00:00:00.000Z`;
  const length = Math.ceil(timeBetween(firstMidnight, span.endAt) / DAY);
  return Array.from({ length }, (_, days) => plusTime(firstMidnight, days * DAY).slice(0, 10))
    .flatMap((utcDay) => rows.list('shiftsByUtcDay', utcDay))
    .filter((shift) => isWorked(shift) && sharesTime(shift, span))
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
