import { byWorkLeft, NOBODY, type Task, type TaskFilter, tasksToTake } from '@crewlark/core';
import { type ReactNode, useMemo } from 'react';
import { TaskCard } from '@/components/tasks/TaskCard';
import { EmptyState, SectionHeader, Stack } from '@/components/ui';
import { useNow, useTranslation } from '@/i18n';
import { useNav } from '@/navigation';
import { useAll, useList, useMe } from '@/store';

interface SectionProps {
  maxCardCount: number;
}

interface Props extends SectionProps {
  title: string;
  tasks: Task[];
  /** The filter that shows all of `tasks` in the Tasks list. */
  filter: TaskFilter;
  children?: ReactNode;
}

function TaskSection({ title, tasks, maxCardCount, filter, children }: Props): ReactNode {
  const { t } = useTranslation();
  const seeAllAction = { label: t('common.seeAll'), ...useNav().link('Tasks', filter) };
  return (
    <Stack role="region" aria-label={title}>
      <SectionHeader
        title={title}
        {...(tasks.length > 0 && { count: tasks.length, action: seeAllAction })}
      />
      <Stack gap={8}>
        {tasks.slice(0, maxCardCount).map(({ id }) => (
          <TaskCard key={id} taskId={id} />
        ))}
        {children}
      </Stack>
    </Stack>
  );
}

export function MyTasks(props: SectionProps): ReactNode {
  const { t } = useTranslation();
  const nav = useNav();
  const memberId = useMe().id;
  const openTasks = useList('openMemberTasks', memberId);
  const tasks = useMemo(() => openTasks.toSorted(byWorkLeft), [openTasks]);
  const formLink = nav.link('TaskForm', { draft: { assigneeId: memberId } });
  return (
    <TaskSection {...props} tasks={tasks} title={t('today.mine.title')} filter={{ scope: 'mine' }}>
      {tasks.length === 0 && (
        <EmptyState
          compact
          icon="checkmark-done"
          tone="green"
          title={t('today.mine.none')}
          hint={t('today.mine.noneHint')}
          action={{ label: t('today.mine.add'), icon: 'add', ...formLink }}
        />
      )}
    </TaskSection>
  );
}

export function TasksToTake(props: SectionProps): ReactNode {
  const { t } = useTranslation();
  const allTasks = useAll('task');
  const groups = useAll('group');
  const memberId = useMe().id;
  const now = useNow();
  const tasks = useMemo(
    () => tasksToTake(allTasks, { memberId, groups, now }),
    [allTasks, memberId, groups, now],
  );
  if (tasks.length === 0) return null;
  const filter = { scope: 'group', assigneeId: NOBODY } as const;
  return <TaskSection {...props} tasks={tasks} title={t('today.toTake')} filter={filter} />;
}
