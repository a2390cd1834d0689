import { groupBy, type ReportEvent, reportKind, reportMemberFilter } from '@crewlark/core';
import { type ReactNode, useMemo } from 'react';
import { useMemberNames } from '@/components/people/members';
import {
  ChipRow,
  FilterChip,
  LoadingState,
  EmptyState,
  Screen,
  SectionedList,
} from '@/components/ui';
import { useFormat, useTranslation } from '@/i18n';
import type { ScreenProps } from '@/navigation';
import { useMembers } from '@/store';
import { useReportEvents } from '@/store/remote/reports';
import { ReportEventCard } from './ReportEventCard';
import { ReportPlaceholder, StaleReportBanner } from './requestStates';
import { useReportRange } from './useReportRange';

const renderEvent = (event: ReportEvent): ReactNode => <ReportEventCard event={event} />;

export function ReportTasksScreen({ params, setParams }: ScreenProps<'ReportTasks'>): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const names = useMemberNames();
  const range = useReportRange(params);
  const kind = reportKind.safeParse(params.kind).data;
  const memberId = reportMemberFilter.safeParse(params.memberId).data;
  const { events, loadNextPage, ...request } = useReportEvents({ ...range, kind, memberId });

  const sections = useMemo(() => {
    const eventsByDay = groupBy(events ?? [], (event) => format.dayOf(event.at));
    return [...eventsByDay].map(([day, items]) => ({ key: day, title: format.day(day), items }));
  }, [events, format]);
  const memberOptions = useMembers()
    .filter((member) => member.active || member.id === memberId)
    .map(({ id }) => ({ value: id, label: names.full(id) }))
    .sort((a, b) => a.label.localeCompare(b.label));
  const clearFiltersAction = {
    label: t('common.noMatch.clear'),
    onPress: () => setParams({ kind: undefined, memberId: undefined }),
  };

  return (
    <Screen
      eyebrow={t('nav.titles.ReportTasks')}
      title={format.dayRange(range.from, range.to)}
      body="list"
      toolbar={
        <>
          <ChipRow scroll label={t('reports.list.filters')}>
            <FilterChip
              label={t('reports.list.result')}
              anyLabel={t('reports.list.doneOrOverdue')}
              options={reportKind.options.map((value) => ({
                value,
                label: t(`reports.kinds.${value}`),
              }))}
              value={kind}
              onChange={(value) => setParams({ kind: value })}
            />
            <FilterChip
              label={t('reports.list.person')}
              anyLabel={t('reports.list.everyone')}
              options={[...memberOptions, { value: 'unassigned', label: t('common.unassigned') }]}
              value={memberId}
              onChange={(value) => setParams({ memberId: value })}
            />
          </ChipRow>
          {events && <StaleReportBanner {...request} />}
        </>
      }
    >
      <SectionedList
        sections={sections}
        renderItem={renderEvent}
        subject={`${kind}/${memberId}`}
        onEndReached={loadNextPage}
        footer={loadNextPage && request.status === 'loading' && <LoadingState cards={1} />}
        empty={
          events ? (
            <EmptyState
              icon="checkmark-done"
              tone="neutral"
              title={t('reports.list.empty')}
              hint={t('reports.list.emptyHint')}
              action={kind || memberId ? clearFiltersAction : undefined}
            />
          ) : (
            <ReportPlaceholder {...request} />
          )
        }
      />
    </Screen>
  );
}
