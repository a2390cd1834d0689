import { isProof, type ProofEntry } from '../replica/outbox';
import { useWorkspaceState } from '../StoreProvider';

export const useQueuedProof = (taskId: string): ProofEntry | undefined =>
  useWorkspaceState(({ replica }) =>
    replica.outbox.filter(isProof).find(({ proof }) => proof.taskId === taskId),
  );
