import {
  getZoneCity,
  isTimeZone,
  type Instant,
  type Language,
  timeOf,
  type TimeZoneInfo,
} from '@crewlark/core';
import { getTimeZones } from '@vvo/tzdb';

type ZoneDescription = Omit<TimeZoneInfo, 'localTime'>;

const descriptionCache: Partial<Record<Language, ZoneDescription[]>> = {};

/** Returns, for example, "hora de Nueva York" for `America/New_York` in Spanish. */
const getLocalisedName = (timeZone: string, language: Language): string | undefined =>
  new Intl.DateTimeFormat(language, { timeZone, timeZoneName: 'shortGeneric' })
    .formatToParts()
    .find(({ type }) => type === 'timeZoneName')?.value;

function describeZones(language: Language): ZoneDescription[] {
  const countryNames = new Intl.DisplayNames(language, { type: 'region' });
  return getTimeZones({ includeUtc: true })
    .filter(({ name }) => isTimeZone(name))
    .map(({ name, group, countryCode, mainCities, alternativeName, abbreviation }) => ({
      name,
      aliases: group,
      country: (countryCode && countryNames.of(countryCode)) ?? '',
      cities: mainCities.filter(Boolean),
      keywords: [alternativeName, abbreviation, getLocalisedName(name, language) ?? []].flat(),
    }))
    .sort((a, b) => getZoneCity(a.name).localeCompare(getZoneCity(b.name)));
}

/** Lists the zones that a workspace can use, ordered by city, with their local time at `now`. */
export function listTimeZones(language: Language, now: Instant): TimeZoneInfo[] {
  const zones = (descriptionCache[language] ??= describeZones(language));
  return zones.map((zone) => ({ ...zone, localTime: timeOf(now, zone.name) }));
}
