import { deleteRow, type Group, isOverdue } from '@crewlark/core';
import { type ReactNode, useState } from 'react';
import { useCommit } from '@/components/changes/useCommit';
import {
  EmptyState,
  ListCard,
  ListRow,
  MenuButton,
  Pill,
  Screen,
  useConfirm,
} from '@/components/ui';
import { useNow, useTranslation } from '@/i18n';
import { type ScreenProps, useNav } from '@/navigation';
import { useMay, useRow } from '@/store';
import { GroupCap } from './GroupCap';
import { ChooseMembers, GroupMembers } from './GroupMembers';
import { GroupSheet } from './GroupSheet';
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
  const now = useNow();
  const commit = useCommit();
  const confirm = useConfirm();
  const manages = useMay('group.manage');
  const tasks = useOpenTasks(group);
  const [sheet, setSheet] = useState<'rename' | 'inTheWay'>();
  const close = (): void => setSheet(undefined);
  const { id, name } = group;
  const overdue = tasks?.filter((task) => isOverdue(task, now)).length ?? 0;

  async function remove(): Promise<void> {
    if (tasks?.length) return setSheet('inTheWay');
    const confirmed = await confirm({
      title: t('groups.remove.title', { name }),
      message: t('groups.remove.message'),
      confirmLabel: t('groups.remove.action'),
      danger: true,
    });
    if (!confirmed) return;
    const { status } = commit(deleteRow('group', id), { done: t('groups.deleted') });
    if (status === 'applied') nav.back();
  }

  return (
    <Screen
      title={name}
      footer={manages && <ChooseMembers group={group} />}
      actions={
        manages && (
          <MenuButton
            title={name}
            items={[
              { label: t('groups.rename'), icon: 'create', onPress: () => setSheet('rename') },
              { label: t('groups.remove.action'), icon: 'trash', danger: true, onPress: remove },
            ]}
          />
        )
      }
    >
      <GroupCap group={group} />
      {tasks && (
        <ListCard>
          <ListRow
            {...nav.link('Tasks', { scope: manages ? 'all' : 'group', groupId: id })}
            icon="checkbox"
            title={t('groups.tasks')}
            subtitle={t('groups.open', { count: tasks.length })}
            trailing={
              overdue > 0 && <Pill tone="red" label={t('groups.overdue', { count: overdue })} />
            }
          />
        </ListCard>
      )}
      <GroupMembers group={group} />
      {sheet === 'rename' && <GroupSheet group={group} onClose={close} />}
      {sheet === 'inTheWay' && tasks && (
        <TasksInTheWay group={group} tasks={tasks} onClose={close} />
      )}
    </Screen>
  );
}
