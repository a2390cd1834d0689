/** A point in time, `YYYY-MM-DDTHH:mm:ss.sssZ`. Instants compare as strings. */
export type Instant = string;

export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

export const toInstant = (time: number | Date): Instant => new Date(+time).toISOString();

/** Moves by elapsed milliseconds. To move by calendar days, see `moveByDays`. */
export const plusTime = (instant: Instant, milliseconds: number): Instant =>
  toInstant(Date.parse(instant) + milliseconds);

export const timeBetween = (from: Instant, to: Instant): number =>
  Date.parse(to) - Date.parse(from);

export const earlierOf = (a: Instant, b: Instant): Instant => (a < b ? a : b);

export const laterOf = (a: Instant, b: Instant): Instant => (a > b ? a : b);
