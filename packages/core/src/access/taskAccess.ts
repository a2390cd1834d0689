import { refuse } from '../changes/refusal';
import type { Transaction } from '../changes/transaction';
import type { Member } from '../entities/member';
import type { Task } from '../entities/task';
import type { Rows } from '../rows/rows';
import { may } from './roles';

/** A way in which a member can be connected with a task. */
type Tie = (task: Task, member: Member, rows: Rows) => boolean;

const manages: Tie = (_, member) => may(member, 'task.manage');

const isAssignee: Tie = (task, member) => task.assigneeId === member.id;

const isPersonal: Tie = (task, member) => task.personal && task.assigneeId === member.id;

const isInGroup: Tie = (task, member, rows) =>
  rows.get('group', task.groupId)?.memberIds.includes(member.id) ?? false;

const isTheirs: Tie = (...args) => isAssignee(...args) || isInGroup(...args);

const hasParent: Tie = (task, member, rows) => {
  const parent = rows.get('task', task.parentTaskId);
  return parent !== undefined && isTheirs(parent, member, rows);
};

const hasSubtask: Tie = (task, member, rows) =>
  rows.list('subtasks', task.id).some((subtask) => isTheirs(subtask, member, rows));

const tiesThatMay = {
  /** Also comment. */
  see: [manages, isTheirs, hasParent, hasSubtask],
  take: [manages, isTheirs, hasParent],
  tick: [manages, isTheirs],
  /** Start, complete, submit proof, postpone, skip and put back. */
  work: [manages, isAssignee],
  /** Change its fields and checklist, and delete it. */
  edit: [manages, isPersonal],
  cancel: [manages],
};

export type TaskAction = keyof typeof tiesThatMay;

export const mayOnTask = (rows: Rows, member: Member, action: TaskAction, task: Task): boolean =>
  tiesThatMay[action].some((tie) => tie(task, member, rows));

export function demandOnTask(tx: Transaction, action: TaskAction, task: Task): void {
  if (mayOnTask(tx, tx.actor, action, task)) return;
  if (!mayOnTask(tx, tx.actor, 'see', task)) refuse('gone');
  if (action === 'work' && task.assigneeId) refuse('taken', { assigneeId: task.assigneeId });
  refuse('role');
}
