import { plusDays, weekdayOf } from '@crewlark/core';
import type { ParsingResult, Refiner } from 'chrono-node';
import type { Phrase } from '../text/phrase';
import { whenOf, writeWhen } from './components';
import { onOrAfter } from './days';
import { isDoubtful, isMeantAsDate } from './doubt';
import { dayAfter, readDuration } from './duration';
import { SPOKEN } from './parsers';
import { MIDNIGHT } from './when';

const endOf = ({ index, text }: ParsingResult): number => index + text.length;

/** Chrono's own parsers are kept to dates in figures, such as 12/3 and 2027-03-12. */
const figuresOnly: Refiner = {
  refine: (_, results) =>
    results.filter(
      (result) =>
        result.tags().has(SPOKEN) ||
        (/^[\d/.-]+$/.test(result.text) &&
          result.start.isCertain('day') &&
          result.start.isValidDate()),
    ),
};

const meantAsDates = (phrase: Phrase): Refiner => ({
  refine(_, results) {
    const spans = results.map(({ index, text }) => phrase.spanAt(index, text));
    const sure = spans.filter((span) => !isDoubtful(span));
    const meant = spans.map((span) => isMeantAsDate(span, sure));
    // After "at", "ten to five" is one time.
    const isPoint = spans.map(
      ({ leadIn, inside }) => leadIn.endsWith('pointLead') && inside.find('clock', 'whole'),
    );
    return results.filter(({ end }, index) => meant[index] && !(end && isPoint[index]));
  },
});

/** A day that does not exist, such as 31 February, also hides the shorter dates within it. */
const firstAndLongest: Refiner = {
  refine(_, results) {
    const kept: ParsingResult[] = [];
    for (const result of results.toSorted((a, b) => a.index - b.index || endOf(b) - endOf(a))) {
      const last = kept.at(-1);
      if (!last || endOf(last) <= result.index) kept.push(result);
    }
    return kept.filter((result) => !result.tags().has('impossible'));
  },
};

/** Makes one result of two neighbours wherever `absorb` adds the second to the first. */
const joining = (
  absorb: (first: ParsingResult, second: ParsingResult, between: string) => unknown,
): Refiner => ({
  refine({ text }, results) {
    const kept: ParsingResult[] = [];
    for (const result of results) {
      const last = kept.at(-1);
      if (last && absorb(last, result, text.slice(endOf(last), result.index).trim())) {
        last.text = text.slice(last.index, endOf(result));
      } else kept.push(result);
    }
    return kept;
  },
});

/** "Three days after" and "Friday". */
const offsets = ({ lexicon }: Phrase): Refiner =>
  joining((offset, base, between) => {
    const { day } = whenOf(base);
    if (between || !day || !offset.tags().has('offset') || whenOf(offset).day) return false;
    const sign = lexicon.pattern('earlierThan', 'anywhere').test(offset.text) ? -1 : 1;
    const said = readDuration(offset.text, lexicon);
    // "The day before" has no number.
    const duration = Object.values(said).some(Boolean) ? said : { ...said, days: 1 };
    return writeWhen(offset, { day: dayAfter(day, duration, sign) });
  });

/** Joins "an hour before" and "noon". "For an hour before noon" is a length, not an offset. */
const createClockOffsetRefiner = (phrase: Phrase): Refiner =>
  joining((offset, base, between) => {
    const { time, until } = whenOf(base);
    if (between || !time || until || !offset.tags().has('offset')) return false;
    const { inside, leadIn } = phrase.spanAt(offset.index, offset.text);
    const sign = inside.has('earlierThan') ? -1 : inside.has('laterThan') ? 1 : 0;
    const offsetMinutes = sign * readDuration(offset.text, phrase.lexicon).minutes;
    const minutes = (time.minutes || MIDNIGHT) + offsetMinutes;
    const isSameDay = minutes > 0 && minutes < MIDNIGHT;
    if (offsetMinutes === 0 || !isSameDay || leadIn.endsWith('amountLead')) return false;
    return writeWhen(offset, { time: { ...time, minutes } });
  });

/** Joins "Tuesday" and "Christmas" in "the Tuesday before Christmas". */
const createWeekdayOffsetRefiner = (phrase: Phrase): Refiner =>
  joining((offset, base, between) => {
    const { day: baseDay } = whenOf(base);
    const { day, floating } = whenOf(offset);
    const span = phrase.spanAt(base.index, base.text).before.find('weekdayOffset', 'end');
    if (!span || !between || !baseDay || !day || !floating) return false;
    const searchStart = plusDays(baseDay, span.inside.has('earlierThan') ? -7 : 1);
    return writeWhen(offset, { day: onOrAfter(searchStart, weekdayOf(day)) });
  });

const nonEmpty: Refiner = {
  refine: (_, results) => results.filter((result) => Object.keys(whenOf(result)).length > 0),
};

/** "Tomorrow", "evening" and "at seven". */
const daysWithTimes = ({ lexicon }: Phrase): Refiner =>
  joining((first, second, between) => {
    const [a, b] = [whenOf(first), whenOf(second)];
    const clash = (a.day && b.day && a.day !== b.day) || (a.time && b.time);
    return !clash && (!between || lexicon.lists('dateJoint', between)) && writeWhen(first, b);
  });

export const spokenRefiners = (phrase: Phrase): Refiner[] => [
  figuresOnly,
  meantAsDates(phrase),
  firstAndLongest,
  offsets(phrase),
  createClockOffsetRefiner(phrase),
  createWeekdayOffsetRefiner(phrase),
  nonEmpty,
  daysWithTimes(phrase),
];
