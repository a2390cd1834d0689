import {
  countOutcomes,
  doneOutcomes,
  type ReportDay,
  type ReportRange,
  sumCounts,
} from '@crewlark/core';
import type { ReactNode } from 'react';
import { Card, Row, Text } from '@/components/ui';
import { useFormat, useTranslation } from '@/i18n';
import { useNav } from '@/navigation';

interface Props {
  days: ReportDay[];
  range: ReportRange;
}

/** Unlike `StatCard`, these cards have no icon, so that four digits fit on a small phone. */
export function ReportTotals({ days, range }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const nav = useNav();
  const totals = sumCounts(days);
  const cards = [
    { kind: 'done', tone: 'green', count: countOutcomes(totals, doneOutcomes) },
    { kind: 'late', tone: 'amber', count: totals.late },
    { kind: 'overdue', tone: 'red', count: totals.overdue },
  ] as const;

  return (
    <Row align="stretch">
      {cards.map(({ kind, tone, count }) => (
        <Card
          key={kind}
          {...nav.link('ReportTasks', { ...range, kind })}
          label={`${t(`reports.kinds.${kind}`)}: ${count}`}
          grow
          padding={12}
          gap={0}
        >
          <Text variant="title" color={count > 0 ? tone : 'quiet'} align="center">
            {format.number(count)}
          </Text>
          <Text variant="caption" color="quiet" align="center">
            {t(`reports.kinds.${kind}`)}
          </Text>
        </Card>
      ))}
    </Row>
  );
}
