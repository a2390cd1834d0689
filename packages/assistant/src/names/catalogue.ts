import { fold } from '@crewlark/core';
import type { Lexicon } from '../languages/lexicon';
import { formsOf, likeness, likenessOf, type WordForms } from './likeness';

export interface Entry {
  id: string;
  /** The words that tell it from others: no articles or prepositions. */
  words: WordForms[];
  smallWords: string[];
}

interface IndexedWord extends WordForms {
  isSmall: boolean;
  entries: Entry[];
}

/** Names or titles, indexed by word, so that a word heard is compared with few others. */
export class Catalogue {
  readonly #words = new Map<string, IndexedWord>();
  readonly #byInitial = new Map<string, IndexedWord[]>();
  readonly #heard = new Map<string, WordForms>();
  readonly #found = new Map<string, Entry[]>();

  constructor(
    names: readonly (readonly [id: string, name: string])[],
    private readonly lexicon: Lexicon,
    private readonly stem: (word: string) => string = lexicon.words.stem,
  ) {
    for (const [id, name] of names) {
      const all = (fold(name).match(/\p{L}+(?:'(?!s\b)\p{L}+)*|'s|\d+/gu) ?? []).map((word) =>
        this.#index(word),
      );
      const telling = all.filter(({ isSmall }) => !isSmall);
      const words = [...new Set(telling.length > 0 ? telling : all)];
      const entry = {
        id,
        words,
        smallWords: all.filter(({ isSmall }) => isSmall).map(({ word }) => word),
      };
      for (const word of words) word.entries.push(entry);
    }
  }

  #index(spelling: string): IndexedWord {
    const known = this.#words.get(spelling);
    if (known) return known;
    const word = String(this.lexicon.numbers.get(spelling) ?? spelling);
    const isSmall = this.lexicon.lists('smallWord', word);
    const indexed = { ...formsOf(word, this.stem(word)), isSmall, entries: [] };
    this.#words.set(spelling, indexed);
    const initial = indexed.sound.charAt(0);
    const neighbours = this.#byInitial.get(initial) ?? [];
    neighbours.push(indexed);
    this.#byInitial.set(initial, neighbours);
    return indexed;
  }

  has(word: string): boolean {
    return this.#words.get(word)?.isSmall === false;
  }

  formsOf(word: string): WordForms {
    const forms = this.#heard.get(word) ?? formsOf(word, this.stem(word));
    this.#heard.set(word, forms);
    return forms;
  }

  /** The entries that hold this word, or one close to it. */
  entriesWith(word: string): Entry[] {
    const heard = this.formsOf(word);
    const entries =
      this.#found.get(word) ??
      (this.#byInitial.get(heard.sound.charAt(0)) ?? [])
        .filter((written) => likenessOf(heard, written) >= likeness.close)
        .flatMap((written) => written.entries);
    this.#found.set(word, entries);
    return entries;
  }
}
