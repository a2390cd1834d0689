import type { TimeZoneInfo } from '../contract/timeZones';
import { splitWords } from '../text/words';

/** Returns "New York" for `America/New_York`. */
export const getZoneCity = (zoneName: string): string =>
  zoneName.replace(/.*\//, '').replaceAll('_', ' ');

/**
 * Indexes `zones` and returns a function that searches them by word prefix. Whole-word matches
 * rank above prefix matches, and within each, a match in the zone's own city or country leads.
 */
export function createZoneSearch(
  zones: readonly TimeZoneInfo[],
): (query: string) => TimeZoneInfo[] {
  const entries = zones.map((zone) => ({
    zone,
    primaryWords: splitWords(`${getZoneCity(zone.name)} ${zone.country}`),
    allWords: splitWords([zone.country, zone.aliases, zone.cities, zone.keywords].flat().join(' ')),
  }));

  return (query) => {
    const terms = splitWords(query);
    const matchesWords = (words: string[]): boolean => terms.every((term) => words.includes(term));
    const matchesPrefixes = (words: string[]): boolean =>
      terms.every((term) => words.some((word) => word.startsWith(term)));
    const rankedEntries = new Set([
      ...entries.filter(({ primaryWords }) => matchesWords(primaryWords)),
      ...entries.filter(({ allWords }) => matchesWords(allWords)),
      ...entries.filter(({ primaryWords }) => matchesPrefixes(primaryWords)),
      ...entries.filter(({ allWords }) => matchesPrefixes(allWords)),
    ]);
    return [...rankedEntries].map(({ zone }) => zone);
  };
}
