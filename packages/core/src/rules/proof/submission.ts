import { demandOnTask } from '../../access/taskAccess';
import { refuse } from '../../changes/refusal';
import type { Transaction } from '../../changes/transaction';
import type { ProofPhoto, Verification } from '../../entities/proof';
import type { Task } from '../../entities/task';
import type { Instant } from '../../time/instants';
import { markRemindersRead } from '../notices/obsolete';
import { managerIds, taskNews, tell } from '../notices/tell';
import { clampWorkTime, finishWork } from '../tasks/finishing';
import { recordWork } from '../tasks/history';
import { awaitsWork } from '../tasks/state';
import { moveTask } from '../tasks/transitions';

export type SubmittedPhoto = Pick<
  ProofPhoto,
  'id' | 'fileRef' | 'digest' | 'width' | 'height' | 'source' | 'takenAt'
>;

export interface Submission {
  submissionId: string;
  taskId: string;
  submittedAt: Instant;
  photos: SubmittedPhoto[];
  /** Whether the server has a model to check the photos with. */
  canCheck: boolean;
}

function demandTakesProof({ status, photoRequired, title }: Task): void {
  if (status !== 'in_progress') refuse('skipped_state', { title, from: status, to: 'review' });
  if (!photoRequired) refuse('photo_not_needed', { title });
}

/** Moves the task to review, starting it first if necessary. Idempotent per `submissionId`. */
export function submitProof(tx: Transaction, submission: Submission): Verification {
  const { submissionId, taskId, photos } = submission;
  const current = tx.find('task', taskId);
  const earlier = tx.get('verification', submissionId);
  if (earlier?.taskId === taskId && earlier.submittedBy === tx.actor.id) return earlier;

  tx.at = clampWorkTime(current, submission.submittedAt, tx.now);
  if (awaitsWork(current)) moveTask(tx, current, { status: 'in_progress' });
  const startedTask = tx.find('task', taskId);
  demandOnTask(tx, 'work', startedTask);
  if (earlier) refuse('exists');
  demandTakesProof(startedTask);

  const task = finishWork(tx, startedTask);
  tx.update('task', taskId, { status: 'review', submissionId });
  const verification = tx.insert('verification', {
    id: submissionId,
    submissionId,
    taskId,
    submittedBy: tx.actor.id,
    submittedAt: tx.at,
    createdAt: tx.now,
    onTime: task.onTime,
    reusedPhoto: photos.flatMap(({ digest }) => tx.list('photosByDigest', digest)).length > 0,
    checkState: submission.canCheck ? 'pending' : 'unavailable',
  });
  photos.forEach((photo, order) => {
    tx.insert('proofPhoto', { ...photo, order, taskId, submissionId, uploadedBy: tx.actor.id });
  });
  recordWork(tx, task, 'submitted');
  markRemindersRead(tx, taskId);
  tell(tx, managerIds(tx), taskNews('proof_waiting', task));
  return verification;
}
