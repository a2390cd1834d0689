import { editRow, type Invite, type Member, upcomingShifts } from '@crewlark/core';
import { type ReactNode, useState } from 'react';
import { useCommit } from '@/components/changes/useCommit';
import { useTransferOwnership } from '@/components/people/useTransferOwnership';
import { Button, MenuButton, Sheet, useConfirm } from '@/components/ui';
import { useNow, useTranslation } from '@/i18n';
import { useReplica } from '@/store';
import { RolePicker } from './RolePicker';

/** The owner's actions on another active member. */
export function MemberMenu({ member }: { member: Member }): ReactNode {
  const { id, displayName: name } = member;
  const { t } = useTranslation();
  const now = useNow();
  const commit = useCommit();
  const confirm = useConfirm();
  const replica = useReplica();
  const transferOwnership = useTransferOwnership();
  const [isRoleOpen, setRoleOpen] = useState(false);

  function changeRole(role: Invite['role']): void {
    setRoleOpen(false);
    if (role === member.role) return;
    commit(editRow('member', id, { role }), { done: t(`team.role.changed.${role}`, { name }) });
  }

  function describeDeactivation(): string {
    const taskCount = replica.rows.list('openMemberTasks', id).length;
    const shiftCount = upcomingShifts(replica.rows.all('shift'), id, now).filter(
      ({ startAt }) => startAt > now,
    ).length;
    const sentences = [
      t('team.deactivate.access'),
      taskCount > 0 && t('team.deactivate.tasks', { count: taskCount }),
      shiftCount > 0 && t('team.deactivate.shifts', { count: shiftCount }),
    ];
    return sentences.filter(Boolean).join(' ');
  }

  async function deactivateMember(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('team.deactivate.title', { name }),
      message: describeDeactivation(),
      confirmLabel: t('team.deactivate.action'),
      icon: 'person-remove',
      danger: true,
    });
    if (!isConfirmed) return;
    commit(editRow('member', id, { active: false }), { done: t('team.deactivate.done', { name }) });
  }

  return (
    <>
      <MenuButton
        title={name}
        items={[
          {
            label: t('team.role.change'),
            hint: t(`common.roles.${member.role}`),
            icon: 'briefcase',
            onPress: () => setRoleOpen(true),
          },
          {
            label: t('team.transfer.action'),
            hint: t('team.transfer.hint'),
            icon: 'key',
            onPress: () => transferOwnership(id),
          },
          {
            label: t('team.deactivate.action'),
            hint: t('team.deactivate.hint'),
            icon: 'person-remove',
            danger: true,
            onPress: deactivateMember,
          },
        ]}
      />
      <Sheet
        open={isRoleOpen}
        title={t('team.role.change')}
        subtitle={name}
        onClose={() => setRoleOpen(false)}
      >
        <RolePicker value={member.role} onChange={changeRole} />
      </Sheet>
    </>
  );
}

export function ReactivateButton({ member }: { member: Member }): ReactNode {
  const { t } = useTranslation();
  const commit = useCommit();
  const done = t('team.reactivate.done', { name: member.displayName });
  return (
    <Button
      icon="person-add"
      label={t('team.reactivate.action')}
      onPress={() => commit(editRow('member', member.id, { active: true }), { done })}
    />
  );
}
