import { deleteRow, type Group } from '@crewlark/core';
import { type ReactNode, useState } from 'react';
import { useCommit } from '@/components/changes/useCommit';
import { Button, EmptyState, MenuButton, Screen, useConfirm } from '@/components/ui';
import { useTranslation } from '@/i18n';
import { type ScreenProps, useNav } from '@/navigation';
import { useMay, useRow } from '@/store';
import { GroupMembers } from './GroupMembers';
import { GroupSheet } from './GroupSheet';
import { GroupTasks } from './GroupTasks';
import { TasksInTheWay } from './TasksInTheWay';
import { useOpenTasks } from './useOpenTasks';

export function GroupScreen({ params }: ScreenProps<'Group'>): ReactNode {
  const { t } = useTranslation();
  const group = useRow('group', params.id);
  if (group) return <GroupDetail group={group} />;
  return (
    <Screen title={t('nav.titles.Group')}>
      <EmptyState
        icon="albums"
        tone="neutral"
        title={t('groups.gone.title')}
        hint={t('groups.gone.hint')}
      />
    </Screen>
  );
}

function GroupDetail({ group }: { group: Group }): ReactNode {
  const { t } = useTranslation();
  const nav = useNav();
  const commit = useCommit();
  const confirm = useConfirm();
  const canManage = useMay('group.manage');
  const tasks = useOpenTasks(group);
  const [sheet, setSheet] = useState<'rename' | 'openTasks'>();
  const closeSheet = (): void => setSheet(undefined);
  const { id, name } = group;

  async function deleteGroup(): Promise<void> {
    if (tasks?.length) return setSheet('openTasks');
    const confirmed = await confirm({
      title: t('groups.remove.title', { name }),
      message: t('groups.remove.message'),
      confirmLabel: t('groups.remove.action'),
      icon: 'trash',
      danger: true,
    });
    if (!confirmed) return;
    const { status } = commit(deleteRow('group', id), { done: t('groups.deleted') });
    if (status === 'applied') nav.back();
  }

  return (
    <Screen
      title={name}
      footer={
        canManage && (
          <Button
            icon="add"
            label={t('tasks.list.add')}
            onPress={() => nav.open('TaskForm', { draft: { groupId: id } })}
          />
        )
      }
      actions={
        canManage && (
          <MenuButton
            title={name}
            items={[
              { label: t('groups.rename'), icon: 'create', onPress: () => setSheet('rename') },
              {
                label: t('groups.remove.action'),
                icon: 'trash',
                danger: true,
                onPress: deleteGroup,
              },
            ]}
          />
        )
      }
    >
      <GroupMembers group={group} />
      {tasks && <GroupTasks groupId={id} tasks={tasks} />}
      {sheet === 'rename' && <GroupSheet group={group} onClose={closeSheet} />}
      {sheet === 'openTasks' && tasks && (
        <TasksInTheWay group={group} tasks={tasks} onClose={closeSheet} />
      )}
    </Screen>
  );
}
