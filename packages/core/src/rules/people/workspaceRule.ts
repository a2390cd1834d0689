import { checkMember } from '../references';
import type { Rule } from '../rule';

export const workspaceRule: Rule<'workspace'> = {
  needs: 'workspace.manage',

  update(tx, before, step) {
    const { ownerId } = tx.merge(step);
    if (ownerId === before.ownerId) return;
    checkMember(tx, ownerId);
    tx.update('member', before.ownerId, { role: 'manager' });
    tx.update('member', ownerId, { role: 'owner' });
  },
};
