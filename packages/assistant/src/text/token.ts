import type { Duration } from '../dates/duration';
import type { Repeat } from '../dates/repeats';
import type { When } from '../dates/when';

/** What a run of words can be tagged as. A name means the ids of all that it fits equally well. */
export interface Meanings {
  member: string[];
  group: string[];
  task: string[];
  request: string[];
  when: When;
  duration: Duration;
  repeat: Repeat;
  phone: string;
  quote: true;
}
export type Tag = keyof Meanings;

/** From weakest to strongest. `cut` marks where the grammar took words out. */
export const pauses = ['cut', ',', ':', '.', '?'] as const;
export type Pause = (typeof pauses)[number];

/** Punctuation is no token, since a transcript may have none: it is the pause after a word. */
export interface Token {
  /** As lists match it: folded, a number in digits, or a tag such as `@member`. */
  word: string;
  raw: string;
  /** The spaces and punctuation that follow. */
  gap: string;
  pause?: Pause;
  meaning?: Partial<Meanings>;
  /** The words behind a tag. */
  parts?: readonly Token[];
}

export const rawText = (tokens: readonly Token[]): string =>
  tokens.map(({ raw, gap }, index) => (index < tokens.length - 1 ? raw + gap : raw)).join('');

export const plainTokens = (tokens: readonly Token[]): Token[] =>
  tokens.flatMap((token) => token.parts ?? token);

export function merged(tokens: readonly Token[], word: string): Token {
  const last = tokens.at(-1);
  return { word, raw: rawText(tokens), gap: last?.gap ?? ' ', pause: last?.pause };
}

export const tagged = <T extends Tag>(
  tokens: readonly Token[],
  tag: T,
  meaning: Meanings[T],
): Token => ({
  ...merged(tokens, `@${tag}`),
  meaning: { [tag]: meaning },
  parts: plainTokens(tokens),
});

export const isCapitalised = (token?: Token): boolean => /^\p{Lu}/u.test(token?.raw ?? '');

export const endsSentence = (token?: Token): boolean =>
  token?.pause === '.' || token?.pause === '?';
