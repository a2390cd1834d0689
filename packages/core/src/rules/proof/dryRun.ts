import type { Reason } from '../../changes/reasons';
import { type Context, transact } from '../../changes/transaction';
import type { Rows } from '../../rows/rows';
import { demandAwaitsWork } from '../tasks/state';
import { submitProof } from './submission';

const TRIAL_ID = '00000000-0000-0000-0000-000000000000';

/** Dry-runs `submitProof` for `taskId`, and returns the reason if it would be refused. */
export function findProofRefusal(rows: Rows, context: Context, taskId: string): Reason | undefined {
  const outcome = transact(rows, { ...context, causeId: TRIAL_ID }, (tx) => {
    demandAwaitsWork(tx.find('task', taskId));
    submitProof(tx, {
      submissionId: TRIAL_ID,
      taskId,
      submittedAt: tx.now,
      photos: [],
      canCheck: false,
    });
  });
  return outcome.status === 'refused' ? outcome.error.details.reason : undefined;
}
