import { may } from '../../access/roles';
import { refuse } from '../../changes/refusal';
import type { Transaction } from '../../changes/transaction';
import type { Member } from '../../entities/member';
import type { Task, TaskStatus } from '../../entities/task';
import type { Rows } from '../../rows/rows';
import { laterOf } from '../../time/instants';
import { markRemindersRead } from '../notices/obsolete';
import { taskNews, tell } from '../notices/tell';
import { payoutId } from '../points/payout';
import { closeAsDone } from '../tasks/closing';
import { record } from '../tasks/history';

export interface Decision {
  status: TaskStatus;
  reviewComment?: string;
  /** The proof that the reviewer looked at. */
  submissionId?: string;
}

/** Only the owner decides on proof that they sent, or that would pay them. */
export function mayReview(rows: Rows, member: Member, task: Task): boolean {
  const sentBy = rows.get('verification', task.submissionId)?.submittedBy;
  const isOwn = task.finishedBy === member.id || sentBy === member.id;
  return may(member, isOwn ? 'proof.reviewOwn' : 'proof.review');
}

function recordDecision(
  tx: Transaction,
  task: Task,
  decision: { finalDecision: 'approved' | 'rejected'; comment: string | null },
): void {
  const autoApproved = tx.actorId === null;
  const { id } = tx.find('verification', task.submissionId);
  tx.update('verification', id, {
    ...decision,
    reviewerId: tx.actorId,
    autoApproved,
    decidedAt: tx.at,
  });
  record(tx, task, {
    kind: autoApproved ? 'auto_approved' : decision.finalDecision,
    text: decision.comment,
  });
}

/** Without an actor this is an auto-approval, and is logged as one. */
export function approveProof(tx: Transaction, task: Task, comment: string | null): void {
  recordDecision(tx, task, { finalDecision: 'approved', comment });
  closeAsDone(tx, task);
  const count = tx.get('pointsEntry', payoutId(task.id))?.amount ?? 0;
  tell(tx, [task.finishedBy], taskNews('proof_approved', task, { count }));
}

function rejectProof(tx: Transaction, task: Task, comment: string): void {
  recordDecision(tx, task, { finalDecision: 'rejected', comment });
  tx.update('task', task.id, {
    status: 'rejected',
    reviewComment: comment,
    rejectedAt: laterOf(tx.at, task.finishedAt ?? tx.at),
    finishedAt: null,
    finishedBy: null,
    onTime: null,
  });
  markRemindersRead(tx, task.id);
  tell(tx, [task.assigneeId], taskNews('proof_rejected', task, { text: comment }));
}

export function decideOnProof(tx: Transaction, task: Task, decision: Decision): void {
  if (!mayReview(tx, tx.actor, task)) refuse('own_proof');
  if (decision.status === 'done') approveProof(tx, task, decision.reviewComment || null);
  else rejectProof(tx, task, decision.reviewComment || refuse('comment_needed'));
}
