import type { ClientRequest } from '../entities/clientRequest';
import type { Task } from '../entities/task';
import { requestProgress } from '../requests/overview';
import { groupBy } from '../rows/groupBy';
import { MANY_POSTPONEMENTS } from '../rules/tasks/postponing';
import { awaitsWork, isOpen, isOverdue } from '../rules/tasks/state';
import { compareText } from '../text/compare';
import { DAY, type Instant, plusTime } from '../time/instants';
import { isUnclaimed } from './ownWork';

/** The most pressing first. */
export const concernReasons = [
  'stuck',
  'overdue',
  'unplanned',
  'unassigned',
  'postponed',
  'ready',
] as const;
export type ConcernReason = (typeof concernReasons)[number];

/** A task or a request that a manager should look at. */
export type Concern = { id: string; title: string; dueAt: Instant | null } & (
  | { reason: 'stuck' | 'overdue' | 'unassigned' | 'postponed'; task: Task }
  | { reason: 'unplanned' | 'ready'; task?: undefined }
);

const REQUEST_IS_NEAR = 2 * DAY;

function taskConcern(task: Task, now: Instant): Concern | undefined {
  if (!awaitsWork(task) || task.personal) return undefined;
  const subject = { id: task.id, title: task.title, dueAt: task.deadline, task };
  if (task.stuckAt) return { ...subject, reason: 'stuck' };
  if (isOverdue(task, now)) return { ...subject, reason: 'overdue' };
  // A subtask that nobody has falls to whoever has its parent.
  if (isUnclaimed(task, now) && !task.parentTaskId) return { ...subject, reason: 'unassigned' };
  return task.postponeCount >= MANY_POSTPONEMENTS ? { ...subject, reason: 'postponed' } : undefined;
}

function requestConcern(request: ClientRequest, tasks: Task[], near: Instant): Concern | undefined {
  const { id, clientName: title, dueAt } = request;
  const { open, done } = requestProgress(tasks);
  if (open > 0) return undefined;
  if (done > 0) return { id, title, dueAt, reason: 'ready' };
  return dueAt && dueAt <= near ? { id, title, dueAt, reason: 'unplanned' } : undefined;
}

const byPressure = (a: Concern, b: Concern): number =>
  concernReasons.indexOf(a.reason) - concernReasons.indexOf(b.reason) ||
  compareText(a.dueAt ?? '~', b.dueAt ?? '~') ||
  compareText(a.id, b.id);

/** What needs a manager's attention. Each subject stands once, under its most pressing reason. */
export function concernsIn(
  { tasks, requests }: { tasks: readonly Task[]; requests: readonly ClientRequest[] },
  now: Instant,
): Concern[] {
  const linked = groupBy(tasks, (task) => task.requestId);
  const near = plusTime(now, REQUEST_IS_NEAR);
  return [
    ...tasks.map((task) => taskConcern(task, now)),
    ...requests
      .filter(isOpen)
      .map((request) => requestConcern(request, linked.get(request.id) ?? [], near)),
  ]
    .filter((concern) => concern !== undefined)
    .sort(byPressure);
}

/** So many concerns, taken from each reason in turn, so that a pile of one kind hides no other. */
export function leadingConcerns(concerns: readonly Concern[], count: number): Concern[] {
  return [...groupBy(concerns, ({ reason }) => reason).values()]
    .flatMap((pile) => pile.slice(0, count).map((concern, turn) => ({ concern, turn })))
    .sort((a, b) => a.turn - b.turn || byPressure(a.concern, b.concern))
    .slice(0, count)
    .map(({ concern }) => concern)
    .sort(byPressure);
}
