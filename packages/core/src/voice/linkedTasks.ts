import { editRow, type Step } from '../changes/steps';
import type { Transaction } from '../changes/transaction';
import { movesWithRequest } from '../requests/moving';
import { tasksDueDuring } from '../rota/covering';
import type { ActionFields, UnlabelledAction } from './storedActions';

/** An optional change to the tasks of a request or shift, which its form also offers. */
export interface LinkedTaskChange {
  kind: 'cancel' | 'move' | 'reassign';
  taskCount: number;
  /** Must directly follow the action's own steps. */
  steps: Step[];
}

function getRequestTaskChange(tx: Transaction, fields: ActionFields): LinkedTaskChange {
  const { requestId = null, status, dueAt } = fields;
  const request = tx.find('clientRequest', requestId);
  if (status === 'cancelled') {
    return {
      kind: 'cancel',
      taskCount: tx.list('openRequestTasks', request.id).length,
      steps: [editRow('clientRequest', request.id, { linkedTasks: 'cancel' })],
    };
  }
  const zone = tx.workspace.timezone;
  const moves = dueAt ? movesWithRequest(tx, request, { dueAt, zone, now: tx.now }) : [];
  const steps = moves.map(({ taskId, to }) => editRow('task', taskId, { deadline: to }));
  return { kind: 'move', taskCount: steps.length, steps };
}

function getShiftTaskChange(tx: Transaction, fields: ActionFields): LinkedTaskChange {
  const { shiftId = null, memberId } = fields;
  const shift = tx.find('shift', shiftId);
  const isReassigned = memberId !== undefined && memberId !== shift.memberId;
  const tasks = isReassigned ? tasksDueDuring(tx, shift, tx.workspace.timezone) : [];
  const steps = tasks.map(({ id }) => editRow('task', id, { assigneeId: memberId }));
  return { kind: 'reassign', taskCount: steps.length, steps };
}

/** Undefined if the complete `action` affects no tasks besides its own target. */
export function getLinkedTaskChange(
  tx: Transaction,
  { type, fields }: UnlabelledAction,
): LinkedTaskChange | undefined {
  if (type !== 'request.update' && type !== 'shift.update') return undefined;
  const change =
    type === 'request.update' ? getRequestTaskChange(tx, fields) : getShiftTaskChange(tx, fields);
  return change.taskCount > 0 ? change : undefined;
}
