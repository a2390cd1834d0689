import { demand, may } from '../../access/roles';
import type { Reason } from '../../changes/reasons';
import { refuse } from '../../changes/refusal';
import type { Transaction } from '../../changes/transaction';
import type { DayOff } from '../../entities/dayOff';
import { limits } from '../../limits';
import { daysBetween } from '../../time/days';
import { dayOf } from '../../time/zoned';
import { managerIds, tell } from '../notices/tell';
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

function ask(tx: Transaction, { id, startDay, endDay }: DayOff): void {
  tx.update('dayOff', id, { status: 'requested', answeredBy: null });
  tell(tx, managerIds(tx), { kind: 'days_off_asked', details: { startDay, endDay } });
}

function tellMember(tx: Transaction, dayOff: DayOff, answered: 'approved' | 'declined'): void {
  const { memberId, startDay, endDay } = dayOff;
  tell(tx, [memberId], { kind: `days_off_${answered}`, details: { startDay, endDay } });
}

function answer(tx: Transaction, dayOff: DayOff, status: DayOff['status']): void {
  if (status === dayOff.status) return;
  demand(tx, 'shift.manage');
  if (status === 'requested') refuse('skipped_state', { from: dayOff.status, to: status });
  tx.update('dayOff', dayOff.id, { status, answeredBy: tx.actorId });
  tellMember(tx, dayOff, status);
}

export const dayOffRule: Rule<'dayOff'> = {
  create(tx, step) {
    const { memberId = tx.actor.id, status = 'requested' } = step.set;
    if (memberId !== tx.actor.id) demand(tx, 'shift.manage');
    checkMember(tx, memberId);
    const dayOff = tx.create(step, { memberId });
    checkDays(dayOff);
    if (status === 'requested') ask(tx, dayOff);
    else answer(tx, dayOff, status);
  },

  update(tx, before, step) {
    demandSees(tx, before);
    const dayOff = tx.merge(step);
    if (dayOff.memberId !== before.memberId) refuse('read_only', { field: 'memberId' });
    checkDays(dayOff);
    const moved = dayOff.startDay !== before.startDay || dayOff.endDay !== before.endDay;
    if (moved && !may(tx.actor, 'shift.manage')) ask(tx, dayOff);
    else if (moved && dayOff.status === 'approved') tellMember(tx, dayOff, 'approved');
    if (step.set.status) answer(tx, tx.find('dayOff', dayOff.id), step.set.status);
  },

  remove(tx, dayOff) {
    demandSees(tx, dayOff);
    tx.remove('dayOff', dayOff.id);
    const isAhead = dayOff.endDay >= dayOf(tx.now, tx.workspace.timezone);
    if (isAhead && dayOff.status !== 'declined') tellMember(tx, dayOff, 'declined');
  },
};
