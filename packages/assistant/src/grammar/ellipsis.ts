import type { Phrase } from '../text/phrase';

/** "…and give her a shift": the person is the last one named. */
export function withPerson(segment: Phrase, earlier: Phrase): Phrase {
  const member = earlier.tokens.findLast(({ meaning }) => meaning?.member);
  const pronoun = segment.find('personPronoun');
  const last = pronoun?.inside.tokens.at(-1);
  if (!member || !pronoun || !last || segment.first('member')) return segment;
  // Spanish joins the pronoun to its verb, which has to stay.
  const kept = pronoun.inside.startsWith('commandVerb') ? pronoun.inside.tokens : [];
  const named = segment.with([...kept, { ...member, gap: last.gap, pause: last.pause }]);
  return pronoun.before.concat(named, pronoun.after);
}

/** "Add Tom to Kitchen and Priya to Bar": the second part borrows the verb of the first. */
export function withVerb(segment: Phrase, earlier: Phrase): Phrase | undefined {
  const verb = earlier.find('sharedVerb')?.inside;
  const rest = segment.trimStart('conjunction');
  const lacksVerb = rest.length < segment.length && rest.startsWith('verbless');
  return lacksVerb ? verb?.concat(rest) : undefined;
}
