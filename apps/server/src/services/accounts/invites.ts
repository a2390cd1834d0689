import { randomInt, randomUUID } from 'node:crypto';
import {
  DAY,
  demand,
  getInviteStatus,
  type Invite,
  INVITE_DAYS,
  type Joined,
  type JoinWorkspaceBody,
  plusTime,
  type Transaction,
} from '@crewlark/core';
import { findInvite } from '../../db/accounts/accounts';
import { ApiError } from '../../errors';
import type { Runtime } from '../../runtime';
import { type Actor, runRule } from '../sync/writing';

// Without the characters that are mistaken for one another: 0 O, 1 I L, 2 Z, 5 S, 8 B, U V.
const ALPHABET = 'ACDEFGHJKMNPQRTWXY34679';

const faults = {
  invite_unknown: 'No invite has that code.',
  invite_used: 'That code has already been used.',
  invite_expired: 'That code has expired.',
  already_member: 'You are already a member of this workspace.',
  member_deactivated: 'You were deactivated in this workspace. Ask its owner to reactivate you.',
};
type Fault = keyof typeof faults;

export async function createInvite(
  runtime: Runtime,
  owner: Actor,
  role: Invite['role'],
): Promise<Invite> {
  await runtime.rateLimits.spend('invitesByMember', owner.memberId);
  const id = randomUUID();
  const code = Array.from({ length: 8 }, () => ALPHABET[randomInt(ALPHABET.length)]).join('');
  return runRule(runtime, owner, (tx) => {
    demand(tx, 'people.manage');
    return tx.insert('invite', { id, code, role, expiresAt: plusTime(tx.now, INVITE_DAYS * DAY) });
  });
}

function findJoinFault(tx: Transaction, invite: Invite, userId: string): Fault | undefined {
  const status = getInviteStatus(invite, tx.now);
  if (status !== 'open') return `invite_${status}`;
  const member = tx.list('members', tx.workspaceId).find((each) => each.userId === userId);
  return member && (member.active ? 'already_member' : 'member_deactivated');
}

export async function joinWorkspace(
  runtime: Runtime,
  { userId, ip }: { userId: string; ip?: string },
  { code, ...profile }: JoinWorkspaceBody,
): Promise<Joined> {
  await runtime.rateLimits.spend('joinsByUser', userId);
  await runtime.rateLimits.spend('joinsByIp', ip);
  const found = await findInvite(runtime.pool, code);
  const id = randomUUID();

  const accept = (tx: Transaction): Joined | Fault => {
    const invite = tx.get('invite', found?.id);
    if (!invite) return 'invite_unknown';
    const fault = findJoinFault(tx, invite, userId);
    if (fault) return fault;
    tx.update('invite', invite.id, { usedBy: id });
    const member = tx.insert('member', { ...profile, id, userId, role: invite.role });
    return { workspace: tx.workspace, member };
  };
  const result = found
    ? await runRule(runtime, { workspaceId: found.workspaceId }, accept)
    : 'invite_unknown';
  if (typeof result === 'string') throw new ApiError(result, faults[result]);
  return result;
}
