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
  let open: { at: number; total: number } | undefined;
  for (const token of tokens) {
    const ordinal = lexicon.ordinals.get(token.word);
    const value = ordinal ?? lexicon.numbers.get(token.word);
    if (value === undefined) {
      result.push(token);
      if (!open || !lexicon.words.joinsNumber(token.word, open.total)) open = undefined;
      continue;
    }
    const total = open && extended(open.total, value);
    open = open && total ? { at: open.at, total } : { at: result.length, total: value };
    result.push(merged([...result.splice(open.at), token], `${open.total}${ordinal ? 'th' : ''}`));
    if (ordinal || token.pause) open = undefined;
  }
  return result;
}
