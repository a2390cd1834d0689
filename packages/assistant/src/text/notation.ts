/**
 * Languages list their phrases in this notation, in lower case and without accents.
 *
 *     a | b     either              [a]      optional           (a)+  [a]+   repeated
 *     <name>    another list        @member  a tagged name, date or the like
 *     word~     with an inflection  word*    with any ending
 *     _         any word            …        a few words, or none
 *     &(a)      only before a       !(a)     not before a       ^  $   start and end
 *     {name a}  a, captured         #        a number (more shapes below)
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
  ['&(', '(?='],
  ['!(', '(?!'],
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
]);

const NEVER_MATCHES = '(?!)';

const piece = /<\w+>|\{\w+|[&!]\(|[)\]]\+?|[([|}]|[^\s()[\]|{}]+/g;

export interface Notation {
  lists: Readonly<Record<string, string>>;
  /** What `~` stands for. */
  inflection: RegExp;
  /** The endings with which `word*` is still a keyword: `este*` covers "estén", not "Esteban". */
  suffix: RegExp;
}

const wordSource = (word: string, { inflection }: Notation): string =>
  numberShapes.get(word) ?? word.replace('*', '[a-z]*').replace('~', `(?:${inflection.source})?`);

// A choice among single words shares one space and one boundary, which compiles far faster.
const wordChoices = /(?<=\(\?[:=!]|\|)(?: [\w@']+\(\?!\\S\)\|)+ [\w@']+\(\?!\\S\)(?=[|)])/g;
const factored = (choices: string): string => ` (?:${choices.replace(/ |\(\?!\\S\)/g, '')})(?!\\S)`;

/** The source of the regular expression for one of the lists. */
export function compileList(list: string, notation: Notation): string {
  let captures = 0;
  const translate = (part: string): string => {
    // A name may be captured in several branches, so each gets a number.
    if (part.startsWith('{')) return `(?<${part.slice(1)}_${captures++}>`;
    if (!part.startsWith('<')) return symbols.get(part) ?? ` ${wordSource(part, notation)}(?!\\S)`;
    const source = notation.lists[part.slice(1, -1)];
    if (source === undefined) throw new Error(`Undefined phrase list ${part} in <${list}>`);
    return `(?:${source.match(piece)?.map(translate).join('') ?? NEVER_MATCHES})`;
  };
  return translate(`<${list}>`).replace(wordChoices, factored);
}

/** Compiles a pattern that matches each keyword of `notation.lists`. */
export function compileVocabulary(notation: Notation): RegExp {
  const parts = Object.values(notation.lists).flatMap((list) => list.match(piece) ?? []);
  const sources = [...new Set(parts)]
    .filter((part) => /^[a-z']/.test(part))
    .map((word) =>
      wordSource(word, notation).replace(/\[a-z\]\*$/, `(?:${notation.suffix.source})`),
    );
  return new RegExp(`^(?:${sources.join('|')})$`);
}

export type Captures = Partial<Record<string, string>>;

export function capturesOf(match: RegExpMatchArray | null): Captures {
  const captures: Captures = {};
  for (const [name, text] of Object.entries(match?.groups ?? {})) {
    if (text) captures[name.slice(0, name.indexOf('_'))] = text.trim();
  }
  return captures;
}
