import { randomInt } from 'node:crypto';
import {
  type Contact,
  type Instant,
  type Language,
  MINUTE,
  plusTime,
  SIGN_IN_CODE_MINUTES,
} from '@crewlark/core';
import {
  addWrongTry,
  insertCode,
  lockCodes,
  markUsed,
  type StoredCode,
} from '../../db/accounts/codes';
import { inTransaction } from '../../db/query';
import { ApiError } from '../../errors';
import { signInMail, signInText } from '../../mail/signInMail';
import type { Runtime } from '../../runtime';
import type { RateLimits } from '../rateLimits';

// The higher cap means that one stranger's guesses cannot spoil the owner's code.
const TRIES_FROM_ONE_IP = 5;
const TRIES_IN_ALL = 10;

type Asker = Contact & { ip?: string };

const addressOf = ({ email, phone }: Contact): string => email ?? phone ?? '';

const faults = {
  code_wrong: 'That code is not right.',
  code_expired: 'That code has expired. Ask for a new one.',
  code_used: 'That code has been used. Ask for a new one.',
  code_locked: 'Too many wrong tries. Ask for a new code.',
};
type Fault = keyof typeof faults;

export async function sendCode(
  runtime: Runtime,
  asker: Asker & { language: Language },
): Promise<void> {
  const { rateLimits, secrets, sms, mailer } = runtime;
  const to = addressOf(asker);
  if (asker.phone && !sms) {
    throw new ApiError('invalid', 'This server sends codes by e-mail only.', { field: 'phone' });
  }
  await rateLimits.spend('codesByIp', asker.ip);
  // Per-IP limits come first, so that one client cannot exhaust the limits of the address.
  const addressLimits: Parameters<RateLimits['spend']>[] = [
    ['codesByAddressAndIp', to, asker.ip],
    ['dailyCodesByAddressAndIp', to, asker.ip],
    ['codesByAddress', to],
    ['dailyCodesByAddress', to],
  ];
  for (const limit of addressLimits) await rateLimits.spend(...limit);

  const code = String(randomInt(1_000_000)).padStart(6, '0');
  try {
    if (asker.phone) await sms?.send({ to, text: signInText(code, asker.language) });
    else
      await mailer.send({ to, ...signInMail(code, asker.language, runtime.settings.PUBLIC_URL) });
  } catch (error) {
    // The sender's own message may quote the address.
    runtime.log.error(
      `A sign-in code could not be sent (${(error as NodeJS.ErrnoException).code})`,
    );
    for (const limit of addressLimits) await rateLimits.refund(...limit);
    throw new ApiError(
      'delivery_failed',
      'The code could not be sent. Check the address and try again.',
    );
  }
  await insertCode(runtime.pool, {
    addressHash: secrets.hash(to),
    codeHash: secrets.hash(to, code),
    expiresAt: plusTime(runtime.clock(), SIGN_IN_CODE_MINUTES * MINUTE),
  });
}

function faultOf(
  { used, expiresAt, wrongTries }: StoredCode,
  from: string,
  now: Instant,
): Fault | null {
  if (used) return 'code_used';
  if (expiresAt <= now) return 'code_expired';
  const ownTries = wrongTries.filter((source) => source === from).length;
  return ownTries >= TRIES_FROM_ONE_IP || wrongTries.length >= TRIES_IN_ALL ? 'code_locked' : null;
}

/** Uses up a code, and with it the others sent to that address. Gives the address it proves. */
export async function spendCode(
  runtime: Runtime,
  asker: Asker & { code: string },
): Promise<string> {
  const { secrets, rateLimits } = runtime;
  await rateLimits.spend('triesByIp', asker.ip);
  const address = addressOf(asker);
  const from = secrets.hash(asker.ip);
  const now = runtime.clock();

  // The fault is returned, not thrown, so that a wrong try is committed.
  const fault = await inTransaction(runtime.pool, async (db): Promise<Fault | null> => {
    const stored = await lockCodes(db, secrets.hash(address));
    const codes = stored.map((code) => ({ ...code, fault: faultOf(code, from, now) }));
    const live = codes.filter((code) => !code.fault).map(({ id }) => id);
    // A code that is locked must answer a right guess just as it answers a wrong one.
    const match = codes.find(
      (code) => code.fault !== 'code_locked' && code.codeHash === secrets.hash(address, asker.code),
    );
    if (match) {
      if (!match.fault)
        await markUsed(
          db,
          codes.map(({ id }) => id),
        );
      return match.fault;
    }
    await addWrongTry(db, live, from);
    const allLocked = live.length === 0 && codes.some((code) => code.fault === 'code_locked');
    return allLocked ? 'code_locked' : 'code_wrong';
  });
  if (fault) throw new ApiError(fault, faults[fault]);
  return address;
}
