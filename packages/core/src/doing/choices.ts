import { mayOnTask } from '../access/taskAccess';
import type { Member } from '../entities/member';
import type { Task } from '../entities/task';
import type { Rows } from '../rows/rows';
import { type PostponeBy, postponedDeadline } from '../rules/tasks/postponing';
import { awaitsWork, isOpen } from '../rules/tasks/state';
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
  | 'edit'
  | 'editChecklist'
  | 'addSubtask'
  | 'reassign'
  | 'cancel'
  | 'duplicate'
  | 'delete',
  boolean
>;

/** What a member may do with a task as it stands, so that a screen offers nothing in vain. */
export function taskChoices(rows: Rows, member: Member, task: Task): TaskChoices {
  const inHand = awaitsWork(task);
  const isTheirs = inHand && task.assigneeId === member.id;
  const edits = mayOnTask(rows, member, 'edit', task);
  const manages = isOpen(task) && mayOnTask(rows, member, 'cancel', task);
  return {
    tick: inHand && mayOnTask(rows, member, 'tick', task),
    postpone: mayPostpone(rows, member, task),
    skip: task.repeatRule !== 'none' && mayWorkOn(rows, member, task),
    putBack: isTheirs && task.taken,
    sayStuck: isTheirs && !task.personal && !task.stuckAt,
    edit: edits && isOpen(task),
    editChecklist: edits && inHand,
    addSubtask: manages && inHand && !task.parentTaskId,
    reassign: manages,
    cancel: manages,
    duplicate: edits,
    delete: edits,
  };
}

export type Postponement = { by: PostponeBy } | { to: Instant };

export const deadlineAfter = (
  task: Task,
  postponement: Postponement,
  clock: { now: Instant; zone: string },
): Instant =>
  'by' in postponement ? postponedDeadline(task, postponement.by, clock) : postponement.to;
