import type { Instant } from '@crewlark/core';
import { addWrongTry, lockCodes, markUsed, type StoredCode } from '../../db/accounts/codes';
import { type Db, inTransaction } from '../../db/query';
import { ApiError } from '../../errors';
import type { Runtime } from '../../runtime';

// The total is higher, so that one client's failed attempts cannot lock the code for its owner.
const MAX_FAILURES_PER_IP = 5;
const MAX_FAILURES_TOTAL = 10;

const errorMessages = {
  code_wrong: 'That code is not right.',
  code_expired: 'That code has expired. Ask for a new one.',
  code_used: 'That code has been used. Ask for a new one.',
  code_locked: 'Too many wrong tries. Ask for a new code.',
};
type CodeStatus = 'valid' | keyof typeof errorMessages;

interface CodeAttempt {
  address: string;
  ip: string | undefined;
  code: string;
}

function getCodeStatus(storedCode: StoredCode, ipHash: string, now: Instant): CodeStatus {
  const { used, expiresAt, wrongTries } = storedCode;
  if (used) return 'code_used';
  if (expiresAt <= now) return 'code_expired';
  const ipFailureCount = wrongTries.filter((hash) => hash === ipHash).length;
  const isLocked = ipFailureCount >= MAX_FAILURES_PER_IP || wrongTries.length >= MAX_FAILURES_TOTAL;
  return isLocked ? 'code_locked' : 'valid';
}

/** Returns the status instead of throwing, so that `db` commits a failed attempt. */
async function recordAttempt(
  { secrets, clock }: Runtime,
  db: Db,
  { address, ip, code }: CodeAttempt,
): Promise<CodeStatus> {
  const ipHash = secrets.hash(ip);
  const submittedHash = secrets.hash(address, code);
  const storedCodes = (await lockCodes(db, secrets.hash(address))).map((storedCode) => ({
    ...storedCode,
    status: getCodeStatus(storedCode, ipHash, clock()),
  }));

  // A locked code never matches, so that the response does not reveal a correct guess.
  const match = storedCodes.find(
    ({ status, codeHash }) => status !== 'code_locked' && codeHash === submittedHash,
  );
  const allIds = storedCodes.map(({ id }) => id);
  if (match?.status === 'valid') await markUsed(db, allIds);
  if (match) return match.status;

  const validIds = storedCodes.filter(({ status }) => status === 'valid').map(({ id }) => id);
  await addWrongTry(db, validIds, ipHash);
  const hasLockedCode = storedCodes.some(({ status }) => status === 'code_locked');
  return validIds.length === 0 && hasLockedCode ? 'code_locked' : 'code_wrong';
}

/** Marks every code of `attempt.address` used if `attempt.code` is valid. Otherwise throws 401. */
export async function verifyCode(runtime: Runtime, attempt: CodeAttempt): Promise<void> {
  const { pool, rateLimits } = runtime;
  await rateLimits.spend('triesByIp', attempt.ip);
  const status = await inTransaction(pool, (db) => recordAttempt(runtime, db, attempt));
  if (status !== 'valid') throw new ApiError(status, errorMessages[status]);

  // The daily limits exist to bound guessing, so a code that was used does not count.
  await rateLimits.refund('dailyCodesByAddressAndIp', attempt.address, attempt.ip);
  await rateLimits.refund('dailyCodesByAddress', attempt.address);
}
