import type { Calendar } from '@crewlark/core';
import { getCalendars } from 'expo-localization';

/** The calendar that applies until a workspace is open. */
export const deviceCalendar = (): Calendar => ({
  timezone: getCalendars()[0].timeZone ?? 'UTC',
  weekStartsOn: 1,
});

/** Browsers do not tell the system's setting, so there the locale's custom decides. */
export const deviceUses24Hours = (): boolean =>
  getCalendars()[0].uses24hourClock ??
  !new Intl.DateTimeFormat(undefined, { hour: 'numeric' }).resolvedOptions().hour12;
