import { readClock } from '../dates/clock';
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

/** A date that was said but has no single value: "by Easter", "31 June", "Monday or Tuesday". */
export function findUnresolvedDate(phrase: Phrase): Span | undefined {
  const hasTwoDays = ({ inside, leadIn }: Span): boolean =>
    inside.all('when').every(({ day }) => day) &&
    inside.tokens.slice(0, -1).every(({ pause }) => !pause) &&
    !leadIn.endsWith('perhapsDue') &&
    !leadIn.endsWith('attributive');
  return phrase.find('unknownDate') ?? phrase.findAll('datePair').find(hasTwoDays);
}

/** In "order eggs before Easter, due Friday", the date outside `unresolved` is the due date. */
function hasOtherDueDate(unresolved: Span): boolean {
  const needsDueWord = !!unresolved.inside.first('when');
  return unresolved.phrase
    .cut(unresolved)
    .findAll('dueDate')
    .some(({ inside }) => inside.first('when')?.day && (!needsDueWord || inside.has('surelyDue')));
}

/** A deadline has one time: "ten to five" is 16:50, and any other range is due at its end. */
function collapseRange({ until, ...when }: When, phrase: Phrase): When {
  if (!until) return when;
  const clock = phrase.untagged.find('minutesToHour')?.inside;
  return { ...when, time: clock ? readClock(clock.text.trim(), phrase.lexicon) : until };
}

interface DueDate {
  when?: When;
  /** True if a due date was said but could not be resolved. */
  isUnresolved?: boolean;
  rest: Phrase;
}

/** Extracts the due date from `phrase`. Dates that belong to its text stay in `rest`. */
export function takeDueDate(phrase: Phrase, now: Now): DueDate {
  const unresolved = findUnresolvedDate(phrase);
  if (unresolved && !hasOtherDueDate(unresolved))
    return { isUnresolved: true, rest: phrase.cut(unresolved) };

  const reasonIndex = phrase.find('reason')?.from ?? phrase.length;
  const dates = phrase
    .findAll('dueDate')
    .filter((span) => !isAttributiveDate(span))
    .sort(
      (a, b) =>
        rankOf(b) - rankOf(a) ||
        Number(a.from > reasonIndex) - Number(b.from > reasonIndex) ||
        b.from - a.from,
    )
    .map((span) => ({ span, when: span.inside.first('when') ?? {} }));
  const day = dates.find(({ when }) => when.day);
  const time = day?.when.time ? undefined : dates.find(({ when }) => !when.day);
  if (day ?? time) {
    const when = collapseRange({ ...day?.when, ...time?.when }, phrase);
    return { when, rest: phrase.cut(day?.span, time?.span) };
  }

  const delay = phrase.find('dueAfter');
  const duration = delay?.inside.first('duration');
  return { when: duration && fromNow(duration, now), rest: phrase.cut(delay) };
}

/** The new date in `phrase`, ignoring the previous date and incidental ones. */
export function findTargetDate(phrase: Phrase): When | undefined {
  const rest = phrase.cut(...phrase.findAll('oldDate'));
  const led = rest.findAll('newDate').flatMap(({ inside }) => inside.all('when'));
  const [first, ...others] = [...led, ...rest.all('when')];
  if (!first) return undefined;
  const when = first.day ? first : { ...others.find(({ day }) => day), ...first };
  return collapseRange(when, rest);
}
