import type { RepeatSettings } from '../entities/task';
import { type Day, plusDays, weekdayOf } from '../time/days';
import type { Instant } from '../time/instants';
import { dayOf, END_OF_DAY, instantAt, moveToDay, timeOf, type WallTime } from '../time/zoned';
import type { Edited } from './checklistDraft';

/** What a new draft takes from its surroundings. */
export interface DraftContext {
  now: Instant;
  zone: string;
  newId: () => string;
}

/** `from`, or the first day after it that is one of the repeat's weekdays. */
function firstRepeatDay({ repeatRule, repeatDays }: RepeatSettings, from: Day): Day {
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

/**
 * A new task's deadline once its repeat is changed: it has one, on a day of that repeat. One that
 * was the earliest possible stays so, and therefore does not drift as weekdays are tried out.
 */
export function deadlineForRepeat(
  deadline: Instant | null,
  { before, after }: Edited<RepeatSettings>,
  context: DraftContext,
): Instant | null {
  if (after.repeatRule === 'none') return deadline;
  const { zone } = context;
  const time = deadline ? timeOf(deadline, zone) : END_OF_DAY;
  return deadline && deadline !== firstDeadline(before, time, context)
    ? moveToDay(deadline, firstRepeatDay(after, dayOf(deadline, zone)), zone)
    : firstDeadline(after, time, context);
}
