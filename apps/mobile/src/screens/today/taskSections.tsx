import { NOBODY, type TaskFilter } from '@crewlark/core';
import type { ReactNode } from 'react';
import { TaskCard } from '@/components/tasks/TaskCard';
import { EmptyState, SectionHeader, Stack } from '@/components/ui';
import { useTranslation } from '@/i18n';
import { useNav } from '@/navigation';
import { type Excerpt, useMyTasks, useTasksToTake } from './useOwnWork';

interface Props extends Excerpt {
  title: string;
  /** Finds them all in the Tasks list. */
  filter: TaskFilter;
  children?: ReactNode;
}

function TaskSection({ title, shown, total, filter, children }: Props): ReactNode {
  const { t } = useTranslation();
  const seeAll = { label: t('common.seeAll'), ...useNav().link('Tasks', filter) };
  return (
    <Stack role="region" aria-label={title}>
      <SectionHeader title={title} {...(total > 0 && { count: total, action: seeAll })} />
      <Stack gap={8}>
        {shown.map(({ id }) => (
          <TaskCard key={id} taskId={id} />
        ))}
        {children}
      </Stack>
    </Stack>
  );
}

export function MyTasks(): ReactNode {
  const { t } = useTranslation();
  const nav = useNav();
  const tasks = useMyTasks();
  return (
    <TaskSection {...tasks} title={t('today.mine.title')} filter={{ scope: 'mine' }}>
      {tasks.total === 0 && (
        <EmptyState
          compact
          icon="checkmark-done"
          tone="green"
          title={t('today.mine.none')}
          hint={t('today.mine.noneHint')}
          action={{ label: t('today.mine.add'), ...nav.link('TaskForm') }}
        />
      )}
    </TaskSection>
  );
}

export function TasksToTake(): ReactNode {
  const { t } = useTranslation();
  const tasks = useTasksToTake();
  if (tasks.total === 0) return null;
  const filter = { scope: 'group', assigneeId: NOBODY } as const;
  return <TaskSection {...tasks} title={t('today.toTake')} filter={filter} />;
}
