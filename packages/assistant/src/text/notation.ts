/**
 * Languages list their phrases in this notation, in lower case and without accents.
 *
 *     a | b     either              [a]      optional           (a)+  [a]+   repeated
 *     <name>    another list        @member  a tagged name, date or the like
 *     word~     with an inflection  word*    with any ending
 *     _         any word            …        a few words, or none
 *     &(a)      only before a       !(a)     not before a       ^  $   start and end
 *     =(a)      only after a        {name a} a, captured
 *     #         a number (more shapes below)
 *
 * It compiles to a regular expression over words that each follow one space. An empty list
 * matches nothing.
 */
const symbols = new Map([
  ['(', '(?:'],
  [')', ')'],
  [')+', '){1,9}'],
  ['[', '(?:'],
  [']', ')?'],
  [']+', '){0,9}'],
  ['&(', '(?=(?:'],
  ['=(', '(?<=(?:'],
  ['!(', '(?!(?:'],
  ['}', ')'],
  ['|', '|'],
  ['^', '^'],
  ['$', '$'],
  ['_', '(?: \\S+(?!\\S))'],
  ['…', '(?: \\S+(?!\\S)){0,8}?'],
]);

const numberShapes = new Map([
  ['#', '\\d+'],
  ['#.#', '\\d+[.,]\\d\\d?'],
  ['#:#', '(?:[01]?\\d|2[0-4])[:.][0-5]\\d'],
  ['#hour', '(?:[01]?\\d|2[0-4])'],
  ['#minutes', '[0-5]\\d'],
  ['#hhmm', '(?:[01]?\\d|2[0-3])[0-5]\\d'],
  ['#day', '(?:0?[1-9]|[12]\\d|3[01])'],
  ['#th', '(?:[1-9]|[12]\\d|3[01])th'],
  ['#month', '(?:0?[1-9]|1[0-2])'],
  ['#year', '20\\d\\d'],
  ['#yy', '[23]\\d'],
]);

const NEVER_MATCHES = '(?!)';

/**
 * Ends each pattern and lookaround. Elsewhere the next word's leading space is the boundary: an
 * assertion after every word makes the patterns a third longer and slower to compile.
 */
const WORD_END = '(?!\\S)';

const piece = /<\w+>|\{\w+|[&!=]\(|[)\]]\+?|[([|}]|[^\s()[\]|{}]+/g;

export interface Notation {
  lists: Readonly<Record<string, string>>;
  /** What `~` stands for. */
  inflection: RegExp;
  /** The endings with which `word*` is still a keyword: `este*` covers "estén", not "Esteban". */
  suffix: RegExp;
}

const wordSource = (word: string, { inflection }: Notation): string =>
  numberShapes.get(word) ?? word.replace('*', '[a-z]*').replace('~', `(?:${inflection.source})?`);

// An alternation of single words shares one leading space, which compiles faster.
const wordAlternation = /(?<=\(\?:|\|)(?: [\w@']+\|)+ [\w@']+(?=[|)])/g;
const factorSpace = (alternation: string): string => ` (?:${alternation.replaceAll(' ', '')})`;

/** The source of the regular expression for the phrase list named `list`. */
export function compileList(list: string, notation: Notation): string {
  let captureCount = 0;
  const openGroups: string[] = [];
  const translatePart = (part: string): string => {
    if (part.endsWith('(')) openGroups.push(part);
    const closesLookaround = part.startsWith(')') && openGroups.pop() !== '(';
    if (closesLookaround) return `)${WORD_END})`;
    // A name may be captured in several branches, so each gets a number.
    if (part.startsWith('{')) return `(?<${part.slice(1)}_${captureCount++}>`;
    if (!part.startsWith('<')) return symbols.get(part) ?? ` ${wordSource(part, notation)}`;
    const source = notation.lists[part.slice(1, -1)];
    if (source === undefined) throw new Error(`Undefined phrase list ${part} in <${list}>`);
    return `(?:${source.match(piece)?.map(translatePart).join('') ?? NEVER_MATCHES})`;
  };
  return translatePart(`<${list}>`).replace(wordAlternation, factorSpace) + WORD_END;
}

/**
 * V8 runs a new pattern as bytecode first, and for large patterns that takes four times as long to
 * generate as machine code. It skips the bytecode if the first input has 1,000 characters or more.
 */
const TIER_UP_INPUT = '.'.repeat(1000);

/** Creates a regular expression and has it compiled directly to machine code. */
export function compilePattern(source: string, flags?: string): RegExp {
  const pattern = new RegExp(source, flags);
  pattern.test(TIER_UP_INPUT);
  return pattern;
}

/** Compiles a pattern that matches each keyword of `notation.lists`. */
export function compileVocabulary(notation: Notation): RegExp {
  const parts = Object.values(notation.lists).flatMap((list) => list.match(piece) ?? []);
  const sources = [...new Set(parts)]
    .filter((part) => /^[a-z']/.test(part))
    .map((word) =>
      wordSource(word, notation).replace(/\[a-z\]\*$/, `(?:${notation.suffix.source})`),
    );
  return compilePattern(`^(?:${sources.join('|')})$`);
}

export type Captures = Partial<Record<string, string>>;

export function capturesOf(match: RegExpMatchArray | null): Captures {
  const captures: Captures = {};
  for (const [name, text] of Object.entries(match?.groups ?? {})) {
    if (text) captures[name.slice(0, name.indexOf('_'))] = text.trim();
  }
  return captures;
}
