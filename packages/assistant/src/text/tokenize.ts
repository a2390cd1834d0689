import { fold } from '@crewlark/core';
import type { Lexicon } from '../languages/lexicon';
import { joinNumbers } from './numbers';
import { Phrase } from './phrase';
import type { Pause, Token } from './token';

const ordinal = /\d+(?:st|nd|rd|th|\.?[ºª°]|\.?er|ro|do|to)(?!\p{L})/u;
const shapes = [
  /\d{4}[-.]\d\d?[-.]\d\d?(?!\d)|\d\d?[-.]\d\d?[-.]20\d\d|\d+(?:\/\d+)+/u,
  /\d\d?[:.]\d\d(?::\d\d)?(?!\d)|\d+[.,]\d(?!\d)/u,
  ordinal,
  /\d+/u,
  /[ap]\. ?m\b\.?/u,
  /\p{L}[\p{L}\p{M}]*(?:['’](?!s\b)\p{L}+)*|['’]s\b/u,
  /(?<=(?:\d|\d ?[ap]m|\dh) ?)[-–](?= ?\d)|[\p{S}%&#]/u,
];
const anyShape = new RegExp(shapes.map(({ source }) => source).join('|'), 'giu');

function wordOf(raw: string): string {
  if (ordinal.test(raw.toLowerCase())) return `${parseInt(raw)}th`;
  if (/^\d/.test(raw)) return raw.replace(/(?<=:\d\d):\d\d/, '');
  return fold(raw).replace('–', '-').replace(/[ .]/g, '') || raw;
}

function pauseIn(gap: string): Pause | undefined {
  if (gap.includes('?')) return '?';
  if (/\.\.|…/.test(gap)) return undefined;
  if (/[.!;]\W|\n/.test(gap)) return '.';
  if (gap.includes(':')) return ':';
  return /[,;—–¿¡]| - /.test(gap) ? ',' : undefined;
}

/** Splits a contraction into words. The first keeps the spelling, the last the punctuation. */
function expandSpelling(token: Token, nextWord: string, { spellings }: Lexicon): Token[] {
  const expansion = spellings.get(`${token.word} ${nextWord}`) ?? spellings.get(token.word);
  const words = expansion?.split(' ') ?? [token.word];
  return words.map((word, index) => ({
    ...(index === words.length - 1 ? token : { gap: '' }),
    word,
    raw: index === 0 ? token.raw : '',
  }));
}

export function tokenize(transcript: string, lexicon: Lexicon): Phrase {
  const text = transcript.replace(/(?!\n)[\p{Cc}\p{Cs}]/gu, ' ');
  const matches = [...text.matchAll(anyShape)];
  const tokens = matches.flatMap(({ 0: raw, index }, position) => {
    const word = wordOf(raw);
    const gap = text.slice(index + raw.length, matches[position + 1]?.index);
    const pause = pauseIn(lexicon.lists('abbreviation', word) ? gap.replace('.', '') : gap);
    const nextWord = matches[position + 1]?.[0].toLowerCase() ?? '';
    return expandSpelling({ word, raw, gap, pause }, nextWord, lexicon);
  });
  return new Phrase(joinNumbers(tokens, lexicon), lexicon);
}
