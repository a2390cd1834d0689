import { digitsOf } from '@crewlark/core';
import type { Phrase } from './phrase';

/** Fewer digits could be a date and a time, unless a word such as "phone" comes first. */
const SHORTEST = { announced: 6, alone: 9 };
const LONGEST = 15;

/** A number in figures stays as it was written. One in words becomes its digits. */
function phoneNumberOf({ tokens, lexicon, raw }: Phrase): string {
  if (!/[\p{L},]/u.test(raw)) return /^[^(]*\)/.test(raw) ? `(${raw}` : raw;
  const digits = tokens.map(({ word }, at) => {
    const before = tokens[at - 1]?.word ?? '';
    const times = lexicon.lists('double', before) ? 2 : lexicon.lists('triple', before) ? 3 : 1;
    if (lexicon.lists('plus', word)) return '+';
    return (lexicon.lists('zero', word) ? '0' : digitsOf(word)).repeat(times);
  });
  return digits.join('');
}

export function tagPhones(phrase: Phrase): Phrase {
  const numbers = phrase
    .findAll('phoneDigits')
    .map((span) => ({ span, meaning: phoneNumberOf(span.inside) }));
  return phrase.tag(
    'phone',
    numbers.filter(({ span, meaning }) => {
      const { length } = digitsOf(meaning);
      const isAnnounced = span.before.has('phoneNoun') || /^\d{3}-\d{4}$/.test(meaning);
      return length <= LONGEST && length >= SHORTEST[isAnnounced ? 'announced' : 'alone'];
    }),
  );
}
