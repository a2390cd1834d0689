import type { Task } from '../entities/task';
import { awaitsWork, isOverdue } from '../rules/tasks/state';
import type { Instant } from '../time/instants';
import type { MemberDay, TeamDay } from './teamDay';

interface TeamDaySummary {
  taskCount: number;
  /** Tasks that are done or in review. */
  finishedCount: number;
  inProgressCount: number;
  overdueCount: number;
}

export function summarizeTeamDay({ people, unassigned }: TeamDay, now: Instant): TeamDaySummary {
  const tasks = [...people.flatMap((memberDay) => memberDay.tasks), ...unassigned];
  return {
    taskCount: tasks.length,
    finishedCount: tasks.filter((task) => !awaitsWork(task)).length,
    inProgressCount: tasks.filter(({ status }) => status === 'in_progress').length,
    overdueCount: tasks.filter((task) => isOverdue(task, now)).length,
  };
}

/**
 * Returns the task that the member is working on now. For a member who is off shift, a task counts
 * only if it was started after `dayStartAt` and after their last shift ended.
 */
export function getActiveTask(
  { attendance, shifts, current }: MemberDay,
  { dayStartAt, now }: { dayStartAt: Instant; now: Instant },
): Task | undefined {
  if (attendance === 'working' || attendance === 'noShift') return current;
  const offShiftSince = shifts.findLast(({ endAt }) => endAt <= now)?.endAt ?? dayStartAt;
  return current?.startedAt && current.startedAt >= offShiftSince ? current : undefined;
}
