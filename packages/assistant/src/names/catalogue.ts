import { fold, memoizeByKey } from '@crewlark/core';
import type { Lexicon } from '../languages/lexicon';
import { likeness, getSimilarity, soundOf, WordForms } from './likeness';

export interface Entry {
  id: string;
  /** The words that tell it from others: no articles or prepositions. */
  words: WordForms[];
  smallWords: WordForms[];
}

class WrittenWord extends WordForms {
  isSmall = false;
  readonly entries: Entry[] = [];
}

interface CatalogueOptions {
  stem?: (word: string) => string;
  compare?: (heard: WordForms, written: WordForms) => number;
}

const wordShape = /\p{L}+(?:'(?!s\b)\p{L}+)*|'s|\d+(?:st|nd|rd|th)?/gu;

/** Names or titles, indexed by word, so that a word heard is compared with few others. */
export class Catalogue {
  readonly #words = new Map<string, WrittenWord>();
  readonly #withFirstSound = memoizeByKey<string, WrittenWord[]>(() => []);
  readonly #startingLike = memoizeByKey((start: string) =>
    this.#withFirstSound(soundOf(start).charAt(0)),
  );

  readonly #options: Required<CatalogueOptions>;

  readonly getForms = memoizeByKey((word: string) => new WordForms(word, this.#options.stem));

  /** A memoized comparison of a transcript's word with the catalogue's words. */
  readonly getComparer = memoizeByKey((heard: WordForms) =>
    memoizeByKey((written: WordForms) => this.#options.compare(heard, written)),
  );

  /** The entries that hold this word, or one close to it. */
  readonly entriesWith = memoizeByKey((word: string) =>
    this.#startingLike(word.slice(0, 3))
      .filter((written) => this.#options.compare(this.getForms(word), written) >= likeness.close)
      .flatMap((written) => written.entries),
  );

  constructor(
    names: readonly (readonly [id: string, name: string])[],
    private readonly lexicon: Lexicon,
    options: CatalogueOptions = {},
  ) {
    this.#options = { stem: lexicon.words.getStem, compare: getSimilarity, ...options };
    // One long text folds much faster than many short ones. No stored name holds a NUL.
    const folded = fold(names.map(([, name]) => name).join('\0')).split('\0');
    names.forEach(([id], index) => this.#add(id, folded[index] ?? ''));
  }

  has(word: string): boolean {
    return this.#words.get(word)?.isSmall === false;
  }

  #add(id: string, name: string): void {
    const telling: WrittenWord[] = [];
    const smallWords: WrittenWord[] = [];
    for (const spelling of name.match(wordShape) ?? []) {
      const word = this.#words.get(spelling) ?? this.#index(spelling);
      if (!telling.includes(word)) (word.isSmall ? smallWords : telling).push(word);
    }
    const entry = { id, words: telling.length > 0 ? telling : smallWords, smallWords };
    for (const word of entry.words) word.entries.push(entry);
  }

  #index(spelling: string): WrittenWord {
    // Numbers are written as a transcript's tokens have them.
    const number = this.lexicon.numbers.get(spelling);
    const word = new WrittenWord(
      `${number ?? spelling.replace(/^(\d+)\D+/, '$1th')}`,
      this.#options.stem,
    );
    word.isSmall = this.lexicon.lists('smallWord', spelling);
    this.#words.set(spelling, word);
    this.#startingLike(word.word.slice(0, 3)).push(word);
    return word;
  }
}
