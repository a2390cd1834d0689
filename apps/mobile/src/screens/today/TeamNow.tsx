import { dayStart, getActiveTask, type MemberDay } from '@crewlark/core';
import { memo, type ReactNode } from 'react';
import { DayProgress } from '@/components/monitoring/DayProgress';
import { PresenceAvatar } from '@/components/monitoring/PresenceAvatar';
import { useTeamDay } from '@/components/monitoring/useTeamDay';
import { useMemberNames } from '@/components/people/members';
import { ListCard, ListRow, SectionHeader, Stack, TextButton } from '@/components/ui';
import { useFormat, useNow, useTranslation } from '@/i18n';
import { useNav } from '@/navigation';
import { useMe } from '@/store';

export function TeamNow({ maxRowCount }: { maxRowCount: number }): ReactNode {
  const { t } = useTranslation();
  const boardLink = useNav().link('Board');
  const me = useMe();
  const memberDays = useTeamDay(useFormat().today).people.filter(
    ({ memberId }) => memberId !== me.id,
  );
  if (memberDays.length === 0) return null;

  const title = t('today.team.title');
  const hiddenCount = memberDays.length - maxRowCount;
  return (
    <Stack role="region" aria-label={title}>
      <SectionHeader title={title} action={{ label: t('today.team.openBoard'), ...boardLink }} />
      <ListCard>
        {memberDays.slice(0, maxRowCount).map((memberDay) => (
          <MemberStatusRow key={memberDay.memberId} memberDay={memberDay} />
        ))}
        {hiddenCount > 0 && (
          <TextButton label={t('today.team.more', { count: hiddenCount })} {...boardLink} />
        )}
      </ListCard>
    </Stack>
  );
}

/** Returns the title of the member's active task, or else their shift status. */
function useStatusText(memberDay: MemberDay): string {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useNow();
  const dayStartAt = dayStart(format.today, format.timezone);
  const activeTask = getActiveTask(memberDay, { dayStartAt, now });
  if (activeTask) return activeTask.title;

  const { attendance, shifts } = memberDay;
  const shift = shifts.find(({ endAt }) => endAt > now) ?? shifts.at(-1);
  const time = shift ? format.time(attendance === 'expected' ? shift.startAt : shift.endAt) : '';
  return t(`today.team.${attendance}`, { time });
}

const MemberStatusRow = memo(function MemberStatusRow({
  memberDay,
}: {
  memberDay: MemberDay;
}): ReactNode {
  const { memberId, attendance } = memberDay;
  return (
    <ListRow
      {...useNav().link('Tasks', { scope: 'all', assigneeId: memberId })}
      leading={<PresenceAvatar memberId={memberId} working={attendance === 'working'} />}
      title={useMemberNames().short(memberId)}
      subtitle={useStatusText(memberDay)}
      lines={1}
      trailing={<DayProgress person={memberDay} />}
      chevron={false}
    />
  );
});
