import type { ClientRequest } from '../entities/clientRequest';
import type { Task } from '../entities/task';
import { compareText } from '../text/compare';
import { fold } from '../text/fold';
import { matches, nameText, type Search, searchText } from './search';

type Searchable = Task | ClientRequest;

const dueOf = (row: Searchable): string => ('title' in row ? row.deadline : row.dueAt) ?? '~';

/** Open work by its date, undated last, and then closed work from the latest back. */
export const byUrgency = (a: Searchable, b: Searchable): number =>
  compareText(b.closedAt ?? '~', a.closedAt ?? '~') ||
  compareText(dueOf(a), dueOf(b)) ||
  compareText(b.createdAt, a.createdAt) ||
  compareText(a.id, b.id);

/** Those found by name come first. Otherwise the order is kept. */
export function findRows<T extends Searchable>(rows: readonly T[], search: Search): T[] {
  const found = rows.filter((row) => matches(search, searchText(row)));
  const byName = (row: T): boolean => matches(search, nameText(row));
  return [...found.filter(byName), ...found.filter((row) => !byName(row))];
}

const WORDS_BEFORE = 3;

/** The text on one line, from just before the first word that was sought. */
export function excerpt(text: string, search: Search): string {
  const words = text.split(/\s+/);
  const hit = words.findIndex((word) => {
    const folded = fold(word);
    return search.words.some((sought) => folded.includes(sought));
  });
  return hit > WORDS_BEFORE ? `…${words.slice(hit - WORDS_BEFORE).join(' ')}` : words.join(' ');
}
