import type { Group } from '../entities/group';
import type { Task } from '../entities/task';
import { awaitsWork, byDeadline } from '../rules/tasks/state';
import type { Instant } from '../time/instants';

/** By deadline, with what is out of its assignee's hands last. */
export const byWorkLeft = (a: Task, b: Task): number =>
  Number(awaitsWork(b)) - Number(awaitsWork(a)) || byDeadline(a, b);

/** Nobody has it, and somebody could start it now. */
export const isUnclaimed = (task: Task, now: Instant): boolean =>
  task.assigneeId === null && awaitsWork(task) && (task.opensAt ?? now) <= now;

/** The unclaimed tasks of a member's groups, by deadline. */
export function tasksToTake(
  tasks: readonly Task[],
  { memberId, groups, now }: { memberId: string; groups: readonly Group[]; now: Instant },
): Task[] {
  const theirs = new Set<string | null>(
    groups.filter(({ memberIds }) => memberIds.includes(memberId)).map(({ id }) => id),
  );
  return tasks
    .filter((task) => theirs.has(task.groupId) && isUnclaimed(task, now))
    .sort(byDeadline);
}
