import { createHmac, createSecretKey, hkdfSync, type KeyObject } from 'node:crypto';
import type { Instant } from '@crewlark/core';
import jwt from 'jsonwebtoken';
import { signedOut } from '../errors';

export const TOKEN_SECONDS = 15 * 60;

/** Everything that depends on SESSION_SECRET. */
export interface Secrets {
  /** A keyed hash, for what must be recognised later but never read back. */
  hash(...parts: (string | undefined)[]): string;
  signToken(signInId: string, now: Instant): string;
  /** The sign-in that a token belongs to. Throws 401 if the token is forged or has expired. */
  readToken(token: string, now: Instant): string;
}

const seconds = (instant: Instant): number => Math.floor(Date.parse(instant) / 1000);

export function createSecrets(secret: string): Secrets {
  const keyFor = (purpose: string): KeyObject =>
    createSecretKey(Buffer.from(hkdfSync('sha256', secret, '', purpose, 32)));
  const hashKey = keyFor('hash');
  const tokenKey = keyFor('token');
  return {
    hash: (...parts) =>
      createHmac('sha256', hashKey).update(JSON.stringify(parts)).digest('base64url'),
    signToken: (signInId, now) =>
      jwt.sign({ sub: signInId, iat: seconds(now) }, tokenKey, { expiresIn: TOKEN_SECONDS }),
    readToken(token, now) {
      try {
        const claims = jwt.verify(token, tokenKey, {
          algorithms: ['HS256'],
          clockTimestamp: seconds(now),
        });
        return String(claims.sub);
      } catch {
        throw signedOut();
      }
    },
  };
}
