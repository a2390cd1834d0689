import { editRow, type Task } from '@crewlark/core';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { useCommit } from '@/components/changes/useCommit';
import { AssigneePicker } from '@/components/people/AssigneePicker';
import { useMemberNames } from '@/components/people/members';
import { Avatar, Button, ListCard, ListRow } from '@/components/ui';
import { useTranslation } from '@/i18n';
import { BoardTaskList } from './BoardTaskList';

export function UnassignedCard({ tasks }: { tasks: Task[] }): ReactNode {
  const { t } = useTranslation();
  const commit = useCommit();
  const names = useMemberNames();
  const [selectedTaskId, setSelectedTaskId] = useState<string>();
  const selectedTask = tasks.find(({ id }) => id === selectedTaskId);

  function assignTask(taskId: string, assigneeId: string | null): void {
    if (!assigneeId) return;
    const done = t('today.board.assigned', { name: names.short(assigneeId) });
    commit(editRow('task', taskId, { assigneeId }), { done, undoable: true });
  }

  const renderAssignButton = ({ id, title }: Task): ReactNode => (
    <Button
      variant="tinted"
      size="small"
      label={t('tasks.action.assign')}
      spokenLabel={t('today.board.assignTask', { title })}
      onPress={() => setSelectedTaskId(id)}
    />
  );

  return (
    <View role="group" aria-label={t('common.unassigned')}>
      <ListCard>
        <ListRow
          leading={<Avatar name={null} />}
          title={t('common.unassigned')}
          subtitle={t('today.board.unassigned', { count: tasks.length })}
        />
        <BoardTaskList tasks={tasks} renderAction={renderAssignButton} />
      </ListCard>
      {selectedTask && (
        <AssigneePicker
          open
          value={null}
          deadline={selectedTask.deadline}
          groupId={selectedTask.groupId}
          onChange={(assigneeId) => assignTask(selectedTask.id, assigneeId)}
          onClose={() => setSelectedTaskId(undefined)}
        />
      )}
    </View>
  );
}
