import { type Account, compareText, eraseMember } from '@crewlark/core';
import {
  findAddress,
  findMemberships,
  lockAccount,
  removeAccount,
} from '../../db/accounts/accounts';
import { ApiError, signedOut } from '../../errors';
import type { Runtime } from '../../runtime';
import { writing } from '../sync/writing';

export const isEmailAddress = (address: string): boolean => address.includes('@');

export async function describeAccount({ pool }: Runtime, id: string): Promise<Account> {
  const address = await findAddress(pool, id);
  if (!address) throw signedOut();
  const memberships = await findMemberships(pool, id);
  return {
    user: isEmailAddress(address)
      ? { id, email: address, phone: null }
      : { id, email: null, phone: address },
    memberships: memberships.flatMap(({ active, ...membership }) => (active ? membership : [])),
  };
}

/** Erases the account from all its workspaces, or from none if it still owns one. */
export const deleteAccount = (runtime: Runtime, userId: string): Promise<void> =>
  writing(runtime, async (writer) => {
    await lockAccount(writer.db, userId);
    const memberships = await findMemberships(writer.db, userId);
    const workspaces = memberships
      .filter(({ role }) => role === 'owner')
      .map((owned) => owned.workspaceName);
    if (workspaces.length > 0) {
      throw new ApiError('owns_workspace', 'First hand over or delete the workspaces you own.', {
        workspaces,
      });
    }
    // Two deletions that lock the same workspaces must do so in the same order.
    memberships.sort((a, b) => compareText(a.workspaceId, b.workspaceId));
    for (const { workspaceId, memberId } of memberships) {
      await writer.run({ workspaceId }, (tx) => eraseMember(tx, memberId));
    }
    await removeAccount(writer.db, userId);
  });
