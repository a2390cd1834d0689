import type { ReportRange, ReportSummary } from '@crewlark/core';
import { memo, type ReactNode } from 'react';
import { EmptyState, Meta, Screen, useWide } from '@/components/ui';
import { useFormat, useTranslation } from '@/i18n';
import type { ScreenProps } from '@/navigation';
import { useReportSummary } from '@/store/remote/reports';
import { DailyChart } from './charts/DailyChart';
import { MemberCharts } from './charts/MemberCharts';
import { ExportButton } from './ExportButton';
import { RangePicker } from './RangePicker';
import { ReportTotals } from './ReportTotals';
import { ReportPlaceholder, StaleReportBanner } from './requestStates';
import { useReportRange } from './useReportRange';

export function ReportsScreen({ params, setParams }: ScreenProps<'Reports'>): ReactNode {
  const { t } = useTranslation();
  const isWide = useWide();
  const range = useReportRange(params);
  const { summary, ...request } = useReportSummary(range);
  const exportButton = <ExportButton range={range} disabled={request.status === 'offline'} />;

  return (
    <Screen
      title={t('reports.title')}
      width="full"
      actions={isWide && exportButton}
      toolbar={<RangePicker range={range} onChange={setParams} />}
      footer={!isWide && exportButton}
    >
      {summary ? (
        <>
          <StaleReportBanner {...request} />
          <ReportContent summary={summary} range={range} />
        </>
      ) : (
        <ReportPlaceholder {...request} />
      )}
    </Screen>
  );
}

interface ContentProps {
  summary: ReportSummary;
  range: ReportRange;
}

const ReportContent = memo(function ReportContent({ summary, range }: ContentProps): ReactNode {
  const { t } = useTranslation();
  const { zoneNote } = useFormat();
  if (summary.members.length === 0) {
    return (
      <EmptyState
        icon="stats-chart"
        title={t('reports.empty.title')}
        hint={t('reports.empty.hint')}
      />
    );
  }
  return (
    <>
      <ReportTotals days={summary.days} range={range} />
      <DailyChart days={summary.days} />
      <MemberCharts members={summary.members} range={range} />
      {!!zoneNote && <Meta icon="globe-outline" text={zoneNote} />}
    </>
  );
});
