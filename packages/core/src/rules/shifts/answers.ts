import { demand } from '../../access/roles';
import { refuse } from '../../changes/refusal';
import { editRow, type Step } from '../../changes/steps';
import type { Transaction } from '../../changes/transaction';
import type { Shift, ShiftStatus } from '../../entities/shift';
import { markCoverNoticesRead } from '../notices/obsolete';
import { managerIds, tell } from '../notices/tell';
import { checkMember } from '../references';
import { shiftNews } from './news';
import { needsCover, shiftStatusAt } from './state';
import { checkFree } from './times';

/** Where an edit may move a shift. It becomes done by ending. */
const moves: Record<ShiftStatus, ShiftStatus[]> = {
  planned: ['confirmed', 'swap_requested', 'declined'],
  confirmed: ['swap_requested', 'declined'],
  swap_requested: ['planned', 'confirmed', 'declined'],
  declined: ['planned'],
  done: [],
};

export const noCover = { coverById: null, coverOfferIds: [] };

/** Names the times, so that a confirmation made offline never stands for other ones. */
export const confirmShift = ({ id, startAt, endAt }: Shift): Step =>
  editRow('shift', id, { status: 'confirmed', seenTimes: { startAt, endAt } });

export function answerShift(tx: Transaction, shift: Shift, status: ShiftStatus): void {
  if (status === shift.status) return;
  if (!moves[shift.status].includes(status)) {
    refuse('skipped_state', { from: shift.status, to: status });
  }
  tx.update('shift', shift.id, needsCover({ status }) ? { status } : { status, ...noCover });

  if (status === 'swap_requested') {
    tell(tx, [...managerIds(tx), shift.coverById], shiftNews(tx, 'swap_asked', shift));
  } else if (status === 'declined') {
    tell(tx, managerIds(tx), shiftNews(tx, 'shift_declined', shift));
    tell(tx, [shift.memberId], shiftNews(tx, 'shift_removed', shift));
  } else if (shift.status === 'swap_requested') {
    tell(tx, [shift.memberId], shiftNews(tx, 'swap_refused', shift));
  } else if (shift.status === 'declined') {
    demand(tx, 'shift.manage');
    checkMember(tx, shift.memberId);
    tell(tx, [shift.memberId], shiftNews(tx, 'shift_changed', shift));
  }
}

export function withdrawCover(tx: Transaction, shift: Shift, memberId: string): void {
  if (shift.coverById !== memberId && !shift.coverOfferIds.includes(memberId)) return;
  const coverOfferIds = shift.coverOfferIds.filter((id) => id !== memberId);
  const coverById = shift.coverById === memberId ? (coverOfferIds[0] ?? null) : shift.coverById;
  tx.update('shift', shift.id, { coverOfferIds, coverById });
}

/** The shift stays its member's until a manager picks who takes it. */
export function offerCover(tx: Transaction, shift: Shift): void {
  const memberId = tx.actor.id;
  if (!needsCover(shift)) refuse('covered');
  if (shift.memberId === memberId) refuse('own_cover');
  if (shift.coverOfferIds.includes(memberId)) return;
  checkFree(tx, { ...shift, memberId });
  tx.update('shift', shift.id, {
    coverOfferIds: [...shift.coverOfferIds, memberId],
    coverById: shift.coverById ?? memberId,
  });
  tell(tx, [...managerIds(tx), shift.memberId], shiftNews(tx, 'cover_offered', shift));
}

/** Stores that a shift is over. A swap that nobody answered left it with its member. */
export function finishShift(tx: Transaction, shiftId: string): void {
  const shift = tx.get('shift', shiftId);
  if (shift && shiftStatusAt(shift, tx.now) !== shift.status) {
    tx.update('shift', shiftId, { status: 'done', ...noCover });
    if (needsCover(shift)) markCoverNoticesRead(tx, shiftId);
  }
}
