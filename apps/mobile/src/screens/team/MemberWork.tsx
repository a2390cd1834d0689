import { byDeadline, upcomingShifts } from '@crewlark/core';
import { type ReactNode, useMemo } from 'react';
import { ShiftRow } from '@/components/shifts/ShiftRow';
import { TaskCard } from '@/components/tasks/TaskCard';
import { EmptyState, ListCard, SectionHeader } from '@/components/ui';
import { useNow, useTranslation } from '@/i18n';
import { useNav } from '@/navigation';
import { useAll, useList } from '@/store';

const MAX_PREVIEW_ROWS = 4;

export function MemberTasks({ memberId }: { memberId: string }): ReactNode {
  const { t } = useTranslation();
  const nav = useNav();
  const tasks = useList('openMemberTasks', memberId);
  const previewTasks = useMemo(
    () => tasks.toSorted(byDeadline).slice(0, MAX_PREVIEW_ROWS),
    [tasks],
  );
  return (
    <>
      <SectionHeader
        title={t('team.tasks.title')}
        count={tasks.length}
        action={{ label: t('common.seeAll'), ...nav.link('Tasks', { assigneeId: memberId }) }}
      />
      {previewTasks.map(({ id }) => (
        <TaskCard key={id} taskId={id} />
      ))}
      {tasks.length === 0 && (
        <EmptyState
          compact
          icon="checkbox"
          title={t('team.tasks.empty')}
          hint={t('team.tasks.emptyHint')}
        />
      )}
    </>
  );
}

export function MemberShifts({ memberId }: { memberId: string }): ReactNode {
  const { t } = useTranslation();
  const nav = useNav();
  const now = useNow();
  const allShifts = useAll('shift');
  const shifts = useMemo(
    () => upcomingShifts(allShifts, memberId, now),
    [allShifts, memberId, now],
  );
  return (
    <>
      <SectionHeader
        title={t('team.shifts.title')}
        count={shifts.length}
        action={{ label: t('team.shifts.seeWeek'), ...nav.link('Shifts') }}
      />
      {shifts.length > 0 ? (
        <ListCard>
          {shifts.slice(0, MAX_PREVIEW_ROWS).map(({ id }) => (
            <ShiftRow key={id} shiftId={id} />
          ))}
        </ListCard>
      ) : (
        <EmptyState
          compact
          icon="calendar"
          title={t('team.shifts.empty')}
          hint={t('team.shifts.emptyHint')}
        />
      )}
    </>
  );
}
