import { may } from '../access/roles';
import { editRow, type Step } from '../changes/steps';
import type { Member } from '../entities/member';
import type { Task, TaskStatus } from '../entities/task';
import { limits } from '../limits';
import type { Rows } from '../rows/rows';
import { mayReview } from '../rules/proof/review';
import { isStaleRepeat } from '../rules/tasks/series';
import { blockersOf } from '../rules/tasks/state';
import { opensLaterFor } from '../rules/tasks/transitions';
import { HOUR, type Instant, timeBetween } from '../time/instants';
import { mayWorkOn } from './choices';

/** An action that advances a task. */
export type TaskMove =
  | 'assign'
  | 'reassign'
  | 'take'
  | 'start'
  | 'resume'
  | 'doTodays'
  | 'complete'
  | 'submitProof'
  | 'review';

export type MainAction = { move: TaskMove } | { opensAt: Instant };

/** It has items or subtasks to get through, and nobody has begun on them. */
const isAllAhead = (rows: Rows, task: Task): boolean =>
  task.status === 'todo' &&
  blockersOf(rows, task.id).length > 0 &&
  !rows.list('checklist', task.id).some((item) => item.done);

/**
 * Whether `task` is an earlier day's round of a repeat that also has a slot today. A round started
 * within the longest possible shift is excluded, because that work may be running past midnight.
 */
function isMissedRound(rows: Rows, task: Task, now: Instant): boolean {
  const workspace = rows.get('workspace', task.workspaceId);
  if (!workspace || task.status === 'rejected') return false;
  if (task.startedAt && timeBetween(task.startedAt, now) <= limits.shiftHours * HOUR) return false;
  return isStaleRepeat(task, workspace, now);
}

/** Returns the next step for `member` on `task`. A task without blockers skips `start`. */
export function getMainAction(
  rows: Rows,
  member: Member,
  task: Task,
  now: Instant,
): MainAction | undefined {
  if (task.status === 'review' && mayReview(rows, member, task)) return { move: 'review' };
  if (!mayWorkOn(rows, member, task)) return undefined;

  if (may(member, 'task.manage')) {
    if (!task.assigneeId) return { move: 'assign' };
    if (task.stuckAt && task.assigneeId !== member.id) return { move: 'reassign' };
  }
  if (isMissedRound(rows, task, now)) return { move: 'doTodays' };
  if (!task.assigneeId) return { move: 'take' };
  const opensAt = opensLaterFor(member, task, now);
  if (opensAt) return { opensAt };
  if (task.status === 'rejected') return { move: 'resume' };
  if (isAllAhead(rows, task)) return { move: 'start' };
  return { move: task.photoRequired ? 'submitProof' : 'complete' };
}

/** Whether a checklist tick by `member` should also start `task`. */
export const shouldStartOnTick = (rows: Rows, member: Member, task: Task, now: Instant): boolean =>
  task.status === 'todo' &&
  task.assigneeId === member.id &&
  !task.stuckAt &&
  !opensLaterFor(member, task, now) &&
  !isMissedRound(rows, task, now);

export const doTodaysStep = ({ id }: Task): Step =>
  editRow('task', id, { skip: true, status: 'in_progress' });

export interface Stage {
  status: TaskStatus;
  reached: boolean;
  /** How this member gets the task there, if they can. */
  move?: TaskMove;
}

function movesTo(
  rows: Rows,
  member: Member,
  task: Task,
  now: Instant,
): Partial<Record<TaskStatus, TaskMove>> {
  if (task.status === 'review') return mayReview(rows, member, task) ? { done: 'review' } : {};
  if (!mayWorkOn(rows, member, task) || opensLaterFor(member, task, now)) return {};
  if (task.status === 'rejected') return { in_progress: 'resume' };
  return {
    ...(task.status === 'todo' && { in_progress: 'start' }),
    ...(task.assigneeId && (task.photoRequired ? { review: 'submitProof' } : { done: 'complete' })),
  };
}

/** A task's way from todo to done, for its status bar. A cancelled task is on no way. */
export function stagesOf(rows: Rows, member: Member, task: Task, now: Instant): Stage[] {
  const { status: current } = task;
  if (current === 'cancelled') return [];
  const check = current === 'rejected' ? current : 'review';
  const way: TaskStatus[] =
    task.photoRequired || current === check
      ? ['todo', 'in_progress', check, 'done']
      : ['todo', 'in_progress', 'done'];
  const moves = movesTo(rows, member, task, now);
  return way.map((status, index) => ({
    status,
    reached: index <= way.indexOf(current),
    move: moves[status],
  }));
}
