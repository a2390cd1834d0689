import { findProofRefusal, type Reason } from '@crewlark/core';
import { useReplica, useRows } from '@/store';

/** Why the user cannot send proof of this task now, if they cannot. */
export function useObstacle(taskId: string): Reason | undefined {
  const { editor } = useReplica();
  return useRows((rows) => findProofRefusal(rows, editor.context(), taskId));
}
