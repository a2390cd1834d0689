import { refuse } from '../../changes/refusal';
import type { Task } from '../../entities/task';
import { limits } from '../../limits';
import type { Rows } from '../../rows/rows';
import { checkGroup, checkMember } from '../references';
import { demandAwaitsWork } from './state';

function checkParent(rows: Rows, task: Task): void {
  const parent = rows.get('task', task.parentTaskId) ?? refuse('no_such_parent');
  if (parent.parentTaskId || rows.list('subtasks', task.id).length > 0) refuse('subtask_depth');
  if (rows.list('subtasks', parent.id).length > limits.subtasks) refuse('too_many_subtasks');
  demandAwaitsWork(parent);
}

/** Checks a task as it stands after an edit, and what its `changed` fields point at. */
export function checkTask(rows: Rows, task: Task, changed: Partial<Task>): void {
  checkMember(rows, changed.assigneeId);
  checkGroup(rows, changed.groupId);
  if (changed.requestId && !rows.get('clientRequest', changed.requestId)) refuse('no_such_request');
  if (changed.parentTaskId) checkParent(rows, task);
  if (task.repeatRule === 'none') return;
  if (task.parentTaskId) refuse('subtask_repeats');
  if (!task.deadline) refuse('repeat_needs_deadline');
}
