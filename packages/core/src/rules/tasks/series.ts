import type { RepeatSettings, Task } from '../../entities/task';
import type { Calendar } from '../../entities/workspace';
import {
  type Day,
  daysBetween,
  monthsBetween,
  plusDays,
  plusMonths,
  weekdayOf,
  weekStartOf,
} from '../../time/days';
import type { Instant } from '../../time/instants';
import { dayOf, moveToDay } from '../../time/zoned';

type Instance = RepeatSettings & Pick<Task, 'anchorAt' | 'deadline'>;

const MISSED_DAYS_KEPT = 100;

const roundUp = (value: number, step: number): number =>
  Math.max(0, Math.ceil(value / step)) * step;

function firstMonthlyDay(anchor: Day, every: number, from: Day): Day {
  const months = roundUp(monthsBetween(anchor, from), every);
  const day = plusMonths(anchor, months);
  return day >= from ? day : plusMonths(anchor, months + every);
}

function firstChosenWeekday(repeat: RepeatSettings, firstWeek: Day, from: Day): Day {
  let day = from;
  for (;;) {
    const weeks = Math.floor(daysBetween(firstWeek, day) / 7);
    const dueWeeks = roundUp(weeks, repeat.repeatEvery);
    if (dueWeeks !== weeks) day = plusDays(firstWeek, dueWeeks * 7);
    if (repeat.repeatDays?.includes(weekdayOf(day))) return day;
    day = plusDays(day, 1);
  }
}

/** A repeating task's slots. They count from its anchor, so a short month does not stick. */
class Series {
  constructor(
    private readonly repeat: RepeatSettings,
    private readonly anchorAt: Instant,
    private readonly calendar: Calendar,
  ) {}

  slotFrom(day: Day): Instant {
    return moveToDay(this.anchorAt, this.firstDayFrom(day), this.calendar.timezone);
  }

  slotAfter(instant: Instant): Instant {
    const day = dayOf(instant, this.calendar.timezone);
    const slot = this.slotFrom(day);
    return slot > instant ? slot : this.slotFrom(plusDays(day, 1));
  }

  private firstDayFrom(from: Day): Day {
    const { repeatRule, repeatEvery, repeatDays } = this.repeat;
    const anchor = dayOf(this.anchorAt, this.calendar.timezone);
    if (repeatRule === 'monthly') return firstMonthlyDay(anchor, repeatEvery, from);
    if (repeatRule === 'daily' && repeatDays?.length) {
      return firstChosenWeekday(this.repeat, weekStartOf(anchor, this.calendar.weekStartsOn), from);
    }
    const step = repeatRule === 'weekly' ? repeatEvery * 7 : repeatEvery;
    return plusDays(anchor, roundUp(daysBetween(anchor, from), step));
  }
}

function seriesOf(task: Instance, calendar: Calendar): Series | undefined {
  const anchorAt = task.anchorAt ?? task.deadline;
  return anchorAt && task.repeatRule !== 'none' ? new Series(task, anchorAt, calendar) : undefined;
}

/** When the instance after this one is due, if the task repeats. */
export const nextSlot = (task: Instance, calendar: Calendar): Instant | undefined =>
  task.deadline ? seriesOf(task, calendar)?.slotAfter(task.deadline) : undefined;

/** Where "Skip" takes a repeat: its first later slot that falls today or after. */
export function skipSlot(task: Instance, calendar: Calendar, now: Instant): Instant | undefined {
  const next = nextSlot(task, calendar);
  const today = dayOf(now, calendar.timezone);
  if (!next || dayOf(next, calendar.timezone) >= today) return next;
  return seriesOf(task, calendar)?.slotFrom(today);
}

/** Whether a repeat was left on an earlier day and today has a slot: "Do today's". */
export function isStaleRepeat(task: Instance, calendar: Calendar, now: Instant): boolean {
  const today = dayOf(now, calendar.timezone);
  if (!task.deadline || dayOf(task.deadline, calendar.timezone) >= today) return false;
  const slot = skipSlot(task, calendar, now);
  return slot !== undefined && dayOf(slot, calendar.timezone) === today;
}

/** The days that go undone when a repeat is skipped to `target`. */
export function missedDays(task: Instance, calendar: Calendar, target: Instant): Day[] {
  const series = seriesOf(task, calendar);
  const days: Day[] = [];
  let slot = task.deadline ?? undefined;
  while (slot && slot < target && days.length < MISSED_DAYS_KEPT) {
    days.push(dayOf(slot, calendar.timezone));
    slot = series?.slotAfter(slot);
  }
  return days;
}

/** A subtask's deadline when its parent moves on to `slot`: as many days from it as before. */
export function followSlot(
  deadline: Instant | null,
  { parent, slot, zone }: { parent: Task; slot: Instant; zone: string },
): Instant | null {
  if (!deadline || !parent.slotAt) return deadline;
  const offset = daysBetween(dayOf(parent.slotAt, zone), dayOf(deadline, zone));
  return moveToDay(deadline, plusDays(dayOf(slot, zone), offset), zone);
}
