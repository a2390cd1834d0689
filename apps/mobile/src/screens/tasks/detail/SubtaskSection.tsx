import { byDeadline, taskProgress } from '@crewlark/core';
import type { ReactNode } from 'react';
import { TaskCard } from '@/components/tasks/TaskCard';
import { SectionHeader } from '@/components/ui';
import { useTranslation } from '@/i18n';
import { useNav } from '@/navigation';
import { useList, useRows } from '@/store';

export function SubtaskSection({ taskId, mayAdd }: { taskId: string; mayAdd: boolean }): ReactNode {
  const { t } = useTranslation();
  const nav = useNav();
  const subtasks = useList('subtasks', taskId).toSorted(byDeadline);
  const { subtasksDone: done, subtasks: total } = useRows((rows) => taskProgress(rows, taskId));
  if (subtasks.length === 0 && !mayAdd) return null;

  const add = {
    label: t('tasks.detail.addSubtask'),
    ...nav.link('TaskForm', { parentTaskId: taskId }),
  };
  return (
    <>
      <SectionHeader
        title={t('tasks.card.subtasks')}
        note={total > 0 ? t('tasks.detail.progress', { done, total }) : undefined}
        action={mayAdd ? add : undefined}
      />
      {subtasks.map(({ id }) => (
        <TaskCard key={id} taskId={id} showAssignee hideOrigin />
      ))}
    </>
  );
}
