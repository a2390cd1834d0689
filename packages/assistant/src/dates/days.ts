import { type Day, field, plusDays, plusMonths, weekdayOf, weekStartOf } from '@crewlark/core';
import type { Cue, Lexicon } from '../languages/lexicon';
import type { Captures } from '../text/notation';
import { dayAfter, readDuration } from './duration';
import { type Now, twoDigits } from './when';

type DayRule = (captures: Captures, now: Now, lexicon: Lexicon) => Day | undefined;

const [MONDAY, FRIDAY, SATURDAY] = [1, 5, 6];
/** Far enough to reach the next 29 February. */
const MONTHS_AHEAD = 49;
const ONE_WORKDAY = { minutes: 0, days: 0, workdays: 1, months: 0 };
const MONTH_CODES = 'jan feb mar apr may jun jul aug sep oct nov dec'.split(' ');

export const onOrAfter = (day: Day, weekday: number): Day =>
  plusDays(day, (weekday - weekdayOf(day) + 7) % 7);

const inWeekOf = (day: Day, weekday: number, now: Now): Day =>
  onOrAfter(weekStartOf(day, now.weekStartsOn), weekday);

const lastOfMonth = (first: Day): Day => plusDays(plusMonths(first, 1), -1);

function readWeekday(captures: Captures, lexicon: Lexicon): number {
  const implied = captures.weekend ? SATURDAY : captures.end ? FRIDAY : MONDAY;
  return lexicon.findWeekday(captures.weekday ?? '') ?? implied;
}

/** The first days of the months that `captures` allows, nearest first. */
function* generateMonthStarts(
  captures: Captures,
  { today }: Now,
  lexicon: Lexicon,
): Generator<Day> {
  const month = lexicon.months.get(captures.month ?? '') ?? Number(captures.month);
  const year = captures.nextYear
    ? Number(today.slice(0, 4)) + 1
    : captures.year?.replace(' ', '').padStart(4, '20');
  const first = `${year ?? today.slice(0, 4)}-${month ? twoDigits(month) : today.slice(5, 7)}-01`;
  if (year) yield first;
  else if (captures.nextMonth) yield plusMonths(first, 1);
  else
    for (let ahead = 0; ahead < MONTHS_AHEAD; ahead += month ? 12 : 1)
      yield plusMonths(first, ahead);
}

/** A rule for the next day that `pick` finds in a month. With its year, a day may be past. */
const inSomeMonth =
  (pick: (first: Day, captures: Captures, lexicon: Lexicon) => Day | undefined): DayRule =>
  (captures, now, lexicon) => {
    for (const first of generateMonthStarts(captures, now, lexicon)) {
      const day = pick(first, captures, lexicon);
      if (day && (captures.year ?? day >= now.today)) return day;
    }
    return undefined;
  };

/** The next occurrence of a holiday, whose capture is named for its date, such as `dec24`. */
function findHoliday(captures: Captures, { today }: Now): Day {
  const [name = ''] = Object.keys(captures);
  const month = MONTH_CODES.indexOf(name.slice(0, 3)) + 1;
  const day = `${today.slice(0, 4)}-${twoDigits(month)}-${twoDigits(Number(name.slice(3)))}`;
  return day >= today ? day : plusMonths(day, 12);
}

/** How each list of day phrases is read. */
export const dayRules = {
  today: (_, { today }) => today,
  tomorrow: (_, { today }) => plusDays(today, 1),
  dayAfterTomorrow: (_, { today }) => plusDays(today, 2),
  comingWeekday: (captures, { today }, lexicon) => onOrAfter(today, readWeekday(captures, lexicon)),
  laterWeek: (captures, now, lexicon) => {
    const inWeek = captures.span
      ? dayAfter(now.today, readDuration(captures.span, lexicon))
      : plusDays(now.today, captures.afterNext ? 14 : 7);
    return inWeekOf(inWeek, readWeekday(captures, lexicon), now);
  },
  weekFromDay: (captures, { today }, lexicon) => {
    const start = captures.weekday
      ? onOrAfter(today, readWeekday(captures, lexicon))
      : plusDays(today, captures.tomorrow ? 1 : 0);
    return plusDays(start, captures.afterNext ? 14 : 7);
  },
  dayOfMonth: inSomeMonth((first, captures, lexicon) => {
    const day = `${first.slice(0, 8)}${twoDigits(parseInt(captures.day ?? '1'))}`;
    if (!field.day.safeParse(day).success) return undefined;
    // "Friday the 13th" is the next one, but a named month outweighs a mistaken weekday.
    const weekdayDecides = captures.weekday && !captures.month && !captures.nextMonth;
    return weekdayDecides && weekdayOf(day) !== readWeekday(captures, lexicon) ? undefined : day;
  }),
  weekdayOfMonth: inSomeMonth((first, captures, lexicon) => {
    const from = captures.nth
      ? plusDays(first, (parseInt(captures.nth) - 1) * 7)
      : plusDays(lastOfMonth(first), captures.penultimate ? -13 : -6);
    return onOrAfter(from, readWeekday(captures, lexicon));
  }),
  workdayOfMonth: inSomeMonth((first, { last }) =>
    last
      ? dayAfter(plusMonths(first, 1), ONE_WORKDAY, -1)
      : dayAfter(plusDays(first, -1), ONE_WORKDAY),
  ),
  endOfMonth: inSomeMonth((first, { penultimate }) =>
    plusDays(lastOfMonth(first), penultimate ? -1 : 0),
  ),
  middleOfMonth: inSomeMonth((first) => plusDays(first, 14)),
  holiday: findHoliday,
} satisfies Partial<Record<Cue, DayRule>>;
