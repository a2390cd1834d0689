import { type Day, type Language, memoizeByKey, plusDays, type Weekday } from '@crewlark/core';
import { format } from 'date-fns/format';
import { enUS } from 'date-fns/locale/en-US';
import { es } from 'date-fns/locale/es';
import { parseISO } from 'date-fns/parseISO';
import type { TFunction } from 'i18next';

const locales = { en: enUS, es };

export interface DayWords {
  /** "Today", "Tomorrow", "Yesterday", else as `date`. */
  day: (day: Day) => string;
  /** "Wed 10 March", with the year when it is not this one. */
  date: (day: Day) => string;
  /** "10 Mar". */
  shortDate: (day: Day) => string;
  /** "8 – 14 March". */
  dayRange: (from: Day, to: Day) => string;
  /** "Wed"; "W" when narrow, "Wednesday" when wide. */
  weekday: (weekday: Weekday, width?: 'narrow' | 'abbreviated' | 'wide') => string;
  /** "March" for `2027-03`, with the year when it is not this one. */
  month: (month: string) => string;
}

const capitalised = (text: string): string => text.charAt(0).toUpperCase() + text.slice(1);
const sameYear = (a: string, b: string): boolean => a.slice(0, 4) === b.slice(0, 4);
const sameMonth = (a: Day, b: Day): boolean => a.slice(0, 7) === b.slice(0, 7);

export function dayWords(t: TFunction, language: Language, today: Day): DayWords {
  const locale = locales[language];
  const nearDays = {
    [plusDays(today, -1)]: t('common.yesterday'),
    [today]: t('common.today'),
    [plusDays(today, 1)]: t('common.tomorrow'),
  };

  /** The year is left out where it is that of `beside`. */
  function spell(day: Day, style: 'date' | 'long' | 'short' | 'month', beside = today): string {
    const pattern = t(`format.patterns.${style}${sameYear(day, beside) ? '' : 'WithYear'}`);
    return capitalised(format(parseISO(day), pattern, { locale }));
  }

  const date = memoizeByKey((day: Day) => spell(day, 'date'));

  return {
    date,
    day: (day) => nearDays[day] ?? date(day),
    shortDate: memoizeByKey((day: Day) => spell(day, 'short')),
    dayRange(from, to) {
      if (from === to) return date(from);
      return sameMonth(from, to)
        ? `${Number(from.slice(8))} – ${spell(to, 'long')}`
        : `${spell(from, 'short', to)} – ${spell(to, 'short', sameYear(from, to) ? today : from)}`;
    },
    weekday: (weekday, width = 'abbreviated') =>
      capitalised(locale.localize.day(weekday, { width })),
    month: memoizeByKey((month) => spell(`${month}-01`, 'month')),
  };
}
