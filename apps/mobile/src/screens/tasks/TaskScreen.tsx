import { getTaskChoices, type Task } from '@crewlark/core';
import { type ReactNode, useCallback, useState } from 'react';
import { ProofSection } from '@/components/proof/ProofSection';
import { useProofWaiting } from '@/components/proof/useProofWaiting';
import { MissingRecord } from '@/components/records/MissingRecord';
import { Deferred, Screen, Text } from '@/components/ui';
import { useNow, useTranslation } from '@/i18n';
import type { ScreenProps } from '@/navigation';
import { useMe, useRecord, useRows } from '@/store';
import { ActivitySection } from './activity/ActivitySection';
import { StuckSheet } from './activity/StuckSheet';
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
  const now = useNow();
  const choices = useRows((rows) => getTaskChoices(rows, me, task, now));
  // While its proof is queued for upload, the task is locked as if it were in review.
  const isUploading = useProofWaiting(task.id);
  const changes = useTaskChanges([task]);
  const moves = useMoves(task, changes.reassign);
  const { scrollRef, spotlight } = useSpotlight();
  const [isStuckSheetOpen, setStuckSheetOpen] = useState(false);
  const openStuckSheet = useCallback(() => setStuckSheetOpen(true), []);
  const onReportStuck = choices.sayStuck && !isUploading ? openStuckSheet : undefined;
  // A one-line request gives its task the same text as title and description.
  const hasDescription = !!task.description && task.description !== task.title;

  return (
    <Screen
      title={t(task.parentTaskId ? 'tasks.detail.subtask' : 'tasks.detail.title')}
      scrollRef={scrollRef}
      actions={
        <TaskMenu task={task} choices={choices} changes={changes} onReportStuck={onReportStuck} />
      }
      footer={
        moves.main &&
        !isUploading && (
          <TaskFooter {...{ task, choices, changes, moves }} onShowItem={spotlight.show} />
        )
      }
    >
      <TaskAlerts task={task} mayResolve={choices.resolveStuck} />
      <TaskHeading task={task} />
      <StageBar task={task} onMove={isUploading ? undefined : moves.make} />
      <TaskOutcome task={task} />
      <TaskFactsCard task={task} choices={choices} onReassign={changes.reassign} />
      {hasDescription && <Text selectable>{task.description}</Text>}
      <TaskParts taskId={task.id} choices={isUploading ? {} : choices} spotlight={spotlight} />
      <Deferred>
        <ProofSection taskId={task.id} />
        <ActivitySection taskId={task.id} onReportStuck={onReportStuck} />
        {onReportStuck && (
          <StuckSheet
            taskId={task.id}
            open={isStuckSheetOpen}
            onClose={() => setStuckSheetOpen(false)}
          />
        )}
        {changes.sheets}
      </Deferred>
    </Screen>
  );
}
