import { demand, may } from '../../access/roles';
import type { TimedStep } from '../../changes/readSteps';
import { refuse } from '../../changes/refusal';
import { changedFields } from '../../changes/steps';
import type { Transaction } from '../../changes/transaction';
import type { Shift } from '../../entities/shift';
import { markCoverNoticesRead } from '../notices/obsolete';
import { tell } from '../notices/tell';
import { checkGroup, checkMember } from '../references';
import type { Rule } from '../rule';
import { answerShift, noCover, offerCover, withdrawCover } from './answers';
import { isImminent, notifyNewShift, shiftNews } from './news';
import { isWorked, needsCover } from './state';
import { checkFree, checkSpan, isSameSpan } from './times';

function demandOnShift(tx: Transaction, shift: Shift, { set }: TimedStep<'shift'>): void {
  if (may(tx.actor, 'shift.manage')) return;
  const isOwn = shift.memberId === tx.actor.id;
  if (!isOwn && !needsCover(shift) && !tx.workspace.shareRota) refuse('gone');
  const allowed = isOwn ? ['status', 'seenTimes', 'coverById', 'offerCover'] : ['offerCover'];
  if (Object.keys(set).some((field) => !allowed.includes(field))) refuse('role');
}

function checkShift(tx: Transaction, shift: Shift, changed: Partial<Shift>): void {
  checkMember(tx, changed.memberId);
  checkMember(tx, changed.coverById);
  checkGroup(tx, changed.groupId);
  if (changed.coverById === shift.memberId) refuse('own_cover');
  checkSpan(shift);
  // Judged at the end, so that one change can trade two people's shifts.
  tx.defer(`overlap of ${shift.id}`, () => {
    const final = tx.get('shift', shift.id);
    if (final && isWorked(final)) checkFree(tx, final);
  });
}

function handleReassignment(tx: Transaction, before: Shift): void {
  const shift = tx.update('shift', before.id, { status: 'planned', ...noCover });
  const kind = before.status === 'swap_requested' ? 'swap_approved' : 'shift_removed';
  if (isWorked(before)) tell(tx, [before.memberId], shiftNews(tx, kind, before));
  tell(tx, [shift.memberId], shiftNews(tx, 'shift_added', shift));
}

function handleRescheduling(tx: Transaction, before: Shift): void {
  // The shift of someone who has left still needs cover, whenever it is.
  if (!tx.find('member', before.memberId).active) return;
  const shift = tx.update('shift', before.id, { status: 'planned', ...noCover });
  const news = shiftNews(tx, 'shift_changed', shift);
  tell(tx, [shift.memberId], { ...news, urgent: news.urgent || isImminent(tx, before) });
}

export const shiftRule: Rule<'shift'> = {
  create(tx, step) {
    demand(tx, 'shift.manage');
    const shift = tx.create(step);
    checkShift(tx, shift, shift);
    notifyNewShift(tx, shift);
    if (step.set.status) answerShift(tx, shift, step.set.status);
  },

  update(tx, before, step) {
    demandOnShift(tx, before, step);
    if (step.set.seenTimes && !isSameSpan(before, step.set.seenTimes)) refuse('shift_moved');
    const merged = tx.merge(step);
    const changed = changedFields(before, merged);
    checkShift(tx, merged, changed);
    if (changed.memberId) handleReassignment(tx, before);
    else if (changed.startAt || changed.endAt) handleRescheduling(tx, before);
    else if (changed.coverById && before.status === 'swap_requested') {
      tell(tx, [changed.coverById], shiftNews(tx, 'swap_asked', merged));
    }

    const getShift = (): Shift => tx.find('shift', before.id);
    if (step.set.status) answerShift(tx, getShift(), step.set.status);
    if (step.set.offerCover === true) offerCover(tx, getShift());
    if (step.set.offerCover === false) withdrawCover(tx, getShift(), tx.actor.id);
    if (needsCover(before) && !needsCover(getShift())) markCoverNoticesRead(tx, before.id);
  },

  remove(tx, shift) {
    demand(tx, 'shift.manage');
    tx.remove('shift', shift.id);
    if (needsCover(shift)) markCoverNoticesRead(tx, shift.id);
    if (isWorked(shift)) tell(tx, [shift.memberId], shiftNews(tx, 'shift_removed', shift));
  },
};
