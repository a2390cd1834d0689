import { derivedId } from '../../changes/derivedId';
import type { Transaction } from '../../changes/transaction';
import type { Activity, ActivityDetails, ActivityKind } from '../../entities/activity';
import type { Task } from '../../entities/task';
import { compareText } from '../../text/compare';

type Happening = { kind: ActivityKind; text?: string | null } & ActivityDetails;

export function record(tx: Transaction, task: Task, { kind, text, ...details }: Happening): void {
  const order = tx.nextNumber();
  tx.insert('activity', {
    id: derivedId(tx.causeId, task.id, kind, order),
    taskId: task.id,
    kind,
    text,
    details,
    createdBy: tx.actorId,
    order,
  });
}

/** Records a step of the work, and says so where a manager took it for the assignee. */
export function recordWork(tx: Transaction, task: Task, kind: ActivityKind): void {
  const { assigneeId } = task;
  record(
    tx,
    task,
    assigneeId && assigneeId !== tx.actorId ? { kind, onBehalfOf: assigneeId } : { kind },
  );
}

export const byHappening = (a: Activity, b: Activity): number =>
  compareText(a.createdAt, b.createdAt) || a.order - b.order || compareText(a.id, b.id);

export const isComment = ({ kind }: Activity): boolean => kind === 'comment' || kind === 'stuck';
