import { type DateFormatter, type Instant, isDayOnly, type Language } from '@crewlark/core';

// The device's 12- or 24-hour setting is unknown here, so both locales use the unambiguous 24.
const LOCALES: Record<Language, string> = { en: 'en-GB', es: 'es-ES' };
const DATE_OPTIONS = { weekday: 'short', day: 'numeric', month: 'long' } as const;

export function createDateFormatter(language: Language, timeZone: string): DateFormatter {
  const locale = LOCALES[language];
  const dateFormat = new Intl.DateTimeFormat(locale, { ...DATE_OPTIONS, timeZone });
  const timeFormat = new Intl.DateTimeFormat(locale, { timeStyle: 'short', timeZone });
  // `new Date('YYYY-MM-DD')` is midnight UTC.
  const dayFormat = new Intl.DateTimeFormat(locale, { ...DATE_OPTIONS, timeZone: 'UTC' });

  const formatDate = (instant: Instant): string => dateFormat.format(new Date(instant));
  const formatTime = (instant: Instant): string => timeFormat.format(new Date(instant));
  const formatDateTime = (instant: Instant): string =>
    `${formatDate(instant)}, ${formatTime(instant)}`;
  return {
    language,
    time: formatTime,
    dayAndTime: formatDateTime,
    deadline: (deadline) =>
      isDayOnly(deadline, timeZone) ? formatDate(deadline) : formatDateTime(deadline),
    dayRange: (from, to) => dayFormat.formatRange(new Date(from), new Date(to)),
  };
}
