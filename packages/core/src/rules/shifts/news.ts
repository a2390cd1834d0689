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

/** A week's new shifts add up in one notice, for as long as it is unread. */
export function tellOfNewShift(tx: Transaction, shift: Shift): void {
  const { timezone, weekStartsOn } = tx.workspace;
  const startDay = weekStartOf(dayOf(shift.startAt, timezone), weekStartsOn);
  const id = derivedId(shift.memberId, 'shift_added', startDay);
  const earlier = tx.get('notice', id);
  const unread = earlier?.read ? undefined : earlier;
  const news = shiftNews(tx, 'shift_added', shift);
  tellOne(tx, shift.memberId, {
    ...news,
    id,
    details: { ...news.details, startDay, count: (unread?.details.count ?? 0) + 1 },
    urgent: news.urgent || unread?.urgent,
  });
}
