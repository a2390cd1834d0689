import type { Transaction } from '../../changes/transaction';
import type { PhotoVerdict, Verification } from '../../entities/proof';
import { approveProof } from './review';

export const AUTO_APPROVE_CONFIDENCE = 0.85;

/** A verdict that comes after another, or after the manager's decision, changes nothing. */
export const awaitsVerdict = (verification: Verification): boolean =>
  verification.checkState !== 'checked' && verification.finalDecision === null;

export function recordVerdict(
  tx: Transaction,
  submissionId: string,
  { verdict: said, confidence, reason, model }: PhotoVerdict & { model: string },
): Verification {
  const submission = tx.find('verification', submissionId);
  if (!awaitsVerdict(submission)) return submission;

  const verdict = submission.reusedPhoto ? 'unsure' : said;
  tx.update('verification', submissionId, {
    checkState: 'checked',
    verdict,
    confidence,
    reason,
    model,
  });

  const task = tx.find('task', submission.taskId);
  const convinces = verdict === 'pass' && confidence >= AUTO_APPROVE_CONFIDENCE;
  if (convinces && tx.workspace.autoApprove && task.status === 'review')
    approveProof(tx, task, null);
  return tx.find('verification', submissionId);
}

export function recordNoVerdict(
  tx: Transaction,
  submissionId: string,
  checkState: 'failed' | 'unavailable',
): Verification {
  const submission = tx.find('verification', submissionId);
  if (!awaitsVerdict(submission)) return submission;
  return tx.update('verification', submissionId, { checkState });
}
