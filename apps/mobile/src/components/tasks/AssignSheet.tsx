import { editRow, type Task } from '@crewlark/core';
import type { ReactNode } from 'react';
import { useCommit } from '@/components/changes/useCommit';
import { AssigneePicker } from '@/components/people/AssigneePicker';
import { useMemberNames } from '@/components/people/members';
import { useTranslation } from '@/i18n';

/** Assigns the unassigned `task` to the selected member, with Undo. */
export function AssignSheet({ task, onClose }: { task: Task; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const commit = useCommit();
  const names = useMemberNames();

  function assignTask(assigneeId: string | null): void {
    if (!assigneeId) return;
    const done = t('tasks.changed.assigned', { count: 1, to: names.short(assigneeId) });
    commit(editRow('task', task.id, { assigneeId }), { done, undoable: true });
  }

  return (
    <AssigneePicker
      open
      title={task.title}
      value={null}
      deadline={task.deadline}
      groupId={task.groupId}
      onChange={assignTask}
      onClose={onClose}
    />
  );
}
