import type { Transaction } from '../../changes/transaction';
import type { Task } from '../../entities/task';
import { scopes } from '../../rows/scopes';
import { laterOf } from '../../time/instants';
import { markAssignmentNoticesRead } from '../notices/obsolete';
import { payForTask } from '../points/payout';
import { requestLostTask } from '../requests/progress';
import { record } from './history';
import { isOpen } from './state';
import { createSuccessor } from './successor';

function closeTask(tx: Transaction, task: Task, status: 'done' | 'cancelled'): Task {
  markAssignmentNoticesRead(tx, task.id);
  requestLostTask(tx, task.requestId);
  const closedAt = laterOf(tx.at, task.finishedAt ?? task.createdAt);
  return tx.update('task', task.id, { status, closedAt, stuckAt: null });
}

/** Done is final, so this pays once and makes one successor. */
export function closeAsDone(tx: Transaction, finished: Task): void {
  const task = closeTask(tx, finished, 'done');
  payForTask(tx, task);
  createSuccessor(tx, task);
}

export function cancelTask(tx: Transaction, task: Task): void {
  closeTask(tx, task, 'cancelled');
  record(tx, task, { kind: 'cancelled' });
  for (const subtask of tx.list('subtasks', task.id).filter(isOpen)) cancelTask(tx, subtask);
}

const belongings = ['checklist', 'activity', 'photos', 'verifications', 'taskNotices'] as const;

/** Subtasks that are already closed stay, as tasks of their own, and so do points paid. */
export function deleteTask(tx: Transaction, task: Task): void {
  for (const subtask of tx.list('subtasks', task.id)) {
    if (isOpen(subtask)) deleteTask(tx, subtask);
    else tx.update('task', subtask.id, { parentTaskId: null });
  }
  for (const scope of belongings) {
    for (const row of tx.list(scope, task.id)) tx.remove(scopes[scope].entity, row.id);
  }
  tx.remove('task', task.id);
  if (isOpen(task)) requestLostTask(tx, task.requestId);
}
