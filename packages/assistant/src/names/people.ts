import type { Phrase } from '../text/phrase';
import { isCapitalised } from '../text/token';
import type { Directory } from './directory';
import { likeness } from './likeness';
import { type Mention, mentionsIn } from './mentions';

/** A misheard name, or one such as Mark or Will, counts only where a name would stand. */
function namesMember({ span, score }: Mention): boolean {
  const { inside, leadIn, followOn } = span;
  const isFree = inside.hasFreeWord;
  if (score > likeness.same || (isFree && score >= likeness.soundsAlike)) return true;
  if (!isFree && followOn.startsWith('object')) return false;
  return (
    leadIn.endsWith('beforeName') ||
    followOn.startsWith('afterName') ||
    ((leadIn.length > 0 || followOn.length === 0) && isCapitalised(inside.tokens[0]))
  );
}

/** Part of a name, or a name such as Night Shift, counts only where a group is spoken of. */
function namesGroup({ span, isWhole, score }: Mention): boolean {
  const { inside, leadIn, followOn } = span;
  const isFree = inside.hasFreeWord;
  const isClear = isWhole && score >= likeness.inflected;
  if (isClear && (isFree || inside.has('groupNoun'))) return true;
  if (!isWhole && !isFree) return false;
  if (followOn.startsWith('groupNoun')) return true;
  return leadIn.endsWith('beforeGroup') && !followOn.slice(0, 1).hasFreeWord;
}

/** Tags every `@member` and `@group`. "Tom's Crew" is the group, where there is one. */
export function tagPeople(phrase: Phrase, directory: Directory): Phrase {
  const members = phrase.tag('member', mentionsIn(phrase, directory('members'), namesMember));
  const groups = mentionsIn(members, directory('groups'), namesGroup);
  return members.tag(
    'group',
    groups.filter(({ span }) => span.inside.text !== ' @member'),
  );
}
