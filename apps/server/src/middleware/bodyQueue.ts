import { Semaphore } from 'async-mutex';
import type { Request } from 'express';
import { ApiError } from '../errors';

/** A body up to this size is never queued. It is also the limit for routes without a queue. */
export const SMALL_BODY_BYTES = 32 * 1024;

/** Calls `handleBody` once the queue has capacity for the body of `request`. */
type BodyQueue = <T>(
  request: Request,
  memberId: string,
  handleBody: () => Promise<T>,
) => Promise<T>;

function estimateBodyBytes(request: Request, maxBytes: number): number {
  // The size of a compressed or chunked body is unknown until it has been read.
  if (request.get('Content-Encoding') || request.get('Transfer-Encoding')) return maxBytes;
  return Math.min(Number(request.get('Content-Length') ?? 0), maxBytes);
}

/**
 * Bounds the bodies that a route holds in memory: `maxBytes` for one member, and twice that in
 * total, so that one slow sender cannot block the others. Queued bodies stay unread in their sockets.
 */
export function createBodyQueue(maxBytes: number): BodyQueue {
  const total = new Semaphore(2 * maxBytes);
  const members = new Map<string, { semaphore: Semaphore; requestCount: number }>();

  return async (request, memberId, handleBody) => {
    const byteCount = estimateBodyBytes(request, maxBytes);
    if (byteCount <= SMALL_BODY_BYTES) return handleBody();

    const handleIfConnected: typeof handleBody = () => {
      // A parser would wait forever for the end of an aborted request.
      if (request.destroyed) throw new ApiError('invalid', 'The request was aborted.');
      return handleBody();
    };
    const member = members.get(memberId) ?? { semaphore: new Semaphore(maxBytes), requestCount: 0 };
    members.set(memberId, member);
    member.requestCount++;
    try {
      return await member.semaphore.runExclusive(
        () => total.runExclusive(handleIfConnected, byteCount),
        byteCount,
      );
    } finally {
      member.requestCount--;
      if (member.requestCount === 0) members.delete(memberId);
    }
  };
}
