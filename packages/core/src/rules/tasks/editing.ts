import type { Transaction } from '../../changes/transaction';
import type { Task, TaskFields } from '../../entities/task';
import { markAssignmentNoticesRead, markRemindersRead } from '../notices/obsolete';
import { taskNews, tell } from '../notices/tell';
import { requestGainedTask, requestLostTask } from '../requests/progress';
import { record } from './history';

function tellAssignee(tx: Transaction, task: Task): void {
  const details = task.deadline ? { deadline: task.deadline } : {};
  tell(tx, [task.assigneeId], taskNews('task_assigned', task, details));
}

/** The series counts from the task's deadline from now on. */
function anchorSeries(tx: Transaction, task: Task): void {
  const anchorAt = task.repeatRule === 'none' ? null : task.deadline;
  if (anchorAt || task.slotAt) tx.update('task', task.id, { anchorAt, slotAt: anchorAt });
}

/** A personal task that a manager gives subtasks is the team's, and its author cannot delete it. */
function adoptParent(tx: Transaction, task: Task): void {
  const parent = tx.get('task', task.parentTaskId);
  if (parent?.personal) tx.update('task', parent.id, { personal: false });
}

function handleReassignment(tx: Transaction, task: Task): void {
  tx.update('task', task.id, { taken: false, stuckAt: null });
  record(tx, task, { kind: 'assigned', assigneeId: task.assigneeId });
  markAssignmentNoticesRead(tx, task.id);
  tellAssignee(tx, task);
}

function handleRescheduling(tx: Transaction, before: Task, task: Task): void {
  const { deadline, opensAt } = task;
  tx.update('task', task.id, {
    opensAt: deadline && opensAt && opensAt < deadline ? opensAt : null,
    bornOverdue: task.bornOverdue && deadline !== null && deadline < tx.at,
    stuckAt: null,
  });
  record(tx, task, { kind: 'rescheduled', from: before.deadline, to: deadline });
  markRemindersRead(tx, task.id);
}

export function afterCreation(tx: Transaction, task: Task): void {
  anchorSeries(tx, task);
  adoptParent(tx, task);
  record(tx, task, { kind: 'created' });
  tellAssignee(tx, task);
  requestGainedTask(tx, task.requestId);
}

/** All that follows from an edit of a task's plain fields. */
export function afterEdit(tx: Transaction, before: Task, changed: Partial<TaskFields>): void {
  const task = tx.find('task', before.id);
  const { assigneeId, deadline, ...others } = changed;
  const fields = Object.keys(others) as (keyof TaskFields)[];

  if (assigneeId !== undefined) handleReassignment(tx, task);
  if (deadline !== undefined) handleRescheduling(tx, before, task);
  if (deadline !== undefined || changed.repeatRule || changed.repeatEvery) anchorSeries(tx, task);
  if (changed.parentTaskId) adoptParent(tx, task);
  if (changed.requestId !== undefined) {
    requestLostTask(tx, before.requestId);
    requestGainedTask(tx, task.requestId);
  }
  if (fields.length > 0) record(tx, task, { kind: 'edited', fields });
}
