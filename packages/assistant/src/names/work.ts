import type { Phrase } from '../text/phrase';
import { isCapitalised, type Token } from '../text/token';
import type { Catalogue } from './catalogue';
import { likeness } from './likeness';
import { type Mention, mentionsIn } from './mentions';

/** A command names its subject early. Searching no further keeps a long transcript quick. */
const SEARCHED_WORDS = 40;

/** One word of a title names it, unless the words beside it speak of something else. */
function namesWork({ span, score, isWhole }: Mention): boolean {
  const { inside, leadIn, followOn } = span;
  const { lexicon } = inside;
  const isLabelled = followOn.startsWith('workNoun') || leadIn.endsWith('workLabel');
  const isOwnWords = inside.with(
    inside.tokens.filter(({ meaning }) => !meaning || meaning.quote),
  ).hasFreeWord;
  if (score > likeness.same) return isOwnWords || isLabelled || (isWhole && inside.length > 1);
  if (!isOwnWords)
    return isLabelled
      ? !inside.first('member') && !inside.first('when')
      : isWhole && leadIn.endsWith('article');

  const isForeign = (token?: Token): boolean =>
    !!token && lexicon.isFreeWord(token.word) && !lexicon.isWorkWord(token.word);
  if (isForeign(leadIn.tokens.at(-1)) || isForeign(followOn.tokens[0])) return false;
  if (isWhole || isLabelled) return true;
  if (leadIn.endsWith('indefinite') || isForeign(followOn.find('ofThe', 'start')?.after.tokens[0]))
    return false;
  return !lexicon.isWorkWord(inside.text.trim()) || !followOn.startsWith('definite');
}

const lastSearch = new WeakMap<Catalogue, { opening: Phrase; mentions: Mention[] }>();

/** Mentions of tasks by their titles, or of requests by their descriptions. */
export function workIn(phrase: Phrase, catalogue: Catalogue): Mention[] {
  const opening = phrase.slice(0, SEARCHED_WORDS);
  // Several readers ask about one clause, and again each time that it grows.
  const last = lastSearch.get(catalogue);
  const isRepeat =
    last?.opening.length === opening.length &&
    opening.tokens.every((token, at) => token === last.opening.tokens[at]);
  const mentions = isRepeat ? last.mentions : mentionsIn(opening, catalogue, namesWork);
  lastSearch.set(catalogue, { opening, mentions });
  return mentions;
}

/** "Helen" is the client Helen Carter, but "Helen Brooks" is someone new. */
function isClientMention({ span, score, isWhole }: Mention): boolean {
  const { inside, leadIn, followOn } = span;
  if (!inside.hasFreeWord) return isWhole && inside.length > 1;
  if (isWhole || score > likeness.same) return true;
  const neighbours = inside.with([...leadIn.tokens.slice(-1), ...followOn.tokens.slice(0, 1)]);
  // In a transcript with capitals, only a capitalised neighbour can be part of the name.
  const nameParts = isCapitalised(inside.tokens[0])
    ? neighbours.with(neighbours.tokens.filter(isCapitalised))
    : neighbours;
  return !nameParts.hasFreeWord;
}

export const clientsIn = (phrase: Phrase, catalogue: Catalogue): Mention[] =>
  mentionsIn(phrase.slice(0, SEARCHED_WORDS), catalogue, isClientMention);
