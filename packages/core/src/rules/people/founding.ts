import { derivedId } from '../../changes/derivedId';
import type { Transaction } from '../../changes/transaction';
import type { CreateWorkspaceBody, Joined } from '../../contract/accounts';

/** Makes the transaction's workspace, with its owner and the first bonus rule. */
export function foundWorkspace(
  tx: Transaction,
  owner: { id: string; userId: string },
  { displayName, language, ...settings }: CreateWorkspaceBody,
): Joined {
  const workspace = tx.insert('workspace', { ...settings, id: tx.workspaceId, ownerId: owner.id });
  const member = tx.insert('member', { ...owner, displayName, language, role: 'owner' });
  tx.insert('bonusRule', { id: derivedId(workspace.id, 'bonusRule') });
  return { workspace, member };
}
