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
function withVerb(segment: Phrase, earlier: Phrase): Phrase | undefined {
  const verb = earlier.find('sharedVerb')?.inside;
  const rest = segment.trimStart('conjunction');
  return rest.length < segment.length && rest.startsWith('verbless')
    ? verb?.concat(rest)
    : undefined;
}

/** "…and another one to empty the bins": another of what the first part made. */
function withNoun(segment: Phrase, earlier: Phrase): Phrase | undefined {
  const rest = segment.trimStart('preamble').find('another', 'start')?.after;
  if (!rest) return undefined;
  const shift = earlier.find('newShift');
  const frame =
    earlier.find('newTask') ?? earlier.find('newRequest') ?? earlier.find('newGroup') ?? shift;
  const sameMember = shift && !rest.first('member') ? earlier.spansOf('member').slice(0, 1) : [];
  return frame?.inside.concat(...sameMember.map(({ inside }) => inside), rest);
}

/** "Add Tom to Kitchen and remove Priya": from the same group. */
function withGroup(segment: Phrase, earlier: Phrase): Phrase | undefined {
  const group = earlier.spansOf('group').at(-1)?.inside;
  const rest =
    segment.find('thatGroup', 'end')?.before ?? (segment.endsWith('bareRemoval') && segment);
  return group && rest && rest.first('member') ? rest.concat(group) : undefined;
}

/** "Tom on Friday from nine to two, and Anna from two to eight": on the same day. */
export function withDay(segment: Phrase, earlier: Phrase): Phrase {
  const said = earlier.tokens.findLast(({ meaning }) => meaning?.when?.day);
  const whens = segment.all('when');
  if (!said || whens.some(({ day }) => day) || !whens.some(({ until }) => until)) return segment;
  const { day, floating } = said.meaning?.when ?? {};
  return segment.with([...segment.tokens, { ...said, meaning: { when: { day, floating } } }]);
}

/** A segment with the words that it leaves out taken from the clause before, if it leaves any. */
export const completed = (segment: Phrase, earlier: Phrase): Phrase | undefined =>
  withNoun(segment, earlier) ?? withVerb(segment, earlier) ?? withGroup(segment, earlier);
