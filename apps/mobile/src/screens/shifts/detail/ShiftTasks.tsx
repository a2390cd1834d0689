import { type Shift, tasksDueDuring } from '@crewlark/core';
import type { ReactNode } from 'react';
import { TaskCard } from '@/components/tasks/TaskCard';
import { SectionHeader } from '@/components/ui';
import { useFormat, useTranslation } from '@/i18n';
import { useNav } from '@/navigation';
import { useMe, useRows } from '@/store';

const MAX_VISIBLE_TASKS = 5;

/** The open tasks that the shift's member has due during it. */
export function ShiftTasks({ shift }: { shift: Shift }): ReactNode {
  const { t } = useTranslation();
  const { timezone } = useFormat();
  const nav = useNav();
  const isOwnShift = useMe().id === shift.memberId;
  const tasks = useRows((rows) => tasksDueDuring(rows, shift, timezone));
  if (tasks.length === 0) return null;

  const seeAllAction = {
    label: t('common.seeAll'),
    ...nav.link(
      'Tasks',
      isOwnShift ? { scope: 'mine' } : { scope: 'all', assigneeId: shift.memberId },
    ),
  };
  return (
    <>
      <SectionHeader
        title={t('shifts.detail.tasksDue')}
        count={tasks.length}
        action={tasks.length > MAX_VISIBLE_TASKS ? seeAllAction : undefined}
      />
      {tasks.slice(0, MAX_VISIBLE_TASKS).map(({ id }) => (
        <TaskCard key={id} taskId={id} />
      ))}
    </>
  );
}
