import { parseISO } from 'date-fns/parseISO';

/** A point in time, `YYYY-MM-DDTHH:mm:ss.sssZ`. Instants compare as strings. */
export type Instant = string;

export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

export const toInstant = (time: number | Date): Instant => new Date(+time).toISOString();

// `parseISO` would read a time without a UTC offset in the device's own zone.
const ISO_TIME_WITH_OFFSET = /^[\d-]{8,10}[T ][\d:.,]{2,20}(Z|[+-][01]\d(:?\d\d)?)$/i;

/** Converts an ISO 8601 time with a UTC offset to an `Instant`. Other `text` is returned as is. */
export function normalizeInstant(text: string): string {
  const isNormalized = /^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d\.\d{3}Z$/.test(text);
  if (isNormalized || !ISO_TIME_WITH_OFFSET.test(text)) return text;
  return parseISO(text.toUpperCase()).toJSON() ?? text;
}

/** Moves by elapsed milliseconds. To move by calendar days, see `moveByDays`. */
export const plusTime = (instant: Instant, milliseconds: number): Instant =>
  toInstant(Date.parse(instant) + milliseconds);

export const timeBetween = (from: Instant, to: Instant): number =>
  Date.parse(to) - Date.parse(from);

export const earlierOf = (a: Instant, b: Instant): Instant => (a < b ? a : b);

export const laterOf = (a: Instant, b: Instant): Instant => (a > b ? a : b);
