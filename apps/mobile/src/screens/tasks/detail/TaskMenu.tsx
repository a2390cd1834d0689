import {
  createRow,
  deleteRow,
  editRow,
  type Task,
  type TaskChoices,
  templateFromTask,
} from '@crewlark/core';
import type { ReactNode } from 'react';
import { useCommit } from '@/components/changes/useCommit';
import { MenuButton, useConfirm } from '@/components/ui';
import { useFormat, useTranslation } from '@/i18n';
import { useNav } from '@/navigation';
import { useMay, useNewId, useReplica } from '@/store';
import type { TaskChanges } from '../changing/useTaskChanges';

interface Props {
  task: Task;
  choices: TaskChoices;
  changes: TaskChanges;
  /** Opens "I can't finish this". Without it, the item is hidden. */
  onReportStuck?: () => void;
}

export function TaskMenu({ task, choices, changes, onReportStuck }: Props): ReactNode {
  const { t } = useTranslation();
  const { timezone } = useFormat();
  const nav = useNav();
  const commit = useCommit();
  const confirm = useConfirm();
  const newId = useNewId();
  const replica = useReplica();
  const canSaveTemplate = useMay('template.manage');
  const { id, title } = task;

  function saveAsTemplate(): void {
    const template = templateFromTask(replica.rows, task, timezone);
    commit(createRow('template', newId(), template), { done: t('tasks.done.template') });
  }

  function unassignTask(): void {
    commit(editRow('task', id, { assigneeId: null }), { done: t('tasks.done.putBack') });
  }

  async function deleteTask(): Promise<void> {
    const confirmed = await confirm({
      title: t('tasks.remove.title', { title }),
      message: t('tasks.remove.message'),
      confirmLabel: t('tasks.remove.confirm'),
      icon: 'trash',
      danger: true,
    });
    if (!confirmed) return;
    const { status } = commit(deleteRow('task', id), { done: t('tasks.done.deleted') });
    if (status === 'applied') nav.back();
  }

  return (
    <MenuButton
      title={title}
      items={[
        choices.edit && {
          label: t('taskForm.heading.edit'),
          icon: 'create',
          onPress: () => nav.open('TaskForm', { id }),
        },
        choices.reassign && {
          label: t(task.assigneeId ? 'tasks.action.reassign' : 'tasks.action.assign'),
          icon: 'person',
          onPress: changes.reassign,
        },
        choices.postpone && {
          label: t('tasks.action.postpone'),
          icon: 'time',
          onPress: changes.postpone,
        },
        choices.skip && {
          label: t('tasks.action.skip'),
          icon: 'play-skip-forward',
          onPress: changes.skip,
        },
        choices.putBack && {
          label: t('tasks.action.putBack'),
          icon: 'arrow-undo',
          onPress: unassignTask,
        },
        onReportStuck && {
          label: t('tasks.stuck.title'),
          icon: 'hand-left',
          onPress: onReportStuck,
        },
        choices.duplicate && {
          label: t('tasks.action.duplicate'),
          icon: 'duplicate',
          onPress: () => nav.open('TaskForm', { copyOf: id }),
        },
        canSaveTemplate && {
          label: t('tasks.action.saveTemplate'),
          icon: 'copy',
          onPress: saveAsTemplate,
        },
        choices.cancel && {
          label: t('tasks.action.cancel'),
          icon: 'ban',
          danger: true,
          onPress: changes.cancel,
        },
        choices.delete && {
          label: t('tasks.remove.confirm'),
          icon: 'trash',
          danger: true,
          onPress: deleteTask,
        },
      ]}
    />
  );
}
