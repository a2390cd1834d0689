import { tzOffset } from '@date-fns/tz';

export function isTimeZone(zone: string): boolean {
  try {
    Intl.DateTimeFormat('en', { timeZone: zone });
  } catch {
    return false;
  }
  // Newer engines also accept offsets such as +01:00, whose sign PostgreSQL inverts.
  return /^[a-z]/i.test(zone);
}

/** The UTC offset of `zone` at `epochMs`, positive east of Greenwich. */
export const getOffsetMinutes = (zone: string, epochMs: number): number =>
  tzOffset(zone, new Date(epochMs));
