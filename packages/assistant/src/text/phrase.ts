import type { Anchor, Cue, Lexicon } from '../languages/lexicon';
import { Span } from './span';
import { type Meanings, pauses, plainTokens, rawText, type Tag, tagged, type Token } from './token';

/** Words of a transcript, to be searched for the cues of their language. It never changes. */
export class Phrase {
  #text?: string;

  constructor(
    readonly tokens: readonly Token[],
    readonly lexicon: Lexicon,
  ) {}

  get length(): number {
    return this.tokens.length;
  }

  /** What cues are matched against. */
  get text(): string {
    return (this.#text ??= this.tokens.reduce((text, { word }) => `${text} ${word}`, ''));
  }

  /** The words as they were written. */
  get raw(): string {
    const text = rawText(this.tokens).replace(/\s+/g, ' ').trim();
    return /\([^)]*$/.test(text) ? `${text})` : text;
  }

  /** The phrase with each tag taken apart into its words again. */
  get untagged(): Phrase {
    return this.with(plainTokens(this.tokens));
  }

  /** The speaker's own words, as against the grammar's, tags and numbers. */
  get freeWords(): Phrase {
    return this.with(this.tokens.filter(({ word }) => this.lexicon.isFreeWord(word)));
  }

  /** A name counts, since it may be part of a title. */
  get hasFreeWord(): boolean {
    return plainTokens(this.tokens).some(({ word }) => this.lexicon.isFreeWord(word));
  }

  with(tokens: readonly Token[]): Phrase {
    return new Phrase(tokens, this.lexicon);
  }

  slice(from: number, to?: number): Phrase {
    return this.with(this.tokens.slice(from, to));
  }

  concat(...others: Phrase[]): Phrase {
    return this.with([this, ...others].flatMap(({ tokens }) => tokens));
  }

  /** The tokens behind a piece of `text`. */
  spanAt(index: number, text: string): Span {
    return new Span(this, this.#wordsBefore(index + 1) - 1, this.#wordsBefore(index + text.length));
  }

  #wordsBefore(index: number): number {
    let count = 0;
    for (let at = 0; at < index; count++) at += (this.tokens[count]?.word.length ?? 0) + 1;
    return count;
  }

  find(cue: Cue, anchor: Anchor = 'anywhere'): Span | undefined {
    const match = this.lexicon.pattern(cue, anchor).exec(this.text);
    return match?.[0] ? this.spanAt(match.index, match[0]) : undefined;
  }

  findAll(cue: Cue): Span[] {
    return this.lexicon.matches(cue, this.text).map((match) => this.spanAt(match.index, match[0]));
  }

  /** The first place where the cue is said and not denied. */
  affirms(cue: Cue): Span | undefined {
    return this.findAll(cue).find(({ leadIn }) => !leadIn.endsWith('negation'));
  }

  has(cue: Cue): boolean {
    return this.lexicon.pattern(cue, 'anywhere').test(this.text);
  }

  startsWith(cue: Cue): boolean {
    return this.lexicon.pattern(cue, 'start').test(this.text);
  }

  endsWith(cue: Cue): boolean {
    return this.lexicon.pattern(cue, 'end').test(this.text);
  }

  trimStart(cue: Cue): Phrase {
    return this.find(cue, 'start')?.after.trimStart(cue) ?? this;
  }

  trimEnd(cue: Cue): Phrase {
    return this.find(cue, 'end')?.before.trimEnd(cue) ?? this;
  }

  spansOf(tag: Tag): Span[] {
    return this.tokens.flatMap(({ meaning }, at) =>
      meaning?.[tag] ? new Span(this, at, at + 1) : [],
    );
  }

  all<T extends Tag>(tag: T): Meanings[T][] {
    return this.tokens.flatMap(({ meaning }) => (meaning?.[tag] ? [meaning[tag]] : []));
  }

  first<T extends Tag>(tag: T): Meanings[T] | undefined {
    return this.all(tag)[0];
  }

  /** Makes one token of each span. Spans may not overlap. */
  tag<T extends Tag>(tag: T, found: readonly { span: Span; meaning: Meanings[T] }[]): Phrase {
    const tokens = [...this.tokens];
    for (const { span, meaning } of found.toSorted((a, b) => b.span.from - a.span.from)) {
      tokens.splice(span.from, span.to - span.from, tagged(span.inside.tokens, tag, meaning));
    }
    return this.with(tokens);
  }

  /** Takes the spans out, leaving a pause in the place of each. */
  cut(...spans: (Span | undefined)[]): Phrase {
    const gone = new Set(spans.flatMap((span) => span?.inside.tokens ?? []));
    const kept: Token[] = [];
    for (const token of this.tokens) {
      const last = gone.has(token) ? kept.pop() : undefined;
      const pause = pauses.findLast((mark) => mark === token.pause || mark === last?.pause);
      if (last) kept.push({ ...last, gap: last.gap || ' ', pause: pause ?? 'cut' });
      else if (!gone.has(token)) kept.push(token);
    }
    return this.with(kept);
  }

  /** Splits after each token that `endsPiece` picks. */
  split(endsPiece: (token: Token, index: number) => unknown): Phrase[] {
    const ends = this.tokens.flatMap((token, index) =>
      index === this.length - 1 || endsPiece(token, index) ? index + 1 : [],
    );
    return ends.map((end, index) => this.slice(ends[index - 1] ?? 0, end));
  }
}
