import type { ClientRequest } from '../entities/clientRequest';
import type { Task } from '../entities/task';
import { limits } from '../limits';
import { digitsOf, fold } from '../text/fold';

/** What was typed, ready to compare. A text matches if it holds every word, or else the digits. */
export interface Search {
  words: string[];
  /** Set where the whole of it could be a phone number. */
  digits: string | null;
}

const phoneLike = /^[\d\s()+./\p{Pd}]+$/u;
const FEWEST_DIGITS = 4;
// So that a number is found with or without its country code.
const LAST_DIGITS = 9;

export function parseSearch(typed: string): Search {
  const folded = fold(typed.slice(0, limits.search).replace(/[\p{Cc}\p{Cs}]/gu, ' '));
  const digits = digitsOf(folded).replace(/^0+/, '').slice(-LAST_DIGITS);
  // A number copied from a phone's contacts comes wrapped in invisible marks.
  const isPhone = phoneLike.test(folded.replace(/\p{Cf}/gu, '')) && digits.length >= FEWEST_DIGITS;
  return { words: folded ? folded.split(' ') : [], digits: isPhone ? digits : null };
}

export const matches = ({ words, digits }: Search, text: string): boolean =>
  words.every((word) => text.includes(word)) || (digits !== null && text.includes(digits));

/** Rows never change in place, so each is folded once, however many keys are pressed. */
function foldedOnce<T extends object>(parts: (row: T) => (string | null)[]): (row: T) => string {
  const known = new WeakMap<T, string>();
  return (row) => {
    const text = known.get(row) ?? fold(parts(row).join(' '));
    known.set(row, text);
    return text;
  };
}

/** A task's title, or a request's client. Requests that share it are from one client. */
export const nameText = foldedOnce<Task | ClientRequest>((row) => [
  'title' in row ? row.title : row.clientName,
]);

/** A client's name and number. */
export const clientText = foldedOnce<ClientRequest>(({ clientName, clientPhone }) => [
  clientName,
  clientPhone,
  digitsOf(clientPhone ?? ''),
]);

/** All that Search looks in. The server stores this text beside each row. */
export const searchText = foldedOnce<Task | ClientRequest>((row) =>
  'title' in row ? [row.title, row.description] : [clientText(row), row.address, row.description],
);
