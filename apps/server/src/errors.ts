import type { ErrorCode, Outcome } from '@crewlark/core';

/** An answer other than success. The app words it from `code`. */
export class ApiError extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly details?: object,
  ) {
    super(message);
  }
}

export class RateLimitError extends ApiError {
  constructor(readonly retryAfter: number) {
    super('rate_limited', `Too many tries. Try again in ${retryAfter} seconds.`, { retryAfter });
  }
}

export const signedOut = (): ApiError => new ApiError('unauthorized', 'Sign in again.');

export const noAccess = (): ApiError =>
  new ApiError('no_access', 'You are not an active member of this workspace.');

/** Turns a rule's refusal into the error that the caller gets. */
export function assertApplied<T>(
  outcome: Outcome<T>,
): asserts outcome is Outcome<T> & { status: 'applied' } {
  if (outcome.status === 'applied') return;
  throw new ApiError(outcome.error.code, outcome.error.message, outcome.error.details);
}
