import { demandOnTask } from '../../access/taskAccess';
import { refuse } from '../../changes/refusal';
import type { Transaction } from '../../changes/transaction';
import type { ProofPhoto, Verification } from '../../entities/proof';
import type { Task } from '../../entities/task';
import type { Instant } from '../../time/instants';
import { markRemindersRead } from '../notices/obsolete';
import { managerIds, taskNews, tell } from '../notices/tell';
import { finishWork } from '../tasks/finishing';
import { recordWork } from '../tasks/history';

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

/** Accepts photos and moves their task to review. Sending a submission again does nothing. */
export function submitProof(tx: Transaction, submission: Submission): Verification {
  const { submissionId, taskId, photos } = submission;
  const current = tx.find('task', taskId);
  const earlier = tx.get('verification', submissionId);
  if (earlier?.taskId === taskId && earlier.submittedBy === tx.actor.id) return earlier;
  demandOnTask(tx, 'work', current);
  if (earlier) refuse('exists');
  demandTakesProof(current);

  const task = finishWork(tx, current, submission.submittedAt);
  tx.at = task.finishedAt ?? tx.now;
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
