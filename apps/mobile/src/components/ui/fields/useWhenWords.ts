import { type Day, weekdayOf } from '@crewlark/core';
import { useFormat, useTranslation } from '@/i18n';

/** What a day or time picker shows at rest. */
export function useWhenWords(
  mode: 'date' | 'time',
  value: string | null,
): { text: string | undefined; placeholder: string } {
  const { t } = useTranslation();
  const format = useFormat();
  const wordDay = (day: Day): string =>
    `${format.weekday(weekdayOf(day))} ${format.shortDate(day)}`;
  const word = mode === 'date' ? wordDay : format.wallTime;
  return {
    text: value ? word(value) : undefined,
    placeholder: t(mode === 'date' ? 'forms.pickDay' : 'forms.pickTime'),
  };
}
