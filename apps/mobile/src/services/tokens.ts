import type { Tokens } from '@crewlark/core';
import { z } from 'zod';
import type { Device } from './device';
import { failureOf, SignedOut } from './failure';

const KEY = 'crewlark.tokens';

const storedTokens = z.object({ userId: z.string(), token: z.string(), refreshToken: z.string() });
type StoredTokens = z.infer<typeof storedTokens>;

export async function readTokens({ secrets }: Device): Promise<StoredTokens | undefined> {
  return storedTokens.safeParse(JSON.parse((await secrets.getItem(KEY)) ?? 'null')).data;
}

export const saveTokens = ({ secrets }: Device, tokens: StoredTokens): Promise<void> =>
  secrets.setItem(KEY, JSON.stringify(tokens));

export const clearTokens = ({ secrets }: Device): Promise<void> => secrets.removeItem(KEY);

export interface TokenSource {
  current(): Promise<string>;
  /** Calls that were refused with the same token share one renewal. */
  renew(refused: string): Promise<void>;
}

interface SignIn {
  userId: string;
  refresh(refreshToken: string): Promise<Tokens>;
  onEnded(): void;
}

export function createTokenSource(
  device: Device,
  { userId, refresh, onEnded }: SignIn,
): TokenSource {
  let token: string | undefined;
  let renewal: Promise<void> | undefined;

  function end(): never {
    onEnded();
    throw new SignedOut();
  }

  // Another browser tab may have renewed the tokens, signed out, or signed in as someone else.
  async function stored(): Promise<StoredTokens> {
    const tokens = await readTokens(device);
    return tokens?.userId === userId ? tokens : end();
  }

  async function renewNow(refused: string): Promise<void> {
    let tokens: Tokens = await stored();
    if (tokens.token === refused) {
      tokens = await refresh(tokens.refreshToken).catch((error: unknown) => {
        if (failureOf(error).code === 'unauthorized') end();
        throw error;
      });
      await saveTokens(device, { ...tokens, userId });
    }
    token = tokens.token;
  }

  return {
    current: async () => (token ??= (await stored()).token),
    renew: (refused) =>
      (renewal ??= device
        .exclusively(KEY, () => renewNow(refused))
        .finally(() => (renewal = undefined))),
  };
}
