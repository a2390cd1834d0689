import type { Lexicon } from '../languages/lexicon';
import { merged, type Token } from './token';

/** What a number becomes with one more word, if that word can continue it. */
function extended(total: number, next: number): number | undefined {
  if ((next === 100 || next === 1000) && total > 0 && total < 10) return total * next;
  const room = [1000, 100, 10].find((unit) => total >= Math.max(unit, 20) && total % unit === 0);
  return room && next > 0 && next < room ? total + next : undefined;
}

/** Turns "twenty five" into `25` and "twenty fifth" into `25th`. "Seven thirty" stays two. */
export function joinNumbers(tokens: readonly Token[], lexicon: Lexicon): Token[] {
  const result: Token[] = [];
  let pending: { startIndex: number; total: number } | undefined;
  for (const [index, token] of tokens.entries()) {
    const ordinal = lexicon.ordinals.get(token.word);
    const value = ordinal ?? lexicon.numbers.get(token.word);
    if (value === undefined) {
      result.push(token);
      if (!pending || !lexicon.words.joinsNumber(token.word, pending.total)) pending = undefined;
      continue;
    }
    // "Nine hundred one two three" is dictated digits, so the "one" starts a new number.
    const nextValue = lexicon.numbers.get(tokens[index + 1]?.word ?? '') ?? Infinity;
    const isDictatedDigit =
      value < 10 && nextValue < 10 && !token.pause && (pending?.total ?? 0) % 100 === 0;
    const total = pending && !isDictatedDigit && extended(pending.total, value);
    pending =
      pending && total
        ? { startIndex: pending.startIndex, total }
        : { startIndex: result.length, total: value };
    result.push(
      merged(
        [...result.splice(pending.startIndex), token],
        `${pending.total}${ordinal ? 'th' : ''}`,
      ),
    );
    // Only another ordinal continues an ordinal: "vigésimo primero".
    const endsOrdinal = ordinal && !lexicon.ordinals.has(tokens[index + 1]?.word ?? '');
    if (endsOrdinal || token.pause) pending = undefined;
  }
  return result;
}
