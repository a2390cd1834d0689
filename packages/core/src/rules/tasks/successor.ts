import { derivedId } from '../../changes/derivedId';
import type { Transaction } from '../../changes/transaction';
import { type Task, taskSettings } from '../../entities/task';
import type { Instant } from '../../time/instants';
import { requestGainedTask } from '../requests/progress';
import { record } from './history';
import { followSlot, nextSlot } from './series';

/** The id of the instance that follows a task, subtask or checklist item. */
export const successorId = (id: string): string => derivedId(id, 'next');

type Round = Partial<Task> & { deadline: Instant | null; createdAt: Instant };

function copyForward(tx: Transaction, task: Task, round: Round): Task {
  const keepsAssignee = !task.taken && tx.get('member', task.assigneeId)?.active;
  const copy = tx.insert('task', {
    ...taskSettings.parse(task),
    id: successorId(task.id),
    previousTaskId: task.id,
    assigneeId: keepsAssignee ? task.assigneeId : null,
    groupId: task.groupId,
    requestId: task.requestId,
    createdBy: task.createdBy,
    personal: task.personal,
    ...round,
  });
  for (const { id, text, order } of tx.list('checklist', task.id)) {
    tx.insert('checklistItem', { id: successorId(id), taskId: copy.id, text, order });
  }
  record(tx, copy, { kind: 'repeated' });
  requestGainedTask(tx, copy.requestId);
  return copy;
}

/** Makes the next instance of a repeating task that is done. */
export function createSuccessor(tx: Transaction, done: Task): void {
  const slot = nextSlot(done, tx.workspace);
  if (!slot) return;
  const createdAt = done.closedAt ?? tx.at;
  const round = { createdAt, opensAt: done.deadline };
  const successor = copyForward(tx, done, {
    ...round,
    deadline: slot,
    slotAt: slot,
    anchorAt: done.anchorAt,
    bornOverdue: slot < createdAt,
  });
  const move = { parent: done, slot, zone: tx.workspace.timezone };
  for (const subtask of tx.list('subtasks', done.id)) {
    const deadline = followSlot(subtask.slotAt ?? subtask.deadline, move);
    const bornOverdue = (deadline ?? slot) < createdAt;
    copyForward(tx, subtask, { ...round, parentTaskId: successor.id, deadline, bornOverdue });
  }
}
