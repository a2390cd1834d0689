import { demand, may } from '../../access/roles';
import { demandOnTask } from '../../access/taskAccess';
import { refuse } from '../../changes/refusal';
import type { Transaction } from '../../changes/transaction';
import type { Member } from '../../entities/member';
import type { Task, TaskStatus } from '../../entities/task';
import type { Instant } from '../../time/instants';
import { markTaskNoticesRead } from '../notices/obsolete';
import { type Decision, decideOnProof } from '../proof/review';
import { cancelTask, closeAsDone } from './closing';
import { finishWork } from './finishing';
import { recordWork } from './history';
import { awaitsWork } from './state';
import { takeTask } from './taking';

/** Where an edit may move a task. Only accepted photos move one to review. */
const moves: Record<TaskStatus, TaskStatus[]> = {
  todo: ['in_progress', 'cancelled'],
  in_progress: ['done', 'cancelled'],
  review: ['done', 'rejected', 'cancelled'],
  rejected: ['in_progress', 'cancelled'],
  done: [],
  cancelled: [],
};

/** When a repeat opens to this member, or null if it is open, so nobody earns points ahead. */
export const opensLaterFor = (member: Member, task: Task, now: Instant): Instant | null =>
  task.status === 'todo' && task.opensAt && task.opensAt > now && !may(member, 'task.manage')
    ? task.opensAt
    : null;

function startTask(tx: Transaction, task: Task): void {
  const opensAt = opensLaterFor(tx.actor, task, tx.now);
  if (opensAt) refuse('not_yet', { opensAt });
  tx.update('task', task.id, { status: 'in_progress', startedAt: tx.at, stuckAt: null });
  recordWork(tx, task, 'started');
  if (tx.actorId === task.assigneeId) {
    markTaskNoticesRead(tx, task.id, ['task_assigned', 'proof_rejected']);
  }
}

function completeTask(tx: Transaction, task: Task): void {
  const finished = finishWork(tx, task);
  if (task.photoRequired) refuse('photo_needed');
  recordWork(tx, task, 'completed');
  closeAsDone(tx, finished);
}

export function moveTask(tx: Transaction, current: Task, move: Decision): void {
  const { status, submissionId } = move;
  const takesIt = status === 'in_progress' && !current.assigneeId && awaitsWork(current);
  const task = takesIt ? takeTask(tx, current) : current;
  const decides =
    status === 'rejected' ||
    (status === 'done' && (task.status === 'review' || submissionId !== undefined));

  if (decides) demand(tx, 'proof.review');
  else demandOnTask(tx, status === 'cancelled' ? 'cancel' : 'work', task);
  if (decides && submissionId && submissionId !== task.submissionId) refuse('newer_proof');
  if (status === task.status) return;
  if (!moves[task.status].includes(status) || (decides && task.status !== 'review')) {
    refuse('skipped_state', { from: task.status, to: status });
  }

  if (decides) decideOnProof(tx, task, move);
  else if (status === 'cancelled') cancelTask(tx, task);
  else if (status === 'done') completeTask(tx, task);
  else startTask(tx, task);
}
