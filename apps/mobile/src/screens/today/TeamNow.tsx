import type { MemberDay } from '@crewlark/core';
import type { ReactNode } from 'react';
import { DayProgress } from '@/components/monitoring/DayProgress';
import { PresenceAvatar } from '@/components/monitoring/PresenceAvatar';
import { useTeamDay } from '@/components/monitoring/useTeamDay';
import { useMemberNames } from '@/components/people/members';
import { ListCard, ListRow, SectionHeader, Stack, TextButton } from '@/components/ui';
import { useFormat, useNow, useTranslation } from '@/i18n';
import { useNav } from '@/navigation';
import { useMe } from '@/store';

const MOST_SHOWN = 6;

export function TeamNow(): ReactNode {
  const { t } = useTranslation();
  const board = useNav().link('Board');
  const me = useMe();
  const people = useTeamDay(useFormat().today).people.filter(({ memberId }) => memberId !== me.id);
  if (people.length === 0) return null;

  const title = t('today.team.title');
  const count = people.length - MOST_SHOWN;
  return (
    <Stack role="region" aria-label={title}>
      <SectionHeader title={title} action={{ label: t('today.team.openBoard'), ...board }} />
      <ListCard>
        {people.slice(0, MOST_SHOWN).map((person) => (
          <PersonNow key={person.memberId} person={person} />
        ))}
        {count > 0 && <TextButton label={t('today.team.more', { count })} {...board} />}
      </ListCard>
    </Stack>
  );
}

/** Their current task, unless the rota says that they are not at work. */
function useDoing({ attendance, shifts, current }: MemberDay): string {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useNow();
  if (current && (attendance === 'working' || attendance === 'noShift')) return current.title;
  const shift = shifts.find(({ endAt }) => endAt > now) ?? shifts.at(-1);
  const time = shift ? format.time(attendance === 'expected' ? shift.startAt : shift.endAt) : '';
  return t(`today.team.${attendance}`, { time });
}

function PersonNow({ person }: { person: MemberDay }): ReactNode {
  const { memberId, attendance } = person;
  return (
    <ListRow
      {...useNav().link('Tasks', { scope: 'all', assigneeId: memberId })}
      leading={<PresenceAvatar memberId={memberId} working={attendance === 'working'} />}
      title={useMemberNames().short(memberId)}
      subtitle={useDoing(person)}
      lines={1}
      trailing={<DayProgress person={person} />}
      chevron={false}
    />
  );
}
