import {
  type Day,
  dayOf,
  type Instant,
  MINUTE,
  moveToDay,
  plusDays,
  plusMonths,
  plusTime,
  weekdayOf,
} from '@crewlark/core';
import type { Lexicon } from '../languages/lexicon';
import { type Captures, capturesOf } from '../text/notation';
import type { Now } from './when';

/** Minutes are elapsed time. The others move along the calendar and keep the time of day. */
export type Duration = Record<'minutes' | 'days' | 'workdays' | 'months', number>;

const units: [name: string, measure: keyof Duration, size: number][] = [
  ['minutes', 'minutes', 1],
  ['quarters', 'minutes', 15],
  ['hours', 'minutes', 60],
  ['days', 'days', 1],
  ['weeks', 'days', 7],
  ['fortnights', 'days', 14],
  ['workdays', 'workdays', 1],
  ['months', 'months', 1],
  ['years', 'months', 12],
];

const fractions = { quarter: 0.25, half: 0.5, threeQuarters: 0.75 };

const DAYS_PER_MONTH = 30;
const MINUTES_PER_DAY = 24 * 60;
/** Far longer durations overflow the date arithmetic. */
const MAX_DURATION_DAYS = 20 * 366;

export class DurationRangeError extends RangeError {}

function validateDuration({ minutes, days, workdays, months }: Duration): void {
  const dayCount = minutes / MINUTES_PER_DAY + days + workdays + months * DAYS_PER_MONTH;
  if (Number.isNaN(dayCount) || dayCount > MAX_DURATION_DAYS)
    throw new DurationRangeError(`A duration of ${dayCount} days exceeds ${MAX_DURATION_DAYS}.`);
}

/** The number of units in one `amountOfTime` match, including its fraction. */
function readUnitCount(captures: Captures): number {
  const impliedCount = captures.couple ? 2 : captures.few ? 3 : captures.halfOf ? 0.5 : 1;
  const fraction = Object.entries(fractions).find(([name]) => captures[name])?.[1] ?? 0;
  return Number(captures.count?.replace(',', '.') ?? impliedCount) + fraction;
}

/** Sums every amount of time in `words`: "1 day 2 hours", "an hour and a half". */
export function readDuration(words: string, lexicon: Lexicon): Duration {
  const duration: Duration = { minutes: 0, days: 0, workdays: 0, months: 0 };
  for (const captures of lexicon.matches('amountOfTime', ` ${words.trim()}`).map(capturesOf)) {
    duration.minutes += Number(captures.extraMinutes ?? 0);
    for (const [name, measure, size] of units) {
      if (!captures[name]) continue;
      const amount = readUnitCount(captures) * size;
      // A fraction of a month carries into days, and a fraction of a day into minutes.
      const carriesFraction = measure === 'months' || name === 'days';
      if (measure === 'months') duration.days += Math.round((amount % 1) * DAYS_PER_MONTH);
      if (name === 'days') duration.minutes += Math.round((amount % 1) * MINUTES_PER_DAY);
      duration[measure] += carriesFraction ? Math.floor(amount) : Math.round(amount);
    }
  }
  return duration;
}

export function dayAfter(day: Day, duration: Duration, sign: 1 | -1 = 1): Day {
  validateDuration(duration);
  let result = plusDays(plusMonths(day, sign * duration.months), sign * duration.days);
  for (let left = duration.workdays; left > 0;) {
    const isWholeWeek = left > 5;
    result = plusDays(result, isWholeWeek ? sign * 7 : sign);
    if (isWholeWeek) left -= 5;
    else if (weekdayOf(result) % 6 !== 0) left--;
  }
  return result;
}

export function moved(instant: Instant, duration: Duration, sign: 1 | -1, now: Now): Instant {
  const from = dayOf(instant, now.timezone);
  const day = dayAfter(from, duration, sign);
  const onDay = day === from ? instant : moveToDay(instant, day, now.timezone);
  return plusTime(onDay, sign * duration.minutes * MINUTE);
}
