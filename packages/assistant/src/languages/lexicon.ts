import { memoizeByKey } from '@crewlark/core';
import { compileList, compilePattern, type Notation, compileVocabulary } from '../text/notation';
import type { cues } from './en';
import * as remarks from './en/remarks';

/** A list of phrases that the grammar asks for by name, and that every language has. */
export type Cue = keyof typeof cues;

export type Anchor = 'anywhere' | 'start' | 'end' | 'whole' | 'all';

/** All that the grammar knows of a language. Lists are in the notation of text/notation.ts. */
export interface Words {
  cues: Record<Cue, string>;
  /** Lists that only this language's other lists refer to. */
  terms: Record<string, string>;
  inflection: RegExp;
  suffix: RegExp;
  /** Whether an adjective comes after its noun. */
  adjectivesFollow: boolean;
  /**
   * Contractions and other spellings, with the words that lists use for them. A key of two words,
   * such as `shed like`, expands its first word only before its second.
   */
  spellings: Record<string, string>;
  numbers: Record<string, number>;
  ordinals: Record<string, number>;
  /** Whether a number can go on over this word, as in "a hundred and five". */
  joinsNumber: (word: string, soFar: number) => boolean;
  /** The names of each, from January and from Sunday, as `a | b`. */
  months: string[];
  weekdays: string[];
  /** Verbs that the title of a task is likely to start with. */
  workVerbs: string[];
  /** Sets of work verbs that stand for one another in a report. */
  synonyms: string[][];
  /** What is left of a word when it is neither inflected nor derived. */
  getStem: (word: string) => string;
  /** The form of a verb that a title starts with, given the one in "see that she sweeps". */
  findInfinitive: (word: string) => string | undefined;
  /** The same by spelling rules alone, for a verb that `workVerbs` lacks. */
  guessInfinitive: (word: string) => string | undefined;
}

const anchored: Record<Anchor, (source: string) => RegExp> = {
  anywhere: (source) => compilePattern(source),
  start: (source) => compilePattern(`^${source}`),
  end: (source) => compilePattern(`${source}$`),
  whole: (source) => compilePattern(`^${source}$`),
  all: (source) => compilePattern(source, 'g'),
};

/** Lists of everyday words, which stay the speaker's own although the grammar knows them. */
const everydayLists = [
  'numberedThing',
  'countedThing',
  'business',
  'notWork',
  'gathering',
  'offTopic',
  'pastForm',
  'abbreviation',
  'verb',
  'holiday',
  'quantityLead',
  'unknownDay',
  'workplace',
  'approximately',
  ...Object.keys({ ...remarks.terms, ...remarks.cues }),
];

const numbered = (names: string[], first: number): Map<string, number> =>
  new Map(names.flatMap((list, index) => list.split(' | ').map((name) => [name, index + first])));

/** A language's words, ready to be looked up. Each list is compiled on first use. */
export class Lexicon {
  readonly spellings: ReadonlyMap<string, string>;
  readonly numbers: ReadonlyMap<string, number>;
  readonly ordinals: ReadonlyMap<string, number>;
  readonly months: ReadonlyMap<string, number>;
  readonly #weekdays: ReadonlyMap<string, number>;
  readonly #notation: Notation;
  readonly #keywordNotation: Notation;
  #vocabulary?: RegExp;
  readonly #workStems: ReadonlySet<string>;
  readonly #synonymStems: readonly ReadonlySet<string>[];
  readonly #patternsOf = memoizeByKey<Cue, Partial<Record<Anchor, RegExp>>>(() => ({}));

  constructor(readonly words: Words) {
    this.spellings = new Map(Object.entries(words.spellings));
    this.numbers = new Map(Object.entries(words.numbers));
    this.ordinals = new Map(Object.entries(words.ordinals));
    this.months = numbered(words.months, 1);
    this.#weekdays = numbered(words.weekdays, 0);
    this.#workStems = new Set(words.workVerbs.map(words.getStem));
    this.#synonymStems = words.synonyms.map((verbs) => new Set(verbs.map(words.getStem)));

    const { inflection, suffix } = words;
    const calendar = { month: words.months.join('|'), weekday: words.weekdays.join('|') };
    const lists = { ...words.cues, ...words.terms, ...calendar };
    const everyday = Object.fromEntries(everydayLists.map((name) => [name, '']));
    this.#keywordNotation = { lists: { ...lists, ...everyday }, inflection, suffix };
    this.#notation = {
      lists: { ...lists, workVerb: words.workVerbs.join('|') },
      inflection,
      suffix,
    };
  }

  pattern(cue: Cue, anchor: Anchor): RegExp {
    return (this.#patternsOf(cue)[anchor] ??= anchored[anchor](compileList(cue, this.#notation)));
  }

  matches(cue: Cue, text: string): RegExpExecArray[] {
    // `matchAll` would copy the pattern, and now and then compile it again.
    const pattern = this.pattern(cue, 'all');
    const matches: RegExpExecArray[] = [];
    pattern.lastIndex = 0;
    for (let match = pattern.exec(text); match?.[0]; match = pattern.exec(text))
      matches.push(match);
    return matches;
  }

  /** The index, from Sunday, of a weekday's name in the singular or plural. */
  findWeekday(word: string): number | undefined {
    return this.#weekdays.get(word) ?? this.#weekdays.get(word.slice(0, -1));
  }

  lists(cue: Cue, word: string): boolean {
    return this.pattern(cue, 'whole').test(` ${word}`);
  }

  /** Whether the word is the speaker's own: no tag or number, and in none of the grammar's lists. */
  isFreeWord(word: string): boolean {
    this.#vocabulary ??= compileVocabulary(this.#keywordNotation);
    return !/^[@\d]/.test(word) && !this.#vocabulary.test(word);
  }

  /** Whether the word is a form of a work verb, such as "repairs" or "inspection". */
  isWorkWord(word: string): boolean {
    return this.#workStems.has(this.words.getStem(word));
  }

  /** Whether two words are forms of one verb or of synonyms, such as "mended" and "repair". */
  isSameVerb(first: string, second: string): boolean {
    const stems = [first, second].map(this.words.getStem);
    return (
      stems[0] === stems[1] ||
      this.#synonymStems.some((set) => stems.every((stem) => set.has(stem)))
    );
  }
}
