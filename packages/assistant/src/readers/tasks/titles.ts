import type { Phrase } from '../../text/phrase';
import { toInfinitive, ownWords } from '../freeText';

/** "Replacing the bulbs" gives "replace the bulbs". */
const convertGerund = (title: Phrase): Phrase =>
  title.startsWith('gerund') ? toInfinitive(title) : title;

const lowerFirstWord = (phrase: Phrase): Phrase =>
  phrase.with(
    phrase.tokens.map((token, index) =>
      index ? token : { ...token, raw: token.raw.toLowerCase() },
    ),
  );

/** "The carpets need shampooing" gives "shampoo the carpets". */
export function readPassiveTitle(phrase: Phrase): Phrase | undefined {
  for (const { inside } of phrase.findAll('needsDoing')) {
    const verb = toInfinitive(inside.slice(-1)).tokens.map((token) => ({ ...token, gap: ' ' }));
    const object = inside.slice(0, -1).trimStart('needing').trimEnd('needing');
    const title = phrase.with(verb).concat(lowerFirstWord(object));
    if (title.startsWith('verb')) return title;
  }
  return undefined;
}

/** Finds a title anywhere in the phrase by its verb. */
export function findTitleByVerb(phrase: Phrase): Phrase | undefined {
  const verb = [...phrase.findAll('verb'), ...phrase.findAll('gerund')].find(
    ({ from, leadIn, followOn }) => {
      const isIntroduced =
        leadIn.trimStart('preamble').length === 0 || leadIn.endsWith('beforeWork');
      const isPassive = phrase.slice(from).startsWith('needsDoing');
      return isIntroduced && !isPassive && followOn.length > 0 && !followOn.has('domainNoun');
    },
  );
  return verb ? convertGerund(ownWords(phrase.slice(verb.from))) : readPassiveTitle(phrase);
}

/** Replaces the object pronoun of `title`, if it has one, with `referent`. */
export function replacePronoun(title: Phrase, referent: Phrase): Phrase {
  const span = title.find('verbWithPronoun', 'start');
  const pronoun = span?.inside.tokens.at(-1);
  if (!span || !pronoun) return title;
  // Spanish appends the pronoun to the verb: "limpiarlo".
  const verbTokens =
    span.inside.length === 1
      ? [{ ...pronoun, raw: pronoun.raw.replace(/l[oa]s?$/, '') }]
      : span.inside.tokens.slice(0, -1);
  return title
    .with([
      ...verbTokens.map((token) => ({ ...token, gap: ' ' })),
      ...referent.tokens.map((token, index) =>
        index === referent.length - 1 ? { ...token, gap: pronoun.gap } : token,
      ),
    ])
    .concat(span.after);
}

/** "The tap drips, add a task to fix it" gives "fix the tap". */
export function resolvePronoun(title: Phrase, earlier: Phrase): Phrase {
  // "We're out of cups, order more" gives "order more cups".
  const missingItem = title.find('verbWithQuantifier', 'whole') && earlier.find('missingItem');
  if (missingItem)
    return title
      .with(title.tokens.map((token) => ({ ...token, gap: ' ' })))
      .concat(missingItem.inside);
  const referent = earlier.find('complaint')?.inside;
  return referent ? replacePronoun(title, lowerFirstWord(referent)) : title;
}

/** The title usually follows the words that ask for a task, but a remark may stand there. */
export function findTitleAround(earlier: Phrase, later: Phrase): Phrase {
  const next = ownWords(later);
  const [opening = next] = next.split(({ pause }) => pause);
  const isTitle = next.startsWith('verb') || (opening.hasFreeWord && !opening.has('statement'));
  if (isTitle) return convertGerund(next);
  return findTitleByVerb(later) ?? findTitleByVerb(earlier) ?? next;
}
