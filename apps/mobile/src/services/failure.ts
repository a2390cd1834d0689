import type { ErrorCode, ErrorReply } from '@crewlark/core';
import { isAxiosError } from 'axios';

/** Why a call did not succeed. `unreachable` means that Crewlark's server gave no answer. */
export interface Failure {
  code: ErrorCode | 'unreachable';
  details?: object;
}

/** The sign-in has ended, and only signing in again helps. */
export class SignedOut extends Error {}

/** Goes by the reply's code and not its status, which a proxy or a Wi-Fi portal may have set. */
export function failureOf(error: unknown): Failure {
  if (error instanceof SignedOut) return { code: 'unauthorized' };
  const response = isAxiosError<Partial<ErrorReply> | undefined>(error)
    ? error.response
    : undefined;
  const reply = response?.data?.error;
  if (reply?.code) return { code: reply.code, details: reply.details };
  if (response?.status === 413) return { code: 'too_large' };
  return { code: response && response.status >= 500 ? 'unavailable' : 'unreachable' };
}
