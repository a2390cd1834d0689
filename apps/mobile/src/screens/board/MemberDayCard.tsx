import { type Day, dayDeadline, type MemberDay } from '@crewlark/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { DayProgress } from '@/components/monitoring/DayProgress';
import { PresenceAvatar } from '@/components/monitoring/PresenceAvatar';
import { useMemberNames } from '@/components/people/members';
import { shiftTimes } from '@/components/shifts/wording';
import { IconButton, ListCard, ListRow } from '@/components/ui';
import { useFormat, useTranslation } from '@/i18n';
import { useNav } from '@/navigation';
import { BoardTaskList } from './BoardTaskList';

interface Props {
  memberDay: MemberDay;
  day: Day;
}

export function MemberDayCard({ memberDay, day }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const nav = useNav();
  const { memberId, attendance, shifts, tasks } = memberDay;
  const name = useMemberNames().short(memberId);

  function formatShifts(): string {
    if (shifts.length > 0) return shifts.map((shift) => shiftTimes(format, shift)).join('\n');
    return t(attendance === 'dayOff' ? 'today.team.dayOff' : 'today.team.noShift');
  }

  function openTaskForm(): void {
    const draft = { assigneeId: memberId, deadline: dayDeadline(day, format.timezone) };
    nav.open('TaskForm', { draft });
  }

  return (
    <View role="group" aria-label={name}>
      <ListCard>
        <ListRow
          leading={<PresenceAvatar memberId={memberId} working={attendance === 'working'} />}
          title={name}
          lines={Math.max(shifts.length, 2)}
          subtitle={
            tasks.length > 0 ? formatShifts() : `${formatShifts()} · ${t('today.board.noTasks')}`
          }
          trailing={
            <>
              <DayProgress person={memberDay} />
              {day >= format.today && (
                <IconButton
                  icon="add"
                  variant="blue"
                  label={t('today.board.newTask', { name })}
                  onPress={openTaskForm}
                />
              )}
            </>
          }
        />
        {tasks.length > 0 && <BoardTaskList tasks={tasks} />}
      </ListCard>
    </View>
  );
}
