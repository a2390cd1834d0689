import { byWorkLeft, type Task } from '@crewlark/core';
import type { ReactNode } from 'react';
import { TaskCard } from '@/components/tasks/TaskCard';
import { SectionHeader, Text } from '@/components/ui';
import { useTranslation } from '@/i18n';
import { useNav } from '@/navigation';

const MAX_CARD_COUNT = 5;

interface Props {
  groupId: string;
  /** The group's open tasks, in any order. */
  tasks: readonly Task[];
}

/** Shows the group's most urgent tasks and links to the full list. */
export function GroupTasks({ groupId, tasks }: Props): ReactNode {
  const { t } = useTranslation();
  const listLink = useNav().link('Tasks', { scope: 'group', groupId });
  const urgentTasks = tasks.toSorted(byWorkLeft).slice(0, MAX_CARD_COUNT);
  return (
    <>
      <SectionHeader
        title={t('groups.tasks')}
        count={tasks.length}
        action={tasks.length > 0 ? { label: t('common.seeAll'), ...listLink } : undefined}
      />
      {urgentTasks.map(({ id }) => (
        <TaskCard key={id} taskId={id} showAssignee />
      ))}
      {tasks.length === 0 && <Text color="quiet">{t('groups.noTasks')}</Text>}
    </>
  );
}
