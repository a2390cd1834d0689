import {
  countOutcomes,
  getOnTimeRate,
  ratedOutcomes,
  type ReportMember,
  type ReportRange,
  sumCounts,
  taskOutcomes,
} from '@crewlark/core';
import type { ReactNode } from 'react';
import { Row, Stack, useWide } from '@/components/ui';
import { useFormat, useTranslation } from '@/i18n';
import { describeCounts } from './describeCounts';
import { MemberChart } from './MemberChart';

/** Keeps a single rejection from filling its bar. */
const MIN_REJECTION_SCALE = 5;

interface Props {
  members: ReportMember[];
  range: ReportRange;
}

export function MemberCharts(props: Props): ReactNode {
  const isWide = useWide();
  const Layout = isWide ? Row : Stack;
  return (
    <Layout gap={12} align="stretch">
      <Stack grow={isWide}>
        <OnTimeChart {...props} />
      </Stack>
      <Stack grow={isWide}>
        <RejectionsChart {...props} />
        <HoursChart {...props} />
      </Stack>
    </Layout>
  );
}

function OnTimeChart({ members, range }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const formatRate = (rate: number | null): string => (rate === null ? '–' : format.percent(rate));
  const sortedMembers = members
    .filter((member) => countOutcomes(member, taskOutcomes) > 0)
    .sort((a, b) => (getOnTimeRate(b) ?? -1) - (getOnTimeRate(a) ?? -1) || b.onTime - a.onTime);
  return (
    <MemberChart
      title={t('reports.onTime.title')}
      totalText={t('reports.team', { value: formatRate(getOnTimeRate(sumCounts(members))) })}
      emptyText={t('reports.chart.empty')}
      series={ratedOutcomes}
      filter={range}
      rows={sortedMembers.map((member) => ({
        member,
        valueText: formatRate(getOnTimeRate(member)),
        caption: describeCounts(t, member),
        maxValue: countOutcomes(member, ratedOutcomes),
      }))}
    />
  );
}

function RejectionsChart({ members, range }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const maxValue = Math.max(MIN_REJECTION_SCALE, ...members.map((member) => member.rejected));
  const sortedMembers = members
    .filter((member) => member.rejected > 0)
    .sort((a, b) => b.rejected - a.rejected);
  return (
    <MemberChart
      title={t('reports.kinds.rejected')}
      totalText={t('reports.team', { value: format.number(sumCounts(members).rejected) })}
      emptyText={t('reports.rejections.empty')}
      series={['rejected']}
      filter={{ ...range, kind: 'rejected' }}
      rows={sortedMembers.map((member) => ({
        member,
        valueText: format.number(member.rejected),
        maxValue,
      }))}
    />
  );
}

function HoursChart({ members, range }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const maxValue = Math.max(...members.map((member) => member.plannedMs));
  const totalMs = members.reduce((total, member) => total + member.plannedMs, 0);
  const sortedMembers = members
    .filter((member) => member.plannedMs > 0)
    .sort((a, b) => b.plannedMs - a.plannedMs);
  return (
    <MemberChart
      title={t('reports.hours.title')}
      totalText={t('reports.team', { value: format.hours(totalMs) })}
      emptyText={t('reports.hours.empty')}
      series={['plannedMs']}
      filter={range}
      rows={sortedMembers.map((member) => ({
        member,
        valueText: format.hours(member.plannedMs),
        maxValue,
      }))}
    />
  );
}
