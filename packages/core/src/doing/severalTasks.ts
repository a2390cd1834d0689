import type { Reason } from '../changes/reasons';
import { editRow, type Step } from '../changes/steps';
import type { Outcome } from '../changes/transaction';
import type { Input } from '../entities/registry';
import type { Task } from '../entities/task';
import { isOpen } from '../rules/tasks/state';

export interface LeftOut {
  task: Task;
  reason: Reason;
}

/** One edit for several tasks: the steps of those that take it, and why the others do not. */
export function editSeveral(
  tasks: readonly Task[],
  editOf: (task: Task) => Input<'task'>,
  preview: (steps: Step[]) => Outcome,
): { steps: Step[]; leftOut: LeftOut[] } {
  const steps: Step[] = [];
  const leftOut: LeftOut[] = [];
  for (const task of tasks) {
    const step = editRow('task', task.id, editOf(task));
    const outcome = isOpen(task) ? preview([step]) : undefined;
    if (outcome?.status === 'applied') steps.push(step);
    else leftOut.push({ task, reason: outcome?.error.details.reason ?? 'closed' });
  }
  return { steps, leftOut };
}
