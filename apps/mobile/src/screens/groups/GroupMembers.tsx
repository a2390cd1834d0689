import type { Group } from '@crewlark/core';
import { type ReactNode, useState } from 'react';
import { useActiveMembers } from '@/components/people/members';
import { Avatar, EmptyState, ListCard, ListRow, Pill, SectionHeader } from '@/components/ui';
import { useTranslation } from '@/i18n';
import { useNav } from '@/navigation';
import { useMay, useMe } from '@/store';
import { MemberPicker } from './MemberPicker';

export function GroupMembers({ group }: { group: Group }): ReactNode {
  const { t } = useTranslation();
  const nav = useNav();
  const me = useMe();
  const members = useActiveMembers().filter(({ id }) => group.memberIds.includes(id));
  const canManage = useMay('group.manage');
  const [isPickerOpen, setPickerOpen] = useState(false);
  const chooseAction = { label: t('groups.choose'), onPress: () => setPickerOpen(true) };
  return (
    <>
      <SectionHeader
        title={t('groups.members')}
        count={members.length}
        action={canManage ? chooseAction : undefined}
      />
      {members.length === 0 ? (
        <EmptyState
          compact
          icon="people"
          title={t('groups.noMembers.title')}
          hint={t('groups.noMembers.hint')}
        />
      ) : (
        <ListCard>
          {members.map(({ id, displayName, role }) => (
            <ListRow
              key={id}
              {...nav.link('Member', { id })}
              leading={<Avatar name={displayName} />}
              title={displayName}
              subtitle={t(`common.roles.${role}`)}
              trailing={id === me.id && <Pill tone="blue" label={t('common.you')} />}
            />
          ))}
        </ListCard>
      )}
      {isPickerOpen && <MemberPicker group={group} onClose={() => setPickerOpen(false)} />}
    </>
  );
}
