import {
  type Calendar,
  type CommandContext,
  type Day,
  dayOf,
  type Instant,
  instantAt,
  plusDays,
  timeOf,
} from '@crewlark/core';

export const NOON = 12 * 60;
export const MIDNIGHT = 24 * 60;

export interface Clock {
  /** From the start of the day. */
  minutes: number;
  /** False for a bare "at five", where `minutes` is the likelier of two readings. */
  exact: boolean;
}

export const dayParts = ['morning', 'afternoon', 'evening', 'night'] as const;
export type DayPart = (typeof dayParts)[number];

/** A date as far as it was said. What it leaves open depends on what it is the date of. */
export interface When {
  day?: Day;
  /** The day was given as a weekday alone, so it may also mean a week later. */
  floating?: boolean;
  part?: DayPart;
  time?: Clock;
  /** The end of "nine to five". */
  until?: Clock;
}

/** The moment of speaking, on the workspace's calendar. */
export interface Now extends Calendar {
  instant: Instant;
  today: Day;
}

export const nowOf = ({ spokenAt, calendar }: CommandContext): Now => ({
  timezone: calendar.timezone,
  weekStartsOn: calendar.weekStartsOn,
  instant: spokenAt,
  today: dayOf(spokenAt, calendar.timezone),
});

export const twoDigits = (value: number): string => String(value).padStart(2, '0');

export function minutesOf(instant: Instant, { timezone }: Now): number {
  const time = timeOf(instant, timezone);
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
}

/** Minutes past the day's end fall on the next day. */
export function instantOn(day: Day, minutes: number, { timezone }: Now): Instant {
  const time = `${twoDigits(Math.floor(minutes / 60) % 24)}:${twoDigits(minutes % 60)}`;
  return instantAt(plusDays(day, Math.floor(minutes / MIDNIGHT)), time, timezone);
}
