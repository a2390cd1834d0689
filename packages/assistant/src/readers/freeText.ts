import { clip, fold } from '@crewlark/core';
import type { Phrase } from '../text/phrase';
import { endsSentence } from '../text/token';

/** Up to a remark such as "because it's filthy". "Check that it's locked" has none. */
export function trimAside(phrase: Phrase): Phrase {
  const aside = phrase
    .findAll('aside')
    .find(
      ({ from, inside, leadIn }) =>
        from > 0 && (inside.has('cause') || !leadIn.has('subordinator')),
    );
  return aside?.before ?? phrase;
}

/** The free text at the start of `phrase`, without leading keywords or a trailing remark. */
export function ownWords(phrase: Phrase): Phrase {
  const [first, ...others] = trimAside(phrase.trimStart('textLead')).split(({ pause }) => pause);
  let text = first ?? phrase.slice(0, 0);
  for (const piece of others) {
    const last = text.tokens.at(-1);
    if (endsSentence(last) || text.first('quote') || text.trimEnd('dangling').length === 0) break;
    if (!piece.hasFreeWord && !piece.startsWith('qualifier')) break;
    if (piece.has('statement') && !piece.has('subordinator')) break;
    text = text.concat(piece);
  }
  return text.trimEnd('dangling');
}

function replaceFirstWord(text: Phrase, replacement: string | undefined): Phrase {
  const [first, ...others] = text.tokens;
  if (!first || !replacement) return text;
  return text.with([{ ...first, word: fold(replacement), raw: replacement }, ...others]);
}

/** Converts the later verbs of "barrer el patio y saque la basura" to the infinitive. */
function convertCoordinatedVerbs(text: Phrase): Phrase {
  return text.findAll('coordinatedVerb').reduce((result, { to }) => {
    const rest = result.slice(to - 1);
    const verb = text.lexicon.words.findInfinitive(rest.tokens[0]?.word ?? '');
    return result.slice(0, to - 1).concat(replaceFirstWord(rest, verb));
  }, text);
}

/** "Sweeps the yard" and "le mande la factura" give "sweep…" and "mandarle…", for a known verb. */
export function toInfinitive(text: Phrase): Phrase {
  const clitic = text.find('leadingClitic', 'start');
  const verbPhrase = clitic?.after ?? text;
  const verb = text.lexicon.words.findInfinitive(verbPhrase.tokens[0]?.word ?? '');
  if (!verb) return text;
  return convertCoordinatedVerbs(replaceFirstWord(verbPhrase, verb + (clitic?.inside.raw ?? '')));
}

/** Whether the text starts like an order: a listed verb, or an unknown word before an article. */
export const startsWithVerb = (text: Phrase): boolean =>
  text.startsWith('verb') ||
  (text.slice(0, 1).freeWords.length > 0 && text.slice(1).startsWith('article'));

/** Like `toInfinitive`, but also converts a verb that the language does not list. */
export function forceInfinitive(text: Phrase): Phrase {
  const converted = toInfinitive(text);
  if (converted !== text || !startsWithVerb(text)) return converted;
  return replaceFirstWord(text, text.lexicon.words.guessInfinitive(text.tokens[0]?.word ?? ''));
}

const capitalised = (text: string): string =>
  text.replace(/^\p{Ll}(?!\p{Lu})/u, (letter) => letter.toUpperCase());

/** As a title or description: with a capital, and within the limit. */
export const asSentence = (text: string, limit: number): string | undefined =>
  clip(capitalised(text), limit) || undefined;

/** As a name. Where the transcript has no capitals, each main word gets one. */
export function asName(phrase: Phrase, limit: number): string | undefined {
  if (/\p{Lu}/u.test(phrase.raw)) return asSentence(phrase.raw, limit);
  const words = phrase.raw
    .split(' ')
    .map((word) => (phrase.lexicon.lists('smallWord', word) ? word : capitalised(word)));
  return asSentence(words.join(' '), limit);
}
