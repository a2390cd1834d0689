import type { ClientRequest } from '../entities/clientRequest';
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
 * same time of day. What was due before the request stays before it.
 */
export function movesWithRequest(
  rows: Rows,
  request: ClientRequest,
  date: NewDate,
): DeadlineMove[] {
  const family = rows
    .list('openRequestTasks', request.id)
    .flatMap((task) => [task, ...rows.list('subtasks', task.id)]);
  return [...new Set(family)]
    .filter(awaitsWork)
    .sort(byDeadline)
    .flatMap(({ id, title, deadline: from }) =>
      from ? { taskId: id, title, from, to: followDate(from, request.dueAt, date) } : [],
    )
    .filter(({ from, to }) => from !== to);
}
