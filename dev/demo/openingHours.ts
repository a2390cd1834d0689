import {
  dayOf,
  earlierOf,
  type Instant,
  instantAt,
  laterOf,
  plusDays,
  plusTime,
  timeBetween,
} from '@crewlark/core';

export const OPENING_TIME = '07:00';
const CLOSING_TIME = '22:00';

/** Moves `start` by `offsetMs`, forwards or backwards, counting only the café's opening hours. */
export function addOpeningTime(start: Instant, offsetMs: number, zone: string): Instant {
  const day = dayOf(start, zone);
  const opensAt = instantAt(day, OPENING_TIME, zone);
  const closesAt = instantAt(day, CLOSING_TIME, zone);
  const result = plusTime(earlierOf(laterOf(start, opensAt), closesAt), offsetMs);

  if (result > closesAt) {
    const nextOpening = instantAt(plusDays(day, 1), OPENING_TIME, zone);
    return addOpeningTime(nextOpening, timeBetween(closesAt, result), zone);
  }
  if (result < opensAt) {
    const previousClosing = instantAt(plusDays(day, -1), CLOSING_TIME, zone);
    return addOpeningTime(previousClosing, timeBetween(opensAt, result), zone);
  }
  return result;
}
