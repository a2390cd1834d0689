import type { Phrase } from '../text/phrase';
import type { Span } from '../text/span';
import type { Token } from '../text/token';

const kindOf = ({ word }: Token): string | undefined =>
  word.startsWith('@') ? word : /^\d+$/.test(word) ? 'number' : undefined;

/** "Friday at five, no, Saturday" keeps the five. */
function replacing(old: Token, token: Token): Token {
  const when = token.meaning?.when && { ...old.meaning?.when, ...token.meaning.when };
  return when ? { ...token, meaning: { when } } : token;
}

function corrected({ before, inside, after }: Span): Phrase | undefined {
  const rest = after.trimStart('correctionLead');
  const [token] = rest.tokens;
  const kind = token && kindOf(token);
  const at = before.tokens.findLastIndex((earlier) => kindOf(earlier) === kind);
  const old = before.tokens[at];
  if (!token || !kind || !old) return undefined;

  // In "ten points, no, five points", the words after the slip are said again.
  const between = before.slice(at + 1);
  if (`${rest.slice(1).text} `.startsWith(`${between.text} `)) {
    return before.with([
      ...before.tokens.slice(0, at),
      replacing(old, token),
      ...rest.tokens.slice(1),
    ]);
  }
  if (
    !inside.has('apology') ||
    (rest.length > 1 && !token.pause && rest.slice(1).startsWith('statement'))
  )
    return undefined;
  const fixed = { ...replacing(old, token), gap: old.gap, pause: old.pause };
  return before.with([...before.tokens.with(at, fixed), ...rest.tokens.slice(1)]);
}

/** Applies "by Friday, no sorry, by Saturday" and "for Tom, I mean Marco". */
export function withCorrections(phrase: Phrase): Phrase {
  for (const marker of phrase.findAll('correction')) {
    const result = corrected(marker);
    if (result) return withCorrections(result);
  }
  return phrase;
}
