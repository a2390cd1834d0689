import { may, type StatementQuery, type StatementResponse } from '@crewlark/core';
import { findPointsEntries } from '../db/points';
import { ApiError } from '../errors';
import type { Runtime } from '../runtime';
import type { Caller } from './accounts/identify';

/** Reads one member's entries for one month, including months outside the sync window. */
export async function readStatement(
  runtime: Runtime,
  caller: Caller,
  query: StatementQuery,
): Promise<StatementResponse> {
  if (query.memberId !== caller.memberId && !may(caller, 'workspace.seeAll'))
    throw new ApiError('forbidden', 'An employee may pass only their own "memberId".');
  return { entries: await findPointsEntries(runtime.pool, caller, query) };
}
