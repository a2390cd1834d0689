import { byDeadline, byOrder, type TaskChoices, taskProgress } from '@crewlark/core';
import { type ReactNode, useState } from 'react';
import { TaskCard } from '@/components/tasks/TaskCard';
import { Button, ListCard, Row, SectionHeader } from '@/components/ui';
import { useTranslation } from '@/i18n';
import { useNav } from '@/navigation';
import { useList, useRows } from '@/store';
import { ChecklistRow } from './ChecklistRow';
import { ChecklistSheet } from './ChecklistSheet';
import type { Spotlight } from './useSpotlight';

interface Props {
  taskId: string;
  choices: Partial<TaskChoices>;
  spotlight: Spotlight;
}

const addLook = { grow: true, size: 'small', variant: 'dashed' } as const;

/** A task's checklist and subtasks, or for those who may add them, a way to begin each. */
export function TaskParts({ taskId, choices, spotlight }: Props): ReactNode {
  const { t } = useTranslation();
  const checklist = useList('checklist', taskId).toSorted(byOrder);
  const subtasks = useList('subtasks', taskId).toSorted(byDeadline);
  const progress = useRows((rows) => taskProgress(rows, taskId));
  const [editing, setEditing] = useState(false);

  const edit = { label: t('tasks.checklist.edit'), onPress: () => setEditing(true) };
  const addSubtask = {
    label: t('tasks.detail.addSubtask'),
    ...useNav().link('TaskForm', { parentTaskId: taskId }),
  };
  const beginsChecklist = choices.editChecklist && checklist.length === 0;
  const beginsSubtasks = choices.addSubtask && subtasks.length === 0;

  return (
    <>
      {checklist.length > 0 && (
        <>
          <SectionHeader
            title={t('tasks.card.checklist')}
            note={t('tasks.detail.progress', { done: progress.ticked, total: progress.items })}
            action={choices.editChecklist ? edit : undefined}
          />
          <ListCard>
            {checklist.map((item) => (
              <ChecklistRow
                key={item.id}
                item={item}
                mayTick={!!choices.tick}
                spotlight={spotlight}
              />
            ))}
          </ListCard>
        </>
      )}
      {subtasks.length > 0 && (
        <SectionHeader
          title={t('tasks.card.subtasks')}
          note={t('tasks.detail.progress', {
            done: progress.subtasksDone,
            total: progress.subtasks,
          })}
          action={choices.addSubtask ? addSubtask : undefined}
        />
      )}
      {subtasks.map(({ id }) => (
        <TaskCard key={id} taskId={id} showAssignee hideOrigin />
      ))}
      {(beginsChecklist || beginsSubtasks) && (
        <Row wrap>
          {beginsChecklist && (
            <Button
              {...addLook}
              {...edit}
              icon="checkbox-outline"
              label={t('tasks.checklist.add')}
            />
          )}
          {beginsSubtasks && <Button {...addLook} {...addSubtask} icon="git-branch-outline" />}
        </Row>
      )}
      {editing && <ChecklistSheet taskId={taskId} onClose={() => setEditing(false)} />}
    </>
  );
}
