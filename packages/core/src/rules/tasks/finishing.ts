import { refuse } from '../../changes/refusal';
import type { Transaction } from '../../changes/transaction';
import type { Task } from '../../entities/task';
import { earlierOf, type Instant, laterOf } from '../../time/instants';
import { blockersOf } from './state';

/** Clamps the device's `claimedAt` between the task's creation or last rejection and `now`. */
export const clampWorkTime = (task: Task, claimedAt: Instant, now: Instant): Instant =>
  earlierOf(laterOf(claimedAt, task.rejectedAt ?? task.createdAt), now);

/** Records who finished `task` and whether on time. `tx.at` counts, so offline work is not late. */
export function finishWork(tx: Transaction, task: Task): Task {
  const items = blockersOf(tx, task.id);
  if (items.length > 0) refuse('unfinished', { title: task.title, items });
  const finishedAt = clampWorkTime(task, tx.at, tx.now);
  return tx.update('task', task.id, {
    finishedAt,
    finishedBy: task.assigneeId,
    onTime: task.deadline ? finishedAt <= task.deadline : null,
    reviewComment: null,
    stuckAt: null,
  });
}
