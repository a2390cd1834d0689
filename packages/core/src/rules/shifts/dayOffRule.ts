import { demand, may } from '../../access/roles';
import { derivedId } from '../../changes/derivedId';
import type { Reason } from '../../changes/reasons';
import { refuse } from '../../changes/refusal';
import type { Transaction } from '../../changes/transaction';
import type { DayOff } from '../../entities/dayOff';
import { limits } from '../../limits';
import { daysBetween } from '../../time/days';
import { dayOf } from '../../time/zoned';
import { markNoticesRead } from '../notices/obsolete';
import { managerIds, tell, tellOne } from '../notices/tell';
import { checkMember } from '../references';
import type { Rule } from '../rule';

function demandSees(tx: Transaction, dayOff: DayOff): void {
  if (dayOff.memberId !== tx.actor.id && !may(tx.actor, 'shift.manage')) refuse('gone');
}

export function daysOffFault({
  startDay,
  endDay,
}: Pick<DayOff, 'startDay' | 'endDay'>): Reason | undefined {
  if (endDay < startDay) return 'ends_before_start';
  return daysBetween(startDay, endDay) >= limits.daysOff ? 'too_many_days_off' : undefined;
}

function checkDays(dayOff: DayOff): void {
  const fault = daysOffFault(dayOff);
  if (fault) refuse(fault);
}

/** A notice has no `dayOffId`, so a request's notices are found by their derived ids. */
const getRequestNoticeId = (dayOffId: string, managerId: string): string =>
  derivedId(dayOffId, 'days_off_asked', managerId);

function requestApproval(tx: Transaction, { id, startDay, endDay }: DayOff): void {
  tx.update('dayOff', id, { status: 'requested', answeredBy: null });
  for (const managerId of managerIds(tx)) {
    tellOne(tx, managerId, {
      id: getRequestNoticeId(id, managerId),
      kind: 'days_off_asked',
      details: { startDay, endDay },
    });
  }
}

function markDayOffNoticesRead(tx: Transaction, dayOffId: string): void {
  const notices = managerIds(tx).flatMap(
    (managerId) => tx.get('notice', getRequestNoticeId(dayOffId, managerId)) ?? [],
  );
  markNoticesRead(tx, notices);
}

function tellMember(tx: Transaction, dayOff: DayOff, answered: 'approved' | 'declined'): void {
  const { memberId, startDay, endDay } = dayOff;
  tell(tx, [memberId], { kind: `days_off_${answered}`, details: { startDay, endDay } });
}

function answerRequest(tx: Transaction, dayOff: DayOff, status: DayOff['status']): void {
  if (status === dayOff.status) return;
  demand(tx, 'shift.manage');
  if (status === 'requested') refuse('skipped_state', { from: dayOff.status, to: status });
  tx.update('dayOff', dayOff.id, { status, answeredBy: tx.actorId });
  markDayOffNoticesRead(tx, dayOff.id);
  tellMember(tx, dayOff, status);
}

export const dayOffRule: Rule<'dayOff'> = {
  create(tx, step) {
    const { memberId = tx.actor.id, status = 'requested' } = step.set;
    if (memberId !== tx.actor.id) demand(tx, 'shift.manage');
    checkMember(tx, memberId);
    const dayOff = tx.create(step, { memberId });
    checkDays(dayOff);
    if (status === 'requested') requestApproval(tx, dayOff);
    else answerRequest(tx, dayOff, status);
  },

  update(tx, before, step) {
    demandSees(tx, before);
    const dayOff = tx.merge(step);
    if (dayOff.memberId !== before.memberId) refuse('read_only', { field: 'memberId' });
    checkDays(dayOff);
    const moved = dayOff.startDay !== before.startDay || dayOff.endDay !== before.endDay;
    if (moved && !may(tx.actor, 'shift.manage')) requestApproval(tx, dayOff);
    else if (moved && dayOff.status === 'approved') tellMember(tx, dayOff, 'approved');
    if (step.set.status) answerRequest(tx, tx.find('dayOff', dayOff.id), step.set.status);
  },

  remove(tx, dayOff) {
    demandSees(tx, dayOff);
    tx.remove('dayOff', dayOff.id);
    markDayOffNoticesRead(tx, dayOff.id);
    const isAhead = dayOff.endDay >= dayOf(tx.now, tx.workspace.timezone);
    if (isAhead && dayOff.status !== 'declined') tellMember(tx, dayOff, 'declined');
  },
};
