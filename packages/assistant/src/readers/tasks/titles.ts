import type { Phrase } from '../../text/phrase';
import { inInfinitive, ownWords } from '../freeText';

/** "The carpets need shampooing" gives "shampoo the carpets". */
function workNeeded(phrase: Phrase): Phrase | undefined {
  for (const { inside } of phrase.findAll('needsDoing')) {
    const verb = inInfinitive(inside.slice(-1)).tokens.map((token) => ({ ...token, gap: ' ' }));
    const thing = inside.slice(0, -1).trimStart('needing').trimEnd('needing');
    const lowered = thing.tokens.map((token, at) =>
      at ? token : { ...token, raw: token.raw.toLowerCase() },
    );
    const title = phrase.with([...verb, ...lowered]);
    if (title.startsWith('verb')) return title;
  }
  return undefined;
}

/** Work that is named anywhere in a phrase, found by its verb. */
export function workNamedIn(phrase: Phrase): Phrase | undefined {
  const verb = phrase.findAll('verb').find(({ leadIn, followOn }) => {
    const isLedUpTo = leadIn.trimStart('preamble').length === 0 || leadIn.endsWith('beforeWork');
    return isLedUpTo && followOn.length > 0 && !followOn.has('domainNoun');
  });
  return verb ? ownWords(phrase.slice(verb.from)) : workNeeded(phrase);
}

/** "The tap drips, add a task to fix it" gives "fix the tap". */
function withReferent(title: Phrase, earlier: Phrase): Phrase {
  const pronoun = title.find('backReference');
  const thing = earlier
    .find('complaint')
    ?.inside.tokens.map((token) => ({ ...token, raw: token.raw.replace(/^The$/, 'the') }));
  return pronoun?.from === 1 && thing
    ? pronoun.before.concat(title.with(thing), pronoun.after)
    : title;
}

/** The title usually follows the words that ask for a task, but a remark may stand there. */
export function titleAround(earlier: Phrase, later: Phrase): Phrase {
  const next = ownWords(later);
  const [opening = next] = next.split(({ pause }) => pause);
  const isTitle = next.startsWith('verb') || (opening.hasFreeWord && !opening.has('statement'));
  if (isTitle) return withReferent(next, earlier);
  return workNamedIn(later) ?? workNamedIn(earlier) ?? next;
}
