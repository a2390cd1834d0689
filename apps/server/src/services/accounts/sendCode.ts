import { randomInt } from 'node:crypto';
import { type Language, MINUTE, plusTime, SIGN_IN_CODE_MINUTES } from '@crewlark/core';
import { insertCode } from '../../db/accounts/codes';
import { ApiError } from '../../errors';
import { renderSignInMail, renderSignInText } from '../../mail/signInMail';
import type { Runtime } from '../../runtime';
import type { RateLimits } from '../rateLimits';
import { isEmailAddress } from './account';

interface CodeRequest {
  /** An e-mail address or a phone number. */
  address: string;
  ip: string | undefined;
  language: Language;
}

async function deliverCode(
  { mailer, sms, settings }: Runtime,
  { address: to, language }: CodeRequest,
  code: string,
): Promise<void> {
  if (isEmailAddress(to)) {
    await mailer.send({ to, ...renderSignInMail(code, language, settings.PUBLIC_URL) });
  } else {
    await sms?.send({ to, text: renderSignInText(code, language) });
  }
}

export async function sendCode(runtime: Runtime, request: CodeRequest): Promise<void> {
  const { rateLimits, secrets, log } = runtime;
  const { address, ip } = request;
  if (!isEmailAddress(address) && !runtime.sms) {
    throw new ApiError('invalid', 'This server sends codes by e-mail only.', { field: 'phone' });
  }
  await rateLimits.spend('codesByIp', ip);
  // Per-IP limits come first, so that one client cannot exhaust the limits of the address.
  const addressLimits: Parameters<RateLimits['spend']>[] = [
    ['codesByAddressAndIp', address, ip],
    ['dailyCodesByAddressAndIp', address, ip],
    ['codesByAddress', address],
    ['dailyCodesByAddress', address],
  ];
  for (const limit of addressLimits) await rateLimits.spend(...limit);

  const code = String(randomInt(1_000_000)).padStart(6, '0');
  try {
    await deliverCode(runtime, request, code);
  } catch (error) {
    // `error.message` may contain the address, so only `error.code` is logged.
    log.error(`A sign-in code could not be sent (${(error as NodeJS.ErrnoException).code})`);
    for (const limit of addressLimits) await rateLimits.refund(...limit);
    throw new ApiError(
      'delivery_failed',
      'The code could not be sent. Check the address and try again.',
    );
  }
  await insertCode(runtime.pool, {
    addressHash: secrets.hash(address),
    codeHash: secrets.hash(address, code),
    expiresAt: plusTime(runtime.clock(), SIGN_IN_CODE_MINUTES * MINUTE),
  });
}
