import { editRow, findOverlap, type Shift } from '@crewlark/core';
import type { ReactNode } from 'react';
import { useCommit } from '@/components/changes/useCommit';
import { shiftTimes } from '@/components/shifts/wording';
import { Button, Meta } from '@/components/ui';
import { useFormat, useTranslation } from '@/i18n';
import { useMe, useRows } from '@/store';

/** Offers to cover a colleague's shift, takes the offer back, or says why the user cannot. */
export function OfferButton({ shift }: { shift: Shift }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const commit = useCommit();
  const memberId = useMe().id;
  const clash = useRows((rows) => findOverlap(rows, { ...shift, memberId }));
  const offered = shift.coverOfferIds.includes(memberId);

  if (clash && !offered) {
    const times = shiftTimes(format, clash);
    return <Meta icon="information-circle-outline" text={t('shifts.cover.youWork', { times })} />;
  }
  const done = t(offered ? 'shifts.cover.withdrawn' : 'shifts.cover.offered');
  return (
    <Button
      variant={offered ? 'secondary' : 'primary'}
      icon={offered ? undefined : 'hand-right-outline'}
      label={t(offered ? 'shifts.cover.withdraw' : 'shifts.cover.offer')}
      onPress={() => commit(editRow('shift', shift.id, { offerCover: !offered }), { done })}
    />
  );
}
