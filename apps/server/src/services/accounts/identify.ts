import { findSignIn, type Seat } from '../../db/accounts/signIns';
import { ApiError, noAccess, signedOut } from '../../errors';
import type { Runtime } from '../../runtime';

export interface SignedInUser {
  signInId: string;
  userId: string;
  seats: Seat[];
}

/** An active member of the workspace that a call is about. */
export type Caller = Seat;

/** Asks the database on every call, so that signing out or losing a role takes effect at once. */
export async function identifyUser(runtime: Runtime, token: string): Promise<SignedInUser> {
  const signInId = runtime.secrets.readToken(token, runtime.clock());
  const signIn = await findSignIn(runtime.pool, signInId);
  if (!signIn) throw signedOut();
  return { signInId, ...signIn };
}

export function asMember({ seats }: SignedInUser, workspaceId?: string): Caller {
  if (!workspaceId && seats.length > 1) {
    throw new ApiError('invalid', 'You belong to several workspaces. Name one in X-Workspace-Id.');
  }
  const seat = seats.find((each) => !workspaceId || each.workspaceId === workspaceId.toLowerCase());
  if (!seat) throw noAccess();
  return seat;
}

export const identifyMember = async (
  runtime: Runtime,
  token: string,
  workspaceId?: string,
): Promise<Caller> => asMember(await identifyUser(runtime, token), workspaceId);
