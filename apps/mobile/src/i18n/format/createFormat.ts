import {
  type Calendar,
  type Day,
  dayOf as zonedDayOf,
  END_OF_DAY,
  getZoneCity,
  HOUR,
  type Instant,
  type Language,
  memoizeByKey,
  MINUTE,
  timeBetween,
  timeOf as zonedTimeOf,
  type WallTime,
} from '@crewlark/core';
import type { TFunction } from 'i18next';
import { type AmountWords, amountWords } from './amounts';
import { type DayWords, dayWords } from './days';

/** Words for times and amounts, in the user's language and the workspace's time zone. */
export interface Format extends Calendar, DayWords, AmountWords {
  language: Language;
  uses24Hours: boolean;
  today: Day;
  /** "Times are in Madrid time", where the device's clock shows another hour. */
  zoneNote: string | undefined;
  /** Core's `dayOf` and `timeOf` in this zone, remembered. */
  dayOf: (instant: Instant) => Day;
  timeOf: (instant: Instant) => WallTime;
  /** "14:00" or "2:00 PM". */
  time: (instant: Instant) => string;
  wallTime: (time: WallTime) => string;
  /** For narrow cells: "14:00", or "2pm" and "2:30pm". */
  shortTime: (instant: Instant) => string;
  /** "09:00 – 17:00". */
  timeRange: (from: Instant, to: Instant) => string;
  /** "Today, 14:00". */
  dayAndTime: (instant: Instant) => string;
  /** As `dayAndTime`, but today it is the time alone. */
  moment: (instant: Instant) => string;
  /** As `dayAndTime`, but a deadline given as a day alone has no time. */
  deadline: (instant: Instant) => string;
  /** "40 min late". */
  late: (deadline: Instant, now: Instant) => string;
  /** "6 h 20 min left". */
  left: (end: Instant, now: Instant) => string;
  /** "Just now", "5 min ago", "3 h ago", and on earlier days as `dayAndTime`. */
  ago: (instant: Instant, now: Instant) => string;
}

interface Settings extends Calendar, Pick<Format, 'language' | 'uses24Hours' | 'today'> {
  /** The device's clock and the workspace's differ. */
  abroad: boolean;
}

export function createFormat(t: TFunction, { abroad, ...settings }: Settings): Format {
  const { language, timezone, today, uses24Hours } = settings;
  const city = getZoneCity(timezone);
  const days = dayWords(t, language, today);
  const amounts = amountWords(t, language);

  // Zone arithmetic and date patterns are too slow to repeat for every row of a long list.
  const dayOf = memoizeByKey((instant: Instant) => zonedDayOf(instant, timezone));
  const timeOf = memoizeByKey((instant: Instant) => zonedTimeOf(instant, timezone));
  const wallTime = memoizeByKey((time: WallTime) => {
    if (uses24Hours) return time;
    const hour = Number(time.slice(0, 2));
    return t(hour < 12 ? 'format.am' : 'format.pm', { time: `${hour % 12 || 12}${time.slice(2)}` });
  });
  const time = (instant: Instant): string => wallTime(timeOf(instant));
  const dayAndTime = (instant: Instant): string => `${days.day(dayOf(instant))}, ${time(instant)}`;
  const span = (from: Instant, to: Instant): string =>
    amounts.duration(Math.max(timeBetween(from, to), MINUTE));

  return {
    ...settings,
    ...days,
    ...amounts,
    zoneNote: abroad ? t('format.zoneNote', { zone: city }) : undefined,
    dayOf,
    timeOf,
    time,
    wallTime,
    dayAndTime,
    moment: (instant) => (dayOf(instant) === today ? time(instant) : dayAndTime(instant)),
    shortTime: (instant) =>
      uses24Hours
        ? time(instant)
        : time(instant)
            .replace(/:00|[\s.]/g, '')
            .toLowerCase(),
    timeRange: (from, to) => `${time(from)} – ${time(to)}`,
    deadline: (instant) =>
      timeOf(instant) === END_OF_DAY ? days.day(dayOf(instant)) : dayAndTime(instant),
    late: (deadline, now) => t('format.late', { duration: span(deadline, now) }),
    left: (end, now) => t('format.left', { duration: span(now, end) }),
    ago(instant, now) {
      const elapsed = timeBetween(instant, now);
      if (elapsed < MINUTE) return t('format.justNow');
      if (elapsed >= HOUR && dayOf(instant) !== today) return dayAndTime(instant);
      const rounded = elapsed < HOUR ? elapsed : elapsed - (elapsed % HOUR);
      return t('format.ago', { duration: amounts.duration(rounded) });
    },
  };
}
