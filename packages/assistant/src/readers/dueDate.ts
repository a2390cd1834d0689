import { fromNow } from '../dates/parsers';
import type { Now, When } from '../dates/when';
import type { Phrase } from '../text/phrase';
import type { Span } from '../text/span';

/** "The Sunday menu", "tomorrow's bookings" and "print Monday labels" describe a thing. */
function isAttributiveDate({ inside, leadIn, followOn }: Span): boolean {
  if (followOn.startsWith('possessive')) return true;
  const beforeNoun = followOn.slice(0, 1).hasFreeWord && !followOn.tokens[0]?.meaning;
  if (inside.slice(0, -1).endsWith('article')) return beforeNoun;
  if (inside.length > 1) return false;
  return (
    leadIn.endsWith('attributive') ||
    (beforeNoun && !followOn.startsWith('verb') && leadIn.endsWith('beforeNoun'))
  );
}

/** In "book the van for Saturday by Thursday", "by" outranks "for". */
function rankOf({ inside, followOn }: Span): number {
  if (inside.has('surelyDue')) return 3;
  if (followOn.startsWith('beforeTitle')) return 2;
  return inside.startsWith('perhapsDue') ? 0 : 1;
}

/** Takes out of a phrase the date that its work is due, and leaves dates that belong to its text. */
export function takeDueDate(phrase: Phrase, now: Now): { when?: When; rest: Phrase } {
  const reasonAt = phrase.find('reason')?.from ?? phrase.length;
  const dates = phrase
    .findAll('dueDate')
    .filter((span) => !isAttributiveDate(span))
    .sort(
      (a, b) =>
        rankOf(b) - rankOf(a) ||
        Number(a.from > reasonAt) - Number(b.from > reasonAt) ||
        b.from - a.from,
    )
    .map((span) => ({ span, when: span.inside.first('when') ?? {} }));
  const day = dates.find(({ when }) => when.day);
  const time = day?.when.time ? undefined : dates.find(({ when }) => !when.day);
  if (day ?? time) {
    const { until, ...when } = { ...day?.when, ...time?.when };
    return { when: { ...when, time: until ?? when.time }, rest: phrase.cut(day?.span, time?.span) };
  }

  const delay = phrase.find('dueAfter');
  const duration = delay?.inside.first('duration');
  return { when: duration && fromNow(duration, now), rest: phrase.cut(delay) };
}

/** The date that something moves to, as against the one it had or one said in passing. */
export function targetDate(phrase: Phrase): When | undefined {
  const rest = phrase.cut(...phrase.findAll('oldDate'));
  const led = rest.findAll('newDate').flatMap(({ inside }) => inside.all('when'));
  const [first, ...others] = [...led, ...rest.all('when')];
  if (!first) return undefined;
  const { until, ...when } = first.day ? first : { ...others.find(({ day }) => day), ...first };
  return { ...when, time: until ?? when.time };
}
