import { type Day, plusDays } from './days';
import { DAY, type Instant, MINUTE, toInstant } from './instants';
import { getOffsetMinutes } from './zoneData';

/** A time on the wall clock, `HH:mm`. */
export type WallTime = string;

/** The time of a deadline that was given as a day alone. */
export const END_OF_DAY: WallTime = '23:59';

const getOffsetMs = (time: number, zone: string): number => getOffsetMinutes(zone, time) * MINUTE;

/** What the zone's clocks show, as `YYYY-MM-DDTHH:mm:ss.sss`. */
function wallClock(instant: Instant, zone: string): string {
  const time = Date.parse(instant);
  return toInstant(time + getOffsetMs(time, zone)).slice(0, -1);
}

export const dayOf = (instant: Instant, zone: string): Day => wallClock(instant, zone).slice(0, 10);

export const timeOf = (instant: Instant, zone: string): WallTime =>
  wallClock(instant, zone).slice(11, 16);

/** ISO 8601 to the minute, with the UTC offset of `zone`: `2027-07-05T09:00+02:00`. */
export function formatWithOffset(instant: Instant, zone: string): string {
  const time = Date.parse(instant);
  const offset = getOffsetMs(time, zone);
  const localTime = toInstant(time + offset).slice(0, 16);
  return `${localTime}${offset < 0 ? '-' : '+'}${toInstant(Math.abs(offset)).slice(11, 16)}`;
}

/** `YYYY-MM`. */
export const monthOf = (instant: Instant, zone: string): string =>
  wallClock(instant, zone).slice(0, 7);

/**
 * When the zone's clocks show `time` on `day`. Of a time that happens twice it gives the first,
 * and a time that is skipped moves on by the gap. TZDate settles those two cases by the device's
 * own zone, and phone and server have to agree.
 */
export function instantAt(day: Day, time: WallTime, zone: string): Instant {
  const wall = Date.parse(`${day}T${time}Z`);
  const byOldOffset = wall - getOffsetMs(wall - DAY, zone);
  const byNewOffset = wall - getOffsetMs(wall + DAY, zone);
  const shows = (guess: number): boolean => guess + getOffsetMs(guess, zone) === wall;
  const clocksHaveChanged =
    byOldOffset !== byNewOffset && !shows(byOldOffset) && shows(byNewOffset);
  return toInstant(clocksHaveChanged ? byNewOffset : byOldOffset);
}

export const dayStart = (day: Day, zone: string): Instant => instantAt(day, '00:00', zone);

/** The deadline meant by a day alone. */
export const dayDeadline = (day: Day, zone: string): Instant => instantAt(day, END_OF_DAY, zone);

export const isDayOnly = (instant: Instant, zone: string): boolean =>
  timeOf(instant, zone) === END_OF_DAY;

/** The same wall-clock time on another day. */
export const moveToDay = (instant: Instant, day: Day, zone: string): Instant =>
  instantAt(day, wallClock(instant, zone).slice(11), zone);

export const moveByDays = (instant: Instant, count: number, zone: string): Instant =>
  moveToDay(instant, plusDays(dayOf(instant, zone), count), zone);
