import type { Phrase } from './phrase';

/** A run of a phrase's tokens, from `from` up to but not including `to`. */
export class Span {
  constructor(
    readonly phrase: Phrase,
    readonly from: number,
    readonly to: number,
  ) {}

  get before(): Phrase {
    return this.phrase.slice(0, this.from);
  }

  get inside(): Phrase {
    return this.phrase.slice(this.from, this.to);
  }

  get after(): Phrase {
    return this.phrase.slice(this.to);
  }

  /** The few words before it, back to the last pause. */
  get leadIn(): Phrase {
    let from = this.from;
    while (from > Math.max(0, this.from - NEAR) && !this.phrase.tokens[from - 1]?.pause) from--;
    return this.phrase.slice(from, this.from);
  }

  /** The few words after it, up to the next pause. */
  get followOn(): Phrase {
    let to = this.to;
    while (to < this.to + NEAR && !this.phrase.tokens[to - 1]?.pause) to++;
    return this.phrase.slice(this.to, to);
  }

  overlaps(other: Span): boolean {
    return this.from < other.to && other.from < this.to;
  }
}

const NEAR = 12;
