import {
  type ClientRequest,
  distinctRows,
  limits,
  type OlderRecords,
  type OlderRequests,
  type OlderSearch,
  parseSearch,
  type RecordEntity,
  type Task,
} from '@crewlark/core';
import { skipToken } from '@reduxjs/toolkit/query/react';
import { useEffect, useMemo, useState } from 'react';
import { fetchClientHistory, findClients, searchRecords } from '@/services/records';
import { useAll } from '../hooks';
import { remote } from '../replica/remote';
import { useWorkspaceState } from '../StoreProvider';

const { useOlderMatchesInfiniteQuery, useOlderClientsQuery, useClientHistoryQuery } =
  remote.injectEndpoints({
    endpoints: (build) => ({
      olderMatches: build.infiniteQuery<OlderRecords, OlderSearch, number>({
        infiniteQueryOptions: { initialPageParam: 0, getNextPageParam: (last) => last.nextPage },
        query:
          ({ queryArg, pageParam }) =>
          (http) =>
            searchRecords(http, { ...queryArg, page: pageParam }),
      }),
      olderClients: build.query<OlderRequests, string>({
        query: (typed) => (http) => findClients(http, typed),
      }),
      clientHistory: build.query<OlderRequests, string>({
        query: (name) => (http) => fetchClientHistory(http, name),
      }),
    }),
  });

/** How the question to the server stands. */
export interface Reach {
  status: 'loading' | 'offline' | 'failed' | 'ready';
  retry: () => void;
  /** Set where there is another page. */
  more?: () => void;
}

interface Asking {
  isFetching: boolean;
  isError: boolean;
  refetch: () => unknown;
}

function reachOf({ isFetching, isError, refetch }: Asking, offline: boolean): Reach {
  const retry = (): void => void refetch();
  if (offline) return { status: 'offline', retry };
  if (isFetching) return { status: 'loading', retry };
  return { status: isError ? 'failed' : 'ready', retry };
}

const useOffline = (): boolean =>
  useWorkspaceState(({ status }) => status.connection === 'offline');

const PAUSE_MS = 200;

/** The words to ask the server for, once typing has paused. */
function useSought(typed: string): { sought: string; typing: boolean } {
  const words = parseSearch(typed).words.join(' ').slice(0, limits.search);
  const [sought, setSought] = useState(words);
  useEffect(() => {
    const timer = setTimeout(() => setSought(words), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [words]);
  return { sought, typing: sought !== words };
}

/** The tasks and requests that match, among those that closed before the device's window. */
export function useOlderMatches(
  typed: string,
  entity?: RecordEntity,
): Reach & { rows: (Task | ClientRequest)[] } {
  const offline = useOffline();
  const { sought, typing } = useSought(typed);
  const asking = useOlderMatchesInfiniteQuery(
    sought && !offline ? { q: sought, entity } : skipToken,
  );
  const pages = offline ? undefined : asking.data?.pages;
  const rows = useMemo(
    () => pages?.flatMap((page) => [...page.requests, ...page.tasks]) ?? [],
    [pages],
  );
  return {
    ...reachOf({ ...asking, isFetching: typing || asking.isFetching }, offline),
    more: asking.hasNextPage ? () => void asking.fetchNextPage() : undefined,
    rows,
  };
}

/** Where both have a request, the device's is the newer. */
function useBesideHeld(older: OlderRequests | undefined): readonly ClientRequest[] {
  const held = useAll('clientRequest');
  return useMemo(
    () => (older?.requests.length ? distinctRows([...held, ...older.requests]) : held),
    [held, older],
  );
}

/** The device's requests, with older ones from the clients whose names hold what was typed. */
export function useRequestsWithClients(typed: string): readonly ClientRequest[] {
  const offline = useOffline();
  const { sought } = useSought(typed);
  return useBesideHeld(useOlderClientsQuery(sought && !offline ? sought : skipToken).data);
}

/** The device's requests, with this client's older ones. */
export function useRequestsWithHistory(
  name: string,
): Reach & { requests: readonly ClientRequest[] } {
  const offline = useOffline();
  const asking = useClientHistoryQuery(name && !offline ? name : skipToken);
  return { ...reachOf(asking, offline), requests: useBesideHeld(asking.currentData) };
}
