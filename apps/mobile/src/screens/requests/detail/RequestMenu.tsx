import { type ClientRequest, deleteRow, editRow, type Input, isOpen } from '@crewlark/core';
import { type ReactNode, useState } from 'react';
import { useCommit } from '@/components/changes/useCommit';
import { Button, ListCard, ListRow, MenuButton, Sheet, Text, useConfirm } from '@/components/ui';
import { useTranslation } from '@/i18n';
import { useNav } from '@/navigation';

type Ending = 'cancel' | 'delete';

export function RequestMenu({
  request,
  openTasks: count,
}: {
  request: ClientRequest;
  openTasks: number;
}): ReactNode {
  const { t } = useTranslation();
  const nav = useNav();
  const commit = useCommit();
  const confirm = useConfirm();
  const [asking, setAsking] = useState<Ending>();
  const { id } = request;

  function end(ending: Ending, linkedTasks?: Input<'clientRequest'>['linkedTasks']): void {
    setAsking(undefined);
    const step =
      ending === 'delete'
        ? deleteRow('clientRequest', id, { linkedTasks })
        : editRow('clientRequest', id, { status: 'cancelled', linkedTasks });
    const { status } = commit(step, { done: t(`requests.${ending}.done`), undoable: true });
    if (status === 'applied' && ending === 'delete') nav.back();
  }

  async function ask(ending: Ending): Promise<void> {
    if (count > 0) return setAsking(ending);
    const sure = await confirm({
      title: t(`requests.${ending}.title`),
      message: t(`requests.${ending}.message`),
      confirmLabel: t(`requests.${ending}.action`),
      cancelLabel: t('requests.ending.keep'),
      danger: true,
    });
    if (sure) end(ending);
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
            icon: 'close-circle',
            danger: true,
            onPress: () => void ask('cancel'),
          },
          {
            label: t('requests.delete.action'),
            icon: 'trash',
            danger: true,
            onPress: () => void ask('delete'),
          },
        ]}
      />
      {asking && (
        <Sheet
          open
          title={t(`requests.${asking}.title`)}
          subtitle={t(`requests.${asking}.message`)}
          onClose={() => setAsking(undefined)}
          footer={
            <Button
              variant="secondary"
              label={t('requests.ending.keep')}
              onPress={() => setAsking(undefined)}
            />
          }
        >
          <Text variant="label">{t('requests.ending.question', { count })}</Text>
          <ListCard>
            <ListRow
              icon="unlink"
              title={t('requests.ending.unlink', { count })}
              subtitle={t('requests.ending.unlinkHint')}
              onPress={() => end(asking, 'unlink')}
            />
            <ListRow
              danger
              icon="close-circle"
              title={t('requests.ending.cancel', { count })}
              subtitle={t('requests.ending.cancelHint')}
              onPress={() => end(asking, 'cancel')}
            />
          </ListCard>
        </Sheet>
      )}
    </>
  );
}
