import { shiftLength } from '@crewlark/core';
import { memo, type ReactNode } from 'react';
import { MemberAvatar } from '@/components/people/MemberAvatar';
import { useMemberNames } from '@/components/people/members';
import { ListRow } from '@/components/ui';
import { joinDetails, useFormat } from '@/i18n';
import { useNav } from '@/navigation';
import { useRow } from '@/store';
import { ShiftStatusPill } from './ShiftStatusPill';
import { shiftTimes } from './wording';

interface Props {
  shiftId: string;
  /** Leads with who works, in place of the day. */
  showMember?: boolean;
}

/** One shift, for a `ListCard`. */
export const ShiftRow = memo(function ShiftRow({ shiftId, showMember }: Props): ReactNode {
  const format = useFormat();
  const nav = useNav();
  const names = useMemberNames();
  const shift = useRow('shift', shiftId);
  const group = useRow('group', shift?.groupId);
  if (!shift) return null;
  return (
    <ListRow
      {...nav.link('Shift', { id: shiftId })}
      leading={showMember && <MemberAvatar memberId={shift.memberId} />}
      title={showMember ? names.full(shift.memberId) : format.day(format.dayOf(shift.startAt))}
      subtitle={joinDetails(
        shiftTimes(format, shift),
        group?.name ?? format.hours(shiftLength(shift)),
      )}
      trailing={<ShiftStatusPill shift={shift} />}
      chevron={false}
    />
  );
});
