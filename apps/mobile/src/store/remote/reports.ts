import {
  distinctRows,
  type ReportEvent,
  type ReportEventPage,
  type ReportFile,
  type ReportFileOptions,
  type ReportFilter,
  type ReportRange,
  type ReportSummary,
} from '@crewlark/core';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useMemo } from 'react';
import { saveCsv } from '@/platform/saveCsv';
import { fetchReportEvents, fetchReportFile, fetchReportSummary } from '@/services/reports';
import { remote } from '../replica/remote';
import { useWorkspaceState } from '../StoreProvider';

interface ExportRequest {
  file: ReportFile;
  fileName: string;
  options: ReportFileOptions;
}

const reportsApi = remote.injectEndpoints({
  endpoints: (build) => ({
    reportSummary: build.query<ReportSummary, ReportRange>({
      query: (range) => (http) => fetchReportSummary(http, range),
    }),
    reportEvents: build.infiniteQuery<ReportEventPage, ReportFilter, number>({
      infiniteQueryOptions: { initialPageParam: 0, getNextPageParam: (page) => page.nextPage },
      query:
        ({ queryArg, pageParam }) =>
        (http) =>
          fetchReportEvents(http, { ...queryArg, page: pageParam }),
    }),
    exportReport: build.mutation<null, ExportRequest>({
      query:
        ({ file, fileName, options }) =>
        async (http) =>
          saveCsv(fileName, await fetchReportFile(http, file, options)),
    }),
  }),
});

export const { useExportReportMutation } = reportsApi;

export interface ReportRequest {
  status: 'loading' | 'offline' | 'failed' | 'ready';
  retry: () => void;
}

interface Query {
  isFetching: boolean;
  isError: boolean;
  refetch: () => unknown;
}

/** Refetches `query` on focus, on reconnection, and when sync has passed `responseCursor`. */
function useLiveRequest(query: Query, responseCursor: string | undefined): ReportRequest {
  const { isFetching, isError, refetch } = query;
  const isOffline = useWorkspaceState(({ status }) => status.connection === 'offline');
  const isActive = useIsFocused() && !isOffline;
  const isStale = useWorkspaceState(
    ({ replica }) => responseCursor !== undefined && (replica.copy.cursor ?? '') > responseCursor,
  );

  useEffect(() => {
    if (isActive) refetch();
  }, [isActive, refetch]);

  useEffect(() => {
    if (isActive && isStale && !isFetching && !isError) refetch();
  }, [isActive, isStale, isFetching, isError, refetch]);

  const retry = (): void => void refetch();
  if (isOffline) return { status: 'offline', retry };
  if (isFetching) return { status: 'loading', retry };
  return { status: isError ? 'failed' : 'ready', retry };
}

export function useReportSummary(range: ReportRange): ReportRequest & { summary?: ReportSummary } {
  const query = reportsApi.useReportSummaryQuery(range);
  return { ...useLiveRequest(query, query.currentData?.cursor), summary: query.currentData };
}

export function useReportEvents(
  filter: ReportFilter,
): ReportRequest & { events?: ReportEvent[]; loadNextPage?: () => void } {
  const query = reportsApi.useReportEventsInfiniteQuery(filter);
  const pages = query.currentData?.pages;
  const events = useMemo(
    () => pages && distinctRows(pages.flatMap((page) => page.events)),
    [pages],
  );
  return {
    ...useLiveRequest(query, pages?.[0]?.cursor),
    events,
    loadNextPage: query.hasNextPage ? () => void query.fetchNextPage() : undefined,
  };
}
