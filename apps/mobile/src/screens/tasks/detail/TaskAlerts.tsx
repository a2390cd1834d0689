import { awaitsWork, byHappening, editRow, type Task } from '@crewlark/core';
import type { ReactNode } from 'react';
import { useCommit } from '@/components/changes/useCommit';
import { useMemberNames } from '@/components/people/members';
import { Banner } from '@/components/ui';
import { useTranslation } from '@/i18n';
import { useRow, useRows } from '@/store';

/** Banners for the latest proof rejection and for an unresolved "I can't finish this". */
export function TaskAlerts({ task, mayResolve }: { task: Task; mayResolve: boolean }): ReactNode {
  const { t } = useTranslation();
  const names = useMemberNames();
  const commit = useCommit();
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
  const resolveAction = {
    label: t('tasks.stuck.resolve'),
    onPress: () =>
      commit(editRow('task', task.id, { resolveStuck: true }), {
        done: t('tasks.stuck.resolved'),
        undoable: true,
      }),
  };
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
          action={mayResolve ? resolveAction : undefined}
        />
      )}
    </>
  );
}
