// Hermes's Intl.DateTimeFormat rejects some IANA zones and lacks the `longOffset` format that
// @date-fns/tz parses. Its polyfill is slow to load, while moment-timezone unpacks zones on demand.
import { tz } from 'moment-timezone';

export const isTimeZone = (zone: string): boolean => tz.zone(zone) !== null;

export function getOffsetMinutes(zone: string, epochMs: number): number {
  const rules = tz.zone(zone);
  if (!rules) throw new RangeError(`"zone" must be an IANA time zone, but is "${zone}".`);
  // `utcOffset` is positive west of Greenwich.
  return -rules.utcOffset(epochMs);
}
