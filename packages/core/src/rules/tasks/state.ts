import { type Blocker, refuse } from '../../changes/refusal';
import type { ChecklistItem } from '../../entities/checklistItem';
import type { Task } from '../../entities/task';
import type { Rows } from '../../rows/rows';
import { compareText } from '../../text/compare';
import type { Instant } from '../../time/instants';

export const isOpen = ({ status }: { status: string }): boolean =>
  status !== 'done' && status !== 'cancelled';

/** Open, and in its assignee's hands rather than a reviewer's. */
export const awaitsWork = (task: Pick<Task, 'status'>): boolean =>
  isOpen(task) && task.status !== 'review';

export const isOverdue = (task: Pick<Task, 'status' | 'deadline'>, now: Instant): boolean =>
  task.deadline !== null && task.deadline < now && awaitsWork(task);

export function demandAwaitsWork(task: Task): void {
  if (!awaitsWork(task)) refuse(isOpen(task) ? 'in_review' : 'closed');
}

const urgency = { high: 0, normal: 1, low: 2 };

/** Soonest first and undated last, then the more urgent, then the older. */
export const byDeadline = (a: Task, b: Task): number =>
  compareText(a.deadline ?? '~', b.deadline ?? '~') ||
  urgency[a.priority] - urgency[b.priority] ||
  compareText(a.createdAt, b.createdAt) ||
  compareText(a.title, b.title) ||
  compareText(a.id, b.id);

export const byOrder = (a: ChecklistItem, b: ChecklistItem): number =>
  a.order - b.order || compareText(a.createdAt, b.createdAt) || compareText(a.id, b.id);

export const taskBlocker = ({ id, title }: Task): Blocker => ({ entity: 'task', id, text: title });

/** What keeps a task from review or done: its unticked items, then its open subtasks. */
export function blockersOf(rows: Rows, taskId: string): Blocker[] {
  const unticked = rows.list('checklist', taskId).filter((item) => !item.done);
  const openSubtasks = rows.list('subtasks', taskId).filter(isOpen);
  return [
    ...unticked
      .sort(byOrder)
      .map(({ id, text }): Blocker => ({ entity: 'checklistItem', id, text })),
    ...openSubtasks.sort(byDeadline).map(taskBlocker),
  ];
}
