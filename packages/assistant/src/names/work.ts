import type { Phrase } from '../text/phrase';
import { isCapitalised, type Token } from '../text/token';
import type { Catalogue } from './catalogue';
import { likeness } from './likeness';
import { type Mention, mentionsIn } from './mentions';
import { hasFreeWord } from './people';

/** A command names its subject early. Searching no further keeps a long transcript quick. */
const SEARCHED_WORDS = 40;

/** One word of a title names it, unless the words beside it speak of something else. */
function namesWork({ span, score, isWhole }: Mention): boolean {
  const { inside, leadIn, followOn } = span;
  const { lexicon } = inside;
  const isLabelled = followOn.startsWith('workNoun') || leadIn.endsWith('workLabel');
  const isOwnWords = hasFreeWord(
    inside.with(inside.tokens.filter(({ meaning }) => !meaning || meaning.quote)),
  );
  if (score > likeness.same) return isOwnWords || isLabelled || (isWhole && inside.length > 1);
  if (!isOwnWords)
    return isLabelled
      ? !inside.first('member') && !inside.first('when')
      : isWhole && leadIn.endsWith('article');

  const isForeign = (token?: Token): boolean =>
    !!token &&
    !/^\d/.test(token.word) &&
    lexicon.isFreeWord(token.word) &&
    !lexicon.isWorkWord(token.word);
  if (isForeign(leadIn.tokens.at(-1)) || isForeign(followOn.tokens[0])) return false;
  if (isWhole || !lexicon.isWorkWord(inside.text.trim())) return true;
  return leadIn.endsWith('article') && !isForeign(followOn.trimStart('nameLink').tokens[0]);
}

/** Mentions of tasks by their titles, or of requests by their descriptions. */
export const workIn = (phrase: Phrase, catalogue: Catalogue): Mention[] =>
  mentionsIn(phrase.slice(0, SEARCHED_WORDS), catalogue, namesWork);

/** "Helen" is the client Helen Carter, but "Helen Brooks" is someone new. */
function namesClient({ span, score, isWhole }: Mention): boolean {
  const { inside, leadIn, followOn } = span;
  if (!hasFreeWord(inside)) return isWhole && inside.length > 1;
  if (isWhole || score > likeness.same) return true;
  const neighbours = inside.with([...leadIn.tokens.slice(-1), ...followOn.tokens.slice(0, 1)]);
  const written = isCapitalised(inside.tokens[0]);
  return !hasFreeWord(
    written ? neighbours.with(neighbours.tokens.filter(isCapitalised)) : neighbours,
  );
}

export const clientsIn = (phrase: Phrase, catalogue: Catalogue): Mention[] =>
  mentionsIn(phrase.slice(0, SEARCHED_WORDS), catalogue, namesClient);
