import { demandOnTask } from '../../access/taskAccess';
import { refuse } from '../../changes/refusal';
import type { Transaction } from '../../changes/transaction';
import type { Task } from '../../entities/task';
import { markRemindersRead } from '../notices/obsolete';
import { record } from './history';
import { demandAwaitsWork } from './state';

/** Of two people who take a task, the first to reach the server has it. */
export function takeTask(tx: Transaction, task: Task): Task {
  demandOnTask(tx, 'take', task);
  if (task.assigneeId === tx.actor.id) return task;
  if (task.assigneeId) refuse('taken', { assigneeId: task.assigneeId });
  demandAwaitsWork(task);
  record(tx, task, { kind: 'taken' });
  markRemindersRead(tx, task.id);
  return tx.update('task', task.id, { assigneeId: tx.actor.id, taken: true, stuckAt: null });
}

export function putTaskBack(tx: Transaction, task: Task): void {
  demandOnTask(tx, 'work', task);
  if (!task.taken) refuse('role');
  demandAwaitsWork(task);
  record(tx, task, { kind: 'put_back' });
  tx.update('task', task.id, { assigneeId: null, taken: false });
}
