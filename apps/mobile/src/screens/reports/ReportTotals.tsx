import {
  countOutcomes,
  doneOutcomes,
  type ReportDay,
  type ReportRange,
  sumCounts,
} from '@crewlark/core';
import type { ReactNode } from 'react';
import { Row, StatCard } from '@/components/ui';
import { useFormat, useTranslation } from '@/i18n';
import { useNav } from '@/navigation';

interface Props {
  days: ReportDay[];
  range: ReportRange;
}

export function ReportTotals({ days, range }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const nav = useNav();
  const totals = sumCounts(days);
  const cards = [
    {
      kind: 'done',
      icon: 'checkmark-circle',
      tone: 'green',
      count: countOutcomes(totals, doneOutcomes),
    },
    { kind: 'late', icon: 'time', tone: 'amber', count: totals.late },
    { kind: 'overdue', icon: 'alert-circle', tone: 'red', count: totals.overdue },
  ] as const;

  return (
    <Row align="stretch">
      {cards.map(({ kind, icon, tone, count }) => (
        <StatCard
          key={kind}
          {...nav.link('ReportTasks', { ...range, kind })}
          icon={icon}
          tone={tone}
          compact={cards.some((card) => card.count >= 100)}
          value={format.number(count)}
          label={t(`reports.kinds.${kind}`)}
        />
      ))}
    </Row>
  );
}
