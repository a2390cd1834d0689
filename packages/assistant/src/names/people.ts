import type { Phrase } from '../text/phrase';
import type { Span } from '../text/span';
import { isCapitalised } from '../text/token';
import type { Directory } from './directory';
import { likeness } from './likeness';
import { type Mention, mentionsIn } from './mentions';

/** "April" in "for April 2nd". */
const isPartOfDate = ({ inside, leadIn, followOn }: Span): boolean =>
  inside.has('calendarName') &&
  leadIn.slice(-2).concat(inside, followOn.slice(0, 3)).has('calendarNameInDate');

/** A misheard name, or one that is also a verb (Mark, Will), needs the position of a name. */
function isMemberMention({ span, score }: Mention): boolean {
  const { inside, leadIn, followOn } = span;
  if (score > likeness.same) return true;
  // "The bill", "la luz" and "el domingo" are common nouns.
  if (leadIn.endsWith('beforeCommonNoun') || isPartOfDate(span)) return false;
  // The surname Díez is tokenized as the number 10.
  if (inside.find('bareNumber', 'whole')) return false;
  const isKeyword = !inside.hasFreeWord && inside.concat(followOn).startsWith('nameOrKeyword');
  if (score < likeness.inflected && inside.lexicon.isWorkWord(inside.text.trim())) return false;
  if (!isKeyword && score >= likeness.soundsAlike) return true;
  if (isKeyword && followOn.startsWith('object') && !leadIn.endsWith('beforeRecipient'))
    return false;
  return (
    leadIn.endsWith('beforeName') ||
    followOn.startsWith('afterName') ||
    ((leadIn.length > 0 || followOn.length === 0) && isCapitalised(inside.tokens[0]))
  );
}

/** Part of a name, or a name such as Night Shift, counts only where a group is spoken of. */
function isGroupMention({ span, isWhole, score }: Mention): boolean {
  const { inside, leadIn, followOn } = span;
  const isFree = inside.hasFreeWord;
  const isClear = isWhole && score >= likeness.inflected;
  if (isClear && (isFree || inside.has('groupNoun'))) return true;
  if ((!isWhole && !isFree) || (!isClear && inside.find('verb', 'whole'))) return false;
  if (followOn.startsWith('groupNoun')) return true;
  return leadIn.endsWith('beforeGroup') && !followOn.slice(0, 1).hasFreeWord;
}

/** Tags each `@member`, and restores the possessive of a name such as "toms". */
function tagMembers(phrase: Phrase, directory: Directory): Phrase {
  const mentions = mentionsIn(phrase, directory('members'), isMemberMention);
  const possessives = mentions
    .filter(({ span, score }) => score === likeness.inflected && span.inside.has('barePossessive'))
    .map(({ meaning }) => meaning);
  const tokens = phrase.tag('member', mentions).tokens.flatMap((token) => {
    if (!possessives.some((ids) => ids === token.meaning?.member)) return token;
    const { gap, pause } = token;
    return [
      { ...token, gap: '', pause: undefined },
      { word: "'s", raw: '', gap, pause },
    ];
  });
  return phrase.with(tokens);
}

/** Tags every `@member` and `@group`. "Tom's Crew" is the group, where there is one. */
export function tagPeople(phrase: Phrase, directory: Directory): Phrase {
  const members = tagMembers(phrase, directory);
  const groups = mentionsIn(members, directory('groups'), isGroupMention);
  return members.tag(
    'group',
    groups.filter(({ span }) => span.inside.text !== ' @member'),
  );
}
