import { z } from 'zod';
import { demand, may } from '../access/roles';
import { mayOnTask } from '../access/taskAccess';
import { type Change, editSchema } from '../contract/sync';
import type { Entity } from '../entities/registry';
import { taskFields } from '../entities/task';
import type { Rows } from '../rows/rows';
import { rules } from '../rules/registry';
import { groupEdits, type RowEdits } from './groupEdits';
import { readStep, type TimedStep } from './readSteps';
import { parseOrRefuse, Refusal, refusalError, refuse } from './refusal';
import { type Context, type Outcome, transact, type Transaction } from './transaction';

// Version 5 ids belong to rules, so nobody can take one ahead of them.
const randomId = z.uuidv4();

/**
 * Returns the writes of one user action, or its refusal. It never throws: a rule is deterministic,
 * so an exception would recur on every retry and block all later changes in the outbox.
 */
export function applyChange(rows: Rows, context: Context, change: Change<unknown>): Outcome {
  const cause = { ...context, causeId: change.changeId };
  try {
    return transact(rows, cause, (tx) => applyEdits(tx, change.edits));
  } catch (exception) {
    return { status: 'refused', error: refusalError({ reason: 'internal_error' }), exception };
  }
}

function applyEdits(tx: Transaction, rawEdits: readonly unknown[]): void {
  const edits = rawEdits.map((rawEdit) => parseOrRefuse(editSchema, rawEdit));
  const clock = { now: tx.now, timezone: tx.workspace.timezone };
  for (const rowEdits of groupEdits(edits)) {
    try {
      const { needs } = rules[rowEdits.entity];
      if (needs) demand(tx, needs);
      applyStep(tx, readStep(rowEdits, clock));
    } catch (error) {
      if (error instanceof Refusal) error.details.title ??= titleOf(tx, rowEdits);
      throw error;
    }
  }
}

function applyStep<E extends Entity>(tx: Transaction, step: TimedStep<E>): void {
  const { create, update, remove } = rules[step.entity];
  tx.at = step.at;
  if (step.set.created) {
    if (!create) refuse('read_only');
    parseOrRefuse(randomId, step.id, 'id');
    if (tx.get(step.entity, step.id)) refuse('exists');
    create(tx, step);
    if (!step.set.deleted) return;
  }
  const apply = (step.set.deleted ? remove : update) ?? refuse('read_only');
  apply(tx, tx.find(step.entity, step.id), step);
}

/** What people call the row that was being changed, where the actor may know of it. */
function titleOf(tx: Transaction, { entity, id, edits }: RowEdits): string | undefined {
  if (entity === 'group') return tx.get('group', id)?.name;
  if (entity === 'clientRequest' && may(tx.actor, 'request.manage')) {
    return tx.get('clientRequest', id)?.clientName;
  }
  if (entity !== 'task' && entity !== 'checklistItem') return undefined;
  const task = tx.get('task', entity === 'task' ? id : tx.get(entity, id)?.taskId);
  if (task && mayOnTask(tx, tx.actor, 'see', task)) return task.title;
  return taskFields.shape.title.safeParse(edits.get('title')?.value).data;
}
