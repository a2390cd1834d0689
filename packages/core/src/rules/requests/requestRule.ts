import type { TimedStep } from '../../changes/readSteps';
import { refuse } from '../../changes/refusal';
import type { Transaction } from '../../changes/transaction';
import { markRequestNoticesRead } from '../notices/obsolete';
import type { Rule } from '../rule';
import { cancelTask } from '../tasks/closing';
import { record } from '../tasks/history';
import { isOpen, taskBlocker } from '../tasks/state';

type RequestStep = TimedStep<'clientRequest'>;

/** Unless told to cancel them, open tasks carry on by themselves: no work is dropped unasked. */
function releaseOpenTasks(tx: Transaction, { id, set }: RequestStep): void {
  for (const linked of tx.list('openRequestTasks', id)) {
    const task = tx.find('task', linked.id);
    if (set.linkedTasks !== 'cancel') {
      tx.update('task', task.id, { requestId: null });
      record(tx, task, { kind: 'edited', fields: ['requestId'] });
    } else if (isOpen(task)) {
      cancelTask(tx, task);
    }
  }
}

function applyStatus(tx: Transaction, step: RequestStep): void {
  const { status } = step.set;
  if (!status || status === tx.find('clientRequest', step.id).status) return;
  if (status === 'done') {
    const items = tx.list('openRequestTasks', step.id).map(taskBlocker);
    if (items.length > 0) refuse('open_tasks', { items });
  }
  if (status === 'cancelled') releaseOpenTasks(tx, step);
  tx.update('clientRequest', step.id, { status, closedAt: isOpen({ status }) ? null : tx.at });
  if (!isOpen({ status })) markRequestNoticesRead(tx, step.id);
}

export const requestRule: Rule<'clientRequest'> = {
  needs: 'request.manage',

  create(tx, step) {
    tx.create(step, { createdBy: tx.actor.id });
    applyStatus(tx, step);
  },

  update(tx, _, step) {
    tx.merge(step);
    applyStatus(tx, step);
  },

  remove(tx, { id }, step) {
    releaseOpenTasks(tx, step);
    for (const task of tx.list('requestTasks', id)) tx.update('task', task.id, { requestId: null });
    for (const notice of tx.list('requestNotices', id)) tx.remove('notice', notice.id);
    tx.remove('clientRequest', id);
  },
};
