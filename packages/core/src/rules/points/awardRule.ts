import { may } from '../../access/roles';
import { parseOrRefuse, refuse } from '../../changes/refusal';
import { awardFields } from '../../entities/points';
import { tell } from '../notices/tell';
import { checkMember } from '../references';
import type { Rule } from '../rule';
import { post } from './ledger';

/** A manual award. Entries are never edited: a mistake is put right with another. */
export const awardRule: Rule<'pointsEntry'> = {
  needs: 'points.award',

  create(tx, { id, set }) {
    const { memberId, amount: bonus, reason } = parseOrRefuse(awardFields, set);
    if (memberId === tx.actor.id && !may(tx.actor, 'points.awardSelf')) refuse('own_award');
    checkMember(tx, memberId);
    const entry = post(tx, { id, memberId, kind: 'award', reason, bonus, timing: 0, taskId: null });
    tell(tx, [memberId], {
      kind: 'points_awarded',
      details: { count: entry.amount, text: reason },
    });
  },
};
