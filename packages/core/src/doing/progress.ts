import type { Rows } from '../rows/rows';

export type TaskProgress = Record<'items' | 'ticked' | 'subtasks' | 'subtasksDone', number>;

/** How far a task's checklist and subtasks have come. Cancelled subtasks do not count. */
export function taskProgress(rows: Rows, taskId: string): TaskProgress {
  const items = rows.list('checklist', taskId);
  const subtasks = rows.list('subtasks', taskId).filter(({ status }) => status !== 'cancelled');
  return {
    items: items.length,
    ticked: items.filter(({ done }) => done).length,
    subtasks: subtasks.length,
    subtasksDone: subtasks.filter(({ status }) => status === 'done').length,
  };
}
