import type { Task } from '@crewlark/core';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { AssignSheet } from '@/components/tasks/AssignSheet';
import { Avatar, Button, ListCard, ListRow } from '@/components/ui';
import { useTranslation } from '@/i18n';
import { BoardTaskList } from './BoardTaskList';

export function UnassignedCard({ tasks }: { tasks: Task[] }): ReactNode {
  const { t } = useTranslation();
  const [selectedTaskId, setSelectedTaskId] = useState<string>();
  const selectedTask = tasks.find(({ id }) => id === selectedTaskId);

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
        <AssignSheet task={selectedTask} onClose={() => setSelectedTaskId(undefined)} />
      )}
    </View>
  );
}
