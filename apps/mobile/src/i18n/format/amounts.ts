import { DAY, HOUR, type Language, MINUTE } from '@crewlark/core';
import type { TFunction } from 'i18next';

export interface AmountWords {
  /** "1,250". */
  number: (value: number) => string;
  /** "+5", "−3", "0". */
  signed: (value: number) => string;
  /** "92%" for 0.92. */
  percent: (share: number) => string;
  /** "40 min", "6 h 20 min", "3 days". */
  duration: (milliseconds: number) => string;
  /** Working time, which never turns into days: "37.5 h". */
  hours: (milliseconds: number) => string;
}

export function amountWords(t: TFunction, language: Language): AmountWords {
  const { format: number } = new Intl.NumberFormat(language, { maximumFractionDigits: 2 });
  const { format: percent } = new Intl.NumberFormat(language, { style: 'percent' });

  return {
    number,
    percent,
    signed: (value) => (value === 0 ? '0' : `${value > 0 ? '+' : '−'}${number(Math.abs(value))}`),
    duration(milliseconds) {
      if (milliseconds >= DAY) return t('format.days', { count: Math.floor(milliseconds / DAY) });
      const hours = Math.floor(milliseconds / HOUR);
      const minutes = Math.floor((milliseconds % HOUR) / MINUTE);
      if (hours <= 0) return t('format.minutes', { minutes: Math.max(minutes, 0) });
      return minutes === 0
        ? t('format.hours', { hours })
        : t('format.hoursAndMinutes', { hours, minutes });
    },
    hours: (milliseconds) => t('format.hours', { hours: number(milliseconds / HOUR) }),
  };
}
