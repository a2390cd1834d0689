import { summarizeTeamDay, type TeamDay } from '@crewlark/core';
import type { ReactNode } from 'react';
import { Card, Meta, ProgressBar, Row, Text } from '@/components/ui';
import { useNow, useTranslation } from '@/i18n';

export function DaySummary({ teamDay }: { teamDay: TeamDay }): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const { taskCount, finishedCount, inProgressCount, overdueCount } = summarizeTeamDay(
    teamDay,
    now,
  );
  if (taskCount === 0) return null;

  const title = t('today.board.summary', { finished: finishedCount, total: taskCount });
  return (
    <Card gap={8}>
      <Row wrap gap={4} justify="between">
        <Text variant="section">{title}</Text>
        <Row gap={12}>
          {inProgressCount > 0 && (
            <Meta
              icon="play-circle"
              color="blue"
              text={t('today.board.inProgress', { count: inProgressCount })}
            />
          )}
          {overdueCount > 0 && (
            <Meta
              icon="alert-circle"
              color="red"
              text={t('today.board.overdue', { count: overdueCount })}
            />
          )}
        </Row>
      </Row>
      <ProgressBar value={finishedCount / taskCount} label={title} />
    </Card>
  );
}
