import { derivedId } from '../../changes/derivedId';
import type { Transaction } from '../../changes/transaction';
import type { BonusRule, PointsEntry } from '../../entities/points';
import type { Task } from '../../entities/task';
import { post } from './ledger';

/** The id of the one entry that a task can pay. */
export const payoutId = (taskId: string): string => derivedId(taskId, 'payout');

function timingOf(task: Task, rule: BonusRule): Pick<PointsEntry, 'kind' | 'timing'> {
  if (task.onTime === null) return { kind: 'no_deadline', timing: 0 };
  if (task.onTime) return { kind: 'on_time', timing: rule.pointsOnTime };
  return { kind: 'late', timing: 0 - rule.pointsLatePenalty };
}

export function payForTask(tx: Transaction, task: Task): void {
  const [rule] = tx.list('bonusRules', tx.workspaceId);
  if (!rule || !task.finishedBy || task.personal || task.bornOverdue) return;
  const { kind, timing } = timingOf(task, rule);
  if (task.bonusPoints === 0 && timing === 0) return;
  post(tx, {
    id: payoutId(task.id),
    memberId: task.finishedBy,
    taskId: task.id,
    reason: task.title,
    bonus: task.bonusPoints,
    kind,
    timing,
  });
}
