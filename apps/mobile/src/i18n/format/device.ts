import { type Calendar, isTimeZone, type Weekday } from '@crewlark/core';
import { getCalendars } from 'expo-localization';

/** The calendar that applies until a workspace is open, and that a new one starts with. */
export function deviceCalendar(): Calendar {
  const [{ timeZone, firstWeekday }] = getCalendars();
  return {
    timezone: timeZone && isTimeZone(timeZone) ? timeZone : 'UTC',
    // expo-localization counts from Sunday as 1.
    weekStartsOn: firstWeekday ? ((firstWeekday - 1) as Weekday) : 1,
  };
}

/** Browsers do not tell the system's setting, so there the locale's custom decides. */
export const deviceUses24Hours = (): boolean =>
  getCalendars()[0].uses24hourClock ??
  !new Intl.DateTimeFormat(undefined, { hour: 'numeric' }).resolvedOptions().hour12;
