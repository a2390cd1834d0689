import { awaitsWork, byHappening, type Task } from '@crewlark/core';
import type { ReactNode } from 'react';
import { useMemberNames } from '@/components/people/members';
import { Banner } from '@/components/ui';
import { useTranslation } from '@/i18n';
import { useRow, useRows } from '@/store';

/** What to read before anything else: why the proof came back, or why the work has stopped. */
export function TaskAlerts({ task }: { task: Task }): ReactNode {
  const { t } = useTranslation();
  const names = useMemberNames();
  const reviewerId = useRow('verification', task.submissionId)?.reviewerId;
  const stuck = useRows((rows) =>
    task.stuckAt
      ? rows
          .list('activity', task.id)
          .filter(({ kind }) => kind === 'stuck')
          .sort(byHappening)
          .at(-1)
      : undefined,
  );
  return (
    <>
      {!!task.reviewComment && awaitsWork(task) && (
        <Banner
          tone="red"
          icon="close-circle"
          title={t('tasks.history.rejected', { name: names.short(reviewerId) })}
          message={task.reviewComment}
        />
      )}
      {stuck && (
        <Banner
          tone="amber"
          icon="hand-left"
          title={t('tasks.stuck.said', { name: names.short(stuck.createdBy) })}
          message={stuck.text ?? undefined}
        />
      )}
    </>
  );
}
