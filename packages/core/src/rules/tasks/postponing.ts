import { may } from '../../access/roles';
import { demandOnTask } from '../../access/taskAccess';
import { refuse } from '../../changes/refusal';
import type { Transaction } from '../../changes/transaction';
import type { Task } from '../../entities/task';
import { HOUR, type Instant, plusTime } from '../../time/instants';
import { dayDeadline, dayOf, dayStart, moveByDays } from '../../time/zoned';
import { markRemindersRead } from '../notices/obsolete';
import { managerIds, taskNews, tell } from '../notices/tell';
import { record } from './history';
import { followSlot, missedDays, skipSlot } from './series';
import { awaitsWork, demandAwaitsWork, isOverdue } from './state';

/** From this many postponements on, a task needs a manager's attention. */
export const MANY_POSTPONEMENTS = 3;

export type PostponeBy = 'hour' | 'day' | 'week';

/** The deadline after a postponement, counted from the deadline or, without one, from today. */
export function postponedDeadline(
  { deadline }: Pick<Task, 'deadline'>,
  by: PostponeBy,
  { now, zone }: { now: Instant; zone: string },
): Instant {
  if (by === 'hour') return plusTime(deadline ?? now, HOUR);
  return moveByDays(deadline ?? dayDeadline(dayOf(now, zone), zone), by === 'day' ? 1 : 7, zone);
}

function worriesManagers(tx: Transaction, task: Task, deadline: Instant): boolean {
  if (task.postponeCount + 1 >= MANY_POSTPONEMENTS) return true;
  if (may(tx.actor, 'task.manage')) return false;
  const promisedAt = tx.get('clientRequest', task.requestId)?.dueAt;
  return isOverdue(task, tx.at) || (!!promisedAt && deadline > promisedAt);
}

function putOff(tx: Transaction, task: Task, deadline: Instant): void {
  const count = task.postponeCount + 1;
  // A subtask remembers where it stood, so that one delay does not move its later rounds.
  const slotAt = task.slotAt ?? (task.parentTaskId ? task.deadline : null);
  tx.update('task', task.id, { deadline, slotAt, postponeCount: count });
  markRemindersRead(tx, task.id);
  if (worriesManagers(tx, task, deadline)) {
    tell(tx, managerIds(tx), taskNews('task_postponed', task, { count, deadline }));
  }
}

export function postponeTask(tx: Transaction, task: Task, deadline: Instant): void {
  demandOnTask(tx, 'work', task);
  demandAwaitsWork(task);
  if (tx.editedAt('task', task.id, 'deadline') > tx.at) return;
  if (deadline <= (task.deadline ?? tx.at)) refuse('not_later');
  putOff(tx, task, deadline);
  record(tx, task, { kind: 'postponed', from: task.deadline, to: deadline });
}

/** Unticks the items that were ticked before the day of `slot`, and so belong to a skipped round. */
function resetChecklist(tx: Transaction, taskId: string, slot: Instant): void {
  const { timezone } = tx.workspace;
  const slotDayStart = dayStart(dayOf(slot, timezone), timezone);
  for (const { id, doneAt } of tx.list('checklist', taskId)) {
    if (doneAt && doneAt < slotDayStart) {
      tx.update('checklistItem', id, { done: false, doneBy: null, doneAt: null });
    }
  }
}

export function skipTask(tx: Transaction, task: Task): void {
  demandOnTask(tx, task.assigneeId ? 'work' : 'take', task);
  demandAwaitsWork(task);
  const slot = skipSlot(task, tx.workspace, tx.at) ?? refuse('not_repeating');
  putOff(tx, task, slot);
  tx.update('task', task.id, { slotAt: slot, bornOverdue: false });
  resetChecklist(tx, task.id, slot);

  const move = { parent: task, slot, zone: tx.workspace.timezone };
  for (const subtask of tx.list('subtasks', task.id)) {
    const slotAt = followSlot(subtask.slotAt ?? subtask.deadline, move);
    tx.update('task', subtask.id, { slotAt });
    if (!awaitsWork(subtask)) continue;
    tx.update('task', subtask.id, { deadline: slotAt, bornOverdue: false });
    resetChecklist(tx, subtask.id, slot);
  }
  const missed = missedDays(task, tx.workspace, slot);
  record(tx, task, { kind: 'skipped', from: task.deadline, to: slot, missed });
}
