import type { Phrase } from '../text/phrase';
import { isCapitalised, type Token } from '../text/token';
import type { Catalogue, Entry } from './catalogue';
import type { WordForms } from './likeness';

/** Neighbouring tokens that each fit a different word of one entry, in any order. */
export interface Run {
  entry: Entry;
  from: number;
  to: number;
  /** About the number of words that fit. */
  score: number;
  unsaid: WordForms[];
}

/** "The lock on the back door" has two small words in a row. */
const MAX_SMALL_WORDS = 2;

/** Reached only by a string of words that hundreds of titles share. */
const MAX_RUNS = 5000;

/** The words that each token offers. "Backdoor" offers two, and "mira mar" one between them. */
function wordsHeard({ tokens, lexicon }: Phrase, catalogue: Catalogue): string[][] {
  const joined = (at: number): string => `${tokens[at]?.word}${tokens[at + 1]?.word}`;
  return tokens.map(({ word, parts }, at) => {
    if (parts)
      return parts.map((part) => part.word).filter((part) => !lexicon.lists('smallWord', part));
    if (catalogue.has(joined(at))) return [joined(at)];
    if (catalogue.has(joined(at - 1))) return [];
    if (catalogue.has(word) || word.length > 20) return [word];
    const splits = [...word].map((_, index) => [word.slice(0, index), word.slice(index)]);
    const isCompound = (halves: string[]): boolean =>
      halves.every((half) => half.length > 2 && catalogue.has(half));
    return splits.find(isCompound) ?? [word];
  });
}

export function findRuns(phrase: Phrase, catalogue: Catalogue): Run[] {
  const { tokens, lexicon } = phrase;
  const heard = wordsHeard(phrase, catalogue).map((words) =>
    words.map((word) => catalogue.getForms(word)),
  );
  const isSmall = tokens.map(({ word }) => lexicon.lists('smallWord', word));
  const isLink = tokens.map(({ word }) => lexicon.lists('nameLink', word));
  const isFree = tokens.map(({ word }) => lexicon.isFreeWord(word));

  /** Adds a token to the run if all its words fit. The grammar's own words are never misheard. */
  function take(run: Run, at: number): boolean {
    let { unsaid, score } = run;
    for (const word of heard[at] ?? []) {
      const fits = unsaid.map((written) =>
        isFree[at] || word.stem === written.stem ? catalogue.getComparer(word)(written) : 0,
      );
      const best = Math.max(0, ...fits);
      if (best === 0) return false;
      unsaid = unsaid.toSpliced(fits.indexOf(best), 1);
      score += best;
    }
    run.unsaid = unsaid;
    run.score = score;
    run.from = Math.min(run.from, at);
    run.to = Math.max(run.to, at + 1);
    return true;
  }

  function grow(run: Run): void {
    for (let at = run.to; at - run.to <= MAX_SMALL_WORDS; at++) {
      const token: Token | undefined = tokens[at];
      if (!token || tokens[at - 1]?.pause) return;
      const links = isLink[at] || run.entry.smallWords.some(({ word }) => word === token.word);
      if (isSmall[at] ? !links : !take(run, at)) return;
    }
  }

  const runs: Run[] = [];
  const reached = new Map<Entry, number>();
  for (const [at, [first]] of heard.entries()) {
    if (!first || (isSmall[at] && !isCapitalised(tokens[at]))) continue;
    if (runs.length > MAX_RUNS) break;
    for (const entry of catalogue.entriesWith(first.word)) {
      const run = { entry, from: at, to: at, score: 0, unsaid: entry.words };
      if ((reached.get(entry) ?? 0) > at || !take(run, at)) continue;
      grow(run);
      // A faint likeness finds no entry, but counts beside a word that did: "goat milk".
      if (isFree[at - 1] && !tokens[at - 1]?.pause) take(run, at - 1);
      reached.set(entry, run.to);
      runs.push(run);
    }
  }
  return runs;
}
