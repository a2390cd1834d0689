import { refuse } from '../../changes/refusal';
import type { Transaction } from '../../changes/transaction';
import type { Task } from '../../entities/task';
import { earlierOf, type Instant, laterOf } from '../../time/instants';
import { blockersOf } from './state';

/**
 * Fixes who finished a task and whether on time. The device's word for when counts, so that work
 * done offline is not late, but only between the task's creation or rejection and the present.
 */
export function finishWork(tx: Transaction, task: Task, claimedAt: Instant): Task {
  const items = blockersOf(tx, task.id);
  if (items.length > 0) refuse('unfinished', { title: task.title, items });
  const finishedAt = earlierOf(laterOf(claimedAt, task.rejectedAt ?? task.createdAt), tx.now);
  return tx.update('task', task.id, {
    finishedAt,
    finishedBy: task.assigneeId,
    onTime: task.deadline ? finishedAt <= task.deadline : null,
    reviewComment: null,
    stuckAt: null,
  });
}
