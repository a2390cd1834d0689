import { byUrgency, type ClientRequest, isOpen, requestProgress, type Task } from '@crewlark/core';
import { type ReactNode, useMemo } from 'react';
import { MissingRecord } from '@/components/records/MissingRecord';
import { TaskCard } from '@/components/tasks/TaskCard';
import { List, ProgressBar, Screen, SectionHeader, Stack, Text } from '@/components/ui';
import { useTranslation } from '@/i18n';
import type { ScreenProps } from '@/navigation';
import { useList, useMay, useRecord } from '@/store';
import { ClientHistoryLink } from './ClientHistoryLink';
import { LinkTasksButton } from './LinkTasksButton';
import { RequestFooter } from './RequestFooter';
import { RequestMenu } from './RequestMenu';
import { RequestSummary } from './RequestSummary';

export function RequestScreen({ params }: ScreenProps<'Request'>): ReactNode {
  const { t } = useTranslation();
  const lookup = useRecord('clientRequest', params.id);
  if (lookup.row) return <RequestDetail request={lookup.row} />;
  return (
    <Screen title={t('requests.one')}>
      <MissingRecord entity="clientRequest" lookup={lookup} />
    </Screen>
  );
}

const renderTask = ({ id }: Task): ReactNode => <TaskCard taskId={id} showAssignee hideOrigin />;

function RequestDetail({ request }: { request: ClientRequest }): ReactNode {
  const { t } = useTranslation();
  const manages = useMay('request.manage');
  const linked = useList('requestTasks', request.id);
  const tasks = useMemo(() => linked.toSorted(byUrgency), [linked]);
  const progress = requestProgress(linked);
  const { done, total } = progress;
  const editable = manages && isOpen(request);
  // An employee holds only some of the tasks, which say nothing of the whole.
  const note = manages && total > 0 ? t('requests.progress', { done, total }) : undefined;

  return (
    <Screen
      title={t('requests.one')}
      body="list"
      actions={manages && <RequestMenu request={request} openTaskCount={progress.open} />}
      footer={manages && <RequestFooter request={request} progress={progress} />}
    >
      <List
        items={tasks}
        renderItem={renderTask}
        header={
          <Stack>
            <RequestSummary request={request} />
            <Stack gap={4}>
              <SectionHeader title={t('requests.detail.tasks')} note={note} />
              {note !== undefined && <ProgressBar value={done / total} label={note} />}
            </Stack>
          </Stack>
        }
        empty={
          <Text color="quiet">
            {t(editable ? 'requests.detail.emptyHint' : 'requests.detail.noTasks')}
          </Text>
        }
        footer={
          <Stack gap={8}>
            {editable && (
              <LinkTasksButton requestId={request.id} hasOpenTasks={progress.open > 0} />
            )}
            {manages && <ClientHistoryLink request={request} />}
          </Stack>
        }
      />
    </Screen>
  );
}
