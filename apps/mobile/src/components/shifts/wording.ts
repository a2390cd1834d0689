import type { Span } from '@crewlark/core';
import type { Format } from '@/i18n';

export const endsNextDay = (format: Format, { startAt, endAt }: Span): boolean =>
  format.dayOf(endAt) !== format.dayOf(startAt);

/** "09:00 – 17:00", or "18:00 – 02:00 +1" overnight. */
export const shiftTimes = (format: Format, span: Span): string =>
  format.timeRange(span.startAt, span.endAt) + (endsNextDay(format, span) ? '\u00a0+1' : '');

/** "Tomorrow, 09:00 – 17:00". */
export const shiftWhen = (format: Format, span: Span): string =>
  `${format.day(format.dayOf(span.startAt))}, ${shiftTimes(format, span)}`;
