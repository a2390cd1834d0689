import type { Phrase } from '../text/phrase';
import type { Span } from '../text/span';
import type { Token } from '../text/token';

const readShiftChangeType = ({ word }: Token): string | undefined =>
  word.startsWith('@') ? word : /^\d+$/.test(word) ? 'number' : undefined;

/** "Friday at five, no, Saturday" keeps the five. */
function replacing(old: Token, token: Token): Token {
  const when = token.meaning?.when && { ...old.meaning?.when, ...token.meaning.when };
  return when ? { ...token, meaning: { when } } : token;
}

function corrected({ before, inside, after }: Span): Phrase | undefined {
  const rest = after.trimStart('correctionLead');
  const [token] = rest.tokens;
  const kind = token && readShiftChangeType(token);
  const at = before.tokens.findLastIndex((earlier) => readShiftChangeType(earlier) === kind);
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

/** "Para mañana, no para el viernes" and "we can't today, make it Friday" correct no slip. */
function isContrast({ before, inside }: Span): boolean {
  if (inside.find('negation', 'whole'))
    return !!before.tokens.at(-1)?.pause && !inside.tokens.at(-1)?.pause;
  return before.has('negation') && !inside.has('apology');
}

/** Applies "by Friday, no sorry, by Saturday" and "for Tom, I mean Marco". */
export function applyCorrections(phrase: Phrase): Phrase {
  for (const marker of phrase.findAll('correction')) {
    const result = isContrast(marker) ? undefined : corrected(marker);
    if (result) return applyCorrections(result);
  }
  return phrase;
}
