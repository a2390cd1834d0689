import type { Phrase } from '../text/phrase';
import { Span } from '../text/span';
import type { Catalogue } from './catalogue';
import { type Run, findRuns } from './runs';

/** Words that name something, with the ids of all that they fit equally well. */
export interface Mention {
  span: Span;
  meaning: string[];
  score: number;
  /** Every word of the name was said. */
  isWhole: boolean;
}

/** Scores this close are a tie: "window" fits "Clean windows" as well as "Fix window". */
const TIE = 0.15;
const WHOLE_BONUS = 0.3;

// A name of one word gets no bonus, so that "Anna" is a choice between Anna and Anna Novak.
const rankOf = ({ score, unsaid, entry }: Run): number =>
  score + (unsaid.length === 0 && entry.words.length > 1 ? WHOLE_BONUS : 0);

/** "Room 12" is not "Room 14". */
const hasOtherNumber = ({ to, unsaid }: Run, { tokens }: Phrase): boolean =>
  /^\d+$/.test(tokens[to]?.word ?? '') &&
  !tokens[to - 1]?.pause &&
  unsaid.some(({ word }) => /^\d/.test(word));

/** The mentions that `isMeant` accepts, in the order said. Of two that overlap, the better wins. */
export function mentionsIn(
  phrase: Phrase,
  catalogue: Catalogue,
  isMeant: (mention: Mention) => boolean,
): Mention[] {
  const bySpan = new Map<number, Mention & { rank: number }>();
  const runs = findRuns(phrase, catalogue).filter((run) => !hasOtherNumber(run, phrase));
  for (const run of runs.sort((a, b) => rankOf(b) - rankOf(a))) {
    const { from, to, score, unsaid, entry } = run;
    const [key, rank] = [from * (phrase.length + 1) + to, rankOf(run)];
    const mention = bySpan.get(key) ?? {
      span: new Span(phrase, from, to),
      meaning: [],
      score,
      isWhole: unsaid.length === 0,
      rank,
    };
    if (mention.rank - rank < TIE) mention.meaning.push(entry.id);
    bySpan.set(key, mention);
  }

  const kept: Mention[] = [];
  for (const mention of bySpan.values()) {
    if (!kept.some(({ span }) => span.overlaps(mention.span)) && isMeant(mention))
      kept.push(mention);
  }
  return kept.sort((a, b) => a.span.from - b.span.from);
}
