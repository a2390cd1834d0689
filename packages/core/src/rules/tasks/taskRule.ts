import { hasOnlyPersonalFields, isAssigneeOnlyEdit } from '../../access/employeeFields';
import { may } from '../../access/roles';
import { demandOnTask } from '../../access/taskAccess';
import type { TimedStep } from '../../changes/readSteps';
import { refuse } from '../../changes/refusal';
import { changedFields } from '../../changes/steps';
import { fieldsOf, type Transaction } from '../../changes/transaction';
import { defaultTaskFields, type Task } from '../../entities/task';
import type { Rule } from '../rule';
import { checkTask } from './checks';
import { deleteTask } from './closing';
import { afterCreation, afterEdit } from './editing';
import { postponeTask, skipTask } from './postponing';
import { isOpen } from './state';
import { resolveStuckTask } from './stuck';
import { putTaskBack, takeTask } from './taking';
import { moveTask } from './transitions';

function createTask(tx: Transaction, step: TimedStep<'task'>): void {
  const createdBy = tx.actor.id;
  const personal = !may(tx.actor, 'task.manage');
  const nonDefaultFields = changedFields(defaultTaskFields, fieldsOf(step));
  if (personal && !hasOnlyPersonalFields(createdBy, nonDefaultFields)) refuse('role');

  const task = tx.create(step, { createdBy, ...(personal && { personal, assigneeId: createdBy }) });
  checkTask(tx, task, task);
  afterCreation(tx, task);
}

function editTask(tx: Transaction, before: Task, step: TimedStep<'task'>): void {
  demandOnTask(tx, 'edit', before);
  const merged = tx.merge(step);
  const { updatedAt, ...changed } = changedFields(before, merged);
  if (Object.keys(changed).length === 0) return;
  if (!isOpen(before)) refuse('closed', { title: before.title });

  if (before.personal && !hasOnlyPersonalFields(before.assigneeId, changed)) {
    if (!may(tx.actor, 'task.manage')) refuse('role');
    tx.update('task', before.id, { personal: false });
  }
  checkTask(tx, merged, changed);
  afterEdit(tx, before, changed);
}

function applyFields(tx: Transaction, task: Task, step: TimedStep<'task'>): void {
  const fields = fieldsOf(step);
  if (Object.keys(fields).length === 0) return;

  if (may(tx.actor, 'task.manage') || !isAssigneeOnlyEdit(fields)) editTask(tx, task, step);
  else if (fields.assigneeId === null) putTaskBack(tx, task);
  else if (fields.assigneeId === tx.actor.id) takeTask(tx, task);
  else refuse('role');
}

function applyIntents(tx: Transaction, { id, set }: TimedStep<'task'>): void {
  const getTask = (): Task => tx.find('task', id);
  if (set.take) takeTask(tx, getTask());
  if (set.resolveStuck) resolveStuckTask(tx, getTask());
  if (set.skip) skipTask(tx, getTask());
  if (set.postponedTo) postponeTask(tx, getTask(), set.postponedTo);
  if (set.status) moveTask(tx, getTask(), { ...set, status: set.status });
}

export const taskRule: Rule<'task'> = {
  create(tx, step) {
    createTask(tx, step);
    applyIntents(tx, step);
  },
  update(tx, task, step) {
    demandOnTask(tx, 'see', task);
    applyFields(tx, task, step);
    applyIntents(tx, step);
  },
  remove(tx, task) {
    demandOnTask(tx, 'edit', task);
    deleteTask(tx, task);
  },
};
