import { deleteRow, type Shift } from '@crewlark/core';
import type { ReactNode } from 'react';
import { useCommit } from '@/components/changes/useCommit';
import { MenuButton } from '@/components/ui';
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
  const { id, memberId } = shift;

  function deleteShift(): void {
    nav.back();
    commit(deleteRow('shift', id), { done: t('shifts.detail.deleted'), undoable: true });
  }

  return (
    <MenuButton
      title={t('nav.titles.Shift')}
      items={[
        {
          label: t('shifts.form.edit'),
          icon: 'create',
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
        {
          label: t('shifts.detail.delete'),
          icon: 'trash',
          danger: true,
          onPress: deleteShift,
        },
      ]}
    />
  );
}
