import { deleteRow, type Shift } from '@crewlark/core';
import type { ReactNode } from 'react';
import { useCommit } from '@/components/changes/useCommit';
import { useMemberNames } from '@/components/people/members';
import { dotted, shiftWhen } from '@/components/shifts/wording';
import { MenuButton, useConfirm } from '@/components/ui';
import { useFormat, useTranslation } from '@/i18n';
import { useNav } from '@/navigation';

export function ShiftMenu({
  shift,
  onReassign,
}: {
  shift: Shift;
  onReassign?: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const nav = useNav();
  const commit = useCommit();
  const confirm = useConfirm();
  const names = useMemberNames();
  const { id, memberId } = shift;

  async function remove(): Promise<void> {
    const sure = await confirm({
      danger: true,
      title: t('shifts.detail.deleteTitle'),
      message: dotted(names.full(memberId), shiftWhen(format, shift)),
      confirmLabel: t('shifts.detail.delete'),
    });
    if (!sure) return;
    nav.back();
    commit(deleteRow('shift', id), { done: t('shifts.detail.deleted') });
  }

  return (
    <MenuButton
      title={t('nav.titles.Shift')}
      items={[
        {
          label: t('shifts.form.edit'),
          icon: 'create-outline',
          onPress: () => nav.open('ShiftForm', { id }),
        },
        onReassign && {
          label: t('shifts.cover.reassign'),
          icon: 'swap-horizontal',
          onPress: onReassign,
        },
        {
          label: t('shifts.detail.addAnother'),
          icon: 'add',
          onPress: () => nav.open('ShiftForm', { memberId, day: format.dayOf(shift.startAt) }),
        },
        { label: t('shifts.detail.delete'), icon: 'trash-outline', danger: true, onPress: remove },
      ]}
    />
  );
}
