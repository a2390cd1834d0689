import type { TaskSettings } from '../entities/task';
import { type Day, plusDays, weekdayOf } from '../time/days';
import type { Instant } from '../time/instants';
import { dayOf, instantAt, type WallTime } from '../time/zoned';

export type RepeatSettings = Pick<TaskSettings, 'repeatRule' | 'repeatEvery' | 'repeatDays'>;

/** What a new draft takes from its surroundings. */
export interface DraftContext {
  now: Instant;
  zone: string;
  newId: () => string;
}

/** `from`, or the first day after it that is one of the repeat's weekdays. */
export function firstRepeatDay({ repeatRule, repeatDays }: RepeatSettings, from: Day): Day {
  if (repeatRule !== 'daily' || !repeatDays?.length) return from;
  const waits = repeatDays.map((weekday) => (weekday - weekdayOf(from) + 7) % 7);
  return plusDays(from, Math.min(...waits));
}

/** When the clock next shows `time` on a day that suits the repeat, so no task starts out late. */
export function firstDeadline(
  repeat: RepeatSettings,
  time: WallTime,
  { now, zone }: DraftContext,
): Instant {
  const today = dayOf(now, zone);
  const from = instantAt(today, time, zone) > now ? today : plusDays(today, 1);
  return instantAt(firstRepeatDay(repeat, from), time, zone);
}
