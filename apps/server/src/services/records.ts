import {
  type Family,
  fold,
  limits,
  type OlderRecords,
  type OlderRequests,
  type OlderSearch,
  parseSearch,
  type RecordKey,
  windowAt,
} from '@crewlark/core';
import { readFamily } from '../db/records/family';
import {
  type Archive,
  findClientDetails,
  findRecords,
  readClientRequests,
} from '../db/records/search';
import type { Runtime } from '../runtime';
import type { Caller } from './accounts/identify';

const PAGE_SIZE = 20;
const MOST_CLIENT_DETAILS = 40;

const archiveOf = (runtime: Runtime, viewer: Caller): Archive => ({
  db: runtime.pool,
  viewer,
  closedBefore: windowAt(runtime.clock()).closedSince,
});

export const familyOf = async (
  runtime: Runtime,
  caller: Caller,
  key: RecordKey,
): Promise<Family> => ({
  cursor: caller.cursor,
  rows: await readFamily(runtime.pool, caller, key),
});

export async function searchOlder(
  runtime: Runtime,
  caller: Caller,
  { q, entity, page }: OlderSearch & { page: number },
): Promise<OlderRecords> {
  const search = parseSearch(q);
  if (search.words.length === 0) return { requests: [], tasks: [], nextPage: null };

  const archive = archiveOf(runtime, caller);
  const range = { search, offset: page * PAGE_SIZE, limit: PAGE_SIZE + 1 };
  const [requests, tasks] = await Promise.all([
    entity === 'task' ? [] : findRecords(archive, 'clientRequest', range),
    entity === 'clientRequest' ? [] : findRecords(archive, 'task', range),
  ]);
  return {
    requests: requests.slice(0, PAGE_SIZE),
    tasks: tasks.slice(0, PAGE_SIZE),
    nextPage: Math.max(requests.length, tasks.length) > PAGE_SIZE ? page + 1 : null,
  };
}

export async function olderClients(
  runtime: Runtime,
  caller: Caller,
  typed: string,
): Promise<OlderRequests> {
  const { words } = parseSearch(typed);
  if (words.length === 0) return { requests: [] };
  const sought = { words, limit: MOST_CLIENT_DETAILS };
  return { requests: await findClientDetails(archiveOf(runtime, caller), sought) };
}

export async function clientHistory(
  runtime: Runtime,
  caller: Caller,
  name: string,
): Promise<OlderRequests> {
  const sought = { key: fold(name), limit: limits.clientHistory };
  return { requests: await readClientRequests(archiveOf(runtime, caller), sought) };
}
