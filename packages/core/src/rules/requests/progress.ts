import type { Transaction } from '../../changes/transaction';
import { managerIds, tell } from '../notices/tell';

/** Open work on a request puts it in progress, also where it had been marked done. */
export function requestGainedTask(tx: Transaction, requestId: string | null): void {
  const request = tx.get('clientRequest', requestId);
  if (request?.status === 'new' || request?.status === 'done') {
    tx.update('clientRequest', request.id, { status: 'in_progress', closedAt: null });
  }
}

/** Tells the managers if the change leaves the request without open work. */
export function requestLostTask(tx: Transaction, requestId: string | null): void {
  if (!requestId) return;
  tx.defer(`work on ${requestId}`, () => {
    const request = tx.get('clientRequest', requestId);
    if (tx.list('openRequestTasks', requestId).length > 0 || request?.status !== 'in_progress')
      return;
    const details = { title: request.clientName };
    tell(tx, managerIds(tx), { kind: 'request_ready', requestId, details });
  });
}
