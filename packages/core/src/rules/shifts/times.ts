import { refuse } from '../../changes/refusal';
import type { Shift } from '../../entities/shift';
import { limits } from '../../limits';
import type { Rows } from '../../rows/rows';
import { compareText } from '../../text/compare';
import { type Day, plusDays } from '../../time/days';
import { HOUR, plusTime, timeBetween } from '../../time/instants';
import { instantAt, type WallTime } from '../../time/zoned';
import { isWorked } from './state';

export type Span = Pick<Shift, 'startAt' | 'endAt'>;
type Booking = Span & { id?: string; memberId: string };

const LONGEST = limits.shiftHours * HOUR;

export const byStart = (a: Span, b: Span): number => compareText(a.startAt, b.startAt);

/** A shift as people give it. An end before the start means the next day. */
export const shiftSpan = (
  day: Day,
  { start, end }: { start: WallTime; end: WallTime },
  zone: string,
): Span => ({
  startAt: instantAt(day, start, zone),
  endAt: instantAt(end < start ? plusDays(day, 1) : day, end, zone),
});

export function checkSpan({ startAt, endAt }: Span): void {
  if (endAt <= startAt) refuse('ends_before_start');
  if (timeBetween(startAt, endAt) > LONGEST) refuse('shift_too_long');
}

/** The member's first other shift that shares time with this one. Touching is not sharing. */
export function findOverlap(
  rows: Rows,
  { id, memberId, startAt, endAt }: Booking,
): Shift | undefined {
  const utcDays = new Set(
    [plusTime(startAt, -LONGEST), startAt, endAt].map((at) => at.slice(0, 10)),
  );
  return [...utcDays]
    .flatMap((day) => rows.list('shiftsByUtcDay', day))
    .filter((other) => other.memberId === memberId && other.id !== id && isWorked(other))
    .sort(byStart)
    .find((other) => other.startAt < endAt && startAt < other.endAt);
}

export function checkFree(rows: Rows, booking: Booking): void {
  const clash = findOverlap(rows, booking);
  if (!clash) return;
  const { id, memberId, startAt, endAt } = clash;
  refuse('shift_overlap', { shift: { id, memberId, startAt, endAt } });
}
