import { editRow, type Group } from '@crewlark/core';
import type { ReactNode } from 'react';
import { useCommit } from '@/components/changes/useCommit';
import { useActiveMembers } from '@/components/people/members';
import { Avatar, MultiOptionSheet } from '@/components/ui';
import { useTranslation } from '@/i18n';

export function MemberPicker({ group, onClose }: { group: Group; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const commit = useCommit();
  const members = useActiveMembers();

  // One person at a time, so that two managers' changes add up rather than replace each other.
  function updateMembers(memberIds: string[]): void {
    const addMember = memberIds.find((id) => !group.memberIds.includes(id));
    const removeMember = group.memberIds.find((id) => !memberIds.includes(id));
    commit(editRow('group', group.id, { addMember, removeMember }));
  }

  return (
    <MultiOptionSheet
      open
      onClose={onClose}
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
  );
}
