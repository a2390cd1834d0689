import { z } from 'zod';
import { language } from '../entities/fields';
import type { WallTime } from '../time/zoned';

export const timeZonesQuery = z.object({ language: language.default('en') });

/** One entry of `GET /time-zones`. */
export interface TimeZoneInfo {
  /** The IANA name, such as `Europe/Madrid`. */
  name: string;
  /** Every IANA name that this entry represents, including `name`. */
  aliases: string[];
  /** Localised. Empty for UTC. */
  country: string;
  /** The zone's largest cities. */
  cities: string[];
  /** Localised names and abbreviations, such as "Eastern Time" and "EST". */
  keywords: string[];
  /** The zone's wall-clock time when the request was answered. */
  localTime: WallTime;
}
