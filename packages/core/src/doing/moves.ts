import { editRow, type Step } from '../changes/steps';
import type { Member } from '../entities/member';
import type { Task, TaskStatus } from '../entities/task';
import type { Rows } from '../rows/rows';
import { mayReview } from '../rules/proof/review';
import { isStaleRepeat } from '../rules/tasks/series';
import { blockersOf } from '../rules/tasks/state';
import { opensLaterFor } from '../rules/tasks/transitions';
import type { Instant } from '../time/instants';
import { mayWorkOn } from './choices';

/** A way to take a task further. */
export type TaskMove =
  'take' | 'start' | 'resume' | 'doTodays' | 'complete' | 'submitProof' | 'review';

export type MainAction = { move: TaskMove } | { opensAt: Instant };

/** It has items or subtasks to get through, and nobody has begun on them. */
const isAllAhead = (rows: Rows, task: Task): boolean =>
  task.status === 'todo' &&
  blockersOf(rows, task.id).length > 0 &&
  !rows.list('checklist', task.id).some((item) => item.done);

/** The one thing that a member would do next. A task with nothing in the way needs no Start. */
export function mainAction(
  rows: Rows,
  member: Member,
  task: Task,
  now: Instant,
): MainAction | undefined {
  if (task.status === 'review' && mayReview(rows, member, task)) return { move: 'review' };
  if (!mayWorkOn(rows, member, task)) return undefined;

  const workspace = rows.get('workspace', task.workspaceId);
  const isStale = task.status === 'todo' && workspace && isStaleRepeat(task, workspace, now);
  if (isStale) return { move: 'doTodays' };
  if (!task.assigneeId) return { move: 'take' };
  const opensAt = opensLaterFor(member, task, now);
  if (opensAt) return { opensAt };
  if (task.status === 'rejected') return { move: 'resume' };
  if (isAllAhead(rows, task)) return { move: 'start' };
  return { move: task.photoRequired ? 'submitProof' : 'complete' };
}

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
