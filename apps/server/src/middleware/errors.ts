import { clip, type ErrorReply, errorStatuses } from '@crewlark/core';
import type { ErrorRequestHandler, RequestHandler } from 'express';
import type { Logger } from 'winston';
import { ZodError } from 'zod';
import { isOutage } from '../db/faults';
import { ApiError, RateLimitError } from '../errors';

export const unknownRoute: RequestHandler = () => {
  throw new ApiError('not_found', 'There is nothing at this address.');
};

function invalidInput({ issues: [issue] }: ZodError): ApiError {
  const field = clip(issue?.path.join('.') ?? '', 100);
  return new ApiError('invalid', [field, issue?.message].filter(Boolean).join(': '), { field });
}

/** What Express and its body parser raise for a request that they cannot read. */
function unreadableRequest(error: unknown): ApiError | undefined {
  const status = error instanceof Error && 'status' in error ? Number(error.status) : 500;
  if (status === 413) return new ApiError('too_large', 'The request is too large.');
  return status < 500 ? new ApiError('invalid', 'The request could not be read.') : undefined;
}

function toApiError(error: unknown, log: Logger): ApiError {
  if (error instanceof ApiError) return error;
  const callersFault = error instanceof ZodError ? invalidInput(error) : unreadableRequest(error);
  if (callersFault) return callersFault;
  log.error(error);
  return isOutage(error)
    ? new ApiError('unavailable', 'The database cannot be reached. Try again shortly.')
    : new ApiError('server_error', 'Something went wrong on the server. Try again.');
}

export const answerErrors =
  (log: Logger): ErrorRequestHandler =>
  (thrown: unknown, _request, response, next) => {
    if (response.headersSent) return next(thrown);
    const error = toApiError(thrown, log);
    const { code, message, details } = error;
    if (error instanceof RateLimitError) response.set('Retry-After', String(error.retryAfter));
    // `json` would keep a content type that the route set before it threw.
    response
      .status(errorStatuses[code])
      .type('json')
      .json({ error: { code, message, details } } satisfies ErrorReply);
  };
