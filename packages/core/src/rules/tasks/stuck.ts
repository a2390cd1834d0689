import { demandOnTask } from '../../access/taskAccess';
import type { Transaction } from '../../changes/transaction';
import type { Task } from '../../entities/task';
import { record } from './history';

/** Clears `task.stuckAt`, unless it was set after the change was made (`tx.at`). */
export function resolveStuckTask(tx: Transaction, task: Task): void {
  demandOnTask(tx, 'work', task);
  if (!task.stuckAt || task.stuckAt > tx.at) return;
  tx.update('task', task.id, { stuckAt: null });
  record(tx, task, { kind: 'stuck_resolved' });
}
