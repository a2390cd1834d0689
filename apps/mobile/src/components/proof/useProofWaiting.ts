import { useQueuedProof } from '@/store';

/** Whether this device holds photos for the task that have yet to reach the server. */
export const useProofWaiting = (taskId: string): boolean => useQueuedProof(taskId) !== undefined;
