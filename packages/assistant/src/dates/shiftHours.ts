import { type Day, dayOf, type Instant, limits } from '@crewlark/core';
import { inDayPart, readingNearest, readingsOf } from './clock';
import { type Clock, type DayPart, instantOn, MIDNIGHT, minutesOf, NOON, type Now } from './when';

const EARLIEST_USUAL_START = 6 * 60;
const USUAL_START = NOON - 1;

const lengthUntil = (end: Clock, start: number): number =>
  Math.min(
    ...readingsOf(end).map((minutes) => (minutes - start + MIDNIGHT) % MIDNIGHT || MIDNIGHT),
  );

/** How unlike a real shift it would be to start then. */
function oddness(start: number, end: Clock): number {
  const length = lengthUntil(end, start);
  const signs: [applies: boolean, weight: number][] = [
    [length > limits.shiftHours * 60, 10],
    [length > NOON, 4],
    [start + length > MIDNIGHT, 3],
    [start < EARLIEST_USUAL_START || start >= EARLIEST_USUAL_START + NOON, 2],
  ];
  return signs.reduce((sum, [applies, weight]) => (applies ? sum + weight : sum), 0);
}

/** "Nine to five" starts in the morning, "two to ten" and "seven to eleven pm" later on. */
export function startOn(
  day: Day,
  hours: { time: Clock; until?: Clock; part?: DayPart },
  now: Now,
): Instant {
  const { until } = hours;
  const start = inDayPart(hours.time, hours.part);
  const minutes = until
    ? readingsOf(start).reduce((a, b) => (oddness(b, until) < oddness(a, until) ? b : a))
    : readingNearest(start, USUAL_START);
  return instantOn(day, minutes, now);
}

/** The first time after the start that clocks show `end`, which may be on the next day. */
export function endAfter(startAt: Instant, end: Clock, now: Now): Instant {
  const start = minutesOf(startAt, now);
  return instantOn(dayOf(startAt, now.timezone), start + lengthUntil(end, start), now);
}
