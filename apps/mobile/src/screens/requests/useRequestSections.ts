import {
  byUrgency,
  type ClientRequest,
  clientText,
  groupBy,
  isRequestOverdue,
  matches,
  parseSearch,
  type RequestStatus,
} from '@crewlark/core';
import { useMemo } from 'react';
import type { Section } from '@/components/ui';
import { useFormat, useNow, useTranslation } from '@/i18n';

/** The requests that pass the filters: overdue, then by due day, undated, and last the closed. */
export function useRequestSections(
  requests: readonly ClientRequest[],
  { status, typed }: { status: RequestStatus | undefined; typed: string },
): Section<ClientRequest>[] {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useNow();

  const sections = useMemo(() => {
    const [overdue, closed, undated] = [
      t('requests.list.overdue'),
      t('requests.list.closed'),
      t('requests.noDate'),
    ];
    const headingOf = (request: ClientRequest): string => {
      if (request.closedAt) return closed;
      if (isRequestOverdue(request, now)) return overdue;
      return request.dueAt ? format.day(format.dayOf(request.dueAt)) : undated;
    };
    return [...groupBy(requests.toSorted(byUrgency), headingOf)].map(
      ([title, items]): Section<ClientRequest> => ({
        key: title,
        title,
        items,
        tone: title === overdue ? 'red' : undefined,
      }),
    );
  }, [requests, format, now, t]);

  return useMemo(() => {
    const search = parseSearch(typed);
    const passes = (request: ClientRequest): boolean =>
      (!status || request.status === status) && matches(search, clientText(request));
    return sections.map((section) => ({ ...section, items: section.items.filter(passes) }));
  }, [sections, status, typed]);
}
