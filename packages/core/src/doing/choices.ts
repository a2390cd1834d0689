import { mayOnTask } from '../access/taskAccess';
import type { Member } from '../entities/member';
import type { Task } from '../entities/task';
import type { Rows } from '../rows/rows';
import { type PostponeBy, postponedDeadline } from '../rules/tasks/postponing';
import { awaitsWork, isOpen } from '../rules/tasks/state';
import { opensLaterFor } from '../rules/tasks/transitions';
import type { Instant } from '../time/instants';

export const mayTake = (rows: Rows, member: Member, task: Task): boolean =>
  !task.assigneeId && awaitsWork(task) && mayOnTask(rows, member, 'take', task);

export const mayPostpone = (rows: Rows, member: Member, task: Task): boolean =>
  awaitsWork(task) && mayOnTask(rows, member, 'work', task);

/** Start it or skip it, which on an unassigned task is open to whoever may take it. */
export const mayWorkOn = (rows: Rows, member: Member, task: Task): boolean =>
  mayTake(rows, member, task) || mayPostpone(rows, member, task);

export type TaskChoices = Record<
  | 'tick'
  | 'postpone'
  | 'skip'
  | 'putBack'
  | 'sayStuck'
  | 'resolveStuck'
  | 'edit'
  | 'editChecklist'
  | 'addSubtask'
  | 'reassign'
  | 'cancel'
  | 'duplicate'
  | 'delete',
  boolean
>;

/** Returns which actions a screen offers `member` on `task` at `now`. */
export function getTaskChoices(rows: Rows, member: Member, task: Task, now: Instant): TaskChoices {
  const isWorkable = awaitsWork(task);
  const isAssignee = isWorkable && task.assigneeId === member.id;
  const mayEdit = mayOnTask(rows, member, 'edit', task);
  const mayManage = isOpen(task) && mayOnTask(rows, member, 'cancel', task);
  return {
    tick: isWorkable && mayOnTask(rows, member, 'tick', task) && !opensLaterFor(member, task, now),
    postpone: mayPostpone(rows, member, task),
    skip: task.repeatRule !== 'none' && mayWorkOn(rows, member, task),
    putBack: isAssignee && task.taken,
    sayStuck: isAssignee && !task.personal && !task.stuckAt,
    resolveStuck: !!task.stuckAt && mayOnTask(rows, member, 'work', task),
    edit: mayEdit && isOpen(task),
    editChecklist: mayEdit && isWorkable,
    addSubtask: mayManage && isWorkable && !task.parentTaskId,
    reassign: mayManage,
    cancel: mayManage,
    duplicate: mayEdit,
    delete: mayEdit,
  };
}

export type Postponement = { by: PostponeBy } | { to: Instant };

export const deadlineAfter = (
  task: Task,
  postponement: Postponement,
  clock: { now: Instant; zone: string },
): Instant =>
  'by' in postponement ? postponedDeadline(task, postponement.by, clock) : postponement.to;
