import { randomBytes } from 'node:crypto';
import { type Account, DAY, plusTime, type Tokens } from '@crewlark/core';
import { ensureAccount } from '../../db/accounts/accounts';
import {
  deleteSignIn,
  deleteSignInsOf,
  insertRefreshToken,
  insertSignIn,
  type RefreshToken,
  useRefreshToken,
} from '../../db/accounts/signIns';
import { type Db, inTransaction } from '../../db/query';
import { signedOut } from '../../errors';
import type { Runtime } from '../../runtime';
import { describeAccount } from './account';
import type { SignedInUser } from './identify';

/** A device that stays away for longer has to sign in again. */
export const SIGN_IN_IDLE_DAYS = 90;

async function issueTokens(
  { secrets, clock }: Runtime,
  db: Db,
  next: RefreshToken,
): Promise<Tokens> {
  const refreshToken = randomBytes(32).toString('base64url');
  await insertRefreshToken(db, { ...next, hash: secrets.hash(refreshToken) }, clock());
  return { token: secrets.signToken(next.signInId, clock()), refreshToken };
}

/** Signs in whoever has proved that the address is theirs, with a new account if they have none. */
export async function signIn(runtime: Runtime, address: string): Promise<Tokens & Account> {
  const { userId, tokens } = await inTransaction(runtime.pool, async (db) => {
    const id = await ensureAccount(db, address, runtime.clock());
    const signInId = await insertSignIn(db, id, runtime.clock());
    return { userId: id, tokens: await issueTokens(runtime, db, { signInId, generation: 1 }) };
  });
  return { ...tokens, ...(await describeAccount(runtime, userId)) };
}

/**
 * Replies get lost, so a refresh token works until its successor is first used. After that, two
 * parties hold the sign-in, and using the old token ends it for both.
 */
export async function refreshSignIn(runtime: Runtime, refreshToken: string): Promise<Tokens> {
  const now = runtime.clock();
  const issuedSince = plusTime(now, -SIGN_IN_IDLE_DAYS * DAY);
  const tokens = await inTransaction(runtime.pool, async (db) => {
    const used = await useRefreshToken(db, runtime.secrets.hash(refreshToken), {
      now,
      issuedSince,
    });
    if (used?.superseded) await deleteSignIn(db, used.signInId);
    if (!used || used.superseded) return undefined;
    return issueTokens(runtime, db, { signInId: used.signInId, generation: used.generation + 1 });
  });
  if (!tokens) throw signedOut();
  return tokens;
}

export const signOut = (
  { pool }: Runtime,
  user: SignedInUser,
  { everywhere }: { everywhere: boolean },
): Promise<void> =>
  everywhere ? deleteSignInsOf(pool, user.userId) : deleteSignIn(pool, user.signInId);
