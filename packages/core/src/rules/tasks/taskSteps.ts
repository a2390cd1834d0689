import { editRow, type Step } from '../../changes/steps';
import type { Task } from '../../entities/task';

type Workable = Pick<Task, 'id' | 'status' | 'assigneeId'>;

/** Starts a task, taking it if nobody has it. Empty where it is already under way. */
export const startSteps = (task: Workable): Step[] =>
  task.status === 'in_progress' && task.assigneeId
    ? []
    : [editRow('task', task.id, { status: 'in_progress' })];

/** "Complete" on a task that was never started makes both moves, in order. */
export const completeSteps = (task: Workable): Step[] => [
  ...startSteps(task),
  editRow('task', task.id, { status: 'done' }),
];
