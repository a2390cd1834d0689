import type { Phrase } from '../text/phrase';

/**
 * "Um" and the second "for" of "for for" go without a trace, commas and all. "Please" leaves a
 * pause, since it ends a title.
 */
export function withoutFillers(phrase: Phrase): Phrase {
  const { tokens, lexicon } = phrase;
  const hesitates = tokens.map(
    ({ word }, at) =>
      lexicon.lists('hesitation', word) ||
      (word === tokens[at - 1]?.word && lexicon.lists('stutter', word)),
  );
  const fluent = phrase.with(
    tokens
      .map((token, at) =>
        hesitates[at + 1] && token.pause === ',' ? { ...token, gap: ' ', pause: undefined } : token,
      )
      .filter((_, at) => !hesitates[at]),
  );
  return fluent.cut(...fluent.findAll('courtesy'));
}
