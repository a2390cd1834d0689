import type { Task } from '@crewlark/core';
import { type ReactNode, useCallback } from 'react';
import { TaskCard } from '@/components/tasks/TaskCard';
import { Fab, IconButton, Screen, SectionedList, TextButton } from '@/components/ui';
import { useTranslation } from '@/i18n';
import { type ScreenProps, useNav } from '@/navigation';
import { useTaskChanges } from './changing/useTaskChanges';
import { NoTasks } from './list/NoTasks';
import { PickedActions } from './list/PickedActions';
import { TaskFilters } from './list/TaskFilters';
import { useNewTaskLink } from './list/useNewTaskLink';
import { usePicking } from './list/usePicking';
import { useTaskFilter } from './list/useTaskFilter';
import { useTaskSections } from './list/useTaskSections';

export function TasksScreen({ params, setParams }: ScreenProps<'Tasks'>): ReactNode {
  const { t } = useTranslation();
  const nav = useNav();
  const filter = useTaskFilter(params);
  const newTaskLink = useNewTaskLink(filter);
  const sections = useTaskSections(filter);
  const { pickedIds, picked, begin, toggle, pickAll, end } = usePicking(sections);
  const changes = useTaskChanges(picked, end);

  const renderTask = useCallback(
    ({ id }: Task) => (
      <TaskCard
        taskId={id}
        showAssignee={filter.scope !== 'mine'}
        selected={pickedIds ? pickedIds.has(id) : id === params.selected}
        picking={!!pickedIds}
        onPick={toggle}
      />
    ),
    [filter.scope, pickedIds, params.selected, toggle],
  );

  const frame = pickedIds
    ? {
        title: t('tasks.several.picked', { count: picked.length }),
        exit: { kind: 'close', onPress: end } as const,
        actions: <TextButton label={t('tasks.several.pickAll')} onPress={pickAll} />,
        footer: <PickedActions changes={changes} disabled={picked.length === 0} />,
      }
    : {
        title: t('tasks.title'),
        actions: (
          <>
            {sections.length > 0 && (
              <IconButton
                icon="checkmark-circle-outline"
                label={t('tasks.several.pick')}
                onPress={begin}
              />
            )}
            <IconButton icon="search-outline" label={t('common.search')} {...nav.link('Search')} />
          </>
        ),
        fab: <Fab label={t('tasks.list.add')} {...newTaskLink} />,
      };

  return (
    <Screen {...frame} body="list" toolbar={<TaskFilters filter={filter} onChange={setParams} />}>
      <SectionedList
        subject={JSON.stringify(filter)}
        sections={sections}
        renderItem={renderTask}
        empty={<NoTasks filter={filter} onChange={setParams} />}
      />
      {changes.sheets}
    </Screen>
  );
}
