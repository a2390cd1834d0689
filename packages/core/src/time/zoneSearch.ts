import type { TimeZoneInfo } from '../contract/timeZones';
import { splitWords } from '../text/words';

/** Returns "New York" for `America/New_York`. */
export const getZoneCity = (zoneName: string): string =>
  zoneName.replace(/.*\//, '').replaceAll('_', ' ');

/**
 * Indexes `zones` and returns a function that searches them by word prefix. Whole-word matches
 * rank above prefix matches. Within each, the order is city, country, then any other field.
 */
export function createZoneSearch(
  zones: readonly TimeZoneInfo[],
): (query: string) => TimeZoneInfo[] {
  const entries = zones.map((zone) => ({
    zone,
    city: splitWords(getZoneCity(zone.name)),
    country: splitWords(zone.country),
    all: splitWords([zone.country, zone.aliases, zone.cities, zone.keywords].flat().join(' ')),
  }));

  const findZones = (isMatch: (words: string[]) => boolean): TimeZoneInfo[] =>
    (['city', 'country', 'all'] as const)
      .flatMap((field) => entries.filter((entry) => isMatch(entry[field])))
      .map(({ zone }) => zone);

  return (query) => {
    const terms = splitWords(query);
    const wordMatches = findZones((words) => terms.every((term) => words.includes(term)));
    const prefixMatches = findZones((words) =>
      terms.every((term) => words.some((word) => word.startsWith(term))),
    );
    return [...new Set([...wordMatches, ...prefixMatches])];
  };
}
