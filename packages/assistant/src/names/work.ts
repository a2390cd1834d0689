import type { Lexicon } from '../languages/lexicon';
import type { Phrase } from '../text/phrase';
import type { Span } from '../text/span';
import { isCapitalised, type Token } from '../text/token';
import type { Catalogue } from './catalogue';
import { likeness } from './likeness';
import { type Mention, mentionsIn } from './mentions';

/** A command names its subject early. Searching no further keeps a long transcript quick. */
const SEARCHED_WORDS = 40;

/** Whether the token is a content word that makes a title's word part of some other noun phrase. */
const isUnrelatedWord = (token: Token | undefined, lexicon: Lexicon): boolean =>
  !!token &&
  lexicon.isFreeWord(token.word) &&
  !lexicon.isWorkWord(token.word) &&
  !lexicon.lists('adverb', token.word);

/** Whether the span is used as a noun, as in "do the bins" and "bins are done". */
const isInNounPosition = ({ leadIn, followOn }: Span): boolean =>
  leadIn.endsWith('definite') ||
  leadIn.endsWith('possessive') ||
  (leadIn.trimStart('preamble').length === 0 && followOn.startsWith('predicate'));

/** "Paint the gate" shares only its object with the title "Repair the gate". */
function hasOtherVerb({ leadIn }: Span): boolean {
  const verb = leadIn.find('definite', 'end')?.before.slice(-1);
  return !!verb?.hasFreeWord && verb.has('verb') && !leadIn.slice(0, -2).has('commandVerb');
}

/** "Clean the oven" shares only its verb with the title "Clean the windows". */
const hasOtherObject = ({ inside, leadIn, followOn }: Span): boolean =>
  inside.lexicon.isWorkWord(inside.text.trim()) &&
  !leadIn.endsWith('definite') &&
  followOn.startsWith('directObject');

/** Whether matching words refer to the task or request. A single word needs context. */
function isWorkMention({ span, score, isWhole }: Mention): boolean {
  const { inside, leadIn, followOn } = span;
  const { lexicon } = inside;
  const isLabelled = followOn.startsWith('workNoun') || leadIn.endsWith('workLabel');
  const untagged = inside.with(inside.tokens.filter(({ meaning }) => !meaning || meaning.quote));
  // Keywords of the grammar, such as "bin" and "reminder", also occur in titles.
  const isContent =
    untagged.hasFreeWord ||
    (isInNounPosition(span) && untagged.cut(...untagged.findAll('fieldNoun')).length > 0);
  if (score > likeness.same)
    return isContent || isLabelled || ((isWhole || inside.has('definite')) && inside.length > 1);
  if (!isContent)
    return isLabelled
      ? !inside.first('member') && !inside.first('when')
      : isWhole && leadIn.endsWith('article');

  const neighbours = [leadIn.tokens.at(-1), followOn.tokens[0]];
  if (neighbours.some((token) => isUnrelatedWord(token, lexicon))) return false;
  if (!isWhole && hasOtherObject(span)) return false;
  if (isWhole || isLabelled) return true;
  const complement = followOn.find('ofThe', 'start')?.after.tokens[0];
  if (leadIn.endsWith('indefinite') || isUnrelatedWord(complement, lexicon)) return false;
  return !hasOtherVerb(span);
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
  const mentions = isRepeat ? last.mentions : mentionsIn(opening, catalogue, isWorkMention);
  lastSearch.set(catalogue, { opening, mentions });
  return mentions;
}

/** "Helen" is the client Helen Carter, but "Helen Brooks" is a new client. */
function isClientMention({ span, score, isWhole }: Mention): boolean {
  const { inside, leadIn, followOn } = span;
  if (!inside.hasFreeWord) return isWhole && inside.length > 1;
  const isPossessive = score === likeness.inflected;
  if (isWhole || isPossessive || score > likeness.same) return true;
  // "The marathon" is not a misheard Martin.
  const isCommonNoun = leadIn.endsWith('beforeCommonNoun') && !followOn.startsWith('workNoun');
  if (isCommonNoun && score < likeness.soundsAlike) return false;
  const neighbours = [...leadIn.tokens.slice(-1), ...followOn.tokens.slice(0, 1)];
  // In a transcript with capitals, only a capitalised neighbour can be part of the name.
  const nameParts = isCapitalised(inside.tokens[0]) ? neighbours.filter(isCapitalised) : neighbours;
  return !nameParts.some((token) => isUnrelatedWord(token, inside.lexicon));
}

export const clientsIn = (phrase: Phrase, catalogue: Catalogue): Mention[] =>
  mentionsIn(phrase.slice(0, SEARCHED_WORDS), catalogue, isClientMention);
