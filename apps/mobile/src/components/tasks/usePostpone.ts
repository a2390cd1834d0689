import { deadlineAfter, editRow, type Postponement, type Task } from '@crewlark/core';
import { useCallback } from 'react';
import { useCommit } from '@/components/changes/useCommit';
import { useFormat, useTranslation } from '@/i18n';
import { useReplica } from '@/store';

/** Postpones a task behind an Undo toast that names its new deadline. */
export function usePostpone(): (task: Task, postponement: Postponement) => void {
  const { t } = useTranslation();
  const format = useFormat();
  const { editor } = useReplica();
  const commit = useCommit();

  return useCallback(
    (task, postponement) => {
      const clock = { now: editor.now(), zone: format.timezone };
      const postponedTo = deadlineAfter(task, postponement, clock);
      commit(editRow('task', task.id, { postponedTo }), {
        done: t('tasks.changed.postponedTo', { to: format.deadline(postponedTo) }),
        undoable: true,
      });
    },
    [commit, editor, format, t],
  );
}
