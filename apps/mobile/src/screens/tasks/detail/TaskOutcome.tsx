import { payoutId, type Task } from '@crewlark/core';
import type { ReactNode } from 'react';
import { Banner } from '@/components/ui';
import { joinDetails, useFormat, useTranslation } from '@/i18n';
import { useRow } from '@/store';

/** How a closed task ended, and what it paid. */
export function TaskOutcome({ task }: { task: Task }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { closedAt, deadline, finishedAt, onTime } = task;
  const paid = useRow('pointsEntry', closedAt && payoutId(task.id))?.amount;
  if (!closedAt) return null;

  if (task.status === 'cancelled') {
    return (
      <Banner
        tone="neutral"
        icon="ban"
        title={t('tasks.status.cancelled')}
        message={format.dayAndTime(closedAt)}
      />
    );
  }
  const at = finishedAt ?? closedAt;
  const timing = deadline && (onTime ? t('tasks.card.onTime') : format.late(deadline, at));
  return (
    <Banner
      tone="green"
      title={t('tasks.detail.completed')}
      message={joinDetails(format.dayAndTime(at), timing)}
      note={
        paid
          ? t('tasks.detail.points', { count: Math.abs(paid), points: format.signed(paid) })
          : undefined
      }
    />
  );
}
