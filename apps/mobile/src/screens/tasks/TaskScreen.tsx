import { type Task, taskChoices } from '@crewlark/core';
import type { ReactNode } from 'react';
import { ProofSection } from '@/components/proof/ProofSection';
import { useProofWaiting } from '@/components/proof/useProofWaiting';
import { MissingRecord } from '@/components/records/MissingRecord';
import { Screen, Text } from '@/components/ui';
import { useTranslation } from '@/i18n';
import type { ScreenProps } from '@/navigation';
import { useMe, useRecord, useRows } from '@/store';
import { ActivitySection } from './activity/ActivitySection';
import { useTaskChanges } from './changing/useTaskChanges';
import { StageBar } from './detail/StageBar';
import { TaskAlerts } from './detail/TaskAlerts';
import { TaskFactsCard } from './detail/TaskFactsCard';
import { TaskFooter } from './detail/TaskFooter';
import { TaskHeading } from './detail/TaskHeading';
import { TaskMenu } from './detail/TaskMenu';
import { TaskOutcome } from './detail/TaskOutcome';
import { TaskParts } from './detail/TaskParts';
import { useMoves } from './detail/useMoves';
import { useSpotlight } from './detail/useSpotlight';

export function TaskScreen({ params }: ScreenProps<'Task'>): ReactNode {
  const { t } = useTranslation();
  const lookup = useRecord('task', params.id);
  if (lookup.row) return <TaskDetail key={params.id} task={lookup.row} />;
  return (
    <Screen title={t('tasks.detail.title')}>
      <MissingRecord entity="task" lookup={lookup} />
    </Screen>
  );
}

function TaskDetail({ task }: { task: Task }): ReactNode {
  const { t } = useTranslation();
  const me = useMe();
  const choices = useRows((rows) => taskChoices(rows, me, task));
  // Photos on their way leave the task as good as in review.
  const handedIn = useProofWaiting(task.id);
  const moves = useMoves(task);
  const changes = useTaskChanges([task]);
  const { scrollRef, spotlight } = useSpotlight();

  return (
    <Screen
      title={t(task.parentTaskId ? 'tasks.detail.subtask' : 'tasks.detail.title')}
      scrollRef={scrollRef}
      actions={<TaskMenu task={task} choices={choices} changes={changes} />}
      footer={
        moves.main &&
        !handedIn && (
          <TaskFooter {...{ task, choices, changes, moves }} onShowItem={spotlight.show} />
        )
      }
    >
      <TaskAlerts task={task} />
      <TaskHeading task={task} />
      <StageBar task={task} onMove={handedIn ? undefined : moves.make} />
      <TaskOutcome task={task} />
      <TaskFactsCard task={task} />
      {!!task.description && <Text selectable>{task.description}</Text>}
      <TaskParts taskId={task.id} choices={handedIn ? {} : choices} spotlight={spotlight} />
      <ProofSection taskId={task.id} />
      <ActivitySection taskId={task.id} maySayStuck={choices.sayStuck && !handedIn} />
      {changes.sheets}
    </Screen>
  );
}
