import type { Reason } from '../../changes/reasons';
import { type Context, transact } from '../../changes/transaction';
import type { Rows } from '../../rows/rows';
import { demandAwaitsWork } from '../tasks/state';
import { moveTask } from '../tasks/transitions';
import { submitProof } from './submission';

const TRIAL_ID = '00000000-0000-0000-0000-000000000000';

/** Why starting the task and sending photos would be refused, so that nobody takes them in vain. */
export function obstacleToProof(rows: Rows, context: Context, taskId: string): Reason | undefined {
  const outcome = transact(rows, { ...context, causeId: TRIAL_ID }, (tx) => {
    const task = tx.find('task', taskId);
    demandAwaitsWork(task);
    moveTask(tx, task, { status: 'in_progress' });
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
