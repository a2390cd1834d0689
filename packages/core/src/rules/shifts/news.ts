import { derivedId } from '../../changes/derivedId';
import type { Transaction } from '../../changes/transaction';
import type { NoticeKind } from '../../entities/notice';
import type { Shift } from '../../entities/shift';
import { weekStartOf } from '../../time/days';
import { DAY, plusTime } from '../../time/instants';
import { dayOf } from '../../time/zoned';
import { type News, tellOne } from '../notices/tell';
import type { Span } from './times';

/** News of a shift within 24 hours cannot wait until someone opens the app. */
export const isImminent = (tx: Transaction, { startAt, endAt }: Span): boolean =>
  endAt > tx.now && startAt <= plusTime(tx.now, DAY);

export const shiftNews = (tx: Transaction, kind: NoticeKind, shift: Shift): News => ({
  kind,
  shiftId: shift.id,
  details: { startAt: shift.startAt, endAt: shift.endAt },
  urgent: isImminent(tx, shift),
});

/**
 * Aggregates a week's new shifts into one notice while it is unread. An urgent shift gets its own
 * notice, because an urgent aggregate would be mailed again for each shift added to it.
 */
export function notifyNewShift(tx: Transaction, shift: Shift): void {
  const notice = shiftNews(tx, 'shift_added', shift);
  if (notice.urgent) {
    tellOne(tx, shift.memberId, notice);
    return;
  }
  const { timezone, weekStartsOn } = tx.workspace;
  const startDay = weekStartOf(dayOf(shift.startAt, timezone), weekStartsOn);
  const id = derivedId(shift.memberId, 'shift_added', startDay);
  const previous = tx.get('notice', id);
  const previousCount = previous?.read ? 0 : (previous?.details.count ?? 0);
  const details = { ...notice.details, startDay, count: previousCount + 1 };
  tellOne(tx, shift.memberId, { ...notice, id, details });
}
