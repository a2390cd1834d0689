import { derivedId } from '../../changes/derivedId';
import type { Transaction } from '../../changes/transaction';
import type { Task } from '../../entities/task';
import { HOUR, type Instant, plusTime } from '../../time/instants';
import { isDayOnly, timeOf } from '../../time/zoned';
import { awaitsWork } from '../tasks/state';
import { markTaskNoticesRead } from './obsolete';
import { managerIds, taskNews, tellOne } from './tell';

export const DUE_SOON_WINDOW_MS = HOUR;
const QUIET_HOURS_START = '21:00';
const QUIET_HOURS_END = '08:00';

type ReminderKind = 'task_due_soon' | 'task_overdue';

export interface Reminder {
  taskId: string;
  kind: ReminderKind;
  deadline: Instant;
}

function isInQuietHours(now: Instant, zone: string): boolean {
  const time = timeOf(now, zone);
  return time >= QUIET_HOURS_START || time < QUIET_HOURS_END;
}

/** Returns null if `deadline` is over an hour away, or is date-only and `now` is in quiet hours. */
export function getReminderKind(
  deadline: Instant,
  now: Instant,
  zone: string,
): ReminderKind | null {
  if (deadline > plusTime(now, DUE_SOON_WINDOW_MS)) return null;
  if (isDayOnly(deadline, zone) && isInQuietHours(now, zone)) return null;
  return deadline < now ? 'task_overdue' : 'task_due_soon';
}

/** Returns the assignee, falling back to the group's members and then to the parent task's. */
function getResponsibleIds(tx: Transaction, task: Task): string[] {
  if (task.assigneeId) return [task.assigneeId];
  const group = tx.get('group', task.groupId);
  if (group) return group.memberIds;
  const parent = tx.get('task', task.parentTaskId);
  return parent ? getResponsibleIds(tx, parent) : [];
}

/** An overdue task with no responsible member is escalated to the managers. */
function getRecipientIds(tx: Transaction, task: Task, kind: ReminderKind): string[] {
  const responsibleIds = getResponsibleIds(tx, task);
  return responsibleIds.length === 0 && kind === 'task_overdue' ? managerIds(tx) : responsibleIds;
}

/**
 * Creates the reminder notices that are due for `taskId`, and returns null if none is due.
 * Idempotent per task, kind, deadline and recipient.
 */
export function createReminder(tx: Transaction, taskId: string): Reminder | null {
  const task = tx.get('task', taskId);
  if (!task?.deadline || !awaitsWork(task)) return null;
  const { deadline } = task;
  const kind = getReminderKind(deadline, tx.now, tx.workspace.timezone);
  if (!kind) return null;

  if (kind === 'task_overdue') markTaskNoticesRead(tx, taskId, ['task_due_soon']);
  const existingIds = new Set(tx.list('taskNotices', taskId).map(({ id }) => id));
  for (const memberId of getRecipientIds(tx, task, kind)) {
    const id = derivedId(taskId, kind, deadline, memberId);
    if (!existingIds.has(id)) tellOne(tx, memberId, { ...taskNews(kind, task, { deadline }), id });
  }
  return { taskId, kind, deadline };
}
