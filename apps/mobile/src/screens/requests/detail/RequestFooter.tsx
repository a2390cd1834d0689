import {
  type ClientRequest,
  editRow,
  isOpen,
  type RequestProgress,
  type RequestStatus,
} from '@crewlark/core';
import type { ReactNode } from 'react';
import { useCommit } from '@/components/changes/useCommit';
import { Button } from '@/components/ui';
import { useTranslation } from '@/i18n';
import { useNav } from '@/navigation';

interface Props {
  request: ClientRequest;
  progress: RequestProgress;
}

/** What a manager does next: hand out work, close the request once it is done, or reopen it. */
export function RequestFooter({ request, progress }: Props): ReactNode {
  const { t } = useTranslation();
  const nav = useNav();
  const commit = useCommit();
  const setStatus = (status: RequestStatus, done: string): void =>
    void commit(editRow('clientRequest', request.id, { status }), {
      done,
      undoable: status === 'done',
    });

  if (!isOpen(request)) {
    return (
      <Button
        variant="secondary"
        icon="refresh"
        label={t('requests.detail.reopen')}
        onPress={() =>
          setStatus(progress.total > 0 ? 'in_progress' : 'new', t('requests.detail.reopened'))
        }
      />
    );
  }

  const finished = progress.open === 0 && progress.done > 0;
  const createTask = (
    <Button
      {...nav.link('TaskForm', { requestId: request.id })}
      variant={finished ? 'secondary' : 'primary'}
      icon="add"
      label={t('requests.detail.createTask')}
    />
  );
  return (
    <>
      {finished && createTask}
      {progress.open === 0 && (
        <Button
          variant={finished ? 'primary' : 'secondary'}
          icon="checkmark"
          label={t('requests.detail.markDone')}
          onPress={() => setStatus('done', t('requests.detail.markedDone'))}
        />
      )}
      {!finished && createTask}
    </>
  );
}
