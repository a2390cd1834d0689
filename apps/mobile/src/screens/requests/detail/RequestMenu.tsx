import { type ClientRequest, deleteRow, editRow, isOpen } from '@crewlark/core';
import { type ReactNode, useState } from 'react';
import { useCommit } from '@/components/changes/useCommit';
import { MenuButton, useConfirm } from '@/components/ui';
import { useTranslation } from '@/i18n';
import { useNav } from '@/navigation';
import { type LinkedTasksChoice, LinkedTasksSheet, type RequestAction } from './LinkedTasksSheet';

interface Props {
  request: ClientRequest;
  openTaskCount: number;
}

export function RequestMenu({ request, openTaskCount }: Props): ReactNode {
  const { t } = useTranslation();
  const nav = useNav();
  const commit = useCommit();
  const confirm = useConfirm();
  const [pendingAction, setPendingAction] = useState<RequestAction>();
  const { id } = request;

  function commitAction(action: RequestAction, linkedTasks?: LinkedTasksChoice): void {
    setPendingAction(undefined);
    const step =
      action === 'delete'
        ? deleteRow('clientRequest', id, { linkedTasks })
        : editRow('clientRequest', id, { status: 'cancelled', linkedTasks });
    const { status } = commit(step, { done: t(`requests.${action}.done`), undoable: true });
    if (status === 'applied' && action === 'delete') nav.back();
  }

  function cancelRequest(): void {
    if (openTaskCount > 0) setPendingAction('cancel');
    else commitAction('cancel');
  }

  async function deleteRequest(): Promise<void> {
    if (openTaskCount > 0) return setPendingAction('delete');
    const confirmed = await confirm({
      title: t('requests.delete.title'),
      message: t('requests.delete.message'),
      confirmLabel: t('requests.delete.action'),
      cancelLabel: t('requests.ending.keep'),
      icon: 'trash',
      danger: true,
    });
    if (confirmed) commitAction('delete');
  }

  return (
    <>
      <MenuButton
        title={request.clientName}
        items={[
          {
            label: t('requests.form.edit'),
            icon: 'create',
            onPress: () => nav.open('RequestForm', { id }),
          },
          isOpen(request) && {
            label: t('requests.cancel.action'),
            icon: 'ban',
            danger: true,
            onPress: cancelRequest,
          },
          {
            label: t('requests.delete.action'),
            icon: 'trash',
            danger: true,
            onPress: deleteRequest,
          },
        ]}
      />
      {pendingAction && (
        <LinkedTasksSheet
          action={pendingAction}
          openTaskCount={openTaskCount}
          onSelect={(choice) => commitAction(pendingAction, choice)}
          onClose={() => setPendingAction(undefined)}
        />
      )}
    </>
  );
}
