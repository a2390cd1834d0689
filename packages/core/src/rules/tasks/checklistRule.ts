import { demandOnTask, type TaskAction } from '../../access/taskAccess';
import { refuse } from '../../changes/refusal';
import type { Transaction } from '../../changes/transaction';
import type { ChecklistItem } from '../../entities/checklistItem';
import { limits } from '../../limits';
import type { Rule } from '../rule';
import { record } from './history';
import { demandAwaitsWork } from './state';

function demandOnChecklist(tx: Transaction, action: TaskAction, item: ChecklistItem): void {
  const task = tx.find('task', item.taskId);
  demandOnTask(tx, action, task);
  demandAwaitsWork(task);
}

function recordEdit(tx: Transaction, { taskId }: ChecklistItem): void {
  tx.defer(`checklist of ${taskId}`, () => {
    const task = tx.get('task', taskId);
    if (task && !tx.isNew('task', taskId)) record(tx, task, { kind: 'checklist_edited' });
  });
}

function signTick(tx: Transaction, { id, done }: ChecklistItem): void {
  tx.update('checklistItem', id, { doneBy: done ? tx.actorId : null, doneAt: done ? tx.at : null });
}

export const checklistRule: Rule<'checklistItem'> = {
  create(tx, step) {
    const item = tx.create(step);
    demandOnChecklist(tx, 'edit', item);
    const checklist = tx.list('checklist', item.taskId);
    if (checklist.length > limits.checklistItems) refuse('too_many_items');
    if (step.set.order === undefined) {
      tx.update('checklistItem', item.id, { order: checklist.length - 1 });
    }
    if (item.done) signTick(tx, item);
    recordEdit(tx, item);
  },

  update(tx, before, step) {
    const { done, ...others } = step.set;
    demandOnChecklist(tx, Object.keys(others).length > 0 ? 'edit' : 'tick', before);
    const item = tx.merge(step);
    if (item.taskId !== before.taskId) refuse('read_only', { field: 'taskId' });
    if (item.done !== before.done) signTick(tx, item);
    if (item.text !== before.text) recordEdit(tx, item);
  },

  remove(tx, item) {
    demandOnChecklist(tx, 'edit', item);
    tx.remove('checklistItem', item.id);
    recordEdit(tx, item);
  },
};
