import { confirmShift, type Shift } from '@crewlark/core';
import type { ReactNode } from 'react';
import { useCommit } from '@/components/changes/useCommit';
import { Button } from '@/components/ui';
import { useTranslation } from '@/i18n';

export function ConfirmWeekButton({ shifts }: { shifts: Shift[] }): ReactNode {
  const { t } = useTranslation();
  const commit = useCommit();
  const count = shifts.length;

  // A change for each, so that one shift that has moved meanwhile does not undo the rest.
  function confirmAll(): void {
    const done = t('shifts.week.confirmed', { count });
    for (const shift of shifts) commit(confirmShift(shift), { done });
  }

  return (
    <Button icon="checkmark" label={t('shifts.week.confirm', { count })} onPress={confirmAll} />
  );
}
