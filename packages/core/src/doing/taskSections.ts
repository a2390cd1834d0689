import type { Task } from '../entities/task';
import { groupBy } from '../rows/groupBy';
import { byDeadline, isOpen, isOverdue } from '../rules/tasks/state';
import { compareText } from '../text/compare';
import { type Day, plusDays } from '../time/days';
import type { Instant } from '../time/instants';
import { dayOf, dayStart } from '../time/zoned';

/** `review` holds only what was due on an earlier day. */
type Heading = 'overdue' | 'undated' | 'review' | 'doneToday';

export type TaskSection = { tasks: Task[] } & ({ day: Day } | { heading: Heading });

/** Splits tasks that are in order of time. It asks the zone once a day, not once a task. */
function byDay(tasks: Task[], field: 'deadline' | 'closedAt', zone: string): TaskSection[] {
  const sections: TaskSection[] = [];
  let [from, until] = ['', ''];
  for (const task of tasks) {
    const at = task[field] ?? task.createdAt;
    if (at < from || at >= until) {
      const day = dayOf(at, zone);
      [from, until] = [dayStart(day, zone), dayStart(plusDays(day, 1), zone)];
      sections.push({ day, tasks: [] });
    }
    sections.at(-1)?.tasks.push(task);
  }
  return sections;
}

const latestClosedFirst = (a: Task, b: Task): number =>
  compareText(b.closedAt ?? '', a.closedAt ?? '') || compareText(a.id, b.id);

/** Open work from the most pressing on, and last what was done today. */
export function workSections(tasks: readonly Task[], now: Instant, zone: string): TaskSection[] {
  const todayStart = dayStart(dayOf(now, zone), zone);
  const places = groupBy(tasks, (task): Heading | 'dated' | null => {
    if (!isOpen(task)) {
      return task.status === 'done' && (task.closedAt ?? '') >= todayStart ? 'doneToday' : null;
    }
    if (!task.deadline) return 'undated';
    if (isOverdue(task, now)) return 'overdue';
    return task.deadline < todayStart ? 'review' : 'dated';
  });
  const under = (heading: Heading, order = byDeadline): TaskSection[] => {
    const placed = places.get(heading);
    return placed ? [{ heading, tasks: placed.sort(order) }] : [];
  };
  return [
    ...under('overdue'),
    ...byDay(places.get('dated')?.sort(byDeadline) ?? [], 'deadline', zone),
    ...under('undated'),
    ...under('review'),
    ...under('doneToday', latestClosedFirst),
  ];
}

/** Closed tasks by the day on which they closed, the latest first. */
export const closedSections = (tasks: readonly Task[], zone: string): TaskSection[] =>
  byDay([...tasks].sort(latestClosedFirst), 'closedAt', zone);
