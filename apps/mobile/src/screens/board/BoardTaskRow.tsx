import { awaitsWork, isOverdue, type Task, type TaskStatus } from '@crewlark/core';
import { memo, type ReactNode } from 'react';
import { taskStatusTones } from '@/components/tasks/TaskStatusPill';
import { Icon, type IconName, ListRow, Text } from '@/components/ui';
import { joinDetails, useFormat, useNow, useTranslation } from '@/i18n';
import { useNav } from '@/navigation';

const STATUS_ICONS: Record<TaskStatus, IconName> = {
  todo: 'ellipse-outline',
  in_progress: 'play-circle',
  review: 'camera',
  rejected: 'close-circle',
  done: 'checkmark-circle',
  cancelled: 'ban',
};

export const BoardTaskRow = memo(function BoardTaskRow({ task }: { task: Task }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const nav = useNav();
  const now = useNow();
  const { status, deadline, finishedAt } = task;

  function formatWarning(): string | undefined {
    if (task.stuckAt) return t('today.attention.stuck');
    return deadline && isOverdue(task, now) ? format.late(deadline, now) : undefined;
  }

  function formatTime(): string | null {
    if (awaitsWork(task)) return deadline && format.deadline(deadline);
    return finishedAt && format.moment(finishedAt);
  }

  const statusLabel = t(`tasks.status.${status}`);
  const warning = formatWarning();
  return (
    <ListRow
      {...nav.link('Task', { id: task.id })}
      leading={<Icon name={STATUS_ICONS[status]} size={24} color={taskStatusTones[status]} />}
      title={task.title}
      subtitle={
        warning ? (
          <>
            {`${statusLabel} · `}
            <Text variant="caption" weight="medium" color="red">
              {warning}
            </Text>
          </>
        ) : (
          joinDetails(statusLabel, formatTime())
        )
      }
      lines={2}
      chevron={false}
    />
  );
});
