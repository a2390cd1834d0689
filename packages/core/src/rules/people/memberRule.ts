import { demand } from '../../access/roles';
import { refuse } from '../../changes/refusal';
import type { Rule } from '../rule';
import { releaseMember } from './leaving';

export const memberRule: Rule<'member'> = {
  update(tx, before, step) {
    const { role, active, displayName, ...preferences } = step.set;
    const isSelf = before.id === tx.actor.id;
    if (!isSelf || role !== undefined || active !== undefined) demand(tx, 'people.manage');
    if (!isSelf && Object.keys(preferences).length > 0) refuse('role');
    if (!before.userId) refuse('no_such_member');

    const member = tx.merge(step);
    const isOwner = member.id === tx.workspace.ownerId;
    if (isOwner !== (member.role === 'owner') || (isOwner && !member.active)) refuse('one_owner');
    if (before.active && !member.active) releaseMember(tx, member.id);
  },
};
