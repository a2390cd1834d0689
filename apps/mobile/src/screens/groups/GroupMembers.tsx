import { editRow, type Group } from '@crewlark/core';
import { type ReactNode, useState } from 'react';
import { useCommit } from '@/components/changes/useCommit';
import { useActiveMembers } from '@/components/people/members';
import {
  Avatar,
  Button,
  EmptyState,
  ListCard,
  ListRow,
  MultiOptionSheet,
  Pill,
  SectionHeader,
} from '@/components/ui';
import { useTranslation } from '@/i18n';
import { useNav } from '@/navigation';
import { useMe } from '@/store';

export function GroupMembers({ group }: { group: Group }): ReactNode {
  const { t } = useTranslation();
  const nav = useNav();
  const me = useMe();
  const members = useActiveMembers().filter(({ id }) => group.memberIds.includes(id));
  return (
    <>
      <SectionHeader title={t('groups.members')} count={members.length} />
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
    </>
  );
}

export function ChooseMembers({ group }: { group: Group }): ReactNode {
  const { t } = useTranslation();
  const commit = useCommit();
  const members = useActiveMembers();
  const [open, setOpen] = useState(false);

  // One person at a time, so that two managers' changes add up rather than replace each other.
  function updateMembers(memberIds: string[]): void {
    const addMember = memberIds.find((id) => !group.memberIds.includes(id));
    const removeMember = group.memberIds.find((id) => !memberIds.includes(id));
    commit(editRow('group', group.id, { addMember, removeMember }));
  }

  return (
    <>
      <Button grow variant="secondary" label={t('groups.choose')} onPress={() => setOpen(true)} />
      <MultiOptionSheet
        open={open}
        onClose={() => setOpen(false)}
        label={t('groups.membersOf', { name: group.name })}
        options={members.map(({ id, displayName, role }) => ({
          value: id,
          label: displayName,
          hint: t(`common.roles.${role}`),
          leading: <Avatar name={displayName} />,
        }))}
        values={group.memberIds}
        onChange={updateMembers}
      />
    </>
  );
}
