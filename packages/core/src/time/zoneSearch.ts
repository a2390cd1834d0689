import type { TimeZoneInfo } from '../contract/timeZones';
import { splitWords } from '../text/words';

/** Returns "New York" for `America/New_York`. */
export const getZoneCity = (zoneName: string): string =>
  zoneName.replace(/.*\//, '').replaceAll('_', ' ');

/**
 * Indexes `zones` and returns a function that searches them by word prefix. Whole-word matches
 * rank first, then prefixes of the zone's own city, then all other matches.
 */
export function createZoneSearch(
  zones: readonly TimeZoneInfo[],
): (query: string) => TimeZoneInfo[] {
  const entries = zones.map((zone) => ({
    zone,
    cityWords: splitWords(getZoneCity(zone.name)),
    words: splitWords([zone.country, zone.aliases, zone.cities, zone.keywords].flat().join(' ')),
  }));

  return (query) => {
    const terms = splitWords(query);
    const matchesPrefixes = (words: string[]): boolean =>
      terms.every((term) => words.some((word) => word.startsWith(term)));
    const getRank = ({ cityWords, words }: (typeof entries)[number]): number => {
      if (terms.every((term) => words.includes(term))) return 0;
      return matchesPrefixes(cityWords) ? 1 : 2;
    };
    return entries
      .filter(({ words }) => matchesPrefixes(words))
      .sort((a, b) => getRank(a) - getRank(b))
      .map(({ zone }) => zone);
  };
}
