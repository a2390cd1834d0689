import {
  compareText,
  distinctRows,
  isMonthInWindow,
  type PointsEntry,
  type StatementQuery,
} from '@crewlark/core';
import { skipToken } from '@reduxjs/toolkit/query/react';
import { useMemo } from 'react';
import { fetchStatement } from '@/services/points';
import { useAll, useWorkspace } from '../hooks';
import { remote } from '../replica/remote';
import { useReplica, useWorkspaceState } from '../StoreProvider';

const { useStatementQuery } = remote.injectEndpoints({
  endpoints: (build) => ({
    statement: build.query<PointsEntry[], StatementQuery>({
      query: (params) => (http) => fetchStatement(http, params),
    }),
  }),
});

interface Statement {
  /** Newest first. Unless `status` is `complete`, only the entries in the local replica. */
  entries: PointsEntry[];
  status: 'complete' | 'loading' | 'offline' | 'failed';
  refetch: () => void;
}

/** Reads entries from the replica, and also from the server if `month` predates the sync window. */
export function useStatement({ memberId, month }: StatementQuery): Statement {
  const { editor } = useReplica();
  const { timezone } = useWorkspace();
  const localEntries = useAll('pointsEntry');
  const isOffline = useWorkspaceState(({ status }) => status.connection === 'offline');
  const isLocal = isMonthInWindow(month, timezone, editor.now());
  const {
    currentData: remoteEntries,
    isError,
    refetch,
  } = useStatementQuery(isLocal || isOffline ? skipToken : { memberId, month });

  const entries = useMemo(
    () =>
      distinctRows([...localEntries, ...(remoteEntries ?? [])])
        .filter((entry) => entry.memberId === memberId && entry.month === month)
        .sort((a, b) => compareText(b.createdAt, a.createdAt)),
    [localEntries, remoteEntries, memberId, month],
  );

  function getStatus(): Statement['status'] {
    if (isLocal || remoteEntries) return 'complete';
    if (isOffline) return 'offline';
    return isError ? 'failed' : 'loading';
  }

  return { entries, status: getStatus(), refetch: () => void refetch() };
}
