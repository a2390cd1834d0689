import { may } from '../../access/roles';
import { demandOnTask, personalTaskFields } from '../../access/taskAccess';
import type { TimedStep } from '../../changes/readSteps';
import { refuse } from '../../changes/refusal';
import { changedFields } from '../../changes/steps';
import { fieldsOf, type Transaction } from '../../changes/transaction';
import { type Task, taskFields, type TaskFields } from '../../entities/task';
import type { Rule } from '../rule';
import { checkTask } from './checks';
import { deleteTask } from './closing';
import { afterCreation, afterEdit } from './editing';
import { postponeTask, skipTask } from './postponing';
import { isOpen } from './state';
import { resolveStuckTask } from './stuck';
import { putTaskBack, takeTask } from './taking';
import { moveTask } from './transitions';

const defaults = taskFields.parse({ title: '-' });

const fitsPersonalTask = (fields: Partial<Task>): boolean =>
  Object.keys(fields).every((field) => personalTaskFields.includes(field as keyof TaskFields));

function createTask(tx: Transaction, step: TimedStep<'task'>): void {
  const createdBy = tx.actor.id;
  const personal = !may(tx.actor, 'task.manage');
  const { assigneeId = createdBy, ...chosen } = changedFields(defaults, fieldsOf(step));
  if (personal && (assigneeId !== createdBy || !fitsPersonalTask(chosen))) refuse('role');

  const task = tx.create(step, personal ? { createdBy, personal, assigneeId } : { createdBy });
  checkTask(tx, task, task);
  afterCreation(tx, task);
}

function editTask(tx: Transaction, before: Task, step: TimedStep<'task'>): void {
  demandOnTask(tx, 'edit', before);
  const merged = tx.merge(step);
  const { updatedAt, ...changed } = changedFields(before, merged);
  if (Object.keys(changed).length === 0) return;
  if (!isOpen(before)) refuse('closed', { title: before.title });

  if (before.personal && !fitsPersonalTask(changed)) {
    if (!may(tx.actor, 'task.manage')) refuse('role');
    tx.update('task', before.id, { personal: false });
  }
  checkTask(tx, merged, changed);
  afterEdit(tx, before, changed);
}

function applyFields(tx: Transaction, task: Task, step: TimedStep<'task'>): void {
  const fields = Object.keys(step.fieldTimes);
  const { assigneeId } = step.set;
  if (fields.length === 0) return;
  if (fields.length > 1 || assigneeId === undefined || may(tx.actor, 'task.manage')) {
    return editTask(tx, task, step);
  }
  // For an employee, setting the assignee can only mean "Take it" or "Put back".
  if (assigneeId === null) putTaskBack(tx, task);
  else if (assigneeId === tx.actor.id) takeTask(tx, task);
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
