import type { Phrase } from './phrase';
import { Span } from './span';

const opens = /(?:[“«‘]|\s["'])$/;
const closes = /^[.,!?]?[”»’"']/;

/** Makes one token of quoted words, so that nothing in them is read as a date or a command. */
export function tagQuotes(phrase: Phrase): Phrase {
  const spans: Span[] = [];
  let from: number | undefined;
  for (const [at, { gap }] of phrase.tokens.entries()) {
    if (from !== undefined && closes.test(gap)) {
      if (at > from) spans.push(new Span(phrase, from, at + 1));
      from = undefined;
    }
    if (opens.test(gap)) from = at + 1;
  }
  const tagged = phrase.tag(
    'quote',
    spans.map((span) => ({ span, meaning: true })),
  );
  return tagged.with(
    tagged.tokens.map((token) => ({ ...token, gap: token.gap.replace(/[“”«»"]/g, '') })),
  );
}
