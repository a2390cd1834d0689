import { derivedId } from '../../changes/derivedId';
import type { Transaction } from '../../changes/transaction';
import type { PointsEntry } from '../../entities/points';
import { monthOf } from '../../time/zoned';

type Posting = Pick<
  PointsEntry,
  'id' | 'memberId' | 'kind' | 'reason' | 'bonus' | 'timing' | 'taskId'
>;

export const monthTotalId = (memberId: string, month: string): string => derivedId(memberId, month);

/** Writes an entry in the current month. A loss is trimmed, so the month never sums below 0. */
export function post(tx: Transaction, posting: Posting): PointsEntry {
  const { memberId } = posting;
  const month = monthOf(tx.now, tx.workspace.timezone);
  const totalId = monthTotalId(memberId, month);
  const total =
    tx.get('monthTotal', totalId) ??
    tx.insert('monthTotal', { id: totalId, memberId, month, points: 0 });
  const points = Math.max(0, total.points + posting.bonus + posting.timing);
  const amount = points - total.points;

  tx.update('monthTotal', totalId, { points });
  tx.update('member', memberId, { points: tx.find('member', memberId).points + amount });
  return tx.insert('pointsEntry', {
    ...posting,
    amount,
    month,
    createdBy: tx.actorId,
    createdAt: tx.now,
  });
}
