import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInCalendarMonths } from 'date-fns/differenceInCalendarMonths';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import { startOfWeek } from 'date-fns/startOfWeek';
import type { Weekday } from '../entities/fields';

/** A date on the calendar, `YYYY-MM-DD`, in no time zone. Days compare as strings. */
export type Day = string;

const toDay = (date: Date): Day => formatISO(date, { representation: 'date' });

export const plusDays = (day: Day, count: number): Day => toDay(addDays(parseISO(day), count));

/** A day that the target month lacks becomes its last: 31 January gives 28 February. */
export const plusMonths = (day: Day, count: number): Day => toDay(addMonths(parseISO(day), count));

export const daysBetween = (from: Day, to: Day): number =>
  differenceInCalendarDays(parseISO(to), parseISO(from));

export const monthsBetween = (from: Day, to: Day): number =>
  differenceInCalendarMonths(parseISO(to), parseISO(from));

export const weekdayOf = (day: Day): Weekday => parseISO(day).getDay() as Weekday;

export const weekStartOf = (day: Day, weekStartsOn: Weekday): Day =>
  toDay(startOfWeek(parseISO(day), { weekStartsOn }));

/** The seven days of the week that holds `day`. */
export function weekOf(day: Day, weekStartsOn: Weekday): Day[] {
  const first = weekStartOf(day, weekStartsOn);
  return Array.from({ length: 7 }, (_, offset) => plusDays(first, offset));
}
