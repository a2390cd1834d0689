import { dayDeadline, dayOf, type Instant, laterOf, plusDays } from '@crewlark/core';
import { inDayPart, readingsOf } from './clock';
import { onOrAfter } from './days';
import { type Duration, moved } from './duration';
import type { Repeat } from './repeats';
import { type DayPart, instantOn, MIDNIGHT, minutesOf, NOON, type Now, type When } from './when';

const LAST_MINUTE = MIDNIGHT - 1;

/** Work due "in the morning" is due when the morning ends. */
const endOfPart: Record<DayPart, number> = {
  morning: NOON,
  afternoon: 18 * 60,
  evening: 21 * 60,
  night: LAST_MINUTE,
};

/** The first reading of `when` that falls after `floor`, or else its plainest. */
function firstAfter(floor: Instant, when: When, usualTime: number, now: Now): Instant {
  const day = when.day ?? dayOf(floor, now.timezone);
  const laterDay = plusDays(day, when.floating ? 7 : when.day ? 0 : 1);
  const times = when.time
    ? readingsOf(inDayPart(when.time, when.part)).map((minutes) => minutes || LAST_MINUTE)
    : [when.part ? endOfPart[when.part] : usualTime];
  // "Monday at 8", said on Monday at 10, is next week's. "Today at 8" is this evening.
  const likely = when.floating ? times.slice(0, 1) : times;
  const readings = [day, laterDay].flatMap((on) => likely.map((at) => instantOn(on, at, now)));
  return readings.find((reading) => reading > floor) ?? readings[0] ?? floor;
}

export const newDeadline = (when: When, now: Now): Instant =>
  firstAfter(now.instant, when, LAST_MINUTE, now);

/** Where a series starts, if the words settle it. */
export function firstDeadline(
  repeat: Repeat,
  when: When | undefined,
  now: Now,
): Instant | undefined {
  const part = when?.part ?? repeat.part;
  const time = when?.time && { ...inDayPart(when.time, part), exact: true };
  if (when?.day ?? repeat.weekdays.length === 0)
    return when && newDeadline({ ...when, part, time }, now);
  return repeat.weekdays
    .map((weekday) =>
      newDeadline({ day: onOrAfter(now.today, weekday), floating: true, part, time }, now),
    )
    .sort()[0];
}

/** A new day keeps the time of `current`, and a new time keeps its day. */
export function changeDeadline(current: Instant | null, when: When, now: Now): Instant {
  if (!current) return newDeadline(when, now);
  // "Monday", said on a Monday, is next week's.
  const newDay = when.floating && when.day === now.today ? plusDays(when.day, 7) : when.day;
  const day = newDay ?? (current > now.instant ? dayOf(current, now.timezone) : undefined);
  const changed = firstAfter(now.instant, { ...when, day }, minutesOf(current, now), now);
  return changed > now.instant ? changed : newDeadline(when, now);
}

/** Like `changeDeadline`, but "Thursday" and "six" are the first ones after the deadline. */
export function postponedDeadline(current: Instant | null, when: When, now: Now): Instant {
  if (!current) return newDeadline(when, now);
  return firstAfter(laterOf(current, now.instant), when, minutesOf(current, now), now);
}

/** Without a deadline, hours count from now and days from today. */
export function shiftedDeadline(
  current: Instant | null,
  by: Duration,
  sign: 1 | -1,
  now: Now,
): Instant {
  const start = by.minutes > 0 ? now.instant : dayDeadline(now.today, now.timezone);
  return moved(current ?? start, by, sign, now);
}
