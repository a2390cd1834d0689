import type { ClientRequest } from '../entities/clientRequest';
import type { Task } from '../entities/task';
import type { Rows } from '../rows/rows';
import { awaitsWork, byDeadline } from '../rules/tasks/state';
import { daysBetween } from '../time/days';
import { earlierOf, type Instant } from '../time/instants';
import { dayDeadline, dayOf, moveByDays } from '../time/zoned';

export interface DeadlineMove {
  taskId: string;
  title: string;
  from: Instant;
  to: Instant;
}

interface NewDate {
  dueAt: Instant;
  now: Instant;
  zone: string;
}

function followDate(
  deadline: Instant,
  wasDueAt: Instant | null,
  { dueAt, now, zone }: NewDate,
): Instant {
  if (wasDueAt === null) return earlierOf(deadline, dueAt);
  if (deadline === wasDueAt) return dueAt;

  const days = daysBetween(dayOf(wasDueAt, zone), dayOf(dueAt, zone));
  const shifted = moveByDays(deadline, days, zone);
  // Nobody is made late, or later, by a date that moves closer.
  const reachable =
    days < 0 && shifted < now ? earlierOf(deadline, dayDeadline(dayOf(now, zone), zone)) : shifted;
  return deadline < wasDueAt ? earlierOf(reachable, dueAt) : reachable;
}

/**
 * How a request's tasks and their subtasks would follow it to a new date: by as many days, at the
 * same time of day. What was due before the request, or before its parent task, stays before it.
 */
export function movesWithRequest(
  rows: Rows,
  request: ClientRequest,
  date: NewDate,
): DeadlineMove[] {
  function getNewDeadline({ parentTaskId }: Task, deadline: Instant): Instant {
    const newDeadline = followDate(deadline, request.dueAt, date);
    const parentDeadline = rows.get('task', parentTaskId)?.deadline;
    return parentDeadline && deadline <= parentDeadline
      ? earlierOf(newDeadline, followDate(parentDeadline, request.dueAt, date))
      : newDeadline;
  }

  const tasks = rows
    .list('openRequestTasks', request.id)
    .flatMap((task) => [task, ...rows.list('subtasks', task.id)]);
  return [...new Set(tasks)]
    .filter(awaitsWork)
    .sort(byDeadline)
    .flatMap((task) => {
      const { id, title, deadline: from } = task;
      return from ? { taskId: id, title, from, to: getNewDeadline(task, from) } : [];
    })
    .filter(({ from, to }) => from !== to);
}
