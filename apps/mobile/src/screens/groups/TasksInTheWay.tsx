import { byDeadline, type Group, type Task } from '@crewlark/core';
import type { ReactNode } from 'react';
import { MemberAvatar } from '@/components/people/MemberAvatar';
import { useMemberNames } from '@/components/people/members';
import { Button, ListCard, ListRow, type Press, Sheet } from '@/components/ui';
import { joinDetails, useFormat, useTranslation } from '@/i18n';
import { useNav } from '@/navigation';

const MOST_NAMED = 20;

interface Props {
  group: Group;
  tasks: readonly Task[];
  onClose: () => void;
}

/** Why a group cannot be deleted yet. */
export function TasksInTheWay({ group, tasks, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const nav = useNav();
  const names = useMemberNames();

  const leaving = (link: Press): Press => ({
    ...link,
    onPress(event) {
      onClose();
      link.onPress(event);
    },
  });

  return (
    <Sheet
      open
      onClose={onClose}
      title={t('groups.inTheWay.title', { name: group.name, count: tasks.length })}
      subtitle={t('groups.inTheWay.hint')}
      footer={
        <Button
          {...leaving(nav.link('Tasks', { scope: 'all', groupId: group.id }))}
          variant="tinted"
          label={t('groups.inTheWay.seeAll')}
        />
      }
    >
      <ListCard>
        {[...tasks]
          .sort(byDeadline)
          .slice(0, MOST_NAMED)
          .map(({ id, title, assigneeId, deadline }) => (
            <ListRow
              key={id}
              {...leaving(nav.link('Task', { id }))}
              leading={<MemberAvatar memberId={assigneeId} />}
              title={title}
              subtitle={joinDetails(names.short(assigneeId), deadline && format.deadline(deadline))}
            />
          ))}
      </ListCard>
    </Sheet>
  );
}
